import {
  foldText,
  type NewTeamBody,
  type Team,
  type TeamChangeBody,
} from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { findTeam } from '../../directory/teams.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';

async function requireFreeName(
  { db, orgId }: CallerScope,
  id: string,
  name: string,
): Promise<void> {
  const others = await db
    .selectFrom('teams')
    .select('name')
    .where('orgId', '=', orgId)
    .where('id', '<>', id)
    .execute();
  const folded = foldText(name);
  const namesake = others.find((team) => foldText(team.name) === folded);
  if (namesake) throw refusal('name_taken', { name: namesake.name });
}

export function createTeam(
  scope: CallerScope,
  { id = crypto.randomUUID(), name }: NewTeamBody,
): Promise<Team> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const repeated = await findTeam(tx, id);
    if (repeated) return repeated;
    await requireFreeName(tx, id, name);

    const team = { orgId: tx.orgId, id, name };
    await tx.db.insertInto('teams').values(team).execute();
    await recordAdminAction(tx, 'log.teamCreated', { name });
    tx.publish({ type: 'organizationChanged' });
    return { ...team, managerIds: [] };
  });
}

export function renameTeam(
  scope: CallerScope,
  id: string,
  body: TeamChangeBody,
): Promise<Team> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const team = await findTeam(tx, id);
    if (!team) throw refusal('not_found.team');
    const { name } = checkedChange(team, body);
    if (team.name === name) return team;
    await requireFreeName(tx, id, name);

    await tx.db
      .updateTable('teams')
      .set({ name })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await recordAdminAction(tx, 'log.teamRenamed', {
      from: team.name,
      to: name,
    });
    tx.publish({ type: 'organizationChanged' });
    return { ...team, name };
  });
}
