import { createHmac, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, phrase, word } from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import type { AccountTables } from '../../platform/database/tables/accounts.ts';
import { refusal } from '../../platform/http/errors.ts';
import { isMailboxRefused } from '../../platform/mail.ts';
import type { Services } from '../../platform/services.ts';
import {
  MINUTE_MS,
  refuseAfterFailures,
  refuseAfterMails,
  refuseAfterNewcomerFailures,
  refuseAfterNewcomerMails,
  withMoment,
} from './codeLimits.ts';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
/** Under the app's 15 s. After that, whoever asked may not hear that the code was sent. */
const PROMPT_MS = 10_000;

type CodeRecord = Selectable<AccountTables['sign_in_codes']>;

/** Leaves out what has expired or been guessed at too often. */
function stillValid(record: CodeRecord, now: number) {
  const lives = (expiresAt: string | null) =>
    record.wrongTries < TRIES_PER_CODE && Date.parse(expiresAt ?? '') > now;
  return {
    codeHash: lives(record.codeExpiresAt) ? record.codeHash : null,
    pendingSeed: lives(record.pendingExpiresAt) ? record.pendingSeed : null,
  };
}

function updateRecord(db: Db, email: string) {
  return db.updateTable('sign_in_codes').where('email', '=', email);
}

/**
 * One-time codes. An address has one row, with its code and its recent history, and every step
 * locks that row: the limits hold across instances and under simultaneous guesses.
 *
 * A slow mail server may deliver a mail that it never confirms. So a code is valid before it is
 * mailed, as the pending one, and asking again mails that same code. Only once it has been sent
 * promptly does it replace the earlier code.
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

  #codeFrom(seed: string): string {
    const number =
      this.#hash('seed', seed).readUIntBE(0, 6) % 10 ** CODE_LENGTH;
    return String(number).padStart(CODE_LENGTH, '0');
  }

  /** Counts a mail against the limits, and gives the pending code's seed and the wrong tries that came before it. */
  #reserve(
    email: string,
    joiningOrgId: string | null,
    now: number,
    pendingExpiresAt: string,
  ): Promise<{ seed: string; earlierTries: number }> {
    const updatedAt = new Date(now).toISOString();
    return this.#services.database.system.transaction().execute(async (db) => {
      if (joiningOrgId) await refuseAfterNewcomerMails(db, joiningOrgId, now);
      const record = await db
        .insertInto('sign_in_codes')
        .values({ email, updatedAt })
        .onConflict((known) => known.column('email').doUpdateSet({ updatedAt }))
        .returningAll()
        .executeTakeFirstOrThrow();
      refuseAfterFailures(record.failedAt, now);
      refuseAfterMails(record.sentAt, now);
      const valid = stillValid(record, now);
      const pendingSeed = valid.pendingSeed ?? crypto.randomUUID();
      const wrongTries =
        (valid.codeHash ?? valid.pendingSeed) ? record.wrongTries : 0;
      await updateRecord(db, email)
        .set({
          codeHash: valid.codeHash,
          pendingSeed,
          pendingExpiresAt,
          wrongTries,
          sentAt: withMoment(record.sentAt, now),
          joiningOrgId,
        })
        .execute();
      return {
        seed: pendingSeed,
        earlierTries: valid.pendingSeed ? 0 : wrongTries,
      };
    });
  }

  async #refuseUnsent(email: string, error: unknown): Promise<never> {
    const { database, log } = this.#services;
    const record = updateRecord(database.system, email);
    if (isMailboxRefused(error)) {
      log.warn({ err: error }, 'The mail server refused a mailbox');
      // Nobody has this code, so it could only be guessed.
      await record.set({ pendingSeed: null }).execute();
      throw refusal('mailbox_refused');
    }
    log.error({ err: error }, 'A sign-in code could not be mailed');
    // An outage does not count against the address.
    await record.set({ sentAt: sql`"sentAt" - (-1)` }).execute();
    throw refusal('mail_unavailable');
  }

  /** `joiningOrgId` is for an address that has no account yet. */
  async send(
    email: string,
    joiningOrgId: string | null,
    words: Catalog,
  ): Promise<void> {
    const { database, clock, mailer } = this.#services;
    const now = clock.now().getTime();
    const expiresAt = new Date(now + CODE_MINUTES * MINUTE_MS).toISOString();
    const { seed, earlierTries } = await this.#reserve(
      email,
      joiningOrgId,
      now,
      expiresAt,
    );
    const code = this.#codeFrom(seed);
    try {
      await mailer.send({
        to: email,
        subject: word(words, phrase('mail.code.subject', { code })),
        text: word(
          words,
          phrase('mail.code.text', { code, minutes: CODE_MINUTES }),
        ),
      });
    } catch (error) {
      await this.#refuseUnsent(email, error);
    }
    if (clock.now().getTime() - now > PROMPT_MS) return;
    await updateRecord(database.system, email)
      .set({
        codeHash: this.#hash(email, code).toString('base64url'),
        codeExpiresAt: expiresAt,
        pendingSeed: null,
        wrongTries: sql`"wrongTries" - ${earlierTries}`,
      })
      // The code may have been used already.
      .where('pendingSeed', '=', seed)
      .execute();
  }

  #validHashes(record: CodeRecord, now: number): Buffer[] {
    const { codeHash, pendingSeed } = stillValid(record, now);
    return [
      ...(codeHash ? [Buffer.from(codeHash, 'base64url')] : []),
      ...(pendingSeed
        ? [this.#hash(record.email, this.#codeFrom(pendingSeed))]
        : []),
    ];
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
      const valid = record ? this.#validHashes(record, now.getTime()) : [];
      if (!record || valid.length === 0) return refusal('code_expired');
      refuseAfterFailures(record.failedAt, now.getTime());
      if (record.joiningOrgId)
        await refuseAfterNewcomerFailures(
          db,
          record.joiningOrgId,
          now.getTime(),
        );

      const typed = this.#hash(email, code);
      if (valid.some((hash) => timingSafeEqual(typed, hash))) {
        await updateRecord(db, email)
          .set({
            codeHash: null,
            pendingSeed: null,
            joiningOrgId: null,
            sentAt: '[]',
            failedAt: '[]',
          })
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
