import { foldText } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import type { CallerWrite } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { logged } from '../../directory/accounts.ts';
import { refreshVotingScope } from '../../idea/flags.ts';
import { tellOfNewAddress } from '../people/addressNotice.ts';
import { UNIQUE_VIOLATION } from '../people/correctIdentity.ts';
import { isInUse } from './match.ts';
import { isSameName, isUnnamed } from './names.ts';
import { findNewTeams, type Planned, type Step } from './plan.ts';
import type { NamedTeam } from './queries.ts';

type Change = Step & { person: Planned; userId: string };

async function createTeams(
  tx: CallerWrite,
  names: string[],
): Promise<{ id: string; name: string }[]> {
  const teams = names.map((name) => ({
    orgId: tx.orgId,
    id: crypto.randomUUID(),
    name,
  }));
  if (teams.length === 0) return [];
  await tx.db.insertInto('teams').values(teams).execute();
  for (const name of names)
    await recordAdminAction(tx, 'log.teamCreated', { name });
  tx.publish({ type: 'organizationChanged' });
  return teams;
}

async function savePeople(tx: CallerWrite, changes: Change[]): Promise<void> {
  const rows = changes.map(({ userId, person, member }) => ({
    ...person,
    id: userId,
    searchName: foldText(person.displayName),
    isUninvited:
      person.email !== (member?.email ?? null) && !member?.hasSignedIn,
  }));
  await tx.db
    .insertInto('users')
    .columns([
      'orgId',
      'createdAt',
      'id',
      'displayName',
      'searchName',
      'employeeNumber',
      'email',
      'role',
      'locale',
      'invitationUnsent',
    ])
    .expression(
      sql`select ${tx.orgId}::uuid, ${tx.now.toISOString()}::timestamptz, *
        from json_to_recordset(${JSON.stringify(rows)}::json) as row(id uuid, "displayName" text, "searchName" text,
          "employeeNumber" text, email text, role text, locale text, "isUninvited" boolean)`,
    )
    .onConflict((known) =>
      known.columns(['orgId', 'id']).doUpdateSet((eb) => ({
        displayName: eb.ref('excluded.displayName'),
        searchName: eb.ref('excluded.searchName'),
        nameBeforeEdit: sql`case when users."displayName" = excluded."displayName" then users."nameBeforeEdit" end`,
        employeeNumber: eb.ref('excluded.employeeNumber'),
        email: eb.ref('excluded.email'),
        role: eb.ref('excluded.role'),
        locale: eb.ref('excluded.locale'),
        invitationUnsent: sql`users."invitationUnsent" or excluded."invitationUnsent"`,
        invitationRefused: sql`users."invitationRefused" and not excluded."invitationUnsent"`,
        inviteRequestId: null,
      })),
    )
    .execute()
    .catch((error: { code?: string }) => {
      throw error.code === UNIQUE_VIOLATION
        ? refusal('roster_overtaken')
        : (error as Error);
    });
}

async function saveMemberships(
  tx: CallerWrite,
  changes: Change[],
  teams: { id: string; name: string }[],
): Promise<void> {
  const teamIds = new Map(teams.map(({ id, name }) => [name, id]));
  const placed = changes.filter(
    ({ member, before }) => !member || before.teams,
  );
  const pairs = placed.flatMap(({ userId, person }) =>
    person.teams.map((name) => ({ userId, teamId: teamIds.get(name) })),
  );
  await tx.db
    .deleteFrom('team_members')
    .where('orgId', '=', tx.orgId)
    .where(
      'userId',
      '=',
      sql<string>`any(${placed.flatMap(({ member }) => member?.id ?? [])})`,
    )
    .execute();
  await tx.db
    .insertInto('team_members')
    .columns(['orgId', 'teamId', 'userId'])
    .expression(
      sql`select ${tx.orgId}::uuid, * from unnest(
        ${pairs.map(({ teamId }) => teamId)}::uuid[], ${pairs.map(({ userId }) => userId)}::uuid[])`,
    )
    .execute();
  // Only people who have signed in count as verifiers.
  await refreshVotingScope(
    tx,
    placed.flatMap(({ member, person }) =>
      member?.hasSignedIn
        ? [
            ...member.teamIds,
            ...person.teams.flatMap((name) => teamIds.get(name) ?? []),
          ]
        : [],
    ),
  );
}

/** The log counts the rows. It names whoever's rights change, and each change to whose a used account is. */
async function logAccess(
  tx: CallerWrite,
  { person, member, before }: Change,
): Promise<void> {
  const { displayName: name, role } = person;
  if (!member && role === 'admin')
    await recordAdminAction(tx, 'log.personAdded', { ...logged(person), role });
  if (before.role)
    await recordAdminAction(tx, 'log.roleChanged', {
      ...logged(person),
      from: before.role,
      to: role,
    });
  if (!member || !(isInUse(member) || role === 'admin')) return;
  if (before.displayName && !isUnnamed(member) && !isSameName(name, member))
    await recordAdminAction(tx, 'log.nameCorrected', {
      ...logged(member),
      to: name,
    });
  if (before.email !== undefined)
    await recordAdminAction(tx, 'log.addressChanged', {
      name,
      from: before.email,
      to: person.email,
      points: member.pointBalance,
    });
  if (before.employeeNumber)
    await recordAdminAction(tx, 'log.numberChanged', {
      name,
      from: before.employeeNumber,
      to: person.employeeNumber,
    });
}

/** Stores the steps, and gives them back with the ids of new people. Call it with the organization locked. */
export async function writeSteps(
  tx: CallerWrite,
  planned: Step[],
  teams: NamedTeam[],
): Promise<Step[]> {
  const steps = planned.map((step) =>
    step.outcome === 'created'
      ? { ...step, userId: crypto.randomUUID() }
      : step,
  );
  const changes = steps.filter(
    (step): step is Change =>
      step.outcome === 'created' || step.outcome === 'updated',
  );
  if (changes.length === 0) return steps;

  const newTeams = await createTeams(tx, findNewTeams(changes, teams));
  await savePeople(tx, changes);
  await saveMemberships(tx, changes, [...teams, ...newTeams]);
  for (const change of changes) await logAccess(tx, change);
  for (const { member, person } of changes)
    if (member && member.email !== person.email)
      await tellOfNewAddress(tx, member, person.email);
  const updated = changes.filter(({ member }) => member).length;
  await recordAdminAction(tx, 'log.rosterLoaded', {
    created: changes.length - updated,
    updated,
  });
  tx.publish(
    { type: 'peopleChanged' },
    changes.map(({ userId }) => userId),
  );
  return steps;
}
