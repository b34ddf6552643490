import type { Account, AccountChangeBody } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import type { CallerWrite } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { logged } from '../../directory/accounts.ts';
import { findByAddress, nameFromAddress } from '../../directory/addresses.ts';
import { endSessionsOf } from '../../sessions/sessions.ts';
import { tellOfNewAddress } from './addressNotice.ts';
import { queueInvitations } from './invitationMail.ts';
import { renamed } from './renamed.ts';

export const UNIQUE_VIOLATION = '23505';

export async function requireFreeNumber(
  { db, orgId }: CallerWrite,
  userId: string,
  number: string,
): Promise<void> {
  const holder = await db
    .selectFrom('users')
    .select('displayName as name')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`lower("employeeNumber") = lower(${number})`)
    .where('id', '<>', userId)
    .executeTakeFirst();
  if (holder) throw refusal('number_taken', { number, name: holder.name });
}

/** A name that was made from the address has the same slip in it. */
function nameAtAddress(before: Account, email: string | null): string {
  return email &&
    before.email &&
    !before.hasSignedIn &&
    before.displayName === nameFromAddress(before.email)
    ? nameFromAddress(email)
    : before.displayName;
}

async function followAddress(
  tx: CallerWrite,
  before: Account,
  to: string | null,
): Promise<void> {
  const { id, email: from, hasSignedIn, pointBalance: points } = before;
  if (!hasSignedIn && !before.invitationUnsent)
    await queueInvitations(tx, [{ id, email: to }], tx.caller);
  // Whoever reads the earlier mailbox may be someone else.
  if (hasSignedIn && from && id !== tx.caller.id) await endSessionsOf(tx, id);
  await tellOfNewAddress(tx, before, to);
  if (from && to && !hasSignedIn)
    await recordAdminAction(tx, 'log.invitationCorrected', {
      from,
      to,
      points,
    });
  else
    await recordAdminAction(tx, 'log.addressChanged', {
      name: before.displayName,
      from,
      to,
      points,
    });
}

/** Corrects a name, a number or an address. Call it with the organization locked. */
export async function correctIdentity(
  tx: CallerWrite,
  before: Account,
  change: Omit<AccountChangeBody, 'expected'>,
): Promise<void> {
  const {
    role = before.role,
    email = before.email,
    employeeNumber = before.employeeNumber,
    displayName = nameAtAddress(before, email),
  } = change;
  if (!email && !employeeNumber) throw refusal('address_or_number_needed');
  if (!email && role === 'admin') throw refusal('admin_needs_address');

  const isMoved = email !== before.email;
  if (isMoved && before.email && before.hasSignedIn && !change.movesSignIn)
    throw refusal('invitation_used');
  if (isMoved && email && (await findByAddress(tx, email)))
    throw refusal('address_taken.colleague', { email });
  const isRenumbered = employeeNumber !== before.employeeNumber;
  if (isRenumbered && employeeNumber)
    await requireFreeNumber(tx, before.id, employeeNumber);

  await tx.db
    .updateTable('users')
    .set({
      // With the address, since the table holds an admin to having one.
      role,
      email,
      employeeNumber,
      ...(displayName !== before.displayName && renamed(displayName)),
      ...(isMoved && { addressReleased: false, invitationRefused: false }),
      ...(!email && { invitationUnsent: false }),
    })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', before.id)
    .execute()
    .catch((error: { code?: string }) => {
      // Only the index sees other organizations' accounts.
      throw email && error.code === UNIQUE_VIOLATION
        ? refusal('address_taken', { email })
        : (error as Error);
    });

  if (isMoved) await followAddress(tx, before, email);
  if (isRenumbered)
    await recordAdminAction(tx, 'log.numberChanged', {
      name: before.displayName,
      from: before.employeeNumber,
      to: employeeNumber,
    });
  if (change.displayName && displayName !== before.displayName)
    await recordAdminAction(tx, 'log.nameCorrected', {
      ...logged(before),
      to: displayName,
    });
}
