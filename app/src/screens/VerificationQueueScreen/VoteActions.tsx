import { voteBodySchema, type Idea, type VoteBody } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVoteMutation } from '../../api/ideas';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { toApiError } from '../../helpers/apiError';
import { newId } from '../../helpers/newId';
import { showToast } from '../../helpers/toast';
import { useOnline } from '../../hooks/useOnline';
import { useSavedText } from '../../hooks/useSavedFields';
import { styles } from './styles';

type Vote = VoteBody['vote'];
type Props = { idea: Idea };

function CommonReasons({
  comment,
  onChange,
}: {
  comment: string;
  onChange: (comment: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const toggled = (reason: string) =>
    (comment.includes(reason)
      ? comment.replace(`${reason} `, '').replace(reason, '')
      : `${comment.trimEnd()} ${reason}`
    ).trim();
  return (
    <View
      role="group"
      aria-label={t('voting.reasonsLabel')}
      style={styles.reasons}
    >
      {t('voting.reasons', { returnObjects: true }).map((reason) => (
        <Chip
          key={reason}
          label={reason}
          selected={comment.includes(reason)}
          onPress={() => onChange(toggled(reason))}
        />
      ))}
    </View>
  );
}

/** Confirm and Reject. The second tap is in a sheet, so that a double tap cannot vote on the next idea unread. */
export function VoteActions({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [castVote, { isLoading, error, reset }] = useVoteMutation();
  const [comment, setComment] = useSavedText(`vote:${idea.id}`);
  const [commentError, setCommentError] = useState<string>();
  const [asking, setAsking] = useState<Vote | null>(null);
  // Sending a vote again after a lost reply repeats its id, so that it counts once.
  const [ids] = useState(() => ({ confirm: newId(), reject: newId() }));
  const [roundRead, setRoundRead] = useState(idea.round);
  const isOutdated = error !== undefined && toApiError(error).status === 409;
  const { pointsForVote } = idea.voting;

  const ask = (vote: Vote) => {
    if (isOutdated) setRoundRead(idea.round);
    reset();
    setAsking(vote);
  };
  const edit = (text: string) => {
    setComment(text);
    setCommentError(undefined);
  };
  const send = async (vote: Vote) => {
    const text = voteBodySchema.shape.comment.safeParse(comment);
    if (!text.success) return setCommentError(text.error.issues[0]?.message);
    const { data } = await castVote({
      ideaId: idea.id,
      id: ids[vote],
      vote,
      round: roundRead,
      comment: text.data ?? null,
    });
    if (!data) return;
    setComment('');
    setAsking(null);
    const outcome = t(`voting.voted_${vote}`);
    showToast(
      data.pointsEarned > 0
        ? t('voting.votedAndWon', {
            outcome,
            won: t('idea.won', { count: data.pointsEarned }),
          })
        : outcome,
    );
  };

  function note(): string {
    if (!online) return t('common.needsConnection');
    if (!idea.can.confirm) return t('voting.noResultYet');
    return pointsForVote > 0
      ? t('voting.pays', { count: pointsForVote })
      : t('voting.paysNothing');
  }

  return (
    <>
      {isOutdated ? (
        <ErrorNotice error={error} />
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
          disabled={!online}
          onPress={() => ask('reject')}
        />
        <Button
          icon="check"
          label={t('voting.confirm')}
          disabled={!online || !idea.can.confirm}
          onPress={() => ask('confirm')}
        />
      </ButtonRow>
      {asking && !isOutdated && (
        <ConfirmSheet
          visible
          danger={asking === 'reject'}
          title={t(`voting.${asking}Title`)}
          message={t(`voting.${asking}Message`)}
          confirmLabel={t(`voting.${asking}Action`)}
          busy={isLoading}
          error={error}
          disabledReason={!online && t('common.needsConnection')}
          onConfirm={() => void send(asking)}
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
