import {
  isOfRejectedAttempt,
  type CycleStep,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { ghostOf } from '../../../helpers/media/ghost';
import { pairOf } from '../../../helpers/media/pairing';
import { MediaSection } from './MediaSection';

type Props = { idea: Idea; step: CycleStep };

export function StepMedia({ idea, step }: Props): ReactElement {
  const { attachTo } = idea.can;
  return (
    <MediaSection
      target={{ ideaId: idea.id, step, round: idea.round, isDraft: false }}
      media={idea.media}
      isRejected={(file) => isOfRejectedAttempt(file, idea)}
      ghostUri={step === 'relate' ? undefined : ghostOf(pairOf(idea).before)}
      canAdd={attachTo.includes(step)}
      isMain={attachTo.at(-1) === step}
      isPassed={idea.step !== step}
    />
  );
}
