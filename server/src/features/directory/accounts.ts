import {
  type Account,
  type AccountsQuery,
  type Colleague,
  foldText,
  idSchema,
  type Me,
  type Page,
  type PeopleQuery,
} from '@frontline/core';
import { sql } from 'kysely';
import * as z from 'zod';
import {
  PAGE_SIZE,
  readCursor,
  toPage,
} from '../../platform/database/paging.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { getOrganization } from './organizations.ts';
import { resolveTeams } from './teams.ts';

const USER_COLUMNS = [
  'id',
  'orgId',
  'email',
  'displayName',
  'avatarKey',
  'role',
  'active',
  'pointBalance',
] as const;

/** General comes last, so that a person's first team is the one to preselect. */
const teamsOfUser = sql<Me['teams']>`(
  select coalesce(json_agg(json_build_object('id', teams.id, 'name', teams.name) order by "isGeneral", lower(name)), '[]')
  from team_members, lateral (select * from teams where "orgId" = team_members."orgId" and id = "teamId" limit 1) teams
  where team_members."orgId" = users."orgId" and "userId" = users.id)`.as(
  'teams',
);

const hasSignedIn = sql<boolean>`"firstSignedInAt" is not null`.as(
  'hasSignedIn',
);

function membersOf(orgId: string, teamIds: readonly string[]) {
  return sql`select "userId" from team_members where "orgId" = ${orgId} and "teamId" = any(${teamIds})`;
}

/** As an array, the members are looked up by key, and nobody else is read. */
function isInAnyOf(orgId: string, teamIds: readonly string[]) {
  return sql<boolean>`id = any(array(${membersOf(orgId, teamIds)}))`;
}

function avatarUrlOf(
  { services }: Scope,
  avatarKey: string | null,
): string | null {
  return avatarKey && services.links.urlFor(avatarKey);
}

/** Turns the stored photo and teams into what a reply carries. */
function present<Row extends { avatarKey: string | null; teams: Me['teams'] }>(
  scope: Scope,
  { avatarKey, teams, ...user }: Row,
) {
  return {
    ...user,
    avatarUrl: avatarUrlOf(scope, avatarKey),
    teamIds: teams.map(({ id }) => id),
  };
}

const selectMe = prepare(
  (db, params: Params<{ orgId: string; userId: string }>) =>
    db
      .selectFrom('users')
      .select([...USER_COLUMNS, 'notificationSettings', teamsOfUser])
      .where('orgId', '=', params.orgId)
      .where('id', '=', params.userId),
);

export async function getMe(scope: Scope, userId: string): Promise<Me> {
  const [row] = await selectMe(scope.db, { orgId: scope.orgId, userId });
  if (!row) throw refusal('not_found.person');
  return {
    ...present(scope, row),
    teams: row.teams,
    organization: await getOrganization(scope),
  };
}

export async function getAccount(
  scope: Scope,
  userId: string,
): Promise<Account> {
  const row = await scope.db
    .selectFrom('users')
    .select([...USER_COLUMNS, hasSignedIn, 'invitationRefused', teamsOfUser])
    .where('orgId', '=', scope.orgId)
    .where('id', '=', userId)
    .where('withdrawn', '=', false)
    .executeTakeFirstOrThrow(() => refusal('not_found.person'));
  return present(scope, row);
}

/** One page and a row, by name. Each word of `q` must be in the name or begin the address. */
function selectByName(
  { db, orgId }: Scope,
  q: string | undefined,
  afterId: string | undefined,
) {
  const words = foldText(q ?? '').match(/[^\s,]+/g) ?? [];
  let query = db.selectFrom('users').where('orgId', '=', orgId);
  for (const word of words.slice(0, 6))
    query = query.where(
      sql<boolean>`(strpos("searchName", ${word}) > 0 or starts_with(email, ${word}))`,
    );
  // A name can be longer than a cursor may be, so the cursor holds only the id.
  if (afterId)
    query = query.where(
      sql<boolean>`("searchName", id) > ((select "searchName" from users where "orgId" = ${orgId} and id = ${afterId}), ${afterId})`,
    );
  return query
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(PAGE_SIZE + 1));
}

export async function listAccounts(
  scope: Scope,
  { q, teamId, cursor }: AccountsQuery,
): Promise<Page<Account>> {
  let query = selectByName(scope, q, readCursor(cursor, idSchema)).where(
    'withdrawn',
    '=',
    false,
  );
  if (teamId) {
    await resolveTeams(scope, [teamId]);
    query = query.where(isInAnyOf(scope.orgId, [teamId]));
  }
  const rows = await query
    .select([...USER_COLUMNS, hasSignedIn, 'invitationRefused', teamsOfUser])
    .execute();
  return toPage(
    rows.map((row) => present(scope, row)),
    ({ id }) => id,
  );
}

const colleagueCursorSchema = z.tuple([z.boolean(), idSchema]);

/** Teammates and the others are read apart, so that each part can use its own index. */
export async function listColleagues(
  scope: CallerScope,
  { q, cursor }: PeopleQuery,
): Promise<Page<Colleague>> {
  const { orgId, teamIds } = scope.caller;
  async function read(
    isTeammate: boolean,
    afterId?: string,
  ): Promise<Colleague[]> {
    const rows = await selectByName(scope, q, afterId)
      .select(['id', 'displayName', 'avatarKey', teamsOfUser])
      .where(sql<boolean>`active`)
      .where(
        isTeammate
          ? isInAnyOf(orgId, teamIds)
          : sql<boolean>`id not in (${membersOf(orgId, teamIds)})`,
      )
      .execute();
    return rows.map(({ id, displayName, avatarKey, teams }) => ({
      id,
      displayName,
      avatarUrl: avatarUrlOf(scope, avatarKey),
      teamNames: teams.map(({ name }) => name),
      isTeammate,
    }));
  }

  const [amongTeammates, afterId] = readCursor(
    cursor,
    colleagueCursorSchema,
  ) ?? [true];
  const people = await read(amongTeammates, afterId);
  if (amongTeammates && people.length <= PAGE_SIZE)
    people.push(...(await read(false)));
  return toPage(people, ({ isTeammate, id }) => [isTeammate, id]);
}

/** Whether the organization has an active admin besides this person, if one is given. An unused invitation is none. */
export async function hasOtherAdmin(
  { db, orgId }: Scope,
  userId: string | null,
): Promise<boolean> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', active: true }))
    .where('id', 'is distinct from', userId)
    .where('firstSignedInAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
