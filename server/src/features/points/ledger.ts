import {
  type CycleStep,
  type Payout,
  type Share,
  totalShares,
  withoutSharesOf,
} from '@frontline/core';
import { type Insertable, sql } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';
import { findPastStepLimit, isPastVoteLimit } from './dailyLimits.ts';
import { refusal } from '../../platform/http/errors.ts';

type Entry = Omit<
  Insertable<Tables['point_entries']>,
  'orgId' | 'id' | 'createdAt'
> & { id?: string };

/** The only writer of points. A trigger moves each balance, and constraints refuse a debt or a second payment. */
async function append(tx: Write, entries: Entry[]): Promise<void> {
  const rows = entries
    .filter(({ amount }) => amount !== 0)
    .map((entry) => ({
      ...entry,
      orgId: tx.orgId,
      id: entry.id ?? crypto.randomUUID(),
      createdAt: tx.now.toISOString(),
    }));
  if (rows.length === 0) return;
  await tx.db.insertInto('point_entries').values(rows).execute();
  tx.publish({ type: 'points' }, [
    ...new Set(rows.map(({ userId }) => userId)),
  ]);
}

/** Holds these balances until the write ends. They are locked in one order, so that two payouts never wait for each other. */
function lockBalances(
  { db, orgId }: Write,
  userIds: string[],
): Promise<{ pointBalance: number }[]> {
  return db
    .selectFrom('users')
    .select('pointBalance')
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${userIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockBalance(tx: Write, userId: string): Promise<number> {
  const [owner] = await lockBalances(tx, [userId]);
  if (!owner) throw refusal('not_found.person');
  return owner.pointBalance;
}

/** Pays all but those past their daily limit, and returns what each person got. */
export async function payForStep(
  tx: Write,
  ideaId: string,
  step: CycleStep,
  payouts: Payout[],
): Promise<Share[]> {
  const userIds = totalShares(payouts).map(({ userId }) => userId);
  if (userIds.length === 0) return [];
  // Before counting, so that advances on several ideas at once cannot each take the last place.
  await lockBalances(tx, userIds);
  const paid = withoutSharesOf(
    payouts,
    await findPastStepLimit(tx, ideaId, userIds),
  );
  await append(
    tx,
    paid.flatMap(({ reason, shares }) =>
      shares
        .filter(({ amount }) => amount > 0)
        .map((share, ordinal) => ({ ...share, reason, ideaId, step, ordinal })),
    ),
  );
  return totalShares(paid).filter(({ amount }) => amount > 0);
}

/** Returns what was paid, which is nothing past the voter's daily limit. */
export async function payForVote(
  tx: Write,
  vote: { ideaId: string; userId: string; amount: number; ordinal: number },
): Promise<number> {
  await lockBalance(tx, vote.userId);
  if (await isPastVoteLimit(tx, vote.userId)) return 0;
  await append(tx, [{ ...vote, reason: 'verified_peer', step: 'verify' }]);
  return vote.amount;
}

export function recordAdjustment(
  tx: CallerWrite,
  entry: { id: string; userId: string; amount: number; note: string },
): Promise<void> {
  return append(tx, [
    { ...entry, reason: 'adjustment', adjustedBy: tx.caller.id },
  ]);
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
