import type { Language, Role } from '@frontline/core';
import { sql } from 'kysely';
import type { Scope } from '../../../platform/scope.ts';
import {
  domainOf,
  findForeignDomains,
  holdsAddress,
} from '../../directory/addresses.ts';

export interface Member {
  id: string;
  displayName: string;
  nameBeforeEdit: string | null;
  employeeNumber: string | null;
  email: string | null;
  role: Role;
  locale: Language | null;
  teamIds: string[];
  active: boolean;
  addressReleased: boolean;
  hasSignedIn: boolean;
  pointBalance: number;
}

export interface NamedTeam {
  id: string;
  name: string;
  isGeneral: boolean;
}

interface Keys {
  ids: string[];
  /** In lower case. */
  numbers: string[];
  emails: string[];
}

/** Everyone by name, or only those who have one of `keys`. */
export function listMembers(
  { db, orgId }: Scope,
  keys?: Keys,
): Promise<Member[]> {
  const everyone = db
    .selectFrom('users')
    .select(['id', 'displayName', 'employeeNumber', 'email', 'role', 'locale'])
    .select(['active', 'addressReleased', 'pointBalance', 'nameBeforeEdit'])
    .select([
      sql<boolean>`"firstSignedInAt" is not null`.as('hasSignedIn'),
      sql<
        string[]
      >`array(select "teamId"::text from team_members where "orgId" = users."orgId" and "userId" = users.id)`.as(
        'teamIds',
      ),
    ])
    .where('orgId', '=', orgId)
    .where('withdrawn', '=', false);
  if (!keys) return everyone.orderBy('searchName').execute();
  return everyone
    .where(
      sql<boolean>`(id = any(${keys.ids}) or lower("employeeNumber") = any(${keys.numbers}) or email = any(${keys.emails}))`,
    )
    .execute();
}

export function listNamedTeams({ db, orgId }: Scope): Promise<NamedTeam[]> {
  return db
    .selectFrom('teams')
    .select(['id', 'name', 'isGeneral'])
    .where('orgId', '=', orgId)
    .execute();
}

/** Those of the addresses that have an account in another organization, or are on its domain. */
export async function findForeignAddresses(
  { services, orgId }: Scope,
  emails: string[],
): Promise<Set<string>> {
  const { system } = services.database;
  const domains = await findForeignDomains(system, orgId, emails);
  const held = await system
    .selectFrom('users')
    .select('email')
    .where('email', '=', sql<string>`any(${emails})`)
    .where('orgId', '<>', orgId)
    .where(holdsAddress)
    .execute();
  return new Set([
    ...emails.filter((email) => domains.has(domainOf(email))),
    ...held.flatMap(({ email }) => email ?? []),
  ]);
}

export const awaitsInvitation = sql<boolean>`"invitationUnsent" and active`;

export function countUninvited({
  db,
  orgId,
}: Scope): Promise<{ count: number }> {
  return db
    .selectFrom('users')
    .select(sql<number>`count(*)`.as('count'))
    .where('orgId', '=', orgId)
    .where(awaitsInvitation)
    .executeTakeFirstOrThrow();
}
