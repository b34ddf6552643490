import {
  EVIDENCE_FIELDS,
  voteBodySchema,
  type Idea,
  type VoteBody,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSavedText } from '../../hooks/useSavedFields';
import { useSubmit } from '../../hooks/useSubmit';
import { CommonReasons } from './CommonReasons';
import { useVote } from './useVote';

type Vote = VoteBody['vote'];
type Props = { idea: Idea };

const evidenceOf = (idea: Idea) =>
  JSON.stringify([idea.round, ...EVIDENCE_FIELDS.map((name) => idea[name])]);

/** Confirm and Reject. A vote cannot be taken back, so each asks first. */
export function VoteActions({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [commentError, setCommentError] = useState<string>();
  const [asking, setAsking] = useState<Vote | null>(null);
  // Each vote keeps its own words, so that a reason to reject never goes out with a confirmation.
  const [reason, setReason] = useSavedText(`vote:${idea.id}`);
  const [remark, setRemark] = useSavedText(`confirm:${idea.id}`);
  const [comment, setComment] =
    asking === 'reject' ? [reason, setReason] : [remark, setRemark];
  const castVote = useVote(idea, {
    typed: asking && { vote: asking, comment },
    onCounted: () => {
      setReason('');
      setRemark('');
      setAsking(null);
    },
  });
  const [submit, { isLoading, error }, clearError] = useSubmit(castVote);
  const [evidenceRead, setEvidenceRead] = useState(() => evidenceOf(idea));
  // A live update can change the evidence behind the open sheet.
  const hasChanged = evidenceRead !== evidenceOf(idea);
  const { pointsForVote } = idea.voting;

  const ask = (vote: Vote) => {
    setEvidenceRead(evidenceOf(idea));
    clearError();
    setCommentError(undefined);
    setAsking(vote);
  };
  const edit = (text: string) => {
    setComment(text);
    setCommentError(undefined);
  };
  const send = (vote: Vote) => {
    const text = voteBodySchema.shape.comment.safeParse(comment);
    if (!text.success) return setCommentError(text.error.issues[0]?.message);
    void submit({ vote, comment: text.data ?? '' });
  };

  function note(): string {
    if (offlineReason) return offlineReason;
    if (!idea.can.confirm) return t('voting.noResultYet');
    return pointsForVote > 0
      ? t('voting.pays', { count: pointsForVote })
      : t('voting.paysNothing');
  }

  return (
    <>
      {hasChanged ? (
        <ErrorNotice error={t('voting.changed')} />
      ) : (
        <Text variant="meta" centered>
          {note()}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="x"
          label={t('voting.reject')}
          disabled={Boolean(offlineReason)}
          onPress={() => ask('reject')}
        />
        <Button
          icon="check"
          label={t('voting.confirm')}
          disabled={Boolean(offlineReason) || !idea.can.confirm}
          onPress={() => ask('confirm')}
        />
      </ButtonRow>
      {asking && !hasChanged && (
        <ConfirmSheet
          visible
          danger={asking === 'reject'}
          title={t(`voting.${asking}Title`)}
          message={t(`voting.${asking}Message`)}
          confirmLabel={t(`voting.${asking}Action`)}
          busy={isLoading}
          error={error}
          disabledReason={offlineReason}
          onConfirm={() => send(asking)}
          onClose={() => setAsking(null)}
        >
          {asking === 'reject' && (
            <CommonReasons comment={comment} onChange={edit} />
          )}
          <TextField
            multiline
            optional
            minLines={2}
            label={t('voting.comment')}
            value={comment}
            error={commentError}
            onChangeText={edit}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
