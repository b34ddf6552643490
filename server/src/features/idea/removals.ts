import { DAY_MS } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';
import type { Scope, Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';

/** Longer than a session, and so than any phone can hold a request back. */
const REMEMBERED_DAYS = 180;

/** Keeps a request that is sent again, or arrives late, from making the thing with this id. */
export async function rememberRemoval(
  { db, orgId, now }: Write,
  id: string,
): Promise<void> {
  await db
    .insertInto('removed_ids')
    .values({ orgId, id, removedAt: now.toISOString() })
    .onConflict((known) => known.doNothing())
    .execute();
}

/**
 * For a removal that finds nothing, perhaps because it has overtaken the request that it withdraws.
 * There is no row to lock, so the write runs alone: that request has then either committed or not begun.
 */
export async function rememberEarlyRemoval(
  tx: Write,
  id: string,
): Promise<void> {
  await lockOrganization(tx);
  await rememberRemoval(tx, id);
}

export async function refuseIfRemovedId(
  { db, orgId }: Scope,
  id: string,
): Promise<void> {
  const removal = await db
    .selectFrom('removed_ids')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (removal) throw refusal('removed');
}

export async function forgetOldRemovals({
  database,
  clock,
}: Services): Promise<void> {
  const before = new Date(clock.now().getTime() - REMEMBERED_DAYS * DAY_MS);
  await database.system
    .deleteFrom('removed_ids')
    .where('removedAt', '<', before.toISOString())
    .execute();
}
