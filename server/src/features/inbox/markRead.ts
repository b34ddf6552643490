import { ADMINS_KINDS, canAdminister } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';

function markingRead({ db, orgId, caller }: CallerWrite) {
  return db
    .updateTable('inbox_entries')
    .set({ read: true })
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.id);
}

function tellOwnDevices(tx: CallerWrite): void {
  tx.publish({ type: 'inbox' }, [tx.caller.id]);
}

/** Whoever has opened an idea has seen what the inbox had to say about it. */
export async function markIdeaRead(
  tx: CallerWrite,
  ideaId: string,
): Promise<void> {
  const { numUpdatedRows } = await markingRead(tx)
    .where('ideaId', '=', ideaId)
    .where(sql<boolean>`not read`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) tellOwnDevices(tx);
  tx.publish({ type: 'seen', ideaId }, [tx.caller.id]);
}

/** An order that one admin has settled no longer needs any of them. */
export async function markOrderHandled(
  tx: Write,
  orderId: string,
  adminIds: string[],
): Promise<void> {
  const marked = await tx.db
    .updateTable('inbox_entries')
    .set({ read: true })
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', sql<string>`any(${adminIds})`)
    .where('orderId', '=', orderId)
    .where(sql<boolean>`not read`)
    .returning('userId')
    .execute();
  tx.publish(
    { type: 'inbox' },
    marked.map(({ userId }) => userId),
  );
}

export async function markEntryRead(
  tx: CallerWrite,
  id: string,
): Promise<void> {
  const { numUpdatedRows } = await markingRead(tx)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw refusal('not_found.entry');
  tellOwnDevices(tx);
}

export async function markAllRead(tx: CallerWrite): Promise<void> {
  // A locked entry is getting news this moment. It stays unread, and waiting for it could deadlock.
  const unread = tx.db
    .selectFrom('inbox_entries')
    .select('id')
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', tx.caller.id)
    .where(sql<boolean>`not read`)
    // An admin on a shared device has not been shown these.
    .$if(!canAdminister(tx.caller.role), (query) =>
      query.where('kind', 'not in', ADMINS_KINDS),
    )
    .forUpdate()
    .skipLocked();
  await markingRead(tx).where('id', 'in', unread).execute();
  tellOwnDevices(tx);
}
