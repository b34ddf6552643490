import { CYCLE_STEPS, peopleOn } from '@frontline/core';
import { sql } from 'kysely';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers } from '../idea/verifiers.ts';
import { refreshVotingScope } from '../idea/votingScope.ts';

const NOT_REMINDED = sql<boolean>`("remindedAt" is null or "remindedAt" < "updatedAt")`;

async function remind(tx: Write, id: string, updatedAt: string): Promise<void> {
  const idea = await tx.db
    .updateTable('ideas')
    .set({ remindedAt: tx.now.toISOString() })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', id)
    .where('updatedAt', '=', updatedAt)
    .where(NOT_REMINDED)
    .returningAll()
    .executeTakeFirst();
  if (!idea) return;
  await tell(
    tx,
    idea,
    'stalled',
    idea.awaitingVotes
      ? (await findVerifiers(tx, idea)).candidateIds
      : peopleOn(idea),
  );
}

/** Reminds whoever can move each idea that stands still, once for each standstill. */
export async function remindOfStalledIdeas(services: Services): Promise<void> {
  const stalled = await services.database.system
    .selectFrom('ideas')
    .innerJoin('organizations', 'organizations.id', 'ideas.orgId')
    .select(['orgId', 'ideas.id', 'updatedAt'])
    .where('step', 'in', CYCLE_STEPS)
    .where(
      sql<boolean>`"updatedAt" + "stallDays" * interval '1 day' <= ${services.clock.now().toISOString()}`,
    )
    .where(NOT_REMINDED)
    .execute();
  for (const { orgId, id, updatedAt } of stalled)
    await transact(scopeOf(services, orgId), (tx) => remind(tx, id, updatedAt));
}

/** A team can change in the instant that one of its ideas reaches Verify, unseen by either write. */
export async function recheckQueues(services: Services): Promise<void> {
  const teams = await services.database.system
    .selectFrom('ideas')
    .select(['orgId', 'teamId'])
    .distinct()
    .where('awaitingVotes', '=', true)
    .execute();
  for (const { orgId, teamId } of teams)
    await transact(scopeOf(services, orgId), (tx) =>
      refreshVotingScope(tx, [teamId]),
    );
}
