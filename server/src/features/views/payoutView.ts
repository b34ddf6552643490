import {
  type Idea,
  isCycleStep,
  isOnIdea,
  payoutsForLeaving,
  type PointRules,
  totalShares,
  withoutSharesOf,
} from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { findPastStepLimit } from '../points/dailyLimits.ts';

/** What the next advance pays. Only the idea's own people learn who is past the daily limit. */
export async function describeNextPayout(
  scope: CallerScope,
  idea: IdeaRow,
  activeIds: string[],
  rules: PointRules,
): Promise<Pick<Idea, 'nextPayout' | 'pastDailyLimit'>> {
  const payouts = isCycleStep(idea.step)
    ? payoutsForLeaving(idea.step, idea.paidSteps, activeIds, rules)
    : [];
  const pastDailyLimit =
    payouts.length > 0 && isOnIdea(scope.caller.id, idea)
      ? await findPastStepLimit(scope, idea.id, activeIds)
      : [];
  return {
    nextPayout: totalShares(withoutSharesOf(payouts, pastDailyLimit)),
    pastDailyLimit,
  };
}
