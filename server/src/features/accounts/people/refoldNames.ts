import { foldText } from '@frontline/core';
import type { Write } from '../../../platform/scope.ts';

/** Makes everyone's search name again from their name. */
export async function refoldNames(tx: Write): Promise<void> {
  const { db, orgId } = tx;
  const people = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'searchName'])
    .where('orgId', '=', orgId)
    .execute();
  for (const { id, displayName, searchName } of people) {
    if (searchName === foldText(displayName)) continue;
    await db
      .updateTable('users')
      .set({ searchName: foldText(displayName) })
      // Someone who has renamed themselves meanwhile has the right one already.
      .where((eb) => eb.and({ orgId, id, displayName }))
      .execute();
  }
}
