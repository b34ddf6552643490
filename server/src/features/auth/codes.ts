import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, DAY_MS, phrase, word } from '@frontline/core';
import { english } from '@frontline/core/catalog';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { Services } from '../../platform/services.ts';

const MINUTE_MS = 60_000;
const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

interface Limit {
  max: number;
  withinMs: number;
}

const MAIL_LIMITS: Limit[] = [
  { max: 5, withinMs: 10 * MINUTE_MS },
  { max: 30, withinMs: DAY_MS },
];
const FAILURE_LIMITS: Limit[] = [
  { max: 10, withinMs: 60 * MINUTE_MS },
  { max: 20, withinMs: DAY_MS },
];

function refuseOverLimit(
  moments: number[],
  limits: Limit[],
  now: number,
  key: 'too_many_requests.codesSent' | 'too_many_requests.wrongCodes',
): void {
  const freeAt = Math.max(
    ...limits.map(
      ({ max, withinMs }) => (moments.at(-max) ?? -Infinity) + withinMs,
    ),
  );
  if (freeAt <= now) return;
  const minutes = Math.ceil((freeAt - now) / MINUTE_MS);
  throw refusal(key, { minutes });
}

function refuseAfterFailures(failedAt: number[], now: number): void {
  refuseOverLimit(
    failedAt,
    FAILURE_LIMITS,
    now,
    'too_many_requests.wrongCodes',
  );
}

function withMoment(moments: number[], now: number): string {
  return JSON.stringify([
    ...moments.filter((moment) => moment > now - DAY_MS),
    now,
  ]);
}

function updateRecord(db: Db, email: string) {
  return db.updateTable('sign_in_codes').where('email', '=', email);
}

/**
 * One-time codes. An address has one row, with its code and its recent history, and every step
 * locks that row: the limits hold across instances and under simultaneous guesses.
 */
export class SignInCodes {
  readonly #services: Services;
  readonly #secret: string;

  constructor(services: Services, secret: string) {
    this.#services = services;
    this.#secret = secret;
  }

  #hash(email: string, code: string): Buffer {
    return createHmac('sha256', this.#secret)
      .update(`${email}\n${code}`)
      .digest();
  }

  /** The earlier code stays good until the new one has been handed to the mail server. */
  async send(email: string): Promise<void> {
    const { database, clock, mailer, log } = this.#services;
    const now = clock.now().getTime();
    const updatedAt = new Date(now).toISOString();
    await database.system.transaction().execute(async (db) => {
      const { sentAt, failedAt } = await db
        .insertInto('sign_in_codes')
        .values({ email, updatedAt })
        .onConflict((known) => known.column('email').doUpdateSet({ updatedAt }))
        .returning(['sentAt', 'failedAt'])
        .executeTakeFirstOrThrow();
      refuseAfterFailures(failedAt, now);
      refuseOverLimit(sentAt, MAIL_LIMITS, now, 'too_many_requests.codesSent');
      await updateRecord(db, email)
        .set({ sentAt: withMoment(sentAt, now) })
        .execute();
    });

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    try {
      await mailer.send({
        to: email,
        subject: word(english, phrase('mail.code.subject', { code })),
        text: word(
          english,
          phrase('mail.code.text', { code, minutes: CODE_MINUTES }),
        ),
      });
    } catch (error) {
      log.error({ err: error }, 'A sign-in code could not be mailed');
      // A mail that never left does not count against the address.
      await updateRecord(database.system, email)
        .set({ sentAt: sql`"sentAt" - (-1)` })
        .execute();
      throw refusal('mail_unavailable');
    }
    await updateRecord(database.system, email)
      .set({
        codeHash: this.#hash(email, code).toString('base64url'),
        codeExpiresAt: new Date(now + CODE_MINUTES * MINUTE_MS).toISOString(),
        wrongTries: 0,
      })
      .execute();
  }

  /** Uses the code up, or throws. */
  async redeem(email: string, code: string): Promise<void> {
    const { database, clock } = this.#services;
    const now = clock.now();
    // A wrong try is thrown only after its count has committed.
    const failure = await database.system.transaction().execute(async (db) => {
      const record = await db
        .selectFrom('sign_in_codes')
        .selectAll()
        .where('email', '=', email)
        .forUpdate()
        .executeTakeFirst();
      if (
        !record?.codeHash ||
        (record.codeExpiresAt ?? '') <= now.toISOString() ||
        record.wrongTries >= TRIES_PER_CODE
      )
        return refusal('code_expired');
      refuseAfterFailures(record.failedAt, now.getTime());

      if (
        timingSafeEqual(
          this.#hash(email, code),
          Buffer.from(record.codeHash, 'base64url'),
        )
      ) {
        await updateRecord(db, email)
          .set({ codeHash: null, sentAt: '[]', failedAt: '[]' })
          .execute();
        return undefined;
      }
      const wrongTries = record.wrongTries + 1;
      await updateRecord(db, email)
        .set({
          wrongTries,
          failedAt: withMoment(record.failedAt, now.getTime()),
          updatedAt: now.toISOString(),
        })
        .execute();
      return refusal(
        wrongTries < TRIES_PER_CODE
          ? 'wrong_code.tryAgain'
          : 'wrong_code.lastTry',
      );
    });
    if (failure) throw failure;
  }
}
