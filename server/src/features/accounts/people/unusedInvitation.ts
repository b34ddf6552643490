import { foldText, type Account } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
  type Write,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { getAccount } from '../../directory/accounts.ts';
import { findByAddress, nameFromAddress } from '../../directory/addresses.ts';
import { queueInvitations } from './invitationMail.ts';
import { handOverWork } from './handOverWork.ts';

const UNIQUE_VIOLATION = '23505';
/** Within this time, sending again is taken for the same request. */
const REPEAT_MS = 60_000;

function updateUser({ db, orgId }: Write, id: string) {
  return db
    .updateTable('users')
    .where('orgId', '=', orgId)
    .where('id', '=', id);
}

/** Moves an invitation to another address and sends it there. Call it with the organization locked. */
export async function correctAddress(
  tx: CallerWrite,
  account: Account,
  email: string,
): Promise<void> {
  if (account.hasSignedIn) throw refusal('invitation_used');
  if (await findByAddress(tx, email))
    throw refusal('address_taken.colleague', { email });
  // A name that was made from the address has the same slip in it.
  const displayName =
    account.displayName === nameFromAddress(account.email)
      ? nameFromAddress(email)
      : account.displayName;
  await updateUser(tx, account.id)
    .set({
      email,
      displayName,
      searchName: foldText(displayName),
      addressReleased: false,
      invitationRefused: false,
    })
    .execute()
    .catch((error: { code?: string }) => {
      // Only the index sees other organizations' accounts.
      throw error.code === UNIQUE_VIOLATION
        ? refusal('address_taken', { email })
        : (error as Error);
    });
  await queueInvitations(
    tx,
    [{ id: account.id, email }],
    tx.caller.displayName,
  );
  await recordAdminAction(tx, 'log.invitationCorrected', {
    from: account.email,
    to: email,
    points: account.pointBalance,
  });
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

    const justNow = new Date(tx.now.getTime() - REPEAT_MS).toISOString();
    const isDue = await updateUser(tx, userId)
      .set({
        invitationRefused: false,
        invitationResentAt: tx.now.toISOString(),
        inviteRequestId: null,
      })
      .where(
        sql<boolean>`("invitationRefused" or "invitationResentAt" is null or "invitationResentAt" < ${justNow})`,
      )
      .returning('id')
      .executeTakeFirst();
    if (!isDue) return account;
    await queueInvitations(tx, [account], tx.caller.displayName);
    await recordAdminAction(tx, 'log.invitationResent', { name, email });
    tx.publish({ type: 'peopleChanged' }, [userId]);
    return { ...account, invitationRefused: false };
  });
}

/** Frees the addresses of people who have not signed in. Call it with the organization locked. */
export async function withdrawInvitations(
  tx: Write,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db
    .updateTable('users')
    .set({ withdrawn: true, addressReleased: true, active: false })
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
    const { email, firstSignedInAt, withdrawn, pointBalance } = await tx.db
      .selectFrom('users')
      .select(['email', 'firstSignedInAt', 'withdrawn', 'pointBalance'])
      .where('orgId', '=', tx.orgId)
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(() => refusal('not_found.person'));
    if (withdrawn) return;
    if (firstSignedInAt) throw refusal('invitation_used');
    // Withdrawing cannot be undone, and a new account would start with nothing.
    if (pointBalance > 0) throw refusal('invitation_has_points', { email });
    await withdrawInvitations(tx, [userId]);
    await recordAdminAction(tx, 'log.invitationsWithdrawn', {
      emails: [email],
      others: 0,
    });
  });
}
