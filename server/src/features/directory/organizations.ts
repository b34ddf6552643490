import type { Organization } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';

export const ORGANIZATION_FIELDS = [
  'id',
  'name',
  'currency',
  'hourlyCost',
  'stallDays',
  'paidIdeasPerDay',
  'paidVotesPerDay',
  'createdAt',
  sql<
    string[]
  >`array(select domain from organization_domains where "orgId" = organizations.id order by domain)`.as(
    'emailDomains',
  ),
] as const;

const selectOrganization = prepare((db, params: Params<{ orgId: string }>) =>
  db
    .selectFrom('organizations')
    .select(ORGANIZATION_FIELDS)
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
