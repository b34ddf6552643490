import { type InboxKind, needsAction, type Notice } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Write } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { mailOnce, type Recipient } from './mailNotice.ts';

export interface Notification {
  kind: InboxKind;
  recipientIds: string[];
  actorId: string | null;
  ideaId: string | null;
  orderId?: string;
  /** The comment or file that a report is about. */
  reportedId?: string;
  /** The idea's title, or the reward's name. */
  title: string;
  /** A reason, a note, a task or the step reached. */
  detail?: string | null;
  /** In place of `detail`, so that a comment's words leave the inbox when they leave the idea. */
  commentId?: string;
  points?: number;
}

/** Which notice leads an entry. Points have a place of their own, so they never hide their cause. */
function weightOf(kind: InboxKind): number {
  if (kind === 'concern_raised') return 3;
  if (needsAction(kind)) return 2;
  return kind === 'points_earned' ? 0 : 1;
}

const HEADLINE = ['kind', 'weight', 'actorId', 'commentId', 'detail'].map(
  (column) =>
    sql.raw(
      `"${column}" = case when excluded.weight >= entry.weight then excluded."${column}" else entry."${column}" end`,
    ),
);

type Filed = Required<
  Omit<Notification, 'commentId' | 'orderId' | 'reportedId'>
> & {
  orgId: string;
  orderId: string | null;
  reportedId: string | null;
  commentId: string | null;
  weight: number;
  time: string;
};

// Writes on one idea hold its lock and other ideas have other entries, so two of these never wait for each other.
const fileNotice = prepare(
  (_db, params: Params<Filed>) => sql<Recipient>`
    with recipients as (
      select id, email, "notificationSettings", "provedEmail" from users
      where "orgId" = ${params.orgId} and id = any(${params.recipientIds}) and active and id is distinct from ${params.actorId}
    ), filed as (
      insert into inbox_entries as entry
        ("orgId", "userId", "ideaId", "orderId", "reportedId", title, kind, weight, "actorId", "commentId", detail, kinds, points, "updatedAt")
      select ${params.orgId}, id, ${params.ideaId}, ${params.orderId}, ${params.reportedId}, ${params.title}, ${params.kind}, ${params.weight}, ${params.actorId},
        ${params.commentId}, ${params.detail}, array[${params.kind}], ${params.points}, ${params.time}
      from recipients order by id
      on conflict ("orgId", "userId", "ideaId") where not read do update set
        ${sql.join(HEADLINE)},
        title = excluded.title,
        kinds = array_remove(entry.kinds, excluded.kind) || excluded.kind,
        count = entry.count + 1,
        points = entry.points + excluded.points,
        "updatedAt" = excluded."updatedAt"
      returning id as "entryId", "userId"
    )
    select recipients.*, "entryId" from recipients join filed on "userId" = id`,
);

/** Tells people in their inbox, live, and by mail. The actor and deactivated people are left out. */
export async function notify(
  tx: Write,
  notification: Notification,
): Promise<void> {
  const { kind, recipientIds, actorId, ideaId, orderId, title } = notification;
  if (recipientIds.every((id) => id === actorId)) return;
  const { detail = null, commentId = null, points = 0 } = notification;
  const told = await fileNotice(tx.db, {
    ...notification,
    orderId: orderId ?? null,
    reportedId: notification.reportedId ?? null,
    detail,
    commentId,
    points,
    orgId: tx.orgId,
    weight: weightOf(kind),
    time: tx.now.toISOString(),
  });
  if (told.length === 0) return;

  const people = await lookUpPeople(tx, [actorId]);
  const actorName = actorId && people.person(actorId).displayName;
  const notice: Notice = { kind, ideaId, orderId, title, actorName };
  tx.publish(
    { type: 'inbox', notice },
    told.map(({ id }) => id),
  );
  if (needsAction(kind))
    await mailOnce(tx, { ...notice, kind, detail, commentId }, told);
}
