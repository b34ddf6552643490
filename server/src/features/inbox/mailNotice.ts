import {
  ADMINS_KINDS,
  canAdminister,
  canTurnOffMail,
  DAY_MS,
  type MailedKind,
  needsAction,
  type NotificationSettings,
} from '@frontline/core';
import { catalogOf } from '@frontline/core/catalog';
import { sql } from 'kysely';
import type { Job } from '../../platform/jobs.ts';
import { isMailboxRefused } from '../../platform/mail.ts';
import {
  scopeOf,
  transact,
  type Scope,
  type Write,
} from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { lookUpPeople } from '../directory/people.ts';
import { wordMail, type MailedNotice } from './mailWording.ts';

type QueuedNotice = MailedNotice & { commentId: string | null };

interface MailOrder {
  orgId: string;
  notice: QueuedNotice;
  recipientIds: string[];
}

interface Addressee {
  email: string | null;
  notificationSettings: NotificationSettings;
  provedEmail: string | null;
}

export type Recipient = Addressee & { id: string; entryId: string };

/** These are meant for someone who has not looked, so an unread entry holds them back only for a day. */
const REMINDERS: MailedKind[] = [
  'vote_wanted',
  'nudged',
  'stalled',
  'check_wanted',
];

/** An unread entry is mailed again if its last mail is no later than this. */
function mailsAgainIfBefore(kind: MailedKind, now: Date): string {
  if (kind === 'concern_raised') return 'infinity';
  return REMINDERS.includes(kind)
    ? new Date(now.getTime() - DAY_MS).toISOString()
    : '-infinity';
}

/** From a few seconds apart to an hour apart, for about three days. */
export const MAIL_JOB: Job<MailOrder> = {
  name: 'mail-notice',
  options: {
    retryLimit: 80,
    retryDelay: 2,
    retryBackoff: true,
    retryDelayMax: 3600,
    expireInSeconds: 120,
  },
};

/** Until a code that was mailed to it has been entered, an address may be a stranger's. */
function takesMail(person: Addressee, kind: MailedKind): boolean {
  return (
    person.email !== null &&
    person.email === person.provedEmail &&
    (!canTurnOffMail(kind) || person.notificationSettings[kind] !== false)
  );
}

/** One job, however many recipients, so that the write that causes it stays short. */
async function enqueueMail(
  tx: Write,
  notice: QueuedNotice,
  recipientIds: string[],
): Promise<void> {
  if (recipientIds.length === 0) return;
  const { jobs } = tx.services;
  await jobs.enqueue(tx.db, MAIL_JOB, {
    orgId: tx.orgId,
    notice,
    recipientIds,
  });
  tx.afterCommit(() => jobs.wake(MAIL_JOB));
}

/** Mails those recipients of a notice whose unread entry has not been mailed yet. */
export async function mailOnce(
  tx: Write,
  notice: QueuedNotice,
  recipients: Recipient[],
): Promise<void> {
  const willing = recipients.filter((person) => takesMail(person, notice.kind));
  if (willing.length === 0) return;
  const againIfBefore = mailsAgainIfBefore(notice.kind, tx.now);
  const due = await tx.db
    .updateTable('inbox_entries')
    .set({ mailedAt: tx.now.toISOString() })
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', sql<string>`any(${willing.map(({ id }) => id)})`)
    .where(
      'id',
      '=',
      sql<string>`any(${willing.map(({ entryId }) => entryId)})`,
    )
    .where(sql<boolean>`("mailedAt" is null or "mailedAt" <= ${againIfBefore})`)
    .returning('userId')
    .execute();
  await enqueueMail(
    tx,
    notice,
    due.map(({ userId }) => userId),
  );
}

/** The comment that a mail was to quote is gone, so the entry's one mail goes to its next notice. */
function passOnMail(
  scope: Scope,
  dropped: QueuedNotice,
  person: Omit<Recipient, 'entryId'>,
): Promise<void> {
  return transact(scope, async (tx) => {
    const entry = await tx.db
      .updateTable('inbox_entries')
      .set({ mailedAt: null })
      .where('orgId', '=', tx.orgId)
      .where('userId', '=', person.id)
      .where('ideaId', '=', dropped.ideaId)
      .where(sql<boolean>`not read`)
      .returning(['id', 'kind', 'title', 'actorId', 'commentId', 'detail'])
      .executeTakeFirst();
    if (!entry || entry.commentId === dropped.commentId) return;
    const { id: entryId, kind, actorId, ...words } = entry;
    if (!needsAction(kind)) return;
    const people = await lookUpPeople(tx, [actorId]);
    const actorName = actorId && people.person(actorId).displayName;
    await mailOnce(tx, { ...dropped, ...words, kind, actorName }, [
      { ...person, entryId },
    ]);
  });
}

/** Sends by how things stand now, which after a delay may differ from when it was queued. */
async function send(
  scope: Scope,
  notice: QueuedNotice,
  userId: string,
): Promise<void> {
  const { db, orgId, services } = scope;
  const user = await db
    .selectFrom('users')
    .select([
      'id',
      'email',
      'active',
      'role',
      'locale',
      'notificationSettings',
      'provedEmail',
    ])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user?.active || !user.email || !takesMail(user, notice.kind)) return;
  if (ADMINS_KINDS.includes(notice.kind) && !canAdminister(user.role)) return;

  let { detail } = notice;
  if (notice.commentId) {
    const comment = await db
      .selectFrom('comments')
      .select('text')
      .where('orgId', '=', orgId)
      .where('id', '=', notice.commentId)
      .executeTakeFirst();
    if (!comment?.text) return passOnMail(scope, notice, user);
    detail = comment.text;
  }
  try {
    await services.mailer.send({
      to: user.email,
      ...wordMail(
        { ...notice, detail },
        services.config.publicUrl,
        catalogOf(user.locale),
      ),
    });
  } catch (error) {
    if (!isMailboxRefused(error)) throw error;
    services.log.warn(
      { err: error, orgId, userId },
      'The mail server refused a mailbox, so its notice is not sent again',
    );
  }
}

export function sendNoticeMail(
  services: Services,
  { orgId, notice, recipientIds }: MailOrder,
): Promise<void> {
  const scope = scopeOf(services, orgId);
  const [first, second] = recipientIds;
  if (first && !second) return send(scope, notice, first);
  // A job each, so that one refused address neither holds up nor repeats the others' mail.
  return transact(scope, async (tx) => {
    for (const id of recipientIds) await enqueueMail(tx, notice, [id]);
  });
}
