import type { Account, NewAccountBody } from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { getAccount, logged } from '../../directory/accounts.ts';
import { addPerson } from './addPerson.ts';
import { requireFreeNumber } from './correctIdentity.ts';

/** Adds someone who has an employee number in place of an address. */
export function addAccount(
  scope: CallerScope,
  {
    id = crypto.randomUUID(),
    role = 'member',
    teamIds = [],
    ...identity
  }: NewAccountBody,
): Promise<Account> {
  if (role === 'admin') throw refusal('admin_needs_address');
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const repeated = await tx.db
      .selectFrom('users')
      .select('withdrawn')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (repeated?.withdrawn) throw refusal('id_taken.person');
    if (!repeated) {
      await requireFreeNumber(tx, id, identity.employeeNumber);
      const person = { ...identity, id, email: null, role, teamIds };
      await addPerson(tx, person);
      await recordAdminAction(tx, 'log.personAdded', {
        ...logged(person),
        role,
      });
    }
    return getAccount(tx, id);
  });
}
