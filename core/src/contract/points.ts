import * as z from 'zod';
import { CYCLE_STEPS } from '../rules/cycle.ts';
import { idSchema, pageSchema, timeSchema } from './common.ts';

const ruleAmountSchema = z
  .int('Points are whole numbers')
  .min(0, 'Points cannot be negative')
  .max(10_000, 'A rule can pay at most 10,000 points');

/** GET and PUT /admin/point-rules */
export const pointRulesSchema = z.object({
  step_advanced: ruleAmountSchema,
  verified_peer: ruleAmountSchema,
  completed: ruleAmountSchema,
});
export type PointRules = z.infer<typeof pointRulesSchema>;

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
  ]),
  ideaId: idSchema.nullable(),
  ideaTitle: z.string().nullable(),
  /** The step that was finished, or `verify` for a vote. */
  step: z.enum(CYCLE_STEPS).nullable(),
  redemptionId: idSchema.nullable(),
  rewardName: z.string().nullable(),
  createdAt: timeSchema,
});
export type PointEntry = z.infer<typeof pointEntrySchema>;

/** GET /points, newest first. */
export const pointsPageSchema = pageSchema(pointEntrySchema).extend({
  balance: z.int(),
});
export type PointsPage = z.infer<typeof pointsPageSchema>;
