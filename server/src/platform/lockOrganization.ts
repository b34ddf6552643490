import { MustRunAlone, type Write } from './scope.ts';

/**
 * Makes this the organization's only write until it ends, starting it again if need be. For changes
 * to people, teams and settings, which every other write relies on. Keep such a write short.
 */
export async function lockOrganization({
  db,
  orgId,
  isAlone,
}: Write): Promise<void> {
  if (!isAlone) throw new MustRunAlone();
  // Another organization's write locks this row to free addresses on a domain that it claims.
  await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .execute();
}
