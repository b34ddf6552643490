import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  optionalTextSchema,
  textSchema,
} from './common.ts';

const readingSchema = z
  .number({ error: 'Enter a number' })
  .min(-1e12)
  .max(1e12);

export const measurementSchema = z.object({
  what: textSchema('What you measured', 1, TEXT_LIMITS.title),
  before: readingSchema,
  after: readingSchema,
  unit: textSchema('The unit', 0, 30),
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
  name: textSchema('The place', 1, TEXT_LIMITS.title),
  /** The members of this team are told. */
  teamId: idSchema.nullable().optional(),
});
export type Place = z.infer<typeof placeSchema>;

const ratingSchema = z
  .int('A rating is a whole number')
  .min(1, 'A rating is from 1 to 5')
  .max(5, 'A rating is from 1 to 5')
  .nullable();

/** What the people on an idea write. */
export const ideaFieldsSchema = z.object({
  title: textSchema('The title', TEXT_LIMITS.titleMin, TEXT_LIMITS.title),
  teamId: idSchema,
  helpWanted: z.boolean(),
  relateText: textSchema('The problem', 0, TEXT_LIMITS.step),
  proposal: optionalTextSchema('The proposed change', TEXT_LIMITS.step),
  experimentText: optionalTextSchema('The trial', TEXT_LIMITS.step),
  experimentDate: calendarDateSchema.nullable(),
  /** Left empty beside a measurement, it becomes that measurement's sentence. */
  verifyResult: optionalTextSchema('The result', TEXT_LIMITS.step),
  measurement: measurementSchema.nullable(),
  expandText: optionalTextSchema('Where else it applies', TEXT_LIMITS.step),
  places: z
    .array(placeSchema)
    .max(MAX_PLACES, `List at most ${MAX_PLACES} places`),
  reviewText: optionalTextSchema('The lessons', TEXT_LIMITS.step),
  moraleImpact: ratingSchema,
  customerImpact: ratingSchema,
  savingsEstimate: amountSchema('Savings', 1e11).nullable(),
  hoursInvested: amountSchema('Hours', 1e6).nullable(),
});
export type IdeaFields = z.infer<typeof ideaFieldsSchema>;
export type IdeaField = keyof IdeaFields;
