import { EVIDENCE_FIELDS, type IdeaField, refusedEdits } from '@frontline/core';
import { refuseUnmet } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { resolveTeams } from '../directory/teams.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { type Edits, effectiveEdits } from './effectiveEdits.ts';
import { teamsIn } from './places.ts';
import { closeRound } from './rounds.ts';
import { revised } from './saveIdea.ts';

/** The locked idea with the edits made, for the caller to save. Where nothing differs, it is the same object. */
export async function applyEdits(
  tx: CallerWrite,
  idea: IdeaRow,
  sent: Edits,
): Promise<IdeaRow> {
  const { edits, resultIsGenerated } = effectiveEdits(idea, sent);
  const fields = Object.keys(edits) as IdeaField[];
  if (fields.length === 0) return idea;

  const namedTeams = [
    ...teamsIn(edits.places ?? []),
    ...(edits.teamId ? [edits.teamId] : []),
  ];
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
  return edited;
}
