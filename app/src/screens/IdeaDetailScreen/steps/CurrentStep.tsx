import { PAIR_FIELDS, type CycleStep, type Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Trial } from '../../../components/Evidence';
import { Text } from '../../../components/Text';
import { hasSentResult } from '../editing/edits';
import { StepMedia } from '../media/StepMedia';
import { styles } from '../styles';
import { StartEditing, StopEditing } from './EditControls';
import type { EditorProps } from './fields';
import { Payout } from './Payout';
import { Pictures } from './Pictures';
import { PlannedTrial } from './PlannedTrial';
import { StepContent } from './StepContent';
import { StepForm } from './StepForm';
import { useStepEditing } from './useStepEditing';

type Props = EditorProps & { idea: Idea; step: CycleStep };

/** Whoever writes gets the camera first, and whoever reads gets Before and After. */
export function CurrentStep({ idea, step, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const editing = useStepEditing(idea, step, editor);
  // The problem, and a result that was sent to peers, show as text until Edit is pressed.
  const isWritten =
    step === 'relate' || (step === 'verify' && hasSentResult(idea));
  const showsForm = editing.canEdit && (!isWritten || editing.isEditing);
  const sideCount = PAIR_FIELDS.filter((side) => idea[side] !== null).length;
  // A story prints even a lone side as verified, so a verifier sees it first.
  const hasPair = sideCount >= (idea.can.reject ? 1 : 2);
  const leadsWithPair = hasPair && !showsForm && step !== 'relate';
  const isSentBack = step === 'verify' && idea.sentBack;
  const media = <StepMedia idea={idea} step={step} />;
  const hasMoreThanPair =
    idea.can.attachTo.includes(step) ||
    idea.media.some(
      (file) =>
        file.step === step &&
        PAIR_FIELDS.every((side) => idea[side] !== file.id),
    );

  return (
    <View testID="current-step" style={styles.form}>
      <View>
        <View style={styles.row}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.grow}
          >
            {t(`steps.${step}`)}
          </Text>
          {isWritten && editing.canStart && (
            <View style={styles.besideHeading}>
              <StartEditing step={step} editing={editing} />
            </View>
          )}
        </View>
        {/* After a reject its reason says what to do, and the camera stays in sight. */}
        {showsForm && !idea.sentBack && (
          <Text variant="meta">{t(`idea.guide.${step}.purpose`)}</Text>
        )}
      </View>
      {leadsWithPair ? <Pictures idea={idea} leads /> : media}
      {isSentBack && showsForm && idea.verifyResult !== null && (
        <Banner
          tone="warning"
          icon="corner-up-left"
          message={t('voting.oldResult')}
        />
      )}
      {showsForm ? (
        <StepForm idea={idea} step={step} editor={editor} />
      ) : (
        <StepContent idea={idea} step={step} />
      )}
      {step === 'verify' && idea.can.reject && <Trial of={idea} />}
      {showsForm && isWritten && <StopEditing editing={editing} />}
      {step === 'relate' && editing.canEdit && <PlannedTrial editor={editor} />}
      {leadsWithPair ? (
        (hasMoreThanPair || idea.can.moderate) && media
      ) : (
        <Pictures idea={idea} />
      )}
      {idea.can.advance && (step !== 'verify' || idea.unmet.length === 0) && (
        <Payout idea={idea} step={step} />
      )}
    </View>
  );
}
