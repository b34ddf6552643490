import type { InboxPage } from '@frontline/core';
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
}

const selectUnreadCount = prepare(
  (_db, { orgId, userId }: Params<Reader>) => sql<{ count: number }>`
    select count(*) from (
      select from inbox_entries where "orgId" = ${orgId} and "userId" = ${userId} and not read limit 100
    ) unread`,
);

/** Counted up to 100. */
export async function countUnread({
  db,
  orgId,
  caller,
}: CallerScope): Promise<number> {
  const [row] = await selectUnreadCount(db, { orgId, userId: caller.id });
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
      .where('orgId', '=', params.orgId)
      .where('userId', '=', params.userId)
      .where(sql<boolean>`("updatedAt", id) < (${params.time}, ${params.id})`)
      .orderBy('updatedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function listInbox(
  scope: CallerScope,
  cursor: string | undefined,
): Promise<InboxPage> {
  const { db, orgId, caller } = scope;
  const before = readTimeCursor(cursor);
  const [rows, unreadCount] = await Promise.all([
    selectEntries(db, { orgId, userId: caller.id, ...before }),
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
