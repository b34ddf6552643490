import type { Me, ProfileChangeBody } from '@frontline/core';
import { sql } from 'kysely';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { getCaller } from '../../directory/accounts.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';
import { renamed } from './renamed.ts';

export function changeProfile(
  scope: CallerScope,
  // Each switch is merged on its own and has two values, so two writers cannot clash over one.
  { notificationSettings = {}, ...body }: ProfileChangeBody,
): Promise<Me> {
  return transact(scope, async (tx) => {
    // Two phones that save together must each be compared with what the other stored.
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', tx.caller.id)
      .forNoKeyUpdate()
      .execute();
    const { displayName, locale } = checkedChange(await getCaller(tx), body);
    await tx.db
      .updateTable('users')
      .set({
        ...(displayName && renamed(displayName)),
        locale,
        notificationSettings: sql`"notificationSettings" || ${JSON.stringify(notificationSettings)}::jsonb`,
      })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', tx.caller.id)
      .execute();
    // Settings are nobody else's news.
    tx.publish({ type: displayName === undefined ? 'me' : 'peopleChanged' }, [
      tx.caller.id,
    ]);
    return getCaller(tx);
  });
}
