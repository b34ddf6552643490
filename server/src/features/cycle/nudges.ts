import { DAY_MS } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import {
  transact,
  type CallerScope,
  type Scope,
} from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { requireOnIdea } from '../idea/authorise.ts';
import { lockIdea } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { findVerifiers } from '../idea/verifiers.ts';

/** Who has been nudged about this idea in the last 24 hours. */
export async function listNudgedIds(
  { db, orgId, now }: Scope,
  ideaId: string,
): Promise<(string | null)[]> {
  const nudges = await db
    .selectFrom('idea_events')
    .select('subjectId')
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .where('kind', '=', 'nudged')
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS).toISOString())
    .execute();
  return nudges.map(({ subjectId }) => subjectId);
}

export function nudgeVerifier(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    requireOnIdea(tx, idea, 'nudge');
    if (!idea.awaitingVotes) throw refusal('not_at_verify');
    if (!(await findVerifiers(tx, idea)).candidateIds.includes(userId))
      throw refusal('not_found.verifier');
    if ((await listNudgedIds(tx, id)).includes(userId))
      throw refusal('nudged.recently');
    await addToTimeline(tx, idea, { kind: 'nudged', subjectId: userId });
    await tell(tx, idea, 'nudged', [userId]);
    announce(tx, idea, 'idea');
  });
}
