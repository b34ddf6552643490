import * as z from 'zod';
import { says } from '../words/issues.ts';
import { idSchema, pageSchema, textSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

export const PHASES = ['before', 'after'] as const;
export type Phase = (typeof PHASES)[number];

const HAND_METHODS = ['counter', 'stopwatch', 'typed'] as const;
export type HandMethod = (typeof HAND_METHODS)[number];

const MAX_VALUE = 1e12;
const MINUTES_FROM_UTC = 14 * 60;

/** One cycle in a video, in seconds from its start. */
export const clipSchema = z.object({
  mediaId: idSchema,
  start: z.number().min(0).max(3600),
  end: z.number().min(0).max(3600),
});
export type Clip = z.infer<typeof clipSchema>;

/** POST /ideas/{id}/readings. DELETE /readings/{id} withdraws one. */
export const newReadingBodySchema = z.object({
  id: idSchema.optional(),
  phase: z.enum(PHASES),
  value: z.number(says('input.numberMissing')).min(-MAX_VALUE).max(MAX_VALUE),
  /** Readings are averaged only with others in the same unit. Left out, it is a plain count. */
  unit: textSchema('unit', 0, 30).optional(),
  method: z.enum(HAND_METHODS).optional(),
  /** With it, the reading is the clip's length in seconds, whatever `value` and `unit` say. */
  clip: clipSchema.optional(),
  /** For a reading that is sent later than it was taken: when, and in which of the idea's rounds. */
  takenAt: timeSchema.optional(),
  round: z.int().min(1).max(1e6).optional(),
  /** Minutes east of UTC where it was taken, which decides its day. */
  utcOffset: z.int().min(-MINUTES_FROM_UTC).max(MINUTES_FROM_UTC).optional(),
});
export type NewReadingBody = z.infer<typeof newReadingBodySchema>;

export const readingSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  phase: z.enum(PHASES),
  value: z.number(),
  unit: z.string(),
  method: z.enum([...HAND_METHODS, 'video']),
  /** Null for a `video` reading once its video has been removed. */
  clip: clipSchema.nullable(),
  round: z.int(),
  takenBy: personSchema,
  takenAt: timeSchema,
  /**
   * Only what `counts` is in the means. `rejected`: an "after" of a trial that peers rejected.
   * `since_confirm`: it arrived after a peer had confirmed the result.
   */
  standing: z.enum(['counts', 'rejected', 'since_confirm']),
  canWithdraw: z.boolean(),
});
export type Reading = z.infer<typeof readingSchema>;

const phaseSummarySchema = z.object({
  count: z.int(),
  mean: z.number().nullable(),
});
export type PhaseSummary = z.infer<typeof phaseSummarySchema>;

/** The readings that count in one unit, and on how many days and by how many people they were taken. */
export const seriesSchema = z.object({
  unit: z.string(),
  before: phaseSummarySchema,
  after: phaseSummarySchema,
  days: z.int(),
  people: z.int(),
});
export type Series = z.infer<typeof seriesSchema>;

/** GET /ideas/{id}/readings: every unit's readings, last taken first, with the figures of the main series. */
export const readingsPageSchema = pageSchema(readingSchema).extend(
  seriesSchema.shape,
);
export type ReadingsPage = z.infer<typeof readingsPageSchema>;

/** What this adds to an idea. */
export const readingsShape = {
  readings: z.object({
    /** Those that do not count included. */
    total: z.int(),
    /** The main one first: it has both phases, or else the most readings. */
    series: z.array(seriesSchema),
    /** The cycle of middling length that is marked in a video, for each phase. */
    cycles: z.object({
      before: clipSchema.nullable(),
      after: clipSchema.nullable(),
    }),
    canLog: z.boolean(),
    /** Peers have confirmed the result, so new readings no longer change the means. */
    isFixed: z.boolean(),
  }),
};
