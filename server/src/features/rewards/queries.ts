import {
  idSchema,
  type Order,
  type Page,
  type Redemption,
  type Reward,
} from '@frontline/core';
import { sql } from 'kysely';
import * as z from 'zod';
import {
  PAGE_SIZE,
  readCursor,
  readTimeCursor,
  toPage,
} from '../../platform/database/paging.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { hasOtherAdmin } from '../directory/accounts.ts';
import { lookUpPeople } from '../directory/people.ts';
import { sumEarnedBySource } from '../points/queries.ts';

const CATALOG_PAGE_SIZE = 50;

export const REDEMPTION_COLUMNS = [
  'id',
  'userId',
  'rewardId',
  'rewardName',
  'cost',
  'status',
  'note',
  'createdAt',
  'settledAt',
] as const;

export async function listRewards(
  { db, orgId }: Scope,
  which: 'offered' | 'all',
  cursor?: string,
): Promise<Page<Reward>> {
  const after = readCursor(cursor, z.tuple([z.int32(), idSchema]));
  let query = db.selectFrom('rewards').selectAll().where('orgId', '=', orgId);
  if (which === 'offered') query = query.where('active', '=', true);
  if (after)
    query = query.where(sql<boolean>`(cost, id) > (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy('cost')
    .orderBy('id')
    .limit(CATALOG_PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ cost, id }) => [cost, id], CATALOG_PAGE_SIZE);
}

export async function listRedemptions(
  { db, orgId }: Scope,
  filter: Partial<Pick<Redemption, 'userId' | 'status'>>,
  cursor?: string,
): Promise<Page<Redemption>> {
  const { time, id } = readTimeCursor(cursor);
  const rows = await db
    .selectFrom('redemptions')
    .select(REDEMPTION_COLUMNS)
    .where((eb) => eb.and({ orgId, ...filter }))
    .where(sql<boolean>`("createdAt", id) < (${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

export function getRedemption(
  { db, orgId }: Scope,
  filter: { id: string; userId?: string },
): Promise<Redemption> {
  return db
    .selectFrom('redemptions')
    .select(REDEMPTION_COLUMNS)
    .where((eb) => eb.and({ orgId, ...filter }))
    .executeTakeFirstOrThrow(() => refusal('not_found.order'));
}

/** An admin fulfils their own order only where no other admin could. */
export async function mayFulfilFor(
  scope: CallerScope,
  buyerId: string,
): Promise<boolean> {
  return buyerId !== scope.caller.id || !(await hasOtherAdmin(scope, buyerId));
}

/** Adds what an admin weighs before a reward goes out. */
export async function toOrders(
  scope: CallerScope,
  redemptions: Redemption[],
): Promise<Order[]> {
  const { db, orgId } = scope;
  const buyerIds = [...new Set(redemptions.map(({ userId }) => userId))];
  const [directory, earned, addresses, mayFulfilOwn] = await Promise.all([
    lookUpPeople(scope, buyerIds),
    sumEarnedBySource(scope, buyerIds),
    db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('orgId', '=', orgId)
      .where('id', '=', sql<string>`any(${buyerIds})`)
      .execute(),
    buyerIds.includes(scope.caller.id) && mayFulfilFor(scope, scope.caller.id),
  ]);
  return redemptions.map((redemption) => {
    const { userId } = redemption;
    return {
      ...redemption,
      person: {
        ...directory.person(userId),
        active: directory.isActive(userId),
        email: addresses.find(({ id }) => id === userId)?.email ?? '',
      },
      earned: earned.get(userId) ?? {
        verifiedIdeas: 0,
        unverifiedIdeas: 0,
        votes: 0,
      },
      canFulfil: userId !== scope.caller.id || mayFulfilOwn,
    };
  });
}
