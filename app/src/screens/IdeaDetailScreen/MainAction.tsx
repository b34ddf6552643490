import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { VoteActions } from '../VerificationQueueScreen/VoteActions';
import { RestoreButton } from './Archiving';
import type { IdeaEditor } from './editing/useIdeaEditor';
import { HoldCheckActions } from './peers/HoldCheckActions';
import { AskToJoin } from './people/AskToJoin';
import { StepActions } from './StepActions';
import { StoryButton, TryInMyTeam } from './steps/Spread';

export type MainActionKind =
  'step' | 'vote' | 'check' | 'restore' | 'copy' | 'join' | 'story';

/** The one thing that this person would most likely do with the idea now. */
export function mainActionOf(
  idea: Idea,
  myId: string,
  hasUnsaved: boolean,
): MainActionKind | null {
  const { can } = idea;
  const hasSlipped = idea.hold?.outcome === 'slipped';
  if (can.advance || hasUnsaved) return 'step';
  if (can.reject) return 'vote';
  if (idea.hold?.askedOfMe) return 'check';
  if (can.restore) return 'restore';
  if (can.copy && !can.edit && !hasSlipped) return 'copy';
  if (can.askToJoin || idea.joinRequests.some(({ id }) => id === myId))
    return 'join';
  // An idea that has slipped, or may be unsafe, needs mending more than a poster.
  return idea.step === 'done' && !hasSlipped && !idea.hasConcern
    ? 'story'
    : null;
}

type Props = { kind: MainActionKind; idea: Idea; editor: IdeaEditor };

export function MainAction({ kind, idea, editor }: Props): ReactElement {
  switch (kind) {
    case 'step':
      return <StepActions idea={idea} editor={editor} />;
    case 'vote':
      return <VoteActions idea={idea} />;
    case 'check':
      return <HoldCheckActions idea={idea} />;
    case 'restore':
      return <RestoreButton idea={idea} />;
    case 'copy':
      return <TryInMyTeam idea={idea} variant="primary" />;
    case 'join':
      return <AskToJoin idea={idea} />;
    case 'story':
      return <StoryButton idea={idea} variant="primary" />;
  }
}
