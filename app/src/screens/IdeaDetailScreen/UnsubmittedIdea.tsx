import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LabelledText } from '../../components/LabelledText';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { useDraft } from '../../hooks/useDraft';

type Props = {
  id: string;
  texts: { title: string; relateText: string; proposal: string | null };
};

/** A draft, or an idea whose submit still waits in the outbox. */
export function UnsubmittedIdea({ id, texts }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { isSubmitQueued, submitPause, refusal } = useDraft(id);
  const isWaiting = isSubmitQueued && !refusal;
  const editButton = (
    <Button
      variant={isWaiting ? 'quiet' : 'primary'}
      icon="edit-2"
      label={t('idea.editDraft')}
      onPress={() => navigation.replace('NewIdea', { draftId: id })}
    />
  );
  return (
    <Screen
      footer={
        isWaiting ? (
          <Button
            label={t('idea.advanceTo', { step: t('steps.experiment') })}
            disabledReason={t('common.needsConnection')}
            onPress={() => undefined}
          />
        ) : (
          editButton
        )
      }
    >
      <Text variant="heading">{texts.title.trim() || t('feed.untitled')}</Text>
      <Stepper step="draft" />
      <ErrorNotice error={refusal} />
      {submitPause && (
        <Banner
          tone="warning"
          message={t(`newIdea.submitPaused.${submitPause}`)}
        />
      )}
      <Banner
        icon={isWaiting ? 'clock' : 'eye-off'}
        message={t(isWaiting ? 'idea.queuedHint' : 'idea.draftHint')}
      />
      <Panel title={t('steps.relate')} action={isWaiting && editButton}>
        <LabelledText
          label={t('idea.fields.relateText')}
          text={texts.relateText}
        />
        <LabelledText label={t('idea.fields.proposal')} text={texts.proposal} />
      </Panel>
    </Screen>
  );
}
