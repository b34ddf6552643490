import { foldText, type Me, type ProfileChangeBody } from '@frontline/core';
import { sql } from 'kysely';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { getMe } from '../../directory/accounts.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';

export function changeProfile(
  scope: CallerScope,
  body: ProfileChangeBody,
): Promise<Me> {
  return transact(scope, async (tx) => {
    const { displayName, notificationSettings = {} } = checkedChange(
      await getMe(tx, tx.caller.id),
      body,
    );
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
