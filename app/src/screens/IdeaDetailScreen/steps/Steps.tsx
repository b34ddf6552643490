import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MeasuredResult } from '../../../components/MeasuredResult';
import { ArchiveButton } from '../Archiving';
import { CorrectSavingsButton } from '../CorrectSavings';
import { hasSentResult } from '../editing/edits';
import { LockedEdits } from '../editing/LockedEdits';
import type { MainActionKind } from '../MainAction';
import { MeToo } from '../people/MeToo';
import { HoldCheck } from '../peers/HoldCheck';
import { Questions } from '../peers/Questions';
import { RaiseConcernButton } from '../peers/RaiseConcernButton';
import { ReadingsPanel } from '../readings/ReadingsPanel';
import { styles } from '../styles';
import { NextTask } from '../tasks/NextTask';
import { Attempts, RejectNotice } from './Attempts';
import { CurrentStep } from './CurrentStep';
import { EarlierStep } from './EarlierStep';
import type { EditorProps } from './fields';
import { Original } from './Original';
import { Pictures } from './Pictures';
import { Spread, StoryButton } from './Spread';
import { Verifiers } from './Verifiers';

type Props = EditorProps & { idea: Idea; mainAction: MainActionKind | null };

/** What is to be done now, then what happened before, then the rare actions. */
export function Steps({ idea, editor, mainAction }: Props): ReactElement {
  const { step, archived, voting } = idea;
  const reached = archived?.step ?? step;
  const earlier = CYCLE_STEPS.filter(
    (each) => hasPassed(reached, each) || (archived && each === reached),
  );
  const hasResult = hasSentResult(idea) && hasPassed(reached, 'experiment');
  const isVoting = mainAction === 'vote';
  const hasSlipped = idea.hold?.outcome === 'slipped';
  const owesAnswer = idea.questions.some(({ canAnswer }) => canAnswer);
  // A result links to its readings, so from then on only whoever can add to them needs the chart.
  const readings = <ReadingsPanel idea={idea} />;
  return (
    <>
      {editor.locked.length > 0 && <LockedEdits editor={editor} />}
      {!isVoting && <NextTask idea={idea} />}
      {owesAnswer && <Questions idea={idea} />}
      {hasSlipped && <HoldCheck idea={idea} />}
      {step === 'experiment' && <RejectNotice attempts={idea.attempts} />}
      {isCycleStep(step) ? (
        <CurrentStep key={step} idea={idea} step={step} editor={editor} />
      ) : (
        <Pictures idea={idea} leads={step === 'done'} />
      )}
      {step === 'done' && idea.measurement && (
        <MeasuredResult measurement={idea.measurement} />
      )}
      {step === 'done' && mainAction !== 'story' && (
        <StoryButton idea={idea} variant="quiet" />
      )}
      {!hasSlipped && <HoldCheck idea={idea} />}
      {!owesAnswer && <Questions idea={idea} />}
      {step === 'verify' && (hasResult || voting.tooFewVerifiers) && (
        <Verifiers idea={idea} />
      )}
      {isVoting && <NextTask idea={idea} />}
      {!isVoting && <MeToo idea={idea} />}
      {!hasResult && readings}
      {idea.source && (
        <Original
          source={idea.source}
          isBrief={hasPassed(reached, 'experiment')}
        />
      )}
      {earlier.map((each) => (
        <EarlierStep key={each} idea={idea} step={each} editor={editor} />
      ))}
      {hasResult && idea.readings.canLog && readings}
      <Attempts idea={idea} />
      <Spread idea={idea} offersCopy={mainAction !== 'copy'} />
      <View style={styles.rare}>
        <RaiseConcernButton idea={idea} />
        {idea.can.correctSavings && <CorrectSavingsButton idea={idea} />}
        {idea.can.archive && <ArchiveButton idea={idea} />}
      </View>
    </>
  );
}
