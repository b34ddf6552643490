import { isVerified, type Order, STEPS } from '@frontline/core';
import { sql } from 'kysely';
import type { Scope } from '../../platform/scope.ts';

// What an admin weighs before a reward goes out.

const LATEST_IDEAS = 50;
/** Three steps and the bonus. */
const ENTRIES_FROM_VERIFY_ON = 4;
const CONFIRMERS_SHOWN = 3;

/** Where each person's points came from. */
export async function sumEarnedBySource(
  { db, orgId }: Scope,
  userIds: string[],
): Promise<Map<string, Order['earned']>> {
  const { rows } = await sql<Order['earned'] & { userId: string }>`
    select "userId",
      coalesce(sum(amount) filter (where source = 'verified'), 0) as "verifiedIdeas",
      coalesce(sum(amount) filter (where source = 'unverified'), 0) as "unverifiedIdeas",
      coalesce(sum(amount) filter (where source = 'vote'), 0) as votes,
      coalesce(sum(amount) filter (where source = 'adjustment'), 0) as adjustments
    from (
      select "userId", sum(amount) as amount, case
        when reason = 'verified_peer' then 'vote'
        when reason = 'adjustment' then 'adjustment'
        when (select step from idea_index where "orgId" = ${orgId} and "ideaId" = entry."ideaId") = any(${STEPS.filter(isVerified)}) then 'verified'
        else 'unverified' end as source
      from point_entries entry
      where "orgId" = ${orgId} and "userId" = any(${userIds}) and "redemptionId" is null
      group by "userId", "ideaId", reason
    ) earned
    group by "userId"`.execute(db);
  return new Map(rows.map(({ userId, ...earned }) => [userId, earned]));
}

/** By order: what its buyer earned in the time before it. */
export async function measurePace(
  { db, orgId }: Scope,
  orderIds: string[],
): Promise<Map<string, Order['pace']>> {
  const within = (hours: number) =>
    sql`entry."createdAt" > placed."createdAt" - ${sql.lit(hours)} * interval '1 hour'`;
  const { rows } = await sql<Order['pace'] & { id: string }>`
    select placed.id, pace.* from redemptions placed, lateral (
      select coalesce(sum(amount) filter (where ${within(24)}), 0) as day,
        coalesce(sum(amount) filter (where ${within(7 * 24)}), 0) as week,
        coalesce(sum(amount), 0) as month
      from point_entries entry
      where "orgId" = ${orgId} and "userId" = placed."userId" and "ideaId" is not null
        and ${within(30 * 24)} and entry."createdAt" <= placed."createdAt") pace
    where placed."orgId" = ${orgId} and placed.id = any(${orderIds})`.execute(
    db,
  );
  return new Map(rows.map(({ id, ...pace }) => [id, pace]));
}

interface Confirms {
  ideaCount: number;
  by: { verifierId: string; count: number }[];
}

/** By buyer: who confirmed the ideas that last paid them for Verify or later, since one can join after the confirms. */
export async function countConfirmers(
  { db, orgId }: Scope,
  userIds: string[],
): Promise<Map<string, Confirms>> {
  const { rows } = await sql<Confirms & { userId: string }>`
    select buyer.id as "userId", cardinality(latest.ids) as "ideaCount",
      (select coalesce(json_agg(keenest), '[]') from (
        select "verifierId", count(distinct "ideaId") from votes
        where "orgId" = ${orgId} and "ideaId" = any(latest.ids) and vote = 'confirm'
        group by 1 order by 2 desc, 1 limit ${sql.lit(CONFIRMERS_SHOWN)}) keenest) as by
    from unnest(${userIds}::uuid[]) buyer(id), lateral (
      select array(
        select "ideaId" from (
          select "ideaId", "createdAt" from point_entries
          where "orgId" = ${orgId} and "userId" = buyer.id and reason in ('step_advanced', 'completed')
            and step in ('verify', 'expand', 'review')
          order by "createdAt" desc limit ${sql.lit(LATEST_IDEAS * ENTRIES_FROM_VERIFY_ON)}) paid
        group by "ideaId" order by max("createdAt") desc limit ${sql.lit(LATEST_IDEAS)}) as ids
      offset 0) latest`.execute(db);
  return new Map(rows.map(({ userId, ...confirms }) => [userId, confirms]));
}
