import { sql } from 'kysely';
import type { Write } from '../../../platform/scope.ts';
import { holdsAddress } from '../../directory/addresses.ts';

// An organization's first admin may not have signed in yet, and must not be taken from it.
const isInactiveOrUnused = sql<boolean>`(not active or ("firstSignedInAt" is null and (role <> 'admin' or exists (
  select from users as other
  where other."orgId" = users."orgId" and other.role = 'admin' and other.active and other."firstSignedInAt" is not null))))`;

/**
 * Frees the addresses on these domains that other organizations invited but do not use, so that
 * an invitation cannot keep someone out of their own. The accounts stay, deactivated for good.
 * Needs a transaction with the owner's rights.
 */
export async function releaseAddresses(
  tx: Write,
  domains: string[],
): Promise<void> {
  const isOnDomains = sql<boolean>`split_part(email, '@', 2) = any(${domains}) and "orgId" <> ${tx.orgId} and ${holdsAddress}`;
  const holders = await tx.db
    .selectFrom('organizations')
    .select('id')
    .where('id', 'in', (eb) =>
      eb.selectFrom('users').select('orgId').where(isOnDomains),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (holders.length === 0) return;

  const released = await tx.db
    .updateTable('users')
    .set({ addressReleased: true, active: false })
    .where(isOnDomains)
    .where(isInactiveOrUnused)
    .returning(['orgId', 'id'])
    .execute();
  tx.afterCommit(() => {
    for (const { orgId, id } of released)
      void tx.services.events.publish({
        orgId,
        userIds: [id],
        event: { type: 'peopleChanged' },
      });
  });
}
