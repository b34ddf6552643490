import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BeforeAfter } from '../../../components/media/BeforeAfter';
import { Panel } from '../../../components/Panel';
import { formatRelativeTime } from '../../../helpers/format';
import { ArchiveButton } from '../Archiving';
import { LockedEdits } from '../editing/LockedEdits';
import { CaptureHost } from '../media/CaptureHost';
import { HoldCheck } from '../peers/HoldCheck';
import { Questions } from '../peers/Questions';
import { RaiseConcernButton } from '../peers/RaiseConcernButton';
import { MeToo } from '../people/MeToo';
import { ReadingsPanel } from '../readings/ReadingsPanel';
import { NextTask } from '../tasks/NextTask';
import { Attempts, RejectNotice } from './Attempts';
import { CurrentStep } from './CurrentStep';
import { EarlierStep } from './EarlierStep';
import type { EditorProps } from './fields';
import { LinkedIdeaRow, Spread } from './Spread';

type Props = EditorProps & { idea: Idea };

/** The current step first, then the earlier ones. */
export function Steps({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const reached = idea.archived?.step ?? idea.step;
  const earlier = CYCLE_STEPS.filter(
    (step) => hasPassed(reached, step) || (idea.archived && step === reached),
  );
  return (
    <CaptureHost>
      <NextTask idea={idea} />
      <HoldCheck idea={idea} />
      {editor.locked.length > 0 && <LockedEdits editor={editor} />}
      {idea.step === 'experiment' && <RejectNotice attempts={idea.attempts} />}
      {idea.stalled && idea.can.advance && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('idea.stalledHint', {
            when: formatRelativeTime(idea.updatedAt),
          })}
        />
      )}
      {isCycleStep(idea.step) && (
        <CurrentStep
          key={idea.step}
          idea={idea}
          step={idea.step}
          editor={editor}
        />
      )}
      <Questions idea={idea} />
      <MeToo idea={idea} />
      <ReadingsPanel idea={idea} />
      <BeforeAfter media={idea.media} />
      {earlier.map((step) => (
        <EarlierStep key={step} idea={idea} step={step} editor={editor} />
      ))}
      <Attempts idea={idea} />
      {idea.source && (
        <Panel>
          <LinkedIdeaRow
            linked={idea.source}
            title={t('spreading.source', { team: idea.source.teamName })}
          />
        </Panel>
      )}
      <Spread idea={idea} />
      <RaiseConcernButton idea={idea} />
      {idea.can.archive && <ArchiveButton idea={idea} />}
    </CaptureHost>
  );
}
