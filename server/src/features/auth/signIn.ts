import type { Session } from '@frontline/core';
import {
  scopeOf,
  transact,
  type CallerScope,
  type Write,
} from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { refreshVotingScope } from '../idea/votingScope.ts';
import { lockOrganization } from '../directory/organizations.ts';
import { addPeople } from '../accounts/people/addPerson.ts';
import { holdsAddress, nameFromAddress } from '../directory/addresses.ts';
import { getMe } from '../directory/accounts.ts';
import { requireOrganizationByEmail } from './organizationByEmail.ts';
import { createSession, deactivated } from '../sessions/sessions.ts';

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
    if (firstSignedInAt) return startSession(tx, id);

    // Two teammates who arrive together must each count the other as a verifier.
    await lockOrganization(tx);
    const session = await startSession(tx, id);
    await tx.db
      .updateTable('users')
      .set({ firstSignedInAt: tx.now.toISOString() })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await refreshVotingScope(tx, session.user.teamIds);
    return session;
  });
}

export function signOut(scope: CallerScope): Promise<void> {
  return transact(scope, async (tx) => {
    await tx.db
      .deleteFrom('sessions')
      .where('tokenHash', '=', tx.caller.tokenHash)
      .execute();
    tx.publish({ type: 'me' }, [tx.caller.id]);
  });
}
