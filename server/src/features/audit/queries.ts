import { word, type AdminAction, type Page } from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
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
  words: Catalog,
): Promise<Page<AdminAction>> {
  const rows = await scope.db
    .selectFrom('admin_actions')
    .select([
      'position',
      'id',
      'actorId',
      'actorName',
      'code',
      'details',
      'summary',
      'createdAt',
    ])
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
    items: items.map(
      ({ id, actorId, actorName, code, details, summary, createdAt }) => ({
        id,
        actor: { ...people.person(actorId), displayName: actorName },
        summary: code
          ? word(words, { key: code, values: details ?? undefined })
          : (summary ?? ''),
        createdAt,
      }),
    ),
    nextCursor,
  };
}
