import type { Session } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { addPeople } from '../accounts/people/addPerson.ts';
import { recordFirstSignIn } from '../accounts/people/recordFirstSignIn.ts';
import { recordProvedAddress } from '../accounts/people/recordProvedAddress.ts';
import { getMe } from '../directory/accounts.ts';
import {
  domainOf,
  findByAddress,
  nameFromAddress,
} from '../directory/addresses.ts';
import { getOrganization } from '../directory/organizations.ts';
import { deactivated } from '../sessions/queries.ts';
import { cappedRole, FULL_REACH, type Reach } from '../sessions/reach.ts';
import { createSession } from '../sessions/sessions.ts';
import {
  refuseTaggedAddress,
  requireOrganizationByEmail,
} from './organizationByEmail.ts';

/** For someone who has proved who they are. */
export async function startSession(
  tx: Write,
  userId: string,
  reach: Reach,
): Promise<Session> {
  const user = await getMe(tx, userId);
  if (!user.active) throw deactivated();
  return {
    token: await createSession(tx, userId, reach),
    user: { ...user, role: cappedRole(user.role, reach.maxRole) },
  };
}

/** The invitation or the domain that led here may have been withdrawn since it was looked up. */
async function joinByDomain(tx: Write, email: string): Promise<string> {
  await lockOrganization(tx);
  const { emailDomains } = await getOrganization(tx);
  if (!emailDomains.includes(domainOf(email))) throw refusal('no_organization');
  refuseTaggedAddress(email);
  const [added] = await addPeople(
    tx,
    [{ email, displayName: nameFromAddress(email) }],
    { role: 'member', teamIds: [] },
  );
  if (!added) throw refusal('address_taken', { email });
  return added.id;
}

/** For someone who has proved their address. Without an account, they join as a member. */
export async function signInByAddress(
  services: Services,
  email: string,
): Promise<Session> {
  const { orgId } = await requireOrganizationByEmail(services, email);
  return transact(scopeOf(services, orgId), async (tx) => {
    const known = await findByAddress(tx, email);
    const id = known?.id ?? (await joinByDomain(tx, email));
    if (!known?.firstSignedInAt) await recordFirstSignIn(tx, id);
    if (known?.provedEmail !== email) await recordProvedAddress(tx, id, email);
    return startSession(tx, id, FULL_REACH);
  });
}
