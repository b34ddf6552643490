import {
  dashboardQuerySchema,
  DAY_MS,
  pageSchema,
  type TeamFigures,
  teamFiguresSchema,
} from '@frontline/core';
import { sql } from 'kysely';
import type { Api } from '../../platform/http/api.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { resolveTeams } from '../directory/teams.ts';
import { stalledAt } from '../idea/conditions.ts';

async function listTeamFigures(
  { db, orgId, now, caller }: CallerScope,
  days: number,
): Promise<TeamFigures[]> {
  const since = new Date(now.getTime() - days * DAY_MS).toISOString();
  const isStalled = stalledAt(now, sql`${caller.stallDays}::int`);
  const { rows } = await sql<TeamFigures>`
    with relevant as (
      select "teamId", "authorId" || "collaboratorIds" as people, "stepChangedAt" >= ${since} as moved,
        "submittedAt" >= ${since} as is_new, ${isStalled} as is_stalled,
        case when step = 'done' and "completedAt" >= ${since} then date_part('epoch', "completedAt" - "submittedAt") / 86400 end as days
      from ideas where "orgId" = ${orgId} and step <> 'draft' and ("stepChangedAt" >= ${since} or ${isStalled})
    ), took_part as (
      select unnest(people) as "userId" from relevant where moved
      union select "verifierId" from votes where "orgId" = ${orgId} and "createdAt" >= ${since}
    ), members as (
      select "teamId", count(*) as total, count(took_part."userId") as taking_part
      from team_members
      join users on users."orgId" = ${orgId} and users.id = team_members."userId" and active
      left join took_part on took_part."userId" = users.id
      where team_members."orgId" = ${orgId} group by 1
    ), work as (
      select "teamId", count(*) filter (where is_new) as submitted, count(*) filter (where is_stalled) as stalled,
        percentile_cont(0.5) within group (order by days) as median
      from relevant group by 1
    )
    select id, name, coalesce(total, 0) as "peopleCount", taking_part::float / total as participation,
      coalesce(submitted, 0)::float / total as "ideasPerPerson", median as "medianDaysToDone", coalesce(stalled, 0) as "stalledCount"
    from teams left join members on members."teamId" = id left join work on work."teamId" = id
    where "orgId" = ${orgId} and (total is not null or submitted is not null)
    order by lower(name), id`.execute(db);
  return rows;
}

export function teamFiguresRoutes(app: Api): void {
  app.get(
    '/dashboard/teams',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Who takes part, and how ideas move, team by team',
        querystring: dashboardQuerySchema.omit({ timeZone: true }),
        response: { 200: pageSchema(teamFiguresSchema) },
      },
    },
    async ({ scope, query: { teamId, days } }) => {
      if (teamId) await resolveTeams(scope, [teamId]);
      const teams = await listTeamFigures(scope, days);
      return {
        items: teams.filter(({ id }) => !teamId || id === teamId),
        nextCursor: null,
      };
    },
  );
}
