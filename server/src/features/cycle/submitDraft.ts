import {
  type Fixed,
  peopleOn,
  type SubmitBody,
  unmetRules,
} from '@frontline/core';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfUpdated } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { leaveStep } from './advanceIdea.ts';
import { applyEdits } from './applyEdits.ts';
import type { Edits } from './effectiveEdits.ts';
import { revised, saveIdea } from './saveIdea.ts';

async function creditSource(
  tx: CallerWrite,
  copy: IdeaRow,
  sourceId: string,
): Promise<void> {
  const source = await lockIdea(tx, sourceId);
  // The concern may be younger than the draft.
  if (source.openConcernCount > 0) throw refusal('concern_open.copy');
  if (source.step === 'archived') return;
  const team = await tx.db
    .selectFrom('teams')
    .select('name')
    .where('orgId', '=', tx.orgId)
    .where('id', '=', copy.teamId)
    .executeTakeFirstOrThrow();
  await addToTimeline(tx, source, { kind: 'copied', note: team.name });
  await recordActivity(tx, source, 'idea');
  await tell(tx, source, 'copied', peopleOn(source), { detail: team.name });
}

function trialAndResult(tx: CallerWrite, fixed: Fixed): Edits {
  const { experimentText, experimentDate, verifyResult, measurement } = fixed;
  return {
    ...fixed,
    experimentDate: experimentDate ?? tx.now.toISOString().slice(0, 10),
    verifyResult: verifyResult ?? (measurement ? null : experimentText),
  };
}

/** Leaves Relate and Experiment as two advances would. It is saved once, after both payouts, which keeps the order of locks. */
async function takeToVerify(tx: CallerWrite, idea: IdeaRow): Promise<IdeaRow> {
  const tried = await leaveStep(tx, idea, 'relate');
  const measured = await leaveStep(tx, tried.idea, 'experiment');
  return { ...measured.idea, submittedAsFixed: true };
}

/**
 * Moves a draft to Relate, which pays nothing, or with `fixed` on to Verify.
 * Sending the same again changes nothing.
 */
export function submitDraft(
  scope: CallerScope,
  id: string,
  { expectedUpdatedAt, fixed }: SubmitBody = {},
): Promise<void> {
  return transact(scope, async (tx) => {
    const draft = await lockIdea(tx, id);
    if (draft.authorId !== tx.caller.id) throw refusal('forbidden.submit');
    if (draft.step !== 'draft') {
      if (fixed && !draft.submittedAsFixed) throw refusal('already_submitted');
      return;
    }
    if (expectedUpdatedAt) refuseIfUpdated(draft, expectedUpdatedAt);
    refuseUnmet(unmetRules('relate', draft, 0));
    const written = fixed
      ? await applyEdits(tx, draft, trialAndResult(tx, fixed))
      : draft;
    const idea = revised(tx, written, {
      step: 'relate',
      submittedAt: tx.now.toISOString(),
    });
    if (idea.sourceIdeaId) await creditSource(tx, idea, idea.sourceIdeaId);
    await addToTimeline(tx, idea, { kind: 'submitted' });
    await tell(tx, idea, 'added', idea.collaboratorIds);
    await saveIdea(tx, draft, fixed ? await takeToVerify(tx, idea) : idea);
  });
}
