import { DAY_MS } from '@frontline/core';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../../platform/database/index.ts';
import {
  type CallerScope,
  transact,
  type Write,
} from '../../platform/scope.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';

const SESSION_DAYS = 90;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token, of which only a hash is kept. */
export async function createSession(
  { db, orgId, now }: Write,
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

export function signOut(scope: CallerScope): Promise<void> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    await tx.db
      .deleteFrom('sessions')
      .where('tokenHash', '=', tx.caller.tokenHash)
      .execute();
    tx.publish({ type: 'sessionsChanged' }, [tx.caller.id]);
  });
}

export async function endSessionsOf(tx: Write, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', userId)
    .execute();
  tx.publish({ type: 'sessionsChanged' }, [userId]);
}

export async function removeExpiredSessions(
  system: Db,
  now: Date,
): Promise<void> {
  await system
    .deleteFrom('sessions')
    .where('expiresAt', '<', now.toISOString())
    .execute();
}
