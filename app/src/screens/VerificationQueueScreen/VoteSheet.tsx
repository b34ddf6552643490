import { voteBodySchema, type Idea, type VoteBasis } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { Submission } from '../../hooks/useSubmit';
import { Attachments } from '../IdeaDetailScreen/media/Attachments';
import { ghostOfAfter } from '../IdeaDetailScreen/peers/ghost';
import { BasisButtons } from './BasisButtons';
import { CommonReasons } from './CommonReasons';
import type { BallotForm } from './useBallot';
import type { Ballot } from './useVote';

type Props = {
  idea: Idea;
  form: BallotForm;
  request: Submission;
  onSend: (ballot: Ballot) => void;
  onClose: () => void;
};

/** The second tap of a vote, with room for a photo and a comment. */
export function VoteSheet({
  idea,
  form: { ballot, files, write },
  request: { isLoading, error },
  onSend,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [commentError, setCommentError] = useState<string>();

  const edit: BallotForm['write'] = (written) => {
    write(written);
    setCommentError(undefined);
  };
  const send = (basis?: VoteBasis) => {
    const text = voteBodySchema.shape.comment.safeParse(ballot.comment);
    if (!text.success) return setCommentError(text.error.issues[0]?.message);
    onSend({ ...ballot, basis, comment: text.data ?? '' });
  };

  const extras = (
    <>
      <TextField
        multiline
        optional
        minLines={2}
        label={t('voting.comment')}
        value={ballot.comment}
        error={commentError}
        onChangeText={(comment) => edit({ ...ballot, comment })}
      />
      <Attachments
        canAdd
        photosOnly
        ideaId={idea.id}
        form={files.form}
        ghostUri={ghostOfAfter(idea)}
        addLabel={t('voting.addPhoto')}
      />
    </>
  );

  return ballot.vote === 'confirm' ? (
    <Sheet
      visible
      title={t('voting.basisTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Text variant="meta" centered>
            {offlineReason || t('voting.basisSends')}
          </Text>
          <BasisButtons
            busy={isLoading}
            disabled={Boolean(offlineReason)}
            onPress={send}
          />
        </>
      }
    >
      {extras}
    </Sheet>
  ) : (
    <ConfirmSheet
      visible
      danger
      title={t('voting.rejectTitle')}
      message={t('voting.rejectMessage')}
      confirmLabel={t('voting.rejectAction')}
      busy={isLoading}
      error={error}
      disabledReason={offlineReason}
      onConfirm={() => send()}
      onClose={onClose}
    >
      <CommonReasons {...ballot} onChange={edit} />
      {extras}
    </ConfirmSheet>
  );
}
