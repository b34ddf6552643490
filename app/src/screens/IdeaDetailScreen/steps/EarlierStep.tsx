import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { Panel } from '../../../components/Panel';
import { useTranslation } from 'react-i18next';
import { StepMedia } from '../media/StepMedia';
import { HowConfirmed } from '../peers/HowConfirmed';
import { StartEditing, StopEditing } from './EditControls';
import type { EditorProps } from './fields';
import { StepContent } from './StepContent';
import { StepForm } from './StepForm';
import { useStepEditing } from './useStepEditing';
import { VoteList } from './VoteList';

type Props = EditorProps & { idea: Idea; step: CycleStep };

export function EarlierStep({ idea, step, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const editing = useStepEditing(idea, step, editor);
  return (
    <Panel
      testID={`step-${step}`}
      title={t(`steps.${step}`)}
      action={
        editing.canStart && <StartEditing step={step} editing={editing} />
      }
    >
      {editing.isEditing ? (
        <>
          <StepForm idea={idea} step={step} editor={editor} />
          <StopEditing editing={editing} />
        </>
      ) : (
        <StepContent idea={idea} step={step} />
      )}
      <StepMedia idea={idea} step={step} />
      {step === 'verify' && (
        <>
          <HowConfirmed idea={idea} />
          <VoteList votes={idea.voting.votes} />
        </>
      )}
    </Panel>
  );
}
