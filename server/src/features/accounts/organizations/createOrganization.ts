import {
  phrase,
  type NewOrganizationBody,
  type Organization,
} from '@frontline/core';
import publicMailDomains from 'email-providers/all.json' with { type: 'json' };
import { refusal, refuseUnmet } from '../../../platform/http/errors.ts';
import { scopeOf, transact, type Write } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { addPeople } from '../people/addPerson.ts';
import { nameFromAddress } from '../../directory/addresses.ts';
import { queueInvitations } from '../people/invitationMail.ts';
import { releaseAddresses } from '../people/releaseAddresses.ts';
import { getOrganization } from '../../directory/organizations.ts';

async function claimDomains(
  { db, orgId }: Write,
  domains: string[],
): Promise<void> {
  const claimed = await db
    .insertInto('organization_domains')
    .values(domains.toSorted().map((domain) => ({ domain, orgId })))
    .onConflict((taken) => taken.doNothing())
    .returning('domain')
    .execute();
  const taken = domains.find(
    (domain) => !claimed.some((row) => row.domain === domain),
  );
  if (taken) throw refusal('domain_taken', { domain: taken });
}

/** Creates an organization with its General team, and invites its first admin. */
export async function createOrganization(
  services: Services,
  {
    id = crypto.randomUUID(),
    emailDomains,
    adminEmail,
    ...settings
  }: NewOrganizationBody,
): Promise<Organization> {
  refuseUnmet(
    emailDomains
      .filter((domain) => publicMailDomains.includes(domain))
      .map((domain) => phrase('public_domain', { domain })),
  );
  // The tenant role may not create organizations.
  const scope = { ...scopeOf(services, id), db: services.database.system };
  return transact(scope, async (tx) => {
    const created = await tx.db
      .insertInto('organizations')
      .values({ ...settings, id, createdAt: tx.now.toISOString() })
      .onConflict((repeated) => repeated.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return getOrganization(tx);

    await claimDomains(tx, emailDomains);
    await releaseAddresses(tx, emailDomains);
    await tx.db
      .insertInto('teams')
      .values({
        orgId: id,
        id: crypto.randomUUID(),
        name: 'General',
        isGeneral: true,
      })
      .execute();
    const admins = await addPeople(
      tx,
      [{ email: adminEmail, displayName: nameFromAddress(adminEmail) }],
      { role: 'admin', teamIds: [] },
    );
    if (admins.length === 0)
      throw refusal('address_taken', { email: adminEmail });
    await queueInvitations(tx, admins, null);
    return getOrganization(tx);
  });
}
