import {
  newCheckBodySchema,
  type CheckOutcome,
  type Idea,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RequestSheet } from '../../../components/RequestSheet';
import { Text } from '../../../components/Text';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { Attachments } from '../media/Attachments';
import { ghostOfAfter } from './ghost';
import { useCheckForm } from './useCheckForm';

type Props = { idea: Idea };
type SheetProps = Props & { outcome: CheckOutcome; onClose: () => void };

function CheckSheet({ idea, outcome, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useCheckForm(idea.id);
  return (
    <RequestSheet
      title={t(`hold.sheetTitle.${outcome}`)}
      message={t(`hold.sheetMessage.${outcome}`)}
      confirmLabel={t('hold.send')}
      disabledReason={useOfflineReason()}
      field={{
        label: t('hold.comment'),
        rule: newCheckBodySchema.shape.comment,
        multiline: true,
        optional: true,
        initial: form.comment,
        onChangeText: form.keepComment,
      }}
      onSubmit={() => form.send(outcome)}
      onClose={onClose}
    >
      <Attachments
        canAdd
        photosOnly
        ideaId={idea.id}
        form={form.filesForm}
        ghostUri={ghostOfAfter(idea)}
        addLabel={t('hold.addPhoto')}
      />
    </RequestSheet>
  );
}

/** Held or slipped. Both open without a connection, so that the photo can be taken where the fix is. */
export function HoldCheckActions({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<CheckOutcome>();
  if (!idea.peerCan.check) return null;
  return (
    <>
      <Text variant="meta" centered>
        {t('hold.question')}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="trending-down"
          label={t('hold.outcome.slipped')}
          onPress={() => setOutcome('slipped')}
        />
        <Button
          icon="check"
          label={t('hold.outcome.held')}
          onPress={() => setOutcome('held')}
        />
      </ButtonRow>
      {outcome && (
        <CheckSheet
          idea={idea}
          outcome={outcome}
          onClose={() => setOutcome(undefined)}
        />
      )}
    </>
  );
}
