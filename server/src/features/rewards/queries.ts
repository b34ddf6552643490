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
import {
  countConfirmers,
  measurePace,
  sumEarnedBySource,
} from './buyerRecords.ts';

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

/** An admin fulfils their own order, or adjusts their own balance, only where no other admin could. */
export async function mayPayOutTo(
  scope: CallerScope,
  userId: string,
): Promise<boolean> {
  return userId !== scope.caller.id || !(await hasOtherAdmin(scope, userId));
}

/** Adds what an admin weighs before a reward goes out. */
export async function toOrders(
  scope: CallerScope,
  redemptions: Redemption[],
): Promise<Order[]> {
  const { db, orgId } = scope;
  const buyerIds = [...new Set(redemptions.map(({ userId }) => userId))];
  const [earned, paces, confirmers, accounts, mayFulfilOwn] = await Promise.all(
    [
      sumEarnedBySource(scope, buyerIds),
      measurePace(
        scope,
        redemptions.map(({ id }) => id),
      ),
      countConfirmers(scope, buyerIds),
      db
        .selectFrom('users')
        .select(['id', 'email', 'employeeNumber'])
        .where('orgId', '=', orgId)
        .where('id', '=', sql<string>`any(${buyerIds})`)
        .execute(),
      buyerIds.includes(scope.caller.id) && mayPayOutTo(scope, scope.caller.id),
    ],
  );
  const directory = await lookUpPeople(scope, [
    ...buyerIds,
    ...[...confirmers.values()].flatMap(({ by }) =>
      by.map(({ verifierId }) => verifierId),
    ),
  ]);
  return redemptions.map((redemption) => {
    const { userId } = redemption;
    const account = accounts.find(({ id }) => id === userId);
    const { ideaCount = 0, by = [] } = confirmers.get(userId) ?? {};
    return {
      ...redemption,
      person: {
        ...directory.person(userId),
        active: directory.isActive(userId),
        email: account?.email ?? null,
        employeeNumber: account?.employeeNumber ?? null,
      },
      earned: earned.get(userId) ?? {
        verifiedIdeas: 0,
        unverifiedIdeas: 0,
        votes: 0,
        adjustments: 0,
      },
      pace: paces.get(redemption.id) ?? { day: 0, week: 0, month: 0 },
      confirms: {
        ideaCount,
        by: by.map(({ verifierId, count }) => ({
          person: directory.person(verifierId),
          count,
        })),
      },
      canFulfil: userId !== scope.caller.id || mayFulfilOwn,
    };
  });
}
