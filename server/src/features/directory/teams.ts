import type { Page, Team, TeamSummary } from '@frontline/core';
import { sql } from 'kysely';
import { everyoneIn } from '../../platform/accountCache.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';

const activeMembers = sql`from team_members join users on users."orgId" = team_members."orgId" and users.id = "userId"
  where team_members."orgId" = teams."orgId" and "teamId" = teams.id and active`;

function selectTeams({ db, orgId }: Scope) {
  return db
    .selectFrom('teams')
    .select([
      'id',
      'orgId',
      'name',
      sql<
        string[]
      >`array(select users.id ${activeMembers} and role = 'manager' order by "searchName")`.as(
        'managerIds',
      ),
    ])
    .where('orgId', '=', orgId)
    .orderBy(sql`lower(name)`);
}

/** Teams name their managers and count their members, so a change to anyone outdates the list. */
async function remembered<Item>(
  { services: { accountCache }, orgId }: Scope,
  name: string,
  load: () => Promise<Item[]>,
): Promise<Page<Item>> {
  const key = `${name} of ${orgId}`;
  let items = accountCache.get<Item[]>(key);
  if (!items) {
    const remember = accountCache.beginLoad();
    items = await load();
    remember(key, items, [orgId, everyoneIn(orgId)]);
  }
  return { items, nextCursor: null };
}

export function listTeams(scope: Scope): Promise<Page<Team>> {
  return remembered(scope, 'teams', () => selectTeams(scope).execute());
}

export function listTeamSummaries(scope: Scope): Promise<Page<TeamSummary>> {
  return remembered(scope, 'team summaries', () =>
    selectTeams(scope)
      .select([
        'isGeneral',
        sql<number>`(select count(*) ${activeMembers})`.as('activeMemberCount'),
      ])
      .execute(),
  );
}

export function findTeam(scope: Scope, id: string): Promise<Team | undefined> {
  return selectTeams(scope).where('id', '=', id).executeTakeFirst();
}

/** The teams with these ids, or General for none. Throws 404 for an id that is not the organization's. */
export async function resolveTeams(
  { db, orgId }: Scope,
  ids: string[],
): Promise<Pick<Team, 'id' | 'name'>[]> {
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where((eb) =>
      ids.length > 0
        ? eb('id', '=', sql<string>`any(${ids})`)
        : eb.ref('isGeneral'),
    )
    .orderBy('name')
    .execute();
  if (teams.length < new Set(ids).size) throw refusal('not_found.team');
  return teams;
}

export function isInExactly(
  { teamIds }: { teamIds: string[] },
  teams: { id: string }[],
): boolean {
  return (
    teamIds.length === teams.length &&
    teams.every(({ id }) => teamIds.includes(id))
  );
}
