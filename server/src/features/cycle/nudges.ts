import { awaitsVotes } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { requireOnIdea } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline, listNudgedIds } from '../idea/timeline.ts';
import { findVerifiers } from '../idea/verifiers.ts';

export function nudgeVerifier(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    requireOnIdea(tx, idea, 'nudge');
    if (!awaitsVotes(idea)) throw refusal('not_at_verify');
    if (!(await findVerifiers(tx, idea)).candidateIds.includes(userId))
      throw refusal('not_found.verifier');
    if ((await listNudgedIds(tx, id)).includes(userId))
      throw refusal('nudged.recently');
    await addToTimeline(tx, idea, { kind: 'nudged', subjectId: userId });
    await tell(tx, idea, 'nudged', [userId]);
    announce(tx, idea, 'idea');
  });
}
