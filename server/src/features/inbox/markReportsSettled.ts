import { sql } from 'kysely';
import type { Write } from '../../platform/scope.ts';

/** A reported comment or file that was kept or is gone no longer needs any admin. Call under its idea's lock. */
export async function markReportsSettled(
  tx: Write,
  reportedIds: string[],
): Promise<void> {
  if (reportedIds.length === 0) return;
  const marked = await tx.db
    .updateTable('inbox_entries')
    .set({ read: true })
    .where('orgId', '=', tx.orgId)
    .where(sql<boolean>`"reportedId" = any(${reportedIds}) and not read`)
    .returning('userId')
    .execute();
  if (marked.length === 0) return;
  const adminIds = marked.map(({ userId }) => userId);
  tx.publish({ type: 'inbox' }, adminIds);
  tx.publish({ type: 'admin' }, adminIds);
}
