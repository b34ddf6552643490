import type { ValuesOf } from '@frontline/core';
import type { AdminLogKey } from '@frontline/core/catalog';
import type { CallerWrite } from '../../platform/scope.ts';
import { listAdminIds } from './admins.ts';

/** Stores a key and its values, which are worded when the log is read. The admins' screens follow. */
export async function recordAdminAction<Key extends AdminLogKey>(
  tx: CallerWrite,
  code: Key,
  ...[values]: ValuesOf<Key>
): Promise<void> {
  const { db, orgId, caller, now } = tx;
  await db
    .insertInto('admin_actions')
    .values({
      orgId,
      id: crypto.randomUUID(),
      actorId: caller.id,
      actorName: caller.displayName,
      code,
      details: JSON.stringify(values),
      createdAt: now.toISOString(),
    })
    .execute();
  tx.publish({ type: 'admin' }, await listAdminIds(tx));
}
