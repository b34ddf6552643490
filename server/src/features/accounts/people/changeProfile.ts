import { foldText, type Me, type ProfileChangeBody } from '@frontline/core';
import { sql } from 'kysely';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { getMe } from '../../directory/accounts.ts';

export function changeProfile(
  scope: CallerScope,
  { displayName, notificationSettings = {} }: ProfileChangeBody,
): Promise<Me> {
  return transact(scope, async (tx) => {
    await tx.db
      .updateTable('users')
      .set({
        displayName,
        searchName: displayName && foldText(displayName),
        notificationSettings: sql`"notificationSettings" || ${JSON.stringify(notificationSettings)}::jsonb`,
      })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', tx.caller.id)
      .execute();
    tx.publish({ type: 'peopleChanged' }, [tx.caller.id]);
    return getMe(tx, tx.caller.id);
  });
}
