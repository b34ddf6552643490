import { isVerified, type Place } from '@frontline/core';
import { sql } from 'kysely';
import type { CallerWrite } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { updateIdea } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';

export function teamsIn(places: Place[]): string[] {
  return places.flatMap(({ teamId }) => teamId ?? []);
}

/** Tells each team that the locked idea names as a place, once, and only after peers have verified it. */
export async function tellNamedTeams(
  tx: CallerWrite,
  idea: IdeaRow,
): Promise<void> {
  const untold = [...new Set(teamsIn(idea.places))].filter(
    (teamId) => !idea.toldTeamIds.includes(teamId),
  );
  if (untold.length === 0 || !isVerified(idea.step)) return;
  await updateIdea(tx, idea.id, {
    toldTeamIds: [...idea.toldTeamIds, ...untold],
  });
  const members = await tx.db
    .selectFrom('team_members')
    .select('userId')
    .distinct()
    .where('orgId', '=', tx.orgId)
    .where('teamId', '=', sql<string>`any(${untold})`)
    .execute();
  await tell(
    tx,
    idea,
    'suggested_for_team',
    members.map(({ userId }) => userId),
  );
}
