import type { Role } from '@frontline/core';
import { sql } from 'kysely';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import { refusal, type HttpError } from '../../platform/http/errors.ts';
import type { Caller, Scope } from '../../platform/scope.ts';

export interface StoredSession extends Caller {
  maxRole: Role;
  active: boolean;
  expiresAt: string;
}

export const selectSession = prepare(
  (db, params: Params<{ tokenHash: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', (join) =>
        join
          .onRef('users.orgId', '=', 'sessions.orgId')
          .onRef('users.id', '=', 'sessions.userId'),
      )
      .innerJoin('organizations', 'organizations.id', 'sessions.orgId')
      .select([
        'users.id',
        'users.orgId',
        'role',
        'displayName',
        'active',
        'stallDays',
        'tokenHash',
        'expiresAt',
        'maxRole',
        'sharedDeviceId',
      ])
      .select(
        sql<
          string[]
        >`array(select "teamId" from team_members where "orgId" = users."orgId" and "userId" = users.id)`.as(
          'teamIds',
        ),
      )
      .where('tokenHash', '=', params.tokenHash),
);

export function signInRequired(): HttpError {
  return refusal('unauthenticated');
}

export function deactivated(): HttpError {
  return refusal('deactivated.caller');
}

const selectValidSessions = prepare(
  (db, params: Params<{ orgId: string; tokenHashes: string[]; now: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', (join) =>
        join
          .onRef('users.orgId', '=', 'sessions.orgId')
          .onRef('users.id', '=', 'sessions.userId'),
      )
      .select('tokenHash')
      .where('sessions.orgId', '=', params.orgId)
      .where('tokenHash', '=', sql<string>`any(${params.tokenHashes})`)
      .where('expiresAt', '>', params.now)
      .where('active', '=', true),
);

/** Those of the sessions that still give access. */
export async function findValidSessions(
  { db, orgId, now }: Scope,
  tokenHashes: string[],
): Promise<Set<string>> {
  const rows = await selectValidSessions(db, {
    orgId,
    tokenHashes,
    now: now.toISOString(),
  });
  return new Set(rows.map(({ tokenHash }) => tokenHash));
}
