import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import {
  amountSchema,
  expectedShape,
  idSchema,
  optionalTextSchema,
  pageQuerySchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { personSchema } from './person.ts';

const rewardFieldsSchema = z.object({
  name: textSchema('name', 1, TEXT_LIMITS.name),
  description: textSchema('description', 0, TEXT_LIMITS.comment),
  cost: z
    .int(says('input.costNotWhole'))
    .min(1, says('input.costTooLow'))
    .max(1_000_000, says('input.costTooHigh')),
  kind: z.enum(['gift_card', 'benefit']),
  /** Null is unlimited. */
  stock: z
    .int(says('input.stockNotWhole'))
    .min(0, says('input.stockNegative'))
    .max(1_000_000, says('input.stockTooHigh'))
    .nullable(),
  /** What it is worth in the organization's currency, for payroll. */
  cashValue: amountSchema('cashValue', 1_000_000_000).nullable(),
  active: z.boolean(),
});

/** GET /rewards pages through the catalog, cheapest first. GET /admin/rewards includes retired ones. */
export const rewardSchema = rewardFieldsSchema.extend({
  id: idSchema,
  orgId: idSchema,
});
export type Reward = z.infer<typeof rewardSchema>;

/** POST /admin/rewards */
export const newRewardBodySchema = rewardFieldsSchema
  .omit({ active: true })
  .partial({ stock: true, cashValue: true })
  .extend({ id: idSchema.optional() });
export type NewRewardBody = z.infer<typeof newRewardBodySchema>;

/** PATCH /admin/rewards/{id}. Send only what changed: the stock moves with each order. */
export const rewardChangeBodySchema = rewardFieldsSchema
  .partial()
  .extend(expectedShape);
export type RewardChangeBody = z.infer<typeof rewardChangeBodySchema>;

const redemptionStatusSchema = z.enum(['pending', 'fulfilled', 'refused']);

/** GET /redemptions pages through the caller's orders, newest first. GET /redemptions/{id} is one. */
export const redemptionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  rewardId: idSchema,
  rewardName: z.string(),
  cost: z.int(),
  status: redemptionStatusSchema,
  note: z.string().nullable(),
  createdAt: timeSchema,
  settledAt: timeSchema.nullable(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

/** POST /redemptions */
export const redeemBodySchema = z.object({
  id: idSchema.optional(),
  rewardId: idSchema,
  expectedCost: z.int().optional(),
});
export type RedeemBody = z.infer<typeof redeemBodySchema>;

/** GET /admin/redemptions, newest first. GET /admin/redemptions/{id} is one. */
export const ordersQuerySchema = pageQuerySchema.extend({
  status: redemptionStatusSchema.optional(),
});
export const orderSchema = redemptionSchema.extend({
  person: personSchema.extend({
    email: z.string().nullable(),
    employeeNumber: z.string().nullable(),
    active: z.boolean(),
  }),
  /** Where all the points that this person ever earned came from. */
  earned: z.object({
    verifiedIdeas: z.int(),
    unverifiedIdeas: z.int(),
    votes: z.int(),
    adjustments: z.int(),
  }),
  /** What they earned in the 24 hours, 7 days and 30 days before this order. */
  pace: z.object({ day: z.int(), week: z.int(), month: z.int() }),
  /** Of up to 50 ideas that last paid them for Verify or a later step, how many each of the three keenest confirmers confirmed. */
  confirms: z.object({
    ideaCount: z.int(),
    by: z.array(z.object({ person: personSchema, count: z.int() })),
  }),
  /** False for an admin's own order while another admin is active. */
  canFulfil: z.boolean(),
});
export type Order = z.infer<typeof orderSchema>;

/** PATCH /admin/redemptions/{id} */
export const settleBodySchema = z.object({
  status: redemptionStatusSchema.exclude(['pending']),
  note: optionalTextSchema('note', TEXT_LIMITS.comment).optional(),
});
export type SettleBody = z.infer<typeof settleBodySchema>;
