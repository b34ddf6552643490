import type { ValuesOf } from '@frontline/core';
import type { AdminLogKey } from '@frontline/core/catalog';
import type { CallerWrite } from '../../platform/scope.ts';

/** Stores a key and its values, which are worded when the log is read. */
export async function recordAdminAction<Key extends AdminLogKey>(
  { db, orgId, caller, now }: CallerWrite,
  code: Key,
  ...[values]: ValuesOf<Key>
): Promise<void> {
  await db
    .insertInto('admin_actions')
    .values({
      orgId,
      id: crypto.randomUUID(),
      actorId: caller.id,
      code,
      details: JSON.stringify(values),
      createdAt: now.toISOString(),
    })
    .execute();
}
