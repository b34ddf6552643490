import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';

interface Window {
  orgId: string;
  since: string;
}

function lastDay({ orgId, now }: Scope): Window {
  return { orgId, since: new Date(now.getTime() - DAY_MS).toISOString() };
}

const selectPastStepLimit = prepare(
  (
    _db,
    params: Params<Window & { ideaId: string | null; userIds: string[] }>,
  ) => sql<{
    userId: string;
  }>`
    select "userId" from point_entries
    where "orgId" = ${params.orgId} and "userId" = any(${params.userIds}) and "createdAt" > ${params.since}
      and reason in ('step_advanced', 'completed')
    group by "userId"
    having not bool_or("ideaId" is not distinct from ${params.ideaId})
      and count(distinct "ideaId") >= (select "paidIdeasPerDay" from organizations where id = ${params.orgId})`,
);

/** Those of `userIds` whom a step of this idea, or with none of a new one, would not pay, since other ideas have filled their 24 hours. */
export async function findPastStepLimit(
  scope: Scope,
  ideaId: string | null,
  userIds: string[],
): Promise<string[]> {
  const rows = await selectPastStepLimit(scope.db, {
    ...lastDay(scope),
    ideaId,
    userIds,
  });
  return rows.map(({ userId }) => userId);
}

const selectPastVoteLimit = prepare(
  (_db, params: Params<Window & { userId: string }>) => sql`
    select from point_entries
    where "orgId" = ${params.orgId} and "userId" = ${params.userId} and "createdAt" > ${params.since}
      and reason = 'verified_peer'
    having count(*) >= (select "paidVotesPerDay" from organizations where id = ${params.orgId})`,
);

export async function isPastVoteLimit(
  scope: Scope,
  userId: string,
): Promise<boolean> {
  const rows = await selectPastVoteLimit(scope.db, {
    ...lastDay(scope),
    userId,
  });
  return rows.length > 0;
}
