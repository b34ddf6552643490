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
import { type RawBuilder, sql } from 'kysely';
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
  'employeeNumber',
  'locale',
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

const ACCOUNT_COLUMNS = [
  ...USER_COLUMNS,
  'invitationRefused',
  'invitationUnsent',
  hasSignedIn,
  teamsOfUser,
] as const;

/** How the admin log names someone. */
export function logged({
  displayName: name,
  email,
  employeeNumber,
}: Pick<Account, 'displayName' | 'email' | 'employeeNumber'>): {
  name: string;
  email: string | null;
  employeeNumber: string | null;
} {
  return { name, email, employeeNumber };
}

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

/** With the role that this sign-in acts in, which may be lower than the account's. */
export async function getCaller(scope: CallerScope): Promise<Me> {
  return { ...(await getMe(scope, scope.caller.id)), role: scope.caller.role };
}

export async function getAccount(
  scope: Scope,
  userId: string,
): Promise<Account> {
  const row = await scope.db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('orgId', '=', scope.orgId)
    .where('id', '=', userId)
    .where('withdrawn', '=', false)
    .executeTakeFirstOrThrow(() => refusal('not_found.person'));
  return present(scope, row);
}

/** Colleagues see each other's names, so they find someone by that, or by how the address begins. */
const namesColleague = (word: string) =>
  sql<boolean>`(strpos("searchName", ${word}) > 0 or starts_with(email, ${word}))`;

const namesAccount = (word: string) =>
  sql<boolean>`(strpos("searchName", ${word}) > 0 or strpos(email, ${word}) > 0
    or strpos(lower("employeeNumber"), ${word}) > 0)`;

/** One page and a row, by name. Each word of `q` must match. */
function selectByName(
  { db, orgId }: Scope,
  q: string | undefined,
  matches: typeof namesAccount,
  afterId: string | undefined,
) {
  const words = foldText(q ?? '').match(/[^\s,]+/g) ?? [];
  let query = db.selectFrom('users').where('orgId', '=', orgId);
  for (const word of words.slice(0, 6)) query = query.where(matches(word));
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
  let query = selectByName(
    scope,
    q,
    namesAccount,
    readCursor(cursor, idSchema),
  ).where('withdrawn', '=', false);
  if (teamId) {
    await resolveTeams(scope, [teamId]);
    query = query.where(isInAnyOf(scope.orgId, [teamId]));
  }
  const rows = await query.select(ACCOUNT_COLUMNS).execute();
  return toPage(
    rows.map((row) => present(scope, row)),
    ({ id }) => id,
  );
}

const ofNamesake = (
  value: RawBuilder<unknown>,
): RawBuilder<string | null> => sql`case when exists (
  select from users other where other."orgId" = users."orgId" and other."searchName" = users."searchName"
    and other.id <> users.id and other.active) then ${value} end`;

const colleagueCursorSchema = z.tuple([z.literal([0, 1, 2]), idSchema]);

/** Teammates, the others, and those who never signed in are read apart, so that each rank can use its own index. */
export async function listColleagues(
  scope: CallerScope,
  { q, cursor }: PeopleQuery,
): Promise<Page<Colleague>> {
  const { orgId, teamIds } = scope.caller;
  const ranks = [
    sql<boolean>`"firstSignedInAt" is not null and ${isInAnyOf(orgId, teamIds)}`,
    sql<boolean>`"firstSignedInAt" is not null and id not in (${membersOf(orgId, teamIds)})`,
    sql<boolean>`"firstSignedInAt" is null`,
  ];
  const [firstRank, afterId] = readCursor(cursor, colleagueCursorSchema) ?? [0];
  const found: { rank: number; colleague: Colleague }[] = [];
  for (const [rank, isOfRank] of ranks.entries()) {
    if (rank < firstRank || found.length > PAGE_SIZE) continue;
    const start = rank === firstRank ? afterId : undefined;
    const rows = await selectByName(scope, q, namesColleague, start)
      .select(['id', 'displayName', 'avatarKey', teamsOfUser])
      .select([
        hasSignedIn,
        ofNamesake(sql`email`).as('email'),
        ofNamesake(sql`case when email is null then "employeeNumber" end`).as(
          'employeeNumber',
        ),
      ])
      .where(sql<boolean>`active and ${isOfRank}`)
      .execute();
    for (const { avatarKey, teams, ...person } of rows)
      found.push({
        rank,
        colleague: {
          ...person,
          avatarUrl: avatarUrlOf(scope, avatarKey),
          teamNames: teams.map(({ name }) => name),
          isTeammate: teams.some(({ id }) => teamIds.includes(id)),
        },
      });
  }
  const page = toPage(found, ({ rank, colleague }) => [rank, colleague.id]);
  return { ...page, items: page.items.map(({ colleague }) => colleague) };
}

/** Whether the organization has an active admin besides this person, if one is given. Only a mailed code reaches Admin, so one who has entered none does not count. */
export async function hasOtherAdmin(
  { db, orgId }: Scope,
  userId: string | null,
): Promise<boolean> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', active: true }))
    .where('id', 'is distinct from', userId)
    .whereRef('provedEmail', '=', 'email')
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
