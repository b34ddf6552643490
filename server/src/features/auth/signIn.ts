import type { Session } from '@frontline/core';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { addPeople } from '../accounts/people/addPerson.ts';
import { recordFirstSignIn } from '../accounts/people/recordFirstSignIn.ts';
import { getMe } from '../directory/accounts.ts';
import { holdsAddress, nameFromAddress } from '../directory/addresses.ts';
import { deactivated } from '../sessions/queries.ts';
import { createSession } from '../sessions/sessions.ts';
import { requireOrganizationByEmail } from './organizationByEmail.ts';

/** For someone who has proved who they are. */
export async function startSession(
  tx: Write,
  userId: string,
): Promise<Session> {
  const user = await getMe(tx, userId);
  if (!user.active) throw deactivated();
  return { token: await createSession(tx, userId), user };
}

/** For someone who has proved their address. Without an account, they join as a member. */
export async function signInByAddress(
  services: Services,
  email: string,
): Promise<Session> {
  const match = await requireOrganizationByEmail(services, email);
  return transact(scopeOf(services, match.orgId), async (tx) => {
    if (!match.userId)
      await addPeople(tx, [{ email, displayName: nameFromAddress(email) }], {
        role: 'member',
        teamIds: [],
      });
    const { id, firstSignedInAt } = await tx.db
      .selectFrom('users')
      .select(['id', 'firstSignedInAt'])
      .where('orgId', '=', tx.orgId)
      .where('email', '=', email)
      .where(holdsAddress)
      .executeTakeFirstOrThrow();
    if (!firstSignedInAt) await recordFirstSignIn(tx, id);
    return startSession(tx, id);
  });
}
