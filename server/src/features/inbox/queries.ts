import { ADMINS_KINDS, canAdminister, type InboxPage } from '@frontline/core';
import { sql } from 'kysely';
import {
  PAGE_SIZE,
  readTimeCursor,
  toPage,
} from '../../platform/database/paging.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';

interface Reader {
  orgId: string;
  userId: string;
  isAdmin: boolean;
}

function readerOf({ orgId, caller }: CallerScope): Reader {
  return { orgId, userId: caller.id, isAdmin: canAdminister(caller.role) };
}

/** A former admin no longer sees what colleagues ordered. */
const isVisibleTo = ({ orgId, userId, isAdmin }: Params<Reader>) =>
  sql<boolean>`"orgId" = ${orgId} and "userId" = ${userId} and (kind not in (${sql.join(ADMINS_KINDS.map((kind) => sql.lit(kind)))}) or ${isAdmin})`;

const selectUnreadCount = prepare(
  (_db, reader: Params<Reader>) => sql<{ count: number }>`
    select count(*) from (
      select from inbox_entries where ${isVisibleTo(reader)} and not read limit 100
    ) unread`,
);

/** Counted up to 100. */
export async function countUnread(scope: CallerScope): Promise<number> {
  const [row] = await selectUnreadCount(scope.db, readerOf(scope));
  return row?.count ?? 0;
}

const selectEntries = prepare(
  (db, params: Params<Reader & { time: string; id: string }>) =>
    db
      .selectFrom('inbox_entries as entry')
      .select([
        'id',
        'kind',
        'ideaId',
        'orderId',
        'title',
        'actorId',
        'kinds',
        'count',
        'points',
        'read',
        'updatedAt',
      ])
      .select(
        sql<string | null>`coalesce(detail, (
          select nullif(text, '') from comments where "orgId" = entry."orgId" and id = entry."commentId"
        ))`.as('detail'),
      )
      .where(isVisibleTo(params))
      .where(sql<boolean>`("updatedAt", id) < (${params.time}, ${params.id})`)
      .orderBy('updatedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function listInbox(
  scope: CallerScope,
  cursor: string | undefined,
): Promise<InboxPage> {
  const before = readTimeCursor(cursor);
  const [rows, unreadCount] = await Promise.all([
    selectEntries(scope.db, { ...readerOf(scope), ...before }),
    countUnread(scope),
  ]);
  const { items, nextCursor } = toPage(rows, (row) => [row.updatedAt, row.id]);
  const people = await lookUpPeople(
    scope,
    items.map(({ actorId }) => actorId),
  );
  return {
    items: items.map(({ actorId, kinds, ...entry }) => ({
      ...entry,
      actor: actorId === null ? null : people.person(actorId),
      otherKinds: kinds.filter((kind) => kind !== entry.kind),
    })),
    nextCursor,
    unreadCount,
  };
}
