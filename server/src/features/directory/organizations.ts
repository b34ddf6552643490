import type { Organization } from '@frontline/core';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { Scope, Write } from '../../platform/scope.ts';

const selectOrganization = prepare((db, params: { orgId: string }) =>
  db
    .selectFrom('organizations')
    .select(['id', 'name', 'currency', 'hourlyCost', 'stallDays', 'createdAt'])
    .select(
      sql<
        string[]
      >`array(select domain from organization_domains where "orgId" = organizations.id order by domain)`.as(
        'emailDomains',
      ),
    )
    .where('id', '=', params.orgId),
);

export async function getOrganization({
  db,
  orgId,
}: Scope): Promise<Organization> {
  const [organization] = await selectOrganization(db, { orgId });
  if (!organization) throw new Error(`No organization has the id ${orgId}`);
  return organization;
}

/**
 * Makes changes to one organization's people, teams and settings take turns, since their rules
 * span rows. Writes that only refer to the organization do not wait.
 */
export async function lockOrganization({ db, orgId }: Write): Promise<void> {
  await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .execute();
}
