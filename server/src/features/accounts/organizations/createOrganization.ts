import type { NewOrganizationBody, Organization } from '@frontline/core';
import { transact } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { getOrganization } from '../../directory/organizations.ts';
import { setDomains } from './domains.ts';
import { operatorScope } from './hostedOrganizations.ts';
import { nameAdmin } from './nameAdmin.ts';

/** Creates an organization with its General team, and invites its first admin. */
export function createOrganization(
  services: Services,
  {
    id = crypto.randomUUID(),
    emailDomains,
    adminEmail,
    ...settings
  }: NewOrganizationBody,
): Promise<Organization> {
  return transact(operatorScope(services, id), async (tx) => {
    const created = await tx.db
      .insertInto('organizations')
      .values({ ...settings, id, createdAt: tx.now.toISOString() })
      .onConflict((repeated) => repeated.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return getOrganization(tx);

    await setDomains(tx, emailDomains);
    await tx.db
      .insertInto('teams')
      .values({
        orgId: id,
        id: crypto.randomUUID(),
        name: 'General',
        isGeneral: true,
      })
      .execute();
    await nameAdmin(tx, adminEmail);
    return getOrganization(tx);
  });
}
