import { sql } from 'kysely';
import type { Write } from '../../../platform/scope.ts';
import { holdsAddress } from '../../directory/addresses.ts';
import { handOverWork } from './handOverWork.ts';

// An organization's first admin may not have signed in yet, and must not be taken from it.
const isInactiveOrUnused = sql<boolean>`(not active or ("provedEmail" is distinct from email and (role <> 'admin' or exists (
  select from users as other
  where other."orgId" = users."orgId" and other.role = 'admin' and other.active and other."provedEmail" = other.email))))`;

/** The same transaction, acting in another organization and telling its people. */
function writeIn(tx: Write, orgId: string): Write {
  return {
    ...tx,
    orgId,
    publish: (event, userIds) =>
      tx.afterCommit(
        () => void tx.services.events.publish({ orgId, userIds, event }),
      ),
  };
}

/**
 * Frees the addresses on these domains that other organizations invited but do not use, so that
 * an invitation cannot keep someone out of their own. Someone with an employee number carries on
 * with that; the other accounts stay, deactivated for good. Needs a transaction with the owner's rights.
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

  const numbered = await tx.db
    .updateTable('users')
    .set({
      email: null,
      role: sql`replace(role, 'admin', 'member')`,
      invitationUnsent: false,
      invitationRefused: false,
      inviteRequestId: null,
    })
    .where(isOnDomains)
    .where(isInactiveOrUnused)
    .where('employeeNumber', 'is not', null)
    .returning(['orgId', 'id'])
    .execute();
  const released = await tx.db
    .updateTable('users')
    .set({ addressReleased: true, active: false })
    .where(isOnDomains)
    .where(isInactiveOrUnused)
    .returning(['orgId', 'id'])
    .execute();
  const changed = Map.groupBy([...numbered, ...released], ({ orgId }) => orgId);
  for (const [orgId, people] of changed)
    writeIn(tx, orgId).publish(
      { type: 'peopleChanged' },
      people.map(({ id }) => id),
    );
  for (const { orgId, id } of released)
    await handOverWork(writeIn(tx, orgId), [id]);
}
