import {
  isVerified,
  type Order,
  type PointsPage,
  STEPS,
} from '@frontline/core';
import { sql } from 'kysely';
import {
  PAGE_SIZE,
  readTimeCursor,
  type TimeKey,
  toPage,
} from '../../platform/database/paging.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';

interface Owner {
  orgId: string;
  userId: string;
}

const selectBalance = prepare((db, params: Params<Owner>) =>
  db
    .selectFrom('users')
    .select('pointBalance')
    .where('orgId', '=', params.orgId)
    .where('id', '=', params.userId),
);

const selectHistory = prepare((db, params: Params<Owner & TimeKey>) =>
  db
    .selectFrom('point_entries as entry')
    .select([
      'id',
      'userId',
      'amount',
      'reason',
      'ideaId',
      'step',
      'redemptionId',
      'createdAt',
    ])
    .select([
      sql<
        string | null
      >`(select title from ideas where "orgId" = entry."orgId" and id = entry."ideaId")`.as(
        'ideaTitle',
      ),
      sql<
        string | null
      >`(select "rewardName" from redemptions where "orgId" = entry."orgId" and id = entry."redemptionId")`.as(
        'rewardName',
      ),
    ])
    .where('orgId', '=', params.orgId)
    .where('userId', '=', params.userId)
    .where(sql<boolean>`("createdAt", id) < (${params.time}, ${params.id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function listPoints(
  { db, orgId, caller }: CallerScope,
  cursor?: string,
): Promise<PointsPage> {
  const params = { orgId, userId: caller.id, ...readTimeCursor(cursor) };
  const [[owner], entries] = await Promise.all([
    selectBalance(db, params),
    selectHistory(db, params),
  ]);
  return {
    balance: owner?.pointBalance ?? 0,
    ...toPage(entries, ({ createdAt, id }) => [createdAt, id]),
  };
}

const selectEarnings = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('point_entries')
      .select([
        'userId',
        sql<boolean>`reason = 'verified_peer'`.as('asVerifier'),
        sql<number>`sum(amount)`.as('amount'),
      ])
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .groupBy(['userId', 'asVerifier'])
      .orderBy('asVerifier')
      .orderBy(sql`sum(amount)`, 'desc')
      .orderBy('userId'),
);

export function listEarnings(
  { db, orgId }: Scope,
  ideaId: string,
): ReturnType<typeof selectEarnings> {
  return selectEarnings(db, { orgId, ideaId });
}

/** Where each person's points came from. */
export async function sumEarnedBySource(
  { db, orgId }: Scope,
  userIds: string[],
): Promise<Map<string, Order['earned']>> {
  const { rows } = await sql<Order['earned'] & { userId: string }>`
    select "userId",
      coalesce(sum(amount) filter (where source = 'verified'), 0) as "verifiedIdeas",
      coalesce(sum(amount) filter (where source = 'unverified'), 0) as "unverifiedIdeas",
      coalesce(sum(amount) filter (where source = 'vote'), 0) as votes
    from (
      select "userId", sum(amount) as amount, case
        when reason = 'verified_peer' then 'vote'
        when (select step from idea_index where "orgId" = ${orgId} and "ideaId" = entry."ideaId") = any(${STEPS.filter(isVerified)}) then 'verified'
        else 'unverified' end as source
      from point_entries entry
      where "orgId" = ${orgId} and "userId" = any(${userIds}) and "ideaId" is not null
      group by "userId", "ideaId", reason
    ) earned
    group by "userId"`.execute(db);
  return new Map(rows.map(({ userId, ...earned }) => [userId, earned]));
}
