import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { Scope } from '../../platform/scope.ts';

export const ALL_TEAMS = '00000000-0000-0000-0000-000000000000';

export type Tallied = Pick<
  Selectable<Tables['ideas']>,
  | 'teamId'
  | 'step'
  | 'completedAt'
  | 'savingsEstimate'
  | 'hoursInvested'
  | 'moraleImpact'
  | 'customerImpact'
>;

/** What done ideas add up to, each row weighing `sign`. */
export const IMPACT_SUMS: RawBuilder<unknown> = sql`
  sum(sign) as count,
  sum(sign * coalesce("savingsEstimate", 0)) as savings,
  sum(sign * coalesce("hoursInvested", 0)) as hours,
  sum(sign * "moraleImpact") as morale,
  sum(sign * "customerImpact") as customer,
  sum(sign * ("savingsEstimate" is null or "hoursInvested" is null)::int) as "missingFigures"`;

function weigh(idea: Tallied, sign: number): object {
  const {
    teamId,
    step,
    completedAt,
    savingsEstimate,
    hoursInvested,
    moraleImpact,
    customerImpact,
  } = idea;
  return {
    sign,
    teamId,
    step,
    completedAt,
    savingsEstimate,
    hoursInvested,
    moraleImpact,
    customerImpact,
  };
}

/** Moves the dashboard's running totals from ideas as they were to ideas as they are. */
export async function retally(
  { db, orgId }: Scope,
  before: Tallied[],
  after: Tallied[],
): Promise<void> {
  const changes = JSON.stringify([
    ...before.map((idea) => weigh(idea, -1)),
    ...after.map((idea) => weigh(idea, 1)),
  ]);
  // Sorted, so that all writers lock the totals in one order.
  await sql`
    with changes as (
      select change.*, total_for
      from jsonb_to_recordset(${changes}) as change(sign int, "teamId" uuid, step text, "completedAt" timestamptz,
        "savingsEstimate" numeric, "hoursInvested" numeric, "moraleImpact" int, "customerImpact" int),
        unnest(array["teamId", ${ALL_TEAMS}::uuid]) total_for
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
      "missingFigures" = total."missingFigures" + excluded."missingFigures"`.execute(
    db,
  );
}
