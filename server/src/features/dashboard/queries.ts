import {
  type Dashboard,
  type DashboardQuery,
  DAY_MS,
  returnOnInvestment,
  roundToCents,
} from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';
import { type Zone, zoneOf } from '../../platform/timeZones.ts';
import { resolveTeams } from '../directory/teams.ts';
import { ALL_TEAMS, IMPACT_SUMS } from './tallies.ts';

const SPANS_IN_PERIOD = { 30: 6, 90: 9, 365: 12 } as const;

interface SpanTotals {
  span: number;
  count: number;
  savings: number;
  hours: number;
  morale: number;
  customer: number;
  missingFigures: number;
  heldCount: number;
  slippedCount: number;
  heldSavings: number;
}

interface Filter {
  orgId: string;
  teamId: string;
}

// The running totals are by UTC day. A day that a span starts in is read idea by idea instead.
const selectSpans = prepare(
  (
    _db,
    params: Params<
      Filter & { since: string; spanStarts: string[]; cutDays: string[] }
    >,
  ) => sql<SpanTotals>`
    select span - 1 as span, sum(count) as count, sum(savings) as savings,
      sum(hours) as hours, sum(morale) as morale, sum(customer) as customer, sum("missingFigures") as "missingFigures",
      sum("heldCount") as "heldCount", sum("slippedCount") as "slippedCount", sum("heldSavings") as "heldSavings"
    from (
      select width_bucket(day::timestamptz, ${params.spanStarts}::timestamptz[]) as span,
        count, savings, hours, morale, customer, "missingFigures", "heldCount", "slippedCount", "heldSavings"
      from impact_days
      where "orgId" = ${params.orgId} and "teamId" = ${params.teamId} and day > ${params.since}::timestamptz::date
        and day <> all(${params.cutDays}::date[])
      union all
      select width_bucket("listedAt", ${params.spanStarts}::timestamptz[]), ${IMPACT_SUMS}
      from unnest(${params.cutDays}::date[]) cut(day), lateral (
        select "listedAt", "ideaId" from idea_index
        where "orgId" = ${params.orgId} and step = 'done' and ${params.teamId}::uuid in ("teamId", ${sql.lit(ALL_TEAMS)})
          and "listedAt" >= greatest(cut.day::timestamptz, ${params.since}) and "listedAt" < (cut.day + 1)::timestamptz
        offset 0) listed
      join ideas on ideas."orgId" = ${params.orgId} and ideas.id = listed."ideaId", (select 1 as sign) weight
      group by 1
    ) days
    group by 1`,
);

const selectStanding = prepare((db, params: Params<Filter>) =>
  db
    .selectFrom('organizations')
    .select(['currency', 'hourlyCost'])
    .select(
      sql<Partial<
        Dashboard['ideasByStep']
      > | null>`(select json_object_agg(step, count) from step_counts
        where "orgId" = organizations.id and "teamId" = ${params.teamId})`.as(
        'steps',
      ),
    )
    .where('id', '=', params.orgId),
);

/** The first span starts with the period, and the others at the reader's midnight. */
function spanStartsOf(
  since: Date,
  days: DashboardQuery['days'],
  zone: Zone,
): string[] {
  const spans = SPANS_IN_PERIOD[days];
  const firstDay = zone.wallClock(since.getTime()).slice(0, 10);
  return Array.from({ length: spans }, (_, span) =>
    span === 0
      ? since.toISOString()
      : zone.startOfDay(firstDay, Math.round((span * days) / spans) + 1),
  );
}

export async function getDashboard(
  scope: Scope,
  { teamId, days, timeZone = 'UTC' }: DashboardQuery,
): Promise<Dashboard> {
  const { db, orgId, now } = scope;
  if (teamId) await resolveTeams(scope, [teamId]);
  const filter = { orgId, teamId: teamId || ALL_TEAMS };
  const since = new Date(now.getTime() - days * DAY_MS);
  const spanStarts = spanStartsOf(since, days, zoneOf(timeZone));
  const cutDays = spanStarts
    .filter((start, span) => span === 0 || Date.parse(start) % DAY_MS !== 0)
    .map((start) => start.slice(0, 10));
  const [[standing], spans] = await Promise.all([
    selectStanding(db, filter),
    selectSpans(db, {
      ...filter,
      since: since.toISOString(),
      spanStarts,
      cutDays,
    }),
  ]);
  if (!standing) throw new Error('The caller has no organization');

  const total = (figure: keyof SpanTotals): number =>
    roundToCents(spans.reduce((sum, span) => sum + span[figure], 0));
  const mean = (figure: keyof SpanTotals): number | null =>
    total('count') === 0 ? null : total(figure) / total('count');
  return {
    ideasByStep: {
      relate: 0,
      experiment: 0,
      verify: 0,
      expand: 0,
      review: 0,
      done: 0,
      archived: 0,
      ...standing.steps,
    },
    completedCount: total('count'),
    averageMorale: mean('morale'),
    averageCustomer: mean('customer'),
    totalSavings: total('savings'),
    totalHours: total('hours'),
    missingFiguresCount: total('missingFigures'),
    heldSavings: total('heldSavings'),
    heldCount: total('heldCount'),
    slippedCount: total('slippedCount'),
    roi: returnOnInvestment(
      total('savings'),
      total('hours'),
      standing.hourlyCost,
    ),
    currency: standing.currency,
    hourlyCost: standing.hourlyCost,
    trend: spanStarts.map((from, index) => {
      const { count = 0, savings = 0 } =
        spans.find(({ span }) => span === index) ?? {};
      return {
        from,
        to: spanStarts[index + 1] ?? now.toISOString(),
        completedCount: count,
        savings,
      };
    }),
  };
}
