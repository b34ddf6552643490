import { forbidden, unmetRule } from '../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { abilitiesOf } from '../idea/authorise.ts';
import { lockIdea, refuseIfArchived } from '../idea/queries.ts';
import { revised, saveIdea } from './saveIdea.ts';
import { addToTimeline } from '../idea/timeline.ts';

/** Makes the idea read-only. Points already paid stay. */
export function archiveIdea(
  scope: CallerScope,
  id: string,
  reason: string | null,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    refuseIfArchived(idea);
    if (idea.step === 'draft')
      throw unmetRule('draft', 'A draft is discarded, not archived');
    const can = await abilitiesOf(tx, idea);
    if (!can.archive)
      throw forbidden('Only the author or an admin can archive this idea');
    if (can.archiveNeedsReason) {
      if (!reason)
        throw unmetRule('reason', 'Say why you are archiving this idea');
      await recordAdminAction(
        tx,
        `Archived the idea "${idea.title}": ${reason}`,
      );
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
  });
}

/** Returns the idea to the step that it was at, unpaid. */
export function restoreIdea(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    const step = idea.archivedStep;
    if (!step) throw unmetRule('not_archived', 'This idea is not archived');
    const can = await abilitiesOf(tx, idea);
    if (!can.restore)
      throw forbidden('Only the person who archived this idea can restore it');
    if (can.archiveNeedsReason)
      await recordAdminAction(tx, `Restored the idea "${idea.title}"`);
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
