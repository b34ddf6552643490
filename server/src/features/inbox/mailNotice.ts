import type { Job } from '../../platform/jobs.ts';
import {
  scopeOf,
  transact,
  type Scope,
  type Write,
} from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { wordMail, type MailedNotice } from './mailWording.ts';

type QueuedNotice = MailedNotice & { commentId: string | null };

interface MailOrder {
  orgId: string;
  notice: QueuedNotice;
  recipientIds: string[];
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

/** One job, however many recipients, so that the write that causes it stays short. */
export async function enqueueMail(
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

/** Sends by how things stand now, which after a delay may differ from when it was queued. */
async function send(
  { db, orgId, services }: Scope,
  notice: QueuedNotice,
  userId: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['email', 'active', 'notificationSettings'])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user?.active || user.notificationSettings[notice.kind] === false) return;

  let { detail } = notice;
  if (notice.commentId) {
    const comment = await db
      .selectFrom('comments')
      .select('text')
      .where('orgId', '=', orgId)
      .where('id', '=', notice.commentId)
      .executeTakeFirst();
    if (!comment?.text) return;
    detail = comment.text;
  }
  await services.mailer.send({
    to: user.email,
    ...wordMail({ ...notice, detail }, services.config.publicUrl),
  });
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
