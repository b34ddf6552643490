import type { AdminAction, Page } from '@frontline/core';
import * as z from 'zod';
import {
  PAGE_SIZE,
  readCursor,
  toPage,
} from '../../platform/database/paging.ts';
import type { Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';

export async function listAdminActions(
  scope: Scope,
  cursor: string | undefined,
): Promise<Page<AdminAction>> {
  const rows = await scope.db
    .selectFrom('admin_actions')
    .select(['position', 'id', 'actorId', 'summary', 'createdAt'])
    .where('orgId', '=', scope.orgId)
    .where(
      'position',
      '<',
      readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER,
    )
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => row.position);
  const people = await lookUpPeople(
    scope,
    items.map((row) => row.actorId),
  );
  return {
    items: items.map(({ id, actorId, summary, createdAt }) => ({
      id,
      actor: people.person(actorId),
      summary,
      createdAt,
    })),
    nextCursor,
  };
}
