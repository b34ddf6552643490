import { foldText, type NewTeamBody, type Team } from '@frontline/core';
import { conflict } from '../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lockOrganization } from '../organizations/queries.ts';
import { getTeam, listTeams } from './queries.ts';

function requireFreeName(name: string, otherTeams: Team[]): void {
  const namesake = otherTeams.find(
    (team) => foldText(team.name) === foldText(name),
  );
  if (namesake)
    throw conflict(
      'name_taken',
      `There is already a team called ${namesake.name}`,
    );
}

export function createTeam(
  scope: CallerScope,
  { id = crypto.randomUUID(), name }: NewTeamBody,
): Promise<Team> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const teams = await listTeams(tx);
    const repeated = teams.find((team) => team.id === id);
    if (repeated) return repeated;
    requireFreeName(name, teams);

    const team = { orgId: tx.orgId, id, name };
    await tx.db.insertInto('teams').values(team).execute();
    await recordAdminAction(tx, `Created the team ${name}`);
    tx.publish({ type: 'me' });
    return { ...team, managerIds: [] };
  });
}

export function renameTeam(
  scope: CallerScope,
  id: string,
  name: string,
): Promise<Team> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const team = await getTeam(tx, id);
    if (team.name === name) return team;
    requireFreeName(
      name,
      (await listTeams(tx)).filter((other) => other.id !== id),
    );

    await tx.db
      .updateTable('teams')
      .set({ name })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await recordAdminAction(tx, `Renamed the team ${team.name} to ${name}`);
    tx.publish({ type: 'me' });
    return { ...team, name };
  });
}
