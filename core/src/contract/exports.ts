import * as z from 'zod';
import { says } from '../words/issues.ts';
import { calendarDateSchema, timeZoneSchema } from './common.ts';

export const EXPORT_KINDS = ['orders', 'ideas', 'people'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const daySchema = calendarDateSchema.refine(
  (day) => day < '3000',
  says('input.dateMalformed'),
);

/** GET /admin/exports/orders.csv, ideas.csv and people.csv. Both days are included, and one that is left out sets no bound. */
export const exportQuerySchema = z
  .object({
    from: daySchema.optional(),
    to: daySchema.optional(),
    timeZone: timeZoneSchema.default('UTC'),
    /** With a comma, cells are parted by semicolons, as spreadsheets expect there. */
    decimal: z.enum(['.', ',']).default('.'),
    /** `spreadsheet` writes text such as 00123 so that it is not taken for a number or a date. */
    for: z.enum(['program', 'spreadsheet']).default('program'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...says('input.rangeBackwards'),
    path: ['to'],
  });
export type ExportQuery = z.infer<typeof exportQuerySchema>;
