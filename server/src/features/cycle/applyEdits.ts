import { EVIDENCE_FIELDS, type IdeaField, refusedEdits } from '@frontline/core';
import { isDeepStrictEqual } from 'node:util';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { resolveTeams } from '../directory/teams.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { choosePair } from './choosePair.ts';
import { type Edits, effectiveEdits } from './effectiveEdits.ts';
import { teamsIn } from './places.ts';
import { closeRound } from './rounds.ts';
import { revised } from './saveIdea.ts';

async function checkEdits(
  tx: CallerWrite,
  idea: IdeaRow,
  edits: Edits,
): Promise<void> {
  const namedTeams = [
    ...teamsIn(edits.places ?? []),
    ...(edits.teamId ? [edits.teamId] : []),
  ];
  if (namedTeams.length > 0) await resolveTeams(tx, namedTeams);
  refuseUnmet(refusedEdits(idea.step, edits));
  if (idea.savingsCorrection && 'savingsEstimate' in edits)
    throw refusal('savings_corrected');
}

/** The idea's next version, which conflicts with older writers of `fields`. */
export function withFieldsChanged(
  tx: CallerWrite,
  idea: IdeaRow,
  changes: Partial<IdeaRow>,
  fields: IdeaField[],
): IdeaRow {
  const edited = revised(tx, idea, changes);
  const times = fields.map((field) => [field, edited.updatedAt] as const);
  return {
    ...edited,
    fieldChangedAt: { ...idea.fieldChangedAt, ...Object.fromEntries(times) },
  };
}

/** The locked idea with the edits made, for the caller to save. Where nothing differs, it is the same object. */
export async function applyEdits(
  tx: CallerWrite,
  idea: IdeaRow,
  sent: Edits,
): Promise<IdeaRow> {
  const { edits, resultIsGenerated } = effectiveEdits(idea, sent);
  const fields = Object.keys(edits) as IdeaField[];
  await checkEdits(tx, idea, edits);
  const chosenPair = await choosePair(tx, idea, sent);
  const sendsResultAgain =
    idea.sentBack && Boolean(sent.verifyResult || sent.measurement);
  if (fields.length === 0 && !sendsResultAgain) {
    return isDeepStrictEqual(chosenPair, idea.chosenPair)
      ? idea
      : { ...idea, chosenPair };
  }

  const edited = withFieldsChanged(
    tx,
    idea,
    {
      ...edits,
      resultIsGenerated,
      chosenPair,
      sentBack: idea.sentBack && !sendsResultAgain,
    },
    sendsResultAgain ? [...fields, 'verifyResult'] : fields,
  );
  if (fields.length > 0)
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
