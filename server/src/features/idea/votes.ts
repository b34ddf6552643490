import type { Verification } from '@frontline/core';
import type { Selectable } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { Scope } from '../../platform/scope.ts';
import type { Directory } from '../directory/people.ts';

export type VoteRow = Selectable<Tables['votes']>;

const selectVotes = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('votes')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('createdAt'),
);

/** Those of every round, oldest first. */
export function listVotes(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<VoteRow[]> {
  return selectVotes(db, { orgId, ideaId });
}

export function toVerification(
  row: VoteRow,
  directory: Directory,
): Verification {
  const {
    id,
    ideaId,
    verifierId,
    vote,
    comment,
    round,
    pointsEarned,
    createdAt,
  } = row;
  return {
    id,
    ideaId,
    verifierId,
    verifier: directory.person(verifierId),
    vote,
    comment,
    round,
    pointsEarned,
    createdAt,
  };
}
