import { refusal } from '../../../platform/http/errors.ts';
import type { Write } from '../../../platform/scope.ts';
import { getAccount, hasOtherAdmin } from '../../directory/accounts.ts';
import { findByAddress, nameFromAddress } from '../../directory/addresses.ts';
import { refreshVotingScope } from '../../idea/flags.ts';
import { endSessionsOf } from '../../sessions/sessions.ts';
import { addPeople } from '../people/addPerson.ts';
import { queueInvitations } from '../people/invitationMail.ts';
import { withdrawInvitations } from '../people/unusedInvitation.ts';
import { handOverWork } from '../people/handOverWork.ts';

async function inviteAdmin(tx: Write, email: string): Promise<string> {
  const [admin] = await addPeople(
    tx,
    [{ email, displayName: nameFromAddress(email) }],
    { role: 'admin', teamIds: [] },
  );
  if (!admin) throw refusal('address_taken', { email });
  await queueInvitations(tx, [admin], null);
  return admin.id;
}

async function promote(tx: Write, id: string): Promise<string> {
  const account = await getAccount(tx, id);
  const { role, active, invitationRefused } = account;
  if (role === 'admin' && active && !invitationRefused) return id;
  await tx.db
    .updateTable('users')
    .set({
      role: 'admin',
      active: true,
      invitationRefused: false,
      inviteRequestId: null,
    })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', id)
    .execute();
  // Otherwise a lost phone would be signed in again.
  if (!active) await endSessionsOf(tx, id);
  if (!account.hasSignedIn) await queueInvitations(tx, [account], null);
  await refreshVotingScope(tx, account.teamIds);
  tx.publish({ type: 'peopleChanged' }, [id]);
  return id;
}

/** One who has points is only deactivated, which can be undone. */
async function removeOtherAdmins(tx: Write, keptId: string): Promise<void> {
  const others = await tx.db
    .updateTable('users')
    .set({ role: 'member', active: false })
    .where((eb) => eb.and({ orgId: tx.orgId, role: 'admin', active: true }))
    .where('id', '<>', keptId)
    .returning(['id', 'pointBalance'])
    .execute();
  if (others.length === 0) return;
  tx.publish(
    { type: 'peopleChanged' },
    others.map(({ id }) => id),
  );
  await handOverWork(
    tx,
    others.map(({ id }) => id),
  );
  await withdrawInvitations(
    tx,
    others.filter(({ pointBalance }) => pointBalance === 0).map(({ id }) => id),
  );
}

/**
 * Makes an address an admin, inviting it if need be. While no admin has signed in, this is a
 * correction: the earlier invitation is withdrawn, since a mistyped address may be a stranger's.
 */
export async function nameAdmin(tx: Write, email: string): Promise<void> {
  const known = await findByAddress(tx, email);
  const wasRunning = await hasOtherAdmin(tx, null);
  const id = await (known ? promote(tx, known.id) : inviteAdmin(tx, email));
  if (!wasRunning) await removeOtherAdmins(tx, id);
}
