import type { Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSubmit } from '../../hooks/useSubmit';
import { BLANK, useBallot } from './useBallot';
import { useVote, type Ballot } from './useVote';
import { VoteSheet } from './VoteSheet';

type Vote = Ballot['vote'];
type Props = { idea: Idea };

/** Confirm and Reject. A vote cannot be taken back, so each asks first. */
export function VoteActions({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [asking, setAsking] = useState<Vote | null>(null);
  const forms = {
    confirm: useBallot(idea.id, 'confirm'),
    reject: useBallot(idea.id, 'reject'),
  };
  const castVote = useVote(idea, {
    typed: asking && forms[asking].ballot,
    onCounted: ({ id, vote }) => {
      forms[vote].files.sendWith({ type: 'vote', id });
      forms[vote === 'confirm' ? 'reject' : 'confirm'].files.discard();
      forms.confirm.write(BLANK);
      forms.reject.write(BLANK);
      setAsking(null);
    },
  });
  const [submit, request, clearError] = useSubmit(castVote);
  const [evidenceRead, setEvidenceRead] = useState(idea.evidenceMark);
  // A live update can change the evidence behind the open sheet.
  const hasChanged = evidenceRead !== idea.evidenceMark;
  const { pointsForVote, pastDailyLimit } = idea.voting;

  const ask = (vote: Vote) => {
    setEvidenceRead(idea.evidenceMark);
    clearError();
    setAsking(vote);
  };

  function note(): string {
    if (offlineReason) return offlineReason;
    if (!idea.can.confirm) return t('voting.noResultYet');
    if (pastDailyLimit) return t('voting.pastDailyLimit');
    return pointsForVote > 0
      ? t('voting.pays', { count: pointsForVote })
      : t('voting.paysNothing');
  }

  if (idea.sentBack)
    return (
      <Text variant="meta" centered>
        {t('voting.awaitsNewResult')}
      </Text>
    );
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
        <VoteSheet
          idea={idea}
          form={forms[asking]}
          request={request}
          onSend={(ballot) => void submit(ballot)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
