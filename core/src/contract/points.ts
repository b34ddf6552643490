import * as z from 'zod';
import { CYCLE_STEPS } from '../rules/cycle.ts';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import {
  expectedShape,
  idSchema,
  pageSchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { personSchema } from './person.ts';

const ruleAmountSchema = z
  .int(says('input.pointsNotWhole'))
  .min(0, says('input.pointsNegative'))
  .max(10_000, says('input.tooManyPoints'));

/** GET and PUT /admin/point-rules */
export const pointRulesSchema = z.object({
  step_advanced: ruleAmountSchema,
  verified_peer: ruleAmountSchema,
  completed: ruleAmountSchema,
});
export type PointRules = z.infer<typeof pointRulesSchema>;

/** PATCH /admin/point-rules */
export const pointRulesChangeBodySchema = pointRulesSchema
  .partial()
  .extend(expectedShape);
export type PointRulesChangeBody = z.infer<typeof pointRulesChangeBodySchema>;

export const shareSchema = z.object({ userId: idSchema, amount: z.int() });

export const pointEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  amount: z.int(),
  reason: z.enum([
    'step_advanced',
    'verified_peer',
    'completed',
    'redemption',
    'refund',
    'adjustment',
  ]),
  ideaId: idSchema.nullable(),
  ideaTitle: z.string().nullable(),
  /** The step that was finished, or `verify` for a vote. */
  step: z.enum(CYCLE_STEPS).nullable(),
  redemptionId: idSchema.nullable(),
  rewardName: z.string().nullable(),
  /** An adjustment's reason, and the admin who made it. */
  note: z.string().nullable(),
  adjustedBy: personSchema.nullable(),
  createdAt: timeSchema,
});
export type PointEntry = z.infer<typeof pointEntrySchema>;

/** POST /admin/point-adjustments. A negative amount takes points away. */
export const adjustmentBodySchema = z.object({
  id: idSchema.optional(),
  userId: idSchema,
  amount: z
    .int(says('input.adjustmentOutOfRange'))
    .min(-1_000_000, says('input.adjustmentOutOfRange'))
    .max(1_000_000, says('input.adjustmentOutOfRange'))
    .refine((amount) => amount !== 0, says('input.adjustmentOutOfRange')),
  reason: textSchema('reason', 1, TEXT_LIMITS.reason),
});
export type AdjustmentBody = z.infer<typeof adjustmentBodySchema>;

/** GET /points and GET /admin/people/{id}/points, newest first. */
export const pointsPageSchema = pageSchema(pointEntrySchema).extend({
  balance: z.int(),
  /** The steps of a further idea would pay them nothing just now. */
  pastDailyLimit: z.boolean(),
});
export type PointsPage = z.infer<typeof pointsPageSchema>;
