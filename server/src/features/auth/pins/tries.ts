import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { transact, type Scope, type Write } from '../../../platform/scope.ts';
import { MINUTE_MS, refuseOverLimit, withMoment } from '../codeLimits.ts';
import { isRightPin } from './pinHash.ts';

const LIMITS = {
  pin: [
    { max: 5, withinMs: 15 * MINUTE_MS },
    { max: 10, withinMs: DAY_MS },
  ],
  // Stops one likely PIN from being tried on every number.
  device: [
    { max: 50, withinMs: 15 * MINUTE_MS },
    { max: 300, withinMs: DAY_MS },
  ],
};

export interface PinTry {
  /** Whose tries are counted: a person's id, or what stands for a number that is nobody's. */
  subject: string;
  deviceId: string;
  pin: string;
  hash: string | null;
}

function updateTries({ db, orgId }: Write, subject: string) {
  return db
    .updateTable('pin_tries')
    .where('orgId', '=', orgId)
    .where('subject', '=', subject);
}

async function countTry(
  tx: Write,
  subject: string,
  limit: keyof typeof LIMITS,
): Promise<void> {
  const { db, orgId, now } = tx;
  const updatedAt = now.toISOString();
  const { failedAt } = await db
    .insertInto('pin_tries')
    .values({ orgId, subject, updatedAt })
    .onConflict((known) =>
      known.columns(['orgId', 'subject']).doUpdateSet({ updatedAt }),
    )
    .returning('failedAt')
    .executeTakeFirstOrThrow();
  const time = now.getTime();
  refuseOverLimit(failedAt, LIMITS[limit], time, `too_many_requests.${limit}`);
  await updateTries(tx, subject)
    .set({ failedAt: withMoment(failedAt, time) })
    .execute();
}

export async function forgetTries(
  { db, orgId }: Write,
  userIds: string[],
): Promise<void> {
  await db
    .deleteFrom('pin_tries')
    .where('orgId', '=', orgId)
    .where('subject', '=', sql<string>`any(${userIds})`)
    .execute();
}

/**
 * Whether the PIN is right. Throws while it is locked. A try counts as wrong before the PIN is
 * looked at, so simultaneous ones cannot pass the limit, and no lock is held during the slow hash.
 */
export async function tryPin(
  scope: Scope,
  { subject, deviceId, pin, hash }: PinTry,
): Promise<boolean> {
  await transact(scope, async (tx) => {
    await countTry(tx, subject, 'pin');
    await countTry(tx, deviceId, 'device');
  });
  if (!(await isRightPin(pin, hash))) return false;
  await transact(scope, async (tx) => {
    await forgetTries(tx, [subject]);
    await updateTries(tx, deviceId)
      .set({ failedAt: sql`"failedAt" - (-1)` })
      .execute();
  });
  return true;
}
