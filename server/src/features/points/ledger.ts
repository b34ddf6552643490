import type { CycleStep, Payout } from '@frontline/core';
import type { Insertable } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';

type Entry = Omit<
  Insertable<Tables['point_entries']>,
  'orgId' | 'id' | 'createdAt'
>;

/** The only writer of points. A trigger moves each balance, and constraints refuse a debt or a second payment. */
async function append(tx: Write, entries: Entry[]): Promise<void> {
  const rows = entries
    .filter(({ amount }) => amount !== 0)
    // Balances are locked in one order, so that two payouts never wait for each other.
    .sort((a, b) => a.userId.localeCompare(b.userId))
    .map((entry) => ({
      ...entry,
      orgId: tx.orgId,
      id: crypto.randomUUID(),
      createdAt: tx.now.toISOString(),
    }));
  if (rows.length === 0) return;
  await tx.db.insertInto('point_entries').values(rows).execute();
  tx.publish({ type: 'points' }, [
    ...new Set(rows.map(({ userId }) => userId)),
  ]);
}

export function payForStep(
  tx: Write,
  ideaId: string,
  step: CycleStep,
  payouts: Payout[],
): Promise<void> {
  return append(
    tx,
    payouts.flatMap(({ reason, shares }) =>
      shares.map((share, ordinal) => ({
        ...share,
        reason,
        ideaId,
        step,
        ordinal,
      })),
    ),
  );
}

export function payForVote(
  tx: Write,
  vote: { ideaId: string; userId: string; amount: number; ordinal: number },
): Promise<void> {
  return append(tx, [{ ...vote, reason: 'verified_peer', step: 'verify' }]);
}

interface Order {
  id: string;
  userId: string;
  cost: number;
}

export function chargeForOrder(
  tx: Write,
  { id, userId, cost }: Order,
): Promise<void> {
  return append(tx, [
    { reason: 'redemption', redemptionId: id, userId, amount: -cost },
  ]);
}

export function refundOrder(
  tx: Write,
  { id, userId, cost }: Order,
): Promise<void> {
  return append(tx, [
    { reason: 'refund', redemptionId: id, userId, amount: cost },
  ]);
}

/** Holds the caller's balance until the write ends. */
export async function lockBalance({
  db,
  orgId,
  caller,
}: CallerWrite): Promise<number> {
  const { pointBalance } = await db
    .selectFrom('users')
    .select('pointBalance')
    .where('orgId', '=', orgId)
    .where('id', '=', caller.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return pointBalance;
}
