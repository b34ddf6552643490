import { type Account } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  type CallerScope,
  transact,
  type Write,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { getAccount } from '../../directory/accounts.ts';
import { queueInvitations } from './invitationMail.ts';
import { handOverWork } from './handOverWork.ts';

/** Within this time, sending again is taken for the same request. */
const REPEAT_MS = 60_000;

function updateUser({ db, orgId }: Write, id: string) {
  return db
    .updateTable('users')
    .where('orgId', '=', orgId)
    .where('id', '=', id);
}

export function resendInvitation(
  scope: CallerScope,
  userId: string,
): Promise<Account> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const account = await getAccount(tx, userId);
    const { displayName: name, email } = account;
    if (account.hasSignedIn) throw refusal('invitation_used');
    if (!account.active) throw refusal('deactivated.colleague', { name });
    if (!email) throw refusal('no_address.person', { name });

    const justNow = new Date(tx.now.getTime() - REPEAT_MS).toISOString();
    const isDue = await updateUser(tx, userId)
      .set({
        invitationRefused: false,
        invitationResentAt: tx.now.toISOString(),
        inviteRequestId: null,
      })
      .where(
        sql<boolean>`("invitationRefused" or "invitationUnsent" or "invitationResentAt" is null or "invitationResentAt" < ${justNow})`,
      )
      .returning('id')
      .executeTakeFirst();
    if (!isDue) return account;
    await queueInvitations(tx, [account], tx.caller);
    await recordAdminAction(
      tx,
      account.invitationUnsent ? 'log.invitationSent' : 'log.invitationResent',
      { name, email },
    );
    tx.publish({ type: 'peopleChanged' }, [userId]);
    return { ...account, invitationRefused: false, invitationUnsent: false };
  });
}

/** Frees the addresses and numbers of people who have not signed in. Call it with the organization locked. */
export async function withdrawInvitations(
  tx: Write,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db
    .updateTable('users')
    .set({
      withdrawn: true,
      addressReleased: true,
      employeeNumber: null,
      active: false,
    })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
  await handOverWork(tx, userIds);
  tx.publish({ type: 'peopleChanged' }, userIds);
}

export function withdrawInvitation(
  scope: CallerScope,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const { firstSignedInAt, withdrawn, pointBalance, ...person } = await tx.db
      .selectFrom('users')
      .select([
        'email',
        'displayName',
        'firstSignedInAt',
        'withdrawn',
        'pointBalance',
      ])
      .where('orgId', '=', tx.orgId)
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(() => refusal('not_found.person'));
    if (withdrawn) return;
    if (firstSignedInAt) throw refusal('invitation_used');
    const email = person.email ?? person.displayName;
    // Withdrawing cannot be undone, and a new account would start with nothing.
    if (pointBalance > 0) throw refusal('invitation_has_points', { email });
    await withdrawInvitations(tx, [userId]);
    await recordAdminAction(tx, 'log.invitationsWithdrawn', {
      emails: [email],
      others: 0,
    });
  });
}
