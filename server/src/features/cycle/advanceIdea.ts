import {
  countConfirms,
  type IdeaChangeBody,
  isCycleStep,
  payoutsForLeaving,
  peopleOn,
  type Share,
  stepAfter,
  totalShares,
  unmetRules,
} from '@frontline/core';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { activePeopleOn, requireOnIdea } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import {
  type IdeaRow,
  refuseIfArchived,
  refuseIfUpdated,
} from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { payForStep } from '../points/ledger.ts';
import { getPointRules } from '../points/pointRules.ts';
import { applyEdits } from './applyEdits.ts';
import { revised, saveIdea } from './saveIdea.ts';

async function tellPeople(
  tx: CallerWrite,
  idea: IdeaRow,
  awarded: Share[],
): Promise<void> {
  await tell(tx, idea, 'step_advanced', peopleOn(idea), { detail: idea.step });
  for (const [points, shares] of Map.groupBy(awarded, ({ amount }) => amount)) {
    await tell(
      tx,
      idea,
      'points_earned',
      shares.map(({ userId }) => userId),
      { points, detail: idea.step },
    );
  }
}

/**
 * Saves the fields sent, moves the idea one step and pays for it, or does none of that.
 * Refusals come in order: permission, a stale version, unmet rules. Returns what was paid.
 */
export function advanceIdea(
  scope: CallerScope,
  id: string,
  { expectedUpdatedAt, ...edits }: IdeaChangeBody,
): Promise<Share[]> {
  return transact(scope, async (tx) => {
    const before = await lockIdea(tx, id);
    requireOnIdea(tx, before, 'advance');
    refuseIfUpdated(before, expectedUpdatedAt);
    refuseIfArchived(before);
    const { step } = before;
    if (!isCycleStep(step))
      throw refusal(step === 'done' ? 'done.advance' : 'draft.advance');
    const edited = await applyEdits(tx, before, edits);
    refuseUnmet(unmetRules(step, edited, countConfirms(edited)));

    const payouts = payoutsForLeaving(
      step,
      before.paidSteps,
      await activePeopleOn(tx, before),
      await getPointRules(tx),
    );
    const awarded = totalShares(payouts).filter(({ amount }) => amount > 0);
    const next = stepAfter(step);
    const idea = revised(tx, edited, {
      step: next,
      paidSteps: [...new Set([...before.paidSteps, step])],
      paidUserIds: [
        ...new Set([
          ...before.paidUserIds,
          ...awarded.map(({ userId }) => userId),
        ]),
      ],
      ...(next === 'done' && {
        completedAt: tx.now.toISOString(),
        helpWanted: false,
      }),
    });
    await payForStep(tx, id, step, payouts);
    await saveIdea(tx, before, idea);
    await addToTimeline(tx, idea, {
      kind: 'advanced',
      step: next,
      points: awarded,
    });
    await tellPeople(tx, idea, awarded);
    return awarded;
  });
}
