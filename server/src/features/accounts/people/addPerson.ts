import { foldText, type Role } from '@frontline/core';
import type { Write } from '../../../platform/scope.ts';
import { resolveTeams } from '../../directory/teams.ts';
import { holdsAddress } from '../../directory/addresses.ts';

interface Identity {
  email: string;
  displayName: string;
}

interface Placement {
  role: Role;
  /** With none, they join General. */
  teamIds: string[];
}

export type AddedPerson = Identity & { id: string };

/** Leaves out anyone whose address has an account, in whichever organization. */
export async function addPeople(
  tx: Write,
  people: Identity[],
  { role, teamIds }: Placement,
): Promise<AddedPerson[]> {
  const { db, orgId, now } = tx;
  const teams = await resolveTeams(tx, teamIds);
  if (people.length === 0) return [];
  const added = await db
    .insertInto('users')
    .values(
      people.map(({ email, displayName }) => ({
        orgId,
        id: crypto.randomUUID(),
        email,
        displayName,
        searchName: foldText(displayName),
        role,
        createdAt: now.toISOString(),
      })),
    )
    .onConflict((taken) =>
      taken.column('email').where(holdsAddress).doNothing(),
    )
    .returning(['id', 'email', 'displayName'])
    .execute();
  if (added.length === 0) return [];
  for (const team of teams)
    await db
      .insertInto('team_members')
      .values(added.map(({ id }) => ({ orgId, teamId: team.id, userId: id })))
      .execute();
  tx.publish(
    { type: 'peopleChanged' },
    added.map(({ id }) => id),
  );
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
