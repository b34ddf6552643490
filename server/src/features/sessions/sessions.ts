import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import { refusal, type HttpError } from '../../platform/http/errors.ts';
import type { Caller, Scope } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';

const SESSION_DAYS = 90;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token, of which only a hash is kept. */
export async function createSession(
  { db, orgId, now }: Scope,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(
    now.getTime() + SESSION_DAYS * DAY_MS,
  ).toISOString();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      orgId,
      userId,
      createdAt: now.toISOString(),
      expiresAt,
    })
    .execute();
  return token;
}

interface StoredSession extends Caller {
  active: boolean;
  expiresAt: string;
}

const selectSession = prepare((db, params: { tokenHash: string }) =>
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

/** Whose session this is. Throws 401 for none, and 403 for a deactivated person's. */
export async function findCaller(
  { accountCache, database, clock }: Services,
  tokenHash: string,
): Promise<Caller> {
  let session = accountCache.get<StoredSession>(tokenHash);
  if (!session) {
    const remember = accountCache.beginLoad();
    [session] = await selectSession(database.system, { tokenHash });
    if (session) remember(tokenHash, session.orgId, session);
  }
  if (!session || Date.parse(session.expiresAt) <= clock.now().getTime())
    throw signInRequired();
  if (!session.active) throw deactivated();
  return session;
}
