import type {
  HostedOrganization,
  OrganizationCorrection,
  Page,
} from '@frontline/core';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/index.ts';
import {
  PAGE_SIZE,
  readTimeCursor,
  toPage,
} from '../../../platform/database/paging.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { scopeOf, transact, type Scope } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import {
  findByAddress,
  findForeignDomains,
} from '../../directory/addresses.ts';
import { ORGANIZATION_FIELDS } from '../../directory/organizations.ts';
import { setDomains } from './domains.ts';
import { nameAdmin } from './nameAdmin.ts';

/** Has the owner's rights: the tenant role may neither create organizations nor see others' domains. */
export function operatorScope(services: Services, orgId: string): Scope {
  return { ...scopeOf(services, orgId), db: services.database.system };
}

const admins = sql<HostedOrganization['admins']>`(
  select coalesce(json_agg(json_build_object(
    'email', email, 'hasSignedIn', "firstSignedInAt" is not null, 'invitationRefused', "invitationRefused") order by email), '[]')
  from users where "orgId" = organizations.id and role = 'admin' and active)`.as(
  'admins',
);

function selectHosted(db: Db) {
  return db
    .selectFrom('organizations')
    .select([...ORGANIZATION_FIELDS, admins]);
}

function getHosted({ db, orgId }: Scope): Promise<HostedOrganization> {
  return selectHosted(db)
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow(() => refusal('not_found.organization'));
}

export async function listOrganizations(
  { database }: Services,
  cursor: string | undefined,
): Promise<Page<HostedOrganization>> {
  const { time, id } = readTimeCursor(cursor);
  const rows = await selectHosted(database.system)
    .where(sql<boolean>`("createdAt", id) < (${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

/** An account there would keep its owner out of their own organization. */
async function refuseForeignAddress(tx: Scope, email: string): Promise<void> {
  if (await findByAddress(tx, email)) return;
  if ((await findForeignDomains(tx.db, tx.orgId, [email])).size > 0)
    throw refusal('address_taken.domain', { email });
}

export function correctOrganization(
  services: Services,
  orgId: string,
  body: OrganizationCorrection,
): Promise<HostedOrganization> {
  return transact(operatorScope(services, orgId), async (tx) => {
    await lockOrganization(tx);
    const before = await getHosted(tx);
    const { emailDomains, adminEmail, ...settings } = checkedChange(
      before,
      body,
    );
    await tx.db
      .updateTable('organizations')
      .set({ name: before.name, ...settings })
      .where('id', '=', orgId)
      .execute();
    if (emailDomains) await setDomains(tx, emailDomains);
    if (adminEmail) {
      await refuseForeignAddress(tx, adminEmail);
      await nameAdmin(tx, adminEmail);
    }
    tx.publish({ type: 'organizationChanged' });
    return getHosted(tx);
  });
}
