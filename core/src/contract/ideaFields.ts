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

const periodSchema = z.enum(['day', 'week', 'month', 'year']);

export const measurementSchema = z.object({
  what: textSchema('measured', 1, TEXT_LIMITS.title),
  before: readingSchema,
  after: readingSchema,
  unit: textSchema('unit', 0, 30),
  /** Which way is an improvement. Left out, it is `lower`. */
  better: z.enum(['lower', 'higher']).optional(),
  /** How often the measured thing happens. */
  frequency: z
    .object({
      times: z.number().positive().max(1e6),
      per: periodSchema,
    })
    .nullable()
    .optional(),
  /** What one unit is worth, for units other than time and money. */
  unitCost: z.number().min(0).max(1e9).nullable().optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** The sum behind suggested yearly savings: gain × price × times × periods = total. */
export const savingsSumSchema = z.object({
  /** By how many of the measurement's units it improved. */
  gain: z.number(),
  /** What one unit is worth. */
  price: z.number(),
  times: z.number(),
  per: periodSchema,
  /** How many of `per` a year has. */
  periods: z.int(),
  total: z.number(),
});
export type SavingsSum = z.infer<typeof savingsSumSchema>;

/** An attempt's Before and After: a photo or video each, from Relate, Experiment or Verify. */
const pairSchema = z.object({
  beforeMediaId: idSchema.nullable(),
  afterMediaId: idSchema.nullable(),
});
export type Pair = z.infer<typeof pairSchema>;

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
  // Each follows the default until the team sends another. Null chooses none.
  ...pairSchema.shape,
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
