import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';

const selectValidSessions = prepare(
  (db, params: { orgId: string; tokenHashes: string[]; now: string }) =>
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
