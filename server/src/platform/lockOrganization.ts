import type { Write } from './scope.ts';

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
