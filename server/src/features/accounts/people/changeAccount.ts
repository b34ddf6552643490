import type { Account, AccountChangeBody } from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { getAccount, hasOtherAdmin, logged } from '../../directory/accounts.ts';
import { findForeignDomains, holdsAddress } from '../../directory/addresses.ts';
import { isInExactly, resolveTeams } from '../../directory/teams.ts';
import { refreshVotingScope } from '../../idea/flags.ts';
import { endSessionsOf } from '../../sessions/sessions.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';
import { putInTeams } from './addPerson.ts';
import { correctIdentity } from './correctIdentity.ts';
import { handOverWork } from './handOverWork.ts';

async function requireAddress(
  { db, orgId }: CallerWrite,
  userId: string,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .where(holdsAddress)
    .executeTakeFirstOrThrow(() => refusal('address_released'));
}

async function setTeams(
  tx: CallerWrite,
  account: Account,
  teamIds: string[],
): Promise<void> {
  const teams = await resolveTeams(tx, teamIds);
  if (isInExactly(account, teams)) return;
  await putInTeams(tx, [account.id], teams);
  await recordAdminAction(tx, 'log.teamsSet', {
    ...logged(account),
    teams: teams.map(({ name }) => name),
  });
}

/** `decide` sees the account as it is once no other admin can change it. */
function updateAccount(
  scope: CallerScope,
  userId: string,
  decide: (account: Account) => AccountChangeBody,
): Promise<Account> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const before = await getAccount(tx, userId);
    const change = checkedChange(before, decide(before));
    const { role = before.role, active = before.active, teamIds } = change;
    if (
      before.role === 'admin' &&
      before.active &&
      !(role === 'admin' && active) &&
      !(await hasOtherAdmin(tx, userId))
    )
      throw refusal('last_admin');
    await correctIdentity(tx, before, change);
    if (active && !before.active) await requireAddress(tx, userId);

    await tx.db
      .updateTable('users')
      .set({ active, inviteRequestId: null })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', userId)
      .execute();
    if (role !== before.role)
      await recordAdminAction(tx, 'log.roleChanged', {
        ...logged(before),
        from: before.role,
        to: role,
      });
    if (active !== before.active)
      await recordAdminAction(
        tx,
        active ? 'log.reactivated' : 'log.deactivated',
        logged(before),
      );
    // Deactivation keeps the session rows, so that the next request gets 403 with the reason instead
    // of 401. Delete them on reactivation, or a lost phone would be signed in again.
    if (active && !before.active) await endSessionsOf(tx, userId);
    if (!active && before.active) await handOverWork(tx, [userId]);
    if (teamIds) await setTeams(tx, before, teamIds);

    const after = await getAccount(tx, userId);
    await refreshVotingScope(tx, [...before.teamIds, ...after.teamIds]);
    tx.publish({ type: 'peopleChanged' }, [userId]);
    return after;
  });
}

export async function changeAccount(
  scope: CallerScope,
  userId: string,
  change: AccountChangeBody,
): Promise<Account> {
  const { email } = change;
  const { system } = scope.services.database;
  const isForeign =
    typeof email === 'string' &&
    (await findForeignDomains(system, scope.orgId, [email])).size > 0;
  return updateAccount(scope, userId, (account) => {
    if (isForeign && email !== account.email)
      throw refusal('address_taken.domain', { email });
    return change;
  });
}

/** Adds to or removes from one team, and leaves the person's other teams alone. */
export async function setMembership(
  scope: CallerScope,
  { teamId, userId }: { teamId: string; userId: string },
  isMember: boolean,
): Promise<Account> {
  await resolveTeams(scope, [teamId]);
  return updateAccount(scope, userId, ({ teamIds }) => ({
    teamIds: isMember
      ? [...teamIds, teamId]
      : teamIds.filter((id) => id !== teamId),
  }));
}
