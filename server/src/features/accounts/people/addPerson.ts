import { foldText, type Language, type Role } from '@frontline/core';
import { sql } from 'kysely';
import type { Write } from '../../../platform/scope.ts';
import { resolveTeams } from '../../directory/teams.ts';
import { holdsAddress } from '../../directory/addresses.ts';

export interface Identity {
  id?: string;
  email: string | null;
  employeeNumber?: string | null;
  displayName: string;
  locale?: Language | null;
}

export interface Placement {
  role: Role;
  /** With none, they join General. */
  teamIds: string[];
}

export interface AddedPerson {
  id: string;
  email: string | null;
  displayName: string;
}

/** Makes these the only teams of each of the people. */
export async function putInTeams(
  { db, orgId }: Write,
  userIds: string[],
  teams: { id: string }[],
): Promise<void> {
  await db
    .deleteFrom('team_members')
    .where('orgId', '=', orgId)
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  await db
    .insertInto('team_members')
    .columns(['orgId', 'teamId', 'userId'])
    .expression(
      sql`select ${orgId}::uuid, team, person
        from unnest(${teams.map(({ id }) => id)}::uuid[]) team, unnest(${userIds}::uuid[]) person`,
    )
    .execute();
}

/** Leaves out anyone whose address has an account, in whichever organization. */
export async function addPeople(
  tx: Write,
  people: Identity[],
  { role, teamIds }: Placement,
  inviteRequestId: string | null = null,
): Promise<AddedPerson[]> {
  const { db, orgId, now } = tx;
  const teams = await resolveTeams(tx, teamIds);
  if (people.length === 0) return [];
  const added = await db
    .insertInto('users')
    .columns([
      'orgId',
      'role',
      'inviteRequestId',
      'createdAt',
      'id',
      'email',
      'employeeNumber',
      'locale',
      'displayName',
      'searchName',
    ])
    // As arrays, a thousand people are one short statement, planned once.
    .expression(
      sql`select ${orgId}::uuid, ${role}, ${inviteRequestId}::uuid, ${now.toISOString()}::timestamptz, * from unnest(
        ${people.map(({ id }) => id ?? crypto.randomUUID())}::uuid[],
        ${people.map(({ email }) => email)}::text[],
        ${people.map(({ employeeNumber }) => employeeNumber ?? null)}::text[],
        ${people.map(({ locale }) => locale ?? null)}::text[],
        ${people.map(({ displayName }) => displayName)}::text[],
        ${people.map(({ displayName }) => foldText(displayName))}::text[])`,
    )
    .onConflict((taken) =>
      taken.column('email').where(holdsAddress).doNothing(),
    )
    .returning(['id', 'email', 'displayName'])
    .execute();
  if (added.length === 0) return [];
  const ids = added.map(({ id }) => id);
  await putInTeams(tx, ids, teams);
  tx.publish({ type: 'peopleChanged' }, ids);
  return added;
}

/** Returns the new person's id. */
export async function addPerson(
  tx: Write,
  person: Identity & Placement,
): Promise<string> {
  const [added] = await addPeople(tx, [person], person);
  if (!added) throw new Error('This address already has an account');
  return added.id;
}
