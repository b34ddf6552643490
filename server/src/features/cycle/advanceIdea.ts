import {
  type AdvancedIdea,
  countConfirms,
  type CycleStep,
  type IdeaChangeBody,
  isCycleStep,
  isOnIdea,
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
import { listVoterIds } from '../idea/votes.ts';
import { payForStep } from '../points/ledger.ts';
import { getPointRules } from '../points/pointRules.ts';
import { listFollowerIds } from '../support/queries.ts';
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

/** Followers hear of each step, and verifiers how it ended. */
async function tellOthers(tx: CallerWrite, idea: IdeaRow): Promise<void> {
  const isDone = idea.step === 'done';
  const otherIds = [
    ...(await listFollowerIds(tx, idea)),
    ...(isDone ? await listVoterIds(tx, idea.id) : []),
  ].filter((id) => !isOnIdea(id, idea));
  if (isDone) await tell(tx, idea, 'finished', otherIds);
  else await tell(tx, idea, 'step_advanced', otherIds, { detail: idea.step });
}

type Payment = Pick<AdvancedIdea, 'awarded' | 'paidBefore' | 'unpaidUserIds'>;

/** Checks the step's rules, pays for it and tells people. Gives the locked idea at its next step, for the caller to save. */
export async function leaveStep(
  tx: CallerWrite,
  before: IdeaRow,
  step: CycleStep,
): Promise<{ idea: IdeaRow; payment: Payment }> {
  refuseUnmet(unmetRules(step, before, countConfirms(before)));
  const payouts = payoutsForLeaving(
    step,
    before.paidSteps,
    await activePeopleOn(tx, before),
    await getPointRules(tx),
  );
  const shares = totalShares(payouts);
  const awarded = await payForStep(tx, before.id, step, payouts);
  const next = stepAfter(step);
  const idea = revised(tx, before, {
    step: next,
    paidSteps: [...new Set([...before.paidSteps, step])],
    // Those who went unpaid too, or they could leave and verify their own work.
    paidUserIds: [
      ...new Set([
        ...before.paidUserIds,
        ...shares.map(({ userId }) => userId),
      ]),
    ],
    ...(step === 'verify' && { sentBack: false }),
    ...(next === 'done' && {
      completedAt: tx.now.toISOString(),
      helpWanted: false,
    }),
  });
  await addToTimeline(tx, idea, {
    kind: 'advanced',
    step: next,
    points: awarded,
  });
  await tellPeople(tx, idea, awarded);
  await tellOthers(tx, idea);
  const paidBefore = before.paidSteps.includes(step);
  const unpaidUserIds = shares
    .filter(({ amount }) => amount > 0)
    .map(({ userId }) => userId)
    .filter((id) => awarded.every(({ userId }) => userId !== id));
  return { idea, payment: { awarded, paidBefore, unpaidUserIds } };
}

/**
 * Saves the fields sent, moves the idea one step and pays for it, or does none of that.
 * Refusals come in order: permission, a stale version, unmet rules.
 */
export function advanceIdea(
  scope: CallerScope,
  id: string,
  { expectedUpdatedAt, ...edits }: IdeaChangeBody,
): Promise<Payment> {
  return transact(scope, async (tx) => {
    const before = await lockIdea(tx, id);
    requireOnIdea(tx, before, 'advance');
    refuseIfUpdated(before, expectedUpdatedAt);
    refuseIfArchived(before);
    const { step } = before;
    if (!isCycleStep(step))
      throw refusal(step === 'done' ? 'done.advance' : 'draft.advance');
    const edited = await applyEdits(tx, before, edits);
    const { idea, payment } = await leaveStep(tx, edited, step);
    await saveIdea(tx, before, idea);
    return payment;
  });
}
