import type { AdvancedIdea, Idea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { ScrollRef } from '../../components/keyboard.types';
import { Screen } from '../../components/Screen';

import { Stepper } from '../../components/Stepper';
import type { RootNavigation } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';
import { VoteActions } from '../VerificationQueueScreen/VoteActions';
import { ArchivedNotice, RestoreButton } from './Archiving';
import { CommentsPanel } from './comments/CommentsPanel';
import { ConflictSheet } from './editing/ConflictSheet';
import { useIdeaEditor } from './editing/useIdeaEditor';
import type { Refetch } from './editing/useSeenVersion';
import { Earnings } from './history/Earnings';
import { Timeline } from './history/Timeline';
import { IdeaHeading } from './IdeaHeading';
import { ConcernBanner } from './peers/ConcernBanner';
import { HoldCheckActions } from './peers/HoldCheckActions';
import { AskToJoin } from './people/AskToJoin';
import { PeoplePanel } from './people/PeoplePanel';
import { PointsWon } from './PointsWon';
import { sectionOf, SectionTabs, type Focus } from './SectionTabs';
import { StepActions } from './StepActions';
import { TryInMyTeam } from './steps/Spread';
import { Steps } from './steps/Steps';
import { TasksPanel } from './tasks/TasksPanel';
import { useMarkSeen } from './useMarkSeen';

type Props = {
  idea: Idea;
  /** The server's first answer after the screen opened. */
  opened: Idea | undefined;
  focus: Focus;
  refetch: Refetch;
  notice: ReactNode;
};

export function IdeaPage({
  idea,
  opened,
  focus,
  refetch,
  notice,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const me = useMe();
  const scroll = useRef<ScrollRef>(null);
  const [advanced, setAdvanced] = useState<AdvancedIdea>();
  const section = sectionOf(focus);
  const editor = useIdeaEditor({
    idea,
    opened,
    refetch,
    onAdvanced: (reply) => {
      setAdvanced(reply);
      scroll.current?.scrollTo({ y: 0, animated: false });
    },
  });
  useMarkSeen(idea, opened !== undefined);

  function mainAction(): ReactNode {
    const { can } = idea;
    if (can.advance || editor.unsaved.length > 0)
      return <StepActions idea={idea} editor={editor} />;
    if (can.reject) return <VoteActions idea={idea} />;
    if (can.restore) return <RestoreButton idea={idea} />;
    if (can.copy && !can.edit)
      return <TryInMyTeam idea={idea} variant="primary" />;
    if (can.askToJoin || idea.joinRequests.some(({ id }) => id === me.id))
      return <AskToJoin idea={idea} />;
    return idea.step === 'done' && storyButton('primary');
  }
  const storyButton = (variant: 'primary' | 'secondary') => (
    <Button
      variant={variant}
      icon="printer"
      label={t('idea.printStory')}
      onPress={() => navigation.navigate('Story', { id: idea.id })}
    />
  );

  return (
    <Screen scrollRef={scroll} footer={section === 'steps' && mainAction()}>
      {notice}
      <IdeaHeading idea={idea} />
      <ConcernBanner idea={idea} />
      <Stepper
        step={idea.archived?.step ?? idea.step}
        muted={idea.archived !== null}
      />
      {idea.archived && <ArchivedNotice archived={idea.archived} />}
      {advanced?.stepChangedAt === idea.stepChangedAt && (
        <PointsWon key={idea.stepChangedAt} advanced={advanced} />
      )}
      <SectionTabs
        idea={idea}
        section={section}
        lastSeenAt={opened?.lastSeenAt}
      />
      {section === 'steps' &&
        idea.step === 'done' &&
        !idea.can.edit &&
        storyButton('secondary')}
      {section === 'steps' && <HoldCheckActions idea={idea} />}
      {section === 'steps' && <Steps idea={idea} editor={editor} />}
      {section === 'comments' && (
        <CommentsPanel idea={idea} lastSeenAt={opened?.lastSeenAt} />
      )}
      {section === 'team' && (
        <>
          {focus === 'tasks' && <TasksPanel idea={idea} />}
          <PeoplePanel idea={idea} />
          {focus !== 'tasks' && <TasksPanel idea={idea} />}
        </>
      )}
      {section === 'history' && (
        <>
          <Earnings earnings={idea.earnings} />
          <Timeline ideaId={idea.id} />
        </>
      )}
      {editor.isChoosing && <ConflictSheet idea={idea} editor={editor} />}
    </Screen>
  );
}
