import {
  EVIDENCE_FIELDS,
  refusedEdits,
  type IdeaField,
  type IdeaFields,
} from '@frontline/core';
import { sql } from 'kysely';
import { refuseUnmet } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { effectiveEdits, type Edits } from './effectiveEdits.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { closeRound } from './rounds.ts';
import { revised } from './saveIdea.ts';
import { resolveTeams } from '../directory/teams.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';

const teamsIn = (places: IdeaFields['places']): string[] =>
  places.flatMap(({ teamId }) => teamId ?? []);

async function tellTeams(
  tx: CallerWrite,
  idea: IdeaRow,
  teamIds: string[],
): Promise<void> {
  if (teamIds.length === 0) return;
  const members = await tx.db
    .selectFrom('team_members')
    .select('userId')
    .distinct()
    .where('orgId', '=', tx.orgId)
    .where('teamId', '=', sql<string>`any(${teamIds})`)
    .execute();
  await tell(
    tx,
    idea,
    'suggested_for_team',
    members.map(({ userId }) => userId),
  );
}

/** The locked idea with the edits made, for the caller to save. Where nothing differs, it is the same object. */
export async function applyEdits(
  tx: CallerWrite,
  idea: IdeaRow,
  sent: Edits,
): Promise<IdeaRow> {
  const { edits, resultIsGenerated } = effectiveEdits(idea, sent);
  const fields = Object.keys(edits) as IdeaField[];
  if (fields.length === 0) return idea;

  const newTeams = teamsIn(edits.places ?? []).filter(
    (teamId) => !teamsIn(idea.places).includes(teamId),
  );
  const namedTeams = [...newTeams, ...(edits.teamId ? [edits.teamId] : [])];
  if (namedTeams.length > 0) await resolveTeams(tx, namedTeams);
  refuseUnmet(refusedEdits(idea.step, edits));

  const edited = revised(tx, idea, { ...edits, resultIsGenerated });
  edited.fieldChangedAt = {
    ...idea.fieldChangedAt,
    ...Object.fromEntries(fields.map((field) => [field, edited.updatedAt])),
  };
  await addToTimeline(tx, idea, { kind: 'edited', fields });
  if (
    idea.confirmerIds.length > 0 &&
    fields.some((field) => EVIDENCE_FIELDS.includes(field))
  ) {
    Object.assign(edited, await closeRound(tx, idea, 'changed'));
    await addToTimeline(tx, idea, { kind: 'votes_cleared' });
  }
  await tellTeams(tx, edited, newTeams);
  return edited;
}
