import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Trial } from '../../../components/Evidence';
import { Text } from '../../../components/Text';
import { StepMedia } from '../media/StepMedia';
import { styles } from '../styles';
import { Checklist } from './Checklist';
import { StartEditing, StopEditing } from './EditControls';
import { TrialFields, type EditorProps } from './fields';
import { StepContent } from './StepContent';
import { StepForm } from './StepForm';
import { useStepEditing } from './useStepEditing';
import { Verifiers } from './Verifiers';

type Props = EditorProps & { idea: Idea; step: CycleStep };

export function CurrentStep({ idea, step, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const editing = useStepEditing(idea, step, editor);
  const [latest] = idea.attempts;
  const isSentBack =
    step === 'verify' &&
    latest?.outcome === 'rejected' &&
    latest.verifyResult !== null &&
    latest.verifyResult === idea.verifyResult &&
    idea.voting.confirmCount === 0;
  // The problem, and a result that peers are voting on, show as text until Edit is pressed.
  const isWritten =
    step === 'relate' ||
    (step === 'verify' && idea.verifyResult !== null && !isSentBack);
  const showsForm = editing.canEdit && (!isWritten || editing.isEditing);

  return (
    <Card testID="current-step">
      <View style={styles.tight}>
        <View style={styles.row}>
          <Text variant="heading" aria-level={2} style={styles.grow}>
            {t(`steps.${step}`)}
          </Text>
          {isWritten && editing.canStart && (
            <View style={styles.besideHeading}>
              <StartEditing step={step} editing={editing} />
            </View>
          )}
        </View>
        {idea.can.advance && <Text>{t(`idea.guide.${step}.purpose`)}</Text>}
        {showsForm && (
          <Text variant="meta">
            {t('idea.example', { example: t(`idea.guide.${step}.example`) })}
          </Text>
        )}
      </View>
      {isSentBack && showsForm && (
        <Banner
          tone="warning"
          icon="corner-up-left"
          message={t('voting.oldResult')}
        />
      )}
      {step === 'verify' && idea.can.reject && <Trial of={idea} />}
      {showsForm ? (
        <StepForm idea={idea} step={step} editor={editor} />
      ) : (
        <StepContent idea={idea} step={step} />
      )}
      {showsForm && isWritten && <StopEditing editing={editing} />}
      <StepMedia idea={idea} step={step} />
      {step === 'relate' && editing.canEdit && (
        <View style={styles.divided}>
          <View>
            <Text variant="title">{t('idea.planTrial')}</Text>
            <Text variant="meta">{t('idea.planTrialHint')}</Text>
          </View>
          <TrialFields editor={editor} optional />
        </View>
      )}
      {step === 'verify' && <Verifiers idea={idea} />}
      {idea.can.advance && (
        <Checklist idea={idea} step={step} editor={editor} />
      )}
    </Card>
  );
}
