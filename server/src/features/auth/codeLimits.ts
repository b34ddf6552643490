import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import { refusal } from '../../platform/http/errors.ts';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface Limit {
  max: number;
  withinMs: number;
}

const MAIL_LIMITS: Limit[] = [
  { max: 5, withinMs: 10 * MINUTE_MS },
  { max: 30, withinMs: DAY_MS },
];
const FAILURE_LIMITS: Limit[] = [
  { max: 10, withinMs: HOUR_MS },
  { max: 20, withinMs: DAY_MS },
];
/** Unused codes, and likewise wrong ones, for all of an organization's addresses that have no account. */
const NEWCOMER_LIMITS: Limit[] = [
  { max: 100, withinMs: HOUR_MS },
  { max: 150, withinMs: DAY_MS },
];

export function refuseOverLimit(
  moments: number[],
  limits: Limit[],
  now: number,
  key: `too_many_requests.${'codesSent' | 'wrongCodes' | 'newcomers' | 'pin' | 'device'}`,
): void {
  const freeAt = Math.max(
    ...limits.map(
      // A try that began later than this one may have been counted first.
      ({ max, withinMs }) =>
        Math.min(moments.at(-max) ?? -Infinity, now) + withinMs,
    ),
  );
  if (freeAt <= now) return;
  const minutes = Math.ceil((freeAt - now) / MINUTE_MS);
  throw refusal(key, { minutes });
}

export function refuseAfterFailures(failedAt: number[], now: number): void {
  refuseOverLimit(
    failedAt,
    FAILURE_LIMITS,
    now,
    'too_many_requests.wrongCodes',
  );
}

export function withMoment(moments: number[], now: number): string {
  return JSON.stringify([
    ...moments.filter((moment) => moment > now - DAY_MS),
    now,
  ]);
}

export function refuseAfterMails(sentAt: number[], now: number): void {
  refuseOverLimit(sentAt, MAIL_LIMITS, now, 'too_many_requests.codesSent');
}

/**
 * An address that signs in no longer counts, and each recent first sign-in makes room for one more,
 * so the limit widens as a real shift arrives.
 */
async function refuseOverNewcomerLimit(
  db: Db,
  orgId: string,
  counted: 'sentAt' | 'failedAt',
  now: number,
): Promise<void> {
  const records = await db
    .selectFrom('sign_in_codes')
    .select(counted)
    .where('joiningOrgId', '=', orgId)
    .execute();
  const { arrived } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll<number>().as('arrived'))
    .where('orgId', '=', orgId)
    .where('firstSignedInAt', '>', new Date(now - HOUR_MS).toISOString())
    .executeTakeFirstOrThrow();
  refuseOverLimit(
    records.flatMap((record) => record[counted]).sort((a, b) => a - b),
    NEWCOMER_LIMITS.map((limit) => ({ ...limit, max: limit.max + arrived })),
    now,
    'too_many_requests.newcomers',
  );
}

/** Holds a lock until `db`, a transaction, ends. */
export async function refuseAfterNewcomerMails(
  db: Db,
  orgId: string,
  now: number,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`newcomers ${orgId}`}))`.execute(
    db,
  );
  await refuseOverNewcomerLimit(db, orgId, 'sentAt', now);
}

/**
 * A mail that fails is not counted, yet its code is valid, so the limit on mails does not bound
 * guesses. Takes no lock, which would deadlock with a send: a few simultaneous guesses may pass.
 */
export function refuseAfterNewcomerFailures(
  db: Db,
  orgId: string,
  now: number,
): Promise<void> {
  return refuseOverNewcomerLimit(db, orgId, 'failedAt', now);
}
