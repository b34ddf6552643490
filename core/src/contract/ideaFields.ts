import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  optionalTextSchema,
  textSchema,
} from './common.ts';

const readingSchema = z
  .number(says('input.numberMissing'))
  .min(-1e12)
  .max(1e12);

export const measurementSchema = z.object({
  what: textSchema('measured', 1, TEXT_LIMITS.title),
  before: readingSchema,
  after: readingSchema,
  unit: textSchema('unit', 0, 30),
  /** How often the measured thing happens. */
  frequency: z
    .object({
      times: z.number().positive().max(1e6),
      per: z.enum(['day', 'week', 'month', 'year']),
    })
    .nullable()
    .optional(),
  /** What one unit is worth, for units other than time and money. */
  unitCost: z.number().min(0).max(1e9).nullable().optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const MAX_PLACES = 20;

export const placeSchema = z.object({
  name: textSchema('place', 1, TEXT_LIMITS.title),
  /** The members of this team are told, once, after Verify. */
  teamId: idSchema.nullable().optional(),
});
export type Place = z.infer<typeof placeSchema>;

const ratingSchema = z
  .int(says('input.ratingNotWhole'))
  .min(1, says('input.ratingOutOfRange'))
  .max(5, says('input.ratingOutOfRange'))
  .nullable();

/** What the people on an idea write. */
export const ideaFieldsSchema = z.object({
  title: textSchema('title', TEXT_LIMITS.titleMin, TEXT_LIMITS.title),
  teamId: idSchema,
  helpWanted: z.boolean(),
  relateText: textSchema('problem', 0, TEXT_LIMITS.step),
  proposal: optionalTextSchema('proposal', TEXT_LIMITS.step),
  experimentText: optionalTextSchema('trial', TEXT_LIMITS.step),
  experimentDate: calendarDateSchema.nullable(),
  /** Left empty beside a measurement, it becomes that measurement's sentence. */
  verifyResult: optionalTextSchema('result', TEXT_LIMITS.step),
  measurement: measurementSchema.nullable(),
  expandText: optionalTextSchema('expansion', TEXT_LIMITS.step),
  places: z
    .array(placeSchema)
    .max(MAX_PLACES, says('input.tooManyPlaces', { limit: MAX_PLACES })),
  reviewText: optionalTextSchema('lessons', TEXT_LIMITS.step),
  moraleImpact: ratingSchema,
  customerImpact: ratingSchema,
  savingsEstimate: amountSchema('savings', 1e11).nullable(),
  hoursInvested: amountSchema('hours', 1e6).nullable(),
});
export type IdeaFields = z.infer<typeof ideaFieldsSchema>;
export type IdeaField = keyof IdeaFields;
