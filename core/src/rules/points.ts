import type { PointRules } from '../contract/points.ts';
import type { CycleStep } from './cycle.ts';

export const DEFAULT_POINT_RULES: PointRules = {
  step_advanced: 10,
  verified_peer: 5,
  completed: 30,
};

/** Later votes on the same idea are free, so that a loop of rejects earns nothing. */
export const PAID_VOTES_PER_IDEA = 3;

export interface Share {
  userId: string;
  amount: number;
}

/** Equal shares, rounded down. The first person, normally the author, also gets the remainder. */
export function splitPoints(total: number, userIds: string[]): Share[] {
  const share = Math.floor(total / userIds.length);
  const remainder = total - share * userIds.length;
  return userIds.map((userId, place) => ({
    userId,
    amount: place === 0 ? share + remainder : share,
  }));
}

export interface Payout {
  reason: 'step_advanced' | 'completed';
  shares: Share[];
}

/** What leaving `step` pays to `userIds`: the active people on the idea, author first. */
export function payoutsForLeaving(
  step: CycleStep,
  paidSteps: readonly CycleStep[],
  userIds: string[],
  rules: PointRules,
): Payout[] {
  if (paidSteps.includes(step)) return [];
  const reasons =
    step === 'review'
      ? (['step_advanced', 'completed'] as const)
      : (['step_advanced'] as const);
  return reasons.map((reason) => ({
    reason,
    shares: splitPoints(rules[reason], userIds),
  }));
}

/** Each person's total over several payouts. */
export function totalShares(payouts: Payout[]): Share[] {
  const totals = new Map<string, number>();
  for (const { userId, amount } of payouts.flatMap(({ shares }) => shares)) {
    totals.set(userId, (totals.get(userId) ?? 0) + amount);
  }
  return Array.from(totals, ([userId, amount]) => ({ userId, amount }));
}

export function pointsForVote(
  earlierVotesOnIdea: number,
  rules: PointRules,
): number {
  return earlierVotesOnIdea < PAID_VOTES_PER_IDEA ? rules.verified_peer : 0;
}

/** The shares of those past their daily limit lapse; they do not go to the others. */
export function withoutSharesOf(
  payouts: Payout[],
  userIds: string[],
): Payout[] {
  return payouts.map(({ reason, shares }) => ({
    reason,
    shares: shares.filter(({ userId }) => !userIds.includes(userId)),
  }));
}
