import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../../platform/database/index.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
  type Write,
} from '../../platform/scope.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';
import { FULL_REACH, type Reach } from './reach.ts';

const SESSION_DAYS = 90;
/** The device locks itself sooner. This holds if it does not, and allows for a gap in the Wi-Fi. */
const SHARED_IDLE_MS = 5 * 60_000;
const LONGEST_SHARED_HOURS = 12;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token, of which only a hash is kept. */
export async function createSession(
  { db, orgId, now }: Write,
  userId: string,
  reach: Reach = FULL_REACH,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(
    now.getTime() +
      (reach.sharedDeviceId ? SHARED_IDLE_MS : SESSION_DAYS * DAY_MS),
  ).toISOString();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      orgId,
      userId,
      createdAt: now.toISOString(),
      expiresAt,
      ...reach,
    })
    .execute();
  return token;
}

/** Other requests do not count as use, since the app makes them by itself. */
export function keepSharedSessionAlive(scope: CallerScope): Promise<void> {
  return transact(scope, async ({ db, caller, now }) => {
    const idleAt = new Date(now.getTime() + SHARED_IDLE_MS).toISOString();
    await db
      .updateTable('sessions')
      .set({
        expiresAt: sql`least(${idleAt}::timestamptz, "createdAt" + make_interval(hours => ${LONGEST_SHARED_HOURS}))`,
      })
      .where('tokenHash', '=', caller.tokenHash)
      .where('sharedDeviceId', 'is not', null)
      .execute();
  });
}

export async function endSession(
  tx: Write,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
  tx.publish({ type: 'sessionsChanged' }, [userId]);
}

export function signOut(scope: CallerScope): Promise<void> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    await endSession(tx, tx.caller.id, tx.caller.tokenHash);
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

/** Spares the caller's own, or an admin could not print their own card. */
export async function endOtherSessionsOf(
  tx: CallerWrite,
  userIds: string[],
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', sql<string>`any(${userIds})`)
    .where('tokenHash', '<>', tx.caller.tokenHash)
    .returning('userId')
    .execute();
  announceEnd(tx, ended);
}

export async function endSessionsOnDevice(
  tx: Write,
  sharedDeviceId: string,
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('orgId', '=', tx.orgId)
    .where('sharedDeviceId', '=', sharedDeviceId)
    .returning('userId')
    .execute();
  announceEnd(tx, ended);
}

function announceEnd(tx: Write, ended: { userId: string }[]): void {
  const userIds = [...new Set(ended.map(({ userId }) => userId))];
  if (userIds.length > 0) tx.publish({ type: 'sessionsChanged' }, userIds);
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
