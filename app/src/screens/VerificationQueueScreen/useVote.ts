import type { Idea, Verification, VoteBody } from '@frontline/core';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useVoteMutation } from '../../api/ideas';
import { latest } from '../../api/latest';
import { useRaiseConcernMutation } from '../../api/peerReview';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { newId } from '../../helpers/newId';
import { showToast } from '../../helpers/toast';
import { useMe } from '../../hooks/useMe';
import { useOutboxComments } from '../../hooks/useOutboxComments';
import { useAppDispatch } from '../../hooks/useStore';

export type Ballot = Pick<VoteBody, 'vote' | 'basis'> & {
  comment: string;
  unsafe: boolean;
};

type Options = {
  /** What the open sheet holds. */
  typed: Ballot | null;
  onCounted: (counted: Verification) => void;
};

function describeOutcome({ vote, pointsEarned }: Verification): string {
  const outcome = t(`voting.voted_${vote}`);
  return pointsEarned > 0
    ? t('voting.votedAndWon', {
        outcome,
        won: t('idea.won', { count: pointsEarned }),
      })
    : outcome;
}

/**
 * Casts a vote, and says what was counted. The server takes one vote a round from each person and
 * never changes it, so after a lost reply a correction can only be added as a comment.
 */
export function useVote(
  idea: Idea,
  { typed, onCounted }: Options,
): (ballot: Ballot) => Promise<void> {
  const dispatch = useAppDispatch();
  const me = useMe();
  const [castVote] = useVoteMutation();
  const [raiseConcern] = useRaiseConcernMutation();
  const comments = useOutboxComments(idea.id, undefined);
  const unanswered = useRef<{ round: number; ballot: Ballot }>(undefined);

  const fetchIdea = () => dispatch(latest.idea(idea.id)).catch(() => undefined);

  function ownVoteOn(found: Idea | undefined, round: number) {
    return [found?.voting, ...(found?.attempts ?? [])]
      .flatMap((voting) => voting?.votes ?? [])
      .find((vote) => vote.verifierId === me.id && vote.round === round);
  }

  /** The sheet promised a concern, so it is raised even if the reject came too late to count. */
  async function raiseUnlessRaised(found: Idea, { comment }: Ballot) {
    const isRaised = found.concerns.some(({ author }) => author.id === me.id);
    if (isRaised || !found.peerCan.raiseConcern) return;
    const text = comment.trim() || t('voting.unsafe');
    await raiseConcern({ ideaId: found.id, id: newId(), text })
      .unwrap()
      .then(
        () => showToast(t('voting.unsafeTooLate'), 'info'),
        () => showToast(t('voting.unsafeNotRaised'), 'error'),
      );
  }

  function report(counted: Verification, meant: Ballot) {
    unanswered.current = undefined;
    onCounted(counted);
    const comment = meant.comment.trim();
    const isSameComment = comment === (counted.comment ?? '');
    if (isSameComment && meant.vote === counted.vote)
      return showToast(describeOutcome(counted));
    showToast(
      t(`voting.countedEarlier.${counted.vote}`),
      'info',
      isSameComment || comment === ''
        ? undefined
        : {
            label: t('voting.addAsComment'),
            onPress: () => comments.send(comment),
          },
    );
  }

  // The buttons go as soon as the idea shows the vote, even while it is being corrected.
  const reportUnanswered = useEffectEvent(async () => {
    if (!unanswered.current) return;
    const { round, ballot } = unanswered.current;
    const counted = ownVoteOn(await fetchIdea(), round);
    if (counted) report(counted, typed ?? ballot);
  });
  useEffect(() => () => void reportUnanswered(), []);

  return async (ballot) => {
    const { round, evidenceMark } = idea;
    const earlier = unanswered.current;
    unanswered.current = undefined;
    try {
      const sent = castVote({
        ideaId: idea.id,
        id: newId(),
        vote: ballot.vote,
        basis: ballot.basis,
        unsafe: ballot.unsafe,
        evidenceMark,
        comment: ballot.comment.trim() || null,
      });
      report(await sent.unwrap(), ballot);
    } catch (error) {
      const found = await fetchIdea();
      const counted = ownVoteOn(found, round);
      if (counted) report(counted, ballot);
      if (ballot.unsafe && found && (counted || !found.can.reject))
        await raiseUnlessRaised(found, ballot);
      if (counted) return;
      const mayCount = isTemporary(toApiError(error));
      unanswered.current = mayCount ? { round, ballot } : earlier;
      throw error;
    }
  };
}
