import { useHeldFiles, type HeldFiles } from '../../hooks/useHeldFiles';
import { useSavedFields } from '../../hooks/useSavedFields';
import type { Ballot } from './useVote';

type Written = Pick<Ballot, 'comment' | 'unsafe'>;

export type BallotForm = {
  ballot: Ballot;
  files: HeldFiles;
  write: (written: Written) => void;
};

export const BLANK: Written = { comment: '', unsafe: false };

/** Each vote keeps its own words and photos, so that a reason to reject never goes out with a confirmation. */
export function useBallot(ideaId: string, vote: Ballot['vote']): BallotForm {
  const [saved, keep] = useSavedFields(
    `${vote === 'reject' ? 'vote' : 'confirm'}:${ideaId}`,
  );
  return {
    ballot: {
      vote,
      comment: saved?.text ?? '',
      unsafe: Boolean(saved?.unsafe),
    },
    files: useHeldFiles(ideaId, vote),
    write: ({ comment, unsafe }) =>
      keep(
        comment || unsafe
          ? { text: comment, ...(unsafe && { unsafe: 'yes' }) }
          : undefined,
      ),
  };
}
