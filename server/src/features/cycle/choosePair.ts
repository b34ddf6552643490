import {
  hasPassed,
  PAIR_FIELDS,
  pairCandidates,
  type PairField,
} from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';
import { listStepFiles } from '../idea/pictures.ts';
import type { IdeaRow } from '../idea/queries.ts';
import type { Edits } from './effectiveEdits.ts';

/**
 * The sides of the pair that are the team's choice once `sent` is saved. Naming the default
 * picture keeps it there, but a null sent back for a side that is empty chooses nothing.
 */
export async function choosePair(
  scope: Scope,
  idea: IdeaRow,
  sent: Edits,
): Promise<PairField[]> {
  const named = PAIR_FIELDS.filter(
    (side) => sent[side] !== undefined && (sent[side] ?? idea[side]) !== null,
  );
  if (named.length === 0 || hasPassed(idea.step, 'verify'))
    return idea.chosenPair;

  const ids = named.flatMap((side) => sent[side] ?? []);
  if (new Set(ids).size < ids.length) throw refusal('pair.same');
  const candidates = pairCandidates(await listStepFiles(scope, idea.id));
  if (!ids.every((id) => candidates.some((file) => file.id === id)))
    throw refusal('pair.notCandidate');

  // A side whose picture moves to the other side follows the default again.
  const isKept = (side: PairField): boolean =>
    idea.chosenPair.includes(side) && ids.every((id) => id !== idea[side]);
  return PAIR_FIELDS.filter((side) => named.includes(side) || isKept(side));
}
