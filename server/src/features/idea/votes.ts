import type { Media, Verification } from '@frontline/core';
import { sql, type Selectable } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import type { Directory } from '../directory/people.ts';

export type VoteRow = Selectable<Tables['votes']>;

const selectOfRounds = prepare(
  (db, params: Params<{ orgId: string; ideaId: string; rounds: number[] }>) =>
    db
      .selectFrom('votes')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where('round', '=', sql<number>`any(${params.rounds})`)
      .orderBy('createdAt'),
);

/** Oldest first. */
export function listVotes(
  { db, orgId }: Scope,
  ideaId: string,
  rounds: number[],
): Promise<VoteRow[]> {
  return selectOfRounds(db, { orgId, ideaId, rounds });
}

/** In all of the idea's rounds. */
export async function countCallersVotes(
  { db, orgId, caller }: CallerScope,
  ideaId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('votes')
    .select(sql<number>`count(*)`.as('count'))
    .where((eb) => eb.and({ orgId, ideaId, verifierId: caller.id }))
    .executeTakeFirstOrThrow();
  return count;
}

export function findCallersVote(
  { db, orgId, caller }: CallerScope,
  ideaId: string,
  id: string,
): Promise<VoteRow | undefined> {
  return db
    .selectFrom('votes')
    .selectAll()
    .where((eb) => eb.and({ orgId, id, ideaId, verifierId: caller.id }))
    .executeTakeFirst();
}

/** Everyone who has voted on the idea, in any round. */
export async function listVoterIds(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<string[]> {
  const voters = await db
    .selectFrom('votes')
    .select('verifierId')
    .distinct()
    .where((eb) => eb.and({ orgId, ideaId }))
    .execute();
  return voters.map(({ verifierId }) => verifierId);
}

export function toVerification(
  { orgId: _, ...vote }: VoteRow,
  directory: Directory,
  mediaByVote: Map<string, Media[]>,
): Verification {
  return {
    ...vote,
    verifier: directory.person(vote.verifierId),
    media: mediaByVote.get(vote.id) ?? [],
  };
}
