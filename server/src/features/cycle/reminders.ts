import { peopleOn } from '@frontline/core';
import { sql } from 'kysely';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { stalledAt } from '../idea/conditions.ts';
import { lockIdeaForJob } from '../idea/lock.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { updateIdea } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers } from '../idea/verifiers.ts';
import { remindTaskHolders } from '../tasks/remindHolders.ts';

/** Those who hold a task that it waits on get a reminder of their own. */
async function whoCanMove(tx: Write, idea: IdeaRow): Promise<string[]> {
  if (idea.awaitingVotes) return (await findVerifiers(tx, idea)).candidateIds;
  return idea.waitingOnTeamId || idea.waitingOnUserId ? [] : peopleOn(idea);
}

/** Does nothing if the idea has moved, or another run has reminded of it, since it was listed. */
async function remind(
  tx: Write,
  listed: Pick<IdeaRow, 'id' | 'updatedAt' | 'remindedAt'>,
): Promise<void> {
  const idea = await lockIdeaForJob(tx, listed.id);
  if (
    idea?.updatedAt !== listed.updatedAt ||
    idea.remindedAt !== listed.remindedAt
  )
    return;
  await updateIdea(tx, idea.id, { remindedAt: tx.now.toISOString() });
  await tell(tx, idea, 'stalled', await whoCanMove(tx, idea));
}

/** Reminds whoever can move each idea that stands still, once for each standstill. */
export async function remindOfStalledIdeas(services: Services): Promise<void> {
  const stalled = await services.database.system
    .selectFrom('ideas')
    .innerJoin('organizations', 'organizations.id', 'ideas.orgId')
    .select(['orgId', 'ideas.id', 'updatedAt', 'remindedAt'])
    .where(stalledAt(services.clock.now(), sql.ref('stallDays')))
    .where(sql<boolean>`("remindedAt" is null or "remindedAt" < "updatedAt")`)
    .execute();
  for (const idea of stalled)
    await transact(scopeOf(services, idea.orgId), (tx) => remind(tx, idea));
  await remindTaskHolders(services);
}
