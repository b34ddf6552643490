import { peopleOn } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type Scope,
  transact,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { abilitiesOf } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listVoterIds } from '../idea/votes.ts';
import { listFollowerIds } from '../support/queries.ts';
import { listTaskHolderIds } from '../tasks/holders.ts';
import { revised, saveIdea } from './saveIdea.ts';

/** Its people, whoever holds an open task, and unless they have heard that it is done, its verifiers and followers. */
async function whoAwaitsIt(tx: Scope, idea: IdeaRow): Promise<string[]> {
  const atWork = [...peopleOn(idea), ...(await listTaskHolderIds(tx, idea.id))];
  if (idea.step === 'done') return atWork;
  return [
    ...atWork,
    ...(await listVoterIds(tx, idea.id)),
    ...(await listFollowerIds(tx, idea)),
  ];
}

/** Makes the idea read-only. Points already paid stay. */
export function archiveIdea(
  scope: CallerScope,
  id: string,
  reason: string | null,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    refuseIfArchived(idea);
    if (idea.step === 'draft') throw refusal('draft.archive');
    const can = await abilitiesOf(tx, idea);
    if (!can.archive) throw refusal('forbidden.archive');
    if (can.archiveNeedsReason) {
      if (!reason) throw refusal('reason.archive');
      await recordAdminAction(tx, 'log.ideaArchived', {
        title: idea.title,
        reason,
      });
    }
    await saveIdea(
      tx,
      idea,
      revised(tx, idea, {
        step: 'archived',
        archivedBy: tx.caller.id,
        archivedStep: idea.step,
        archivedReason: reason,
      }),
    );
    await addToTimeline(tx, idea, { kind: 'archived', note: reason });
    await tell(tx, idea, 'archived', await whoAwaitsIt(tx, idea), {
      detail: reason,
    });
  });
}

/** Returns the idea to the step that it was at, unpaid. */
export function restoreIdea(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    const step = idea.archivedStep;
    if (!step) throw refusal('not_archived');
    const can = await abilitiesOf(tx, idea);
    if (!can.restore) throw refusal('forbidden.restore');
    if (can.archiveNeedsReason)
      await recordAdminAction(tx, 'log.ideaRestored', { title: idea.title });
    const restored = revised(tx, idea, {
      step,
      archivedBy: null,
      archivedStep: null,
      archivedReason: null,
    });
    await saveIdea(tx, idea, restored);
    await addToTimeline(tx, restored, { kind: 'restored', step });
  });
}
