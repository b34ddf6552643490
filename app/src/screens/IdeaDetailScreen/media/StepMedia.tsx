import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { MediaSection } from './MediaSection';

type Props = { idea: Idea; step: CycleStep };

export function StepMedia({ idea, step }: Props): ReactElement {
  const { attachTo } = idea.can;
  return (
    <MediaSection
      target={{ ideaId: idea.id, step, isDraft: false }}
      media={idea.media}
      canAdd={attachTo.includes(step)}
      isMain={attachTo.at(-1) === step}
      isPassed={idea.step !== step}
    />
  );
}
