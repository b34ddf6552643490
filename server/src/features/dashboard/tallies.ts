import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { Write } from '../../platform/scope.ts';

export const ALL_TEAMS = '00000000-0000-0000-0000-000000000000';

const TALLIED = [
  'teamId',
  'step',
  'completedAt',
  'savingsEstimate',
  'hoursInvested',
  'moraleImpact',
  'customerImpact',
  'holdOutcome',
] as const;
type Tallied = Pick<Selectable<Tables['ideas']>, (typeof TALLIED)[number]>;

const tallied = (idea: Tallied): string => JSON.stringify(idea, [...TALLIED]);

/** What done ideas add up to, each row weighing `sign`. */
export const IMPACT_SUMS: RawBuilder<unknown> = sql`
  sum(sign) as count,
  sum(sign * coalesce("savingsEstimate", 0)) as savings,
  sum(sign * coalesce("hoursInvested", 0)) as hours,
  sum(sign * "moraleImpact") as morale,
  sum(sign * "customerImpact") as customer,
  sum(sign * ("savingsEstimate" is null or "hoursInvested" is null)::int) as "missingFigures",
  coalesce(sum(sign) filter (where "holdOutcome" = 'held'), 0) as "heldCount",
  coalesce(sum(sign) filter (where "holdOutcome" = 'slipped'), 0) as "slippedCount",
  coalesce(sum(sign * "savingsEstimate") filter (where "holdOutcome" = 'held'), 0) as "heldSavings"`;

/** `changes` selects rows like those of `ideas`, each with a `sign` that adds it or takes it away. */
async function addToTotals(
  { db, orgId }: Write,
  changes: RawBuilder<unknown>,
): Promise<void> {
  // Sorted, so that all writers lock the totals in one order.
  await sql`
    with changes as (
      select change.*, total_for
      from (${changes}) change, unnest(array["teamId", ${ALL_TEAMS}::uuid]) total_for
      where step <> 'draft'
    ), steps as (
      insert into step_counts as total
      select ${orgId}::uuid, total_for, step, sum(sign) from changes group by 2, 3 having sum(sign) <> 0 order by 2, 3
      on conflict ("orgId", "teamId", step) do update set count = total.count + excluded.count
    )
    insert into impact_days as total
    select ${orgId}::uuid, total_for, "completedAt"::date, ${IMPACT_SUMS} from changes where step = 'done' group by 2, 3 order by 2, 3
    on conflict ("orgId", "teamId", day) do update set
      count = total.count + excluded.count,
      savings = total.savings + excluded.savings,
      hours = total.hours + excluded.hours,
      morale = total.morale + excluded.morale,
      customer = total.customer + excluded.customer,
      "missingFigures" = total."missingFigures" + excluded."missingFigures",
      "heldCount" = total."heldCount" + excluded."heldCount",
      "slippedCount" = total."slippedCount" + excluded."slippedCount",
      "heldSavings" = total."heldSavings" + excluded."heldSavings"`.execute(db);
}

/** Moves the dashboard's running totals from an idea as it was to the idea as it is. */
export async function retally(
  tx: Write,
  before: Tallied,
  after: Tallied,
): Promise<void> {
  if (tallied(before) === tallied(after)) return;
  const weighed = (idea: Tallied, sign: number) =>
    sql`select *, ${sql.lit(sign)} as sign from jsonb_populate_record(null::ideas, ${tallied(idea)})`;
  await addToTotals(
    tx,
    sql`${weighed(before, -1)} union all ${weighed(after, 1)}`,
  );
}

/** Makes the organization's totals again from its ideas. */
export async function recountTallies(tx: Write): Promise<void> {
  const { db, orgId } = tx;
  // A write that is under way waits here to add its own change, which the count does not see yet.
  await sql`lock table step_counts, impact_days in exclusive mode`.execute(db);
  await db.deleteFrom('step_counts').where('orgId', '=', orgId).execute();
  await db.deleteFrom('impact_days').where('orgId', '=', orgId).execute();
  await addToTotals(
    tx,
    sql`select *, 1 as sign from ideas where "orgId" = ${orgId}`,
  );
}
