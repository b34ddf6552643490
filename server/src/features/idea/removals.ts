import { DAY_MS } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
  type Scope,
  type Write,
} from '../../platform/scope.ts';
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
 * Runs `remove` if the thing exists, and remembers its id either way: a removal can overtake the
 * request that it withdraws. Whatever creates such a thing first calls `lockKey` with its id.
 * Gives whether it existed.
 */
export function removeForGood(
  scope: CallerScope,
  id: string,
  exists: (tx: CallerWrite, id: string) => Promise<unknown>,
  remove: (tx: CallerWrite) => Promise<void>,
): Promise<boolean> {
  return transact(scope, async (tx) => {
    await lockKey(tx, id);
    const isThere = Boolean(await exists(tx, id));
    if (isThere) await remove(tx);
    await rememberRemoval(tx, id);
    return isThere;
  });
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
