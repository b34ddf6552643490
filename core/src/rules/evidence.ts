import type { Pair } from '../contract/ideaFields.ts';
import { CYCLE_STEPS, hasPassed, type CycleStep } from './cycle.ts';

export const PAIR_FIELDS = ['beforeMediaId', 'afterMediaId'] as const;
export type PairField = (typeof PAIR_FIELDS)[number];

/** A file of one of the idea's steps. Lists of them are in the order that they were picked. */
export interface StepFile {
  id: string;
  step: CycleStep;
  kind: string;
  round: number;
}

/** Pictures of the problem outlast a reject. Those of the trial and its result stay with their attempt. */
export function isOfRejectedAttempt(
  file: Pick<StepFile, 'step' | 'round'>,
  idea: { rejectedRound: number },
): boolean {
  return file.step !== 'relate' && file.round <= idea.rejectedRound;
}

/** What may be Before or After, step by step. Later steps' pictures come after the verifiers have looked. */
export function pairCandidates<File extends StepFile>(files: File[]): File[] {
  return CYCLE_STEPS.filter((step) => !hasPassed(step, 'verify')).flatMap(
    (step) =>
      files.filter((file) => file.step === step && file.kind !== 'audio'),
  );
}

export interface PairState extends Pair {
  /** The sides that the team chose. The others follow the default. */
  chosenPair: PairField[];
  rejectedRound: number;
  confirmerIds: string[];
}

/**
 * The pair, given the files that the idea now has. By default Before is the problem's first photo,
 * and After the attempt's first picture, so that nothing added later takes its place. Once a
 * confirm stands, a side only ever changes by losing its file.
 */
export function settlePair(
  idea: PairState,
  files: StepFile[],
): Pair & Pick<PairState, 'chosenPair'> {
  const candidates = pairCandidates(files);
  const isLost = (side: PairField): boolean =>
    idea[side] !== null && !candidates.some(({ id }) => id === idea[side]);
  const chosenPair = idea.chosenPair.filter((side) => !isLost(side));
  const free = candidates.filter(({ id }) =>
    chosenPair.every((side) => idea[side] !== id),
  );
  const ofProblem = free.filter(({ step }) => step === 'relate');
  const defaults = {
    beforeMediaId:
      ofProblem.find(({ kind }) => kind === 'photo') ?? ofProblem[0],
    afterMediaId: free.find(
      (file) => file.step !== 'relate' && !isOfRejectedAttempt(file, idea),
    ),
  };
  function settle(side: PairField): string | null {
    if (idea.confirmerIds.length > 0) return isLost(side) ? null : idea[side];
    return chosenPair.includes(side)
      ? idea[side]
      : (defaults[side]?.id ?? null);
  }
  return {
    beforeMediaId: settle('beforeMediaId'),
    afterMediaId: settle('afterMediaId'),
    chosenPair,
  };
}

/** The files that a confirm vouches for: the pair, and all others but a rejected attempt's. */
export function filesFixedByConfirm(
  idea: Pair & { rejectedRound: number },
  files: StepFile[],
): string[] {
  return files
    .filter(
      (file) =>
        !isOfRejectedAttempt(file, idea) ||
        PAIR_FIELDS.some((side) => idea[side] === file.id),
    )
    .map(({ id }) => id);
}
