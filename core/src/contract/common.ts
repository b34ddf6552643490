import * as z from 'zod';
import { cleanText, textLength } from '../rules/text.ts';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

// PostgreSQL cannot store NUL, and half a surrogate pair would come back changed.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed, trimmed and counted by the one rule. */
export function textSchema(
  label: string,
  min: number,
  max: number,
): z.ZodString {
  return z
    .string({ error: `${label} is required` })
    .overwrite(cleanText)
    .refine(
      (text) => !UNSTORABLE.test(text),
      `${label} has a character that cannot be stored`,
    )
    .refine(
      (text) => textLength(text) >= min,
      min === 1
        ? `${label} is required`
        : `${label} needs at least ${min} characters`,
    )
    .refine(
      (text) => textLength(text) <= max,
      `${label} can have at most ${max.toLocaleString('en')} characters`,
    )
    .meta({ minLength: min, maxLength: max });
}

/** Text that may be left out. Empty text is null. */
export function optionalTextSchema(
  label: string,
  max: number,
): z.ZodNullable<z.ZodString> {
  return textSchema(label, 0, max)
    .nullable()
    .overwrite((text) => text || null);
}

// No quotes, comments or routing marks: each would give one mailbox many addresses.
const EMAIL =
  /^[\w'&+\u00C0-\u024F-]+(\.[\w'&+\u00C0-\u024F-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const emailSchema = z
  .string({ error: 'Enter your work e-mail address' })
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, 'This address is too long')
  .regex(EMAIL, 'Enter an address like name@company.com');

export const calendarDateSchema = z.iso
  .date('Give the date as year-month-day, like 2026-03-01')
  .refine((date) => date >= '1900', 'Give a date after 1900');

/** Money or hours, to two decimals. */
export function amountSchema(label: string, max: number): z.ZodNumber {
  return z
    .number({ error: `${label} must be a number` })
    .min(0, `${label} cannot be negative`)
    .max(max, `${label} can be at most ${max.toLocaleString('en')}`)
    .multipleOf(0.01, `${label} can have at most two decimals`);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of an action that has nothing to return. */
export const okSchema = z.object({ ok: z.literal(true) });

export const unmetSchema = z.object({ code: z.string(), message: z.string() });
export type Unmet = z.infer<typeof unmetSchema>;

export const errorSchema = unmetSchema.extend({
  /** On a 422, each rule that is not met. On a 400 or an `edit_conflict`, each field at fault, by name. */
  unmet: z.array(unmetSchema).optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
