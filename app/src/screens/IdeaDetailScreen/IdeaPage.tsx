import type { AdvancedIdea, Idea } from '@frontline/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollRef } from '../../components/keyboard.types';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { ArchivedNotice } from './Archiving';
import { CommentsPanel } from './comments/CommentsPanel';
import { ConflictSheet } from './editing/ConflictSheet';
import { useIdeaEditor } from './editing/useIdeaEditor';
import type { Refetch } from './editing/useSeenVersion';
import { Earnings } from './history/Earnings';
import { Timeline } from './history/Timeline';
import { IdeaHeading } from './IdeaHeading';
import { MainAction, mainActionOf } from './MainAction';
import { CaptureHost } from './media/CaptureHost';
import { ConcernBanner } from './peers/ConcernBanner';
import { PeoplePanel } from './people/PeoplePanel';
import { PointsWon } from './PointsWon';
import { StudyProvider } from './readings/StudyProvider';
import { sectionOf, SectionTabs, type Focus } from './SectionTabs';
import { Steps } from './steps/Steps';
import { styles } from './styles';
import { TasksPanel } from './tasks/TasksPanel';
import { Thanks } from './Thanks';
import { useMarkSeen } from './useMarkSeen';

type Props = {
  idea: Idea;
  /** The server's first answer after the screen opened. */
  opened: Idea | undefined;
  focus: Focus;
  /** Its author has come straight from Submit. */
  isNew: boolean;
  refetch: Refetch;
  notice: ReactNode;
};

export function IdeaPage({
  idea,
  opened,
  focus,
  isNew,
  refetch,
  notice,
}: Props): ReactElement {
  const me = useMe();
  const scroll = useRef<ScrollRef>(null);
  const [advanced, setAdvanced] = useState<AdvancedIdea>();
  const [openedAtStep] = useState(idea.stepChangedAt);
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

  const mainAction = mainActionOf(idea, me.id, editor.unsaved.length > 0);

  const page = (
    <Screen
      scrollRef={scroll}
      footer={
        section === 'steps' &&
        mainAction && (
          <MainAction kind={mainAction} idea={idea} editor={editor} />
        )
      }
    >
      {notice}
      <ConcernBanner idea={idea} />
      <IdeaHeading idea={idea} />
      <View style={styles.underHeading}>
        <SectionTabs
          idea={idea}
          section={section}
          lastSeenAt={opened?.lastSeenAt}
        />
      </View>
      {idea.archived && <ArchivedNotice archived={idea.archived} />}
      {section === 'steps' && (
        <>
          {isNew && openedAtStep === idea.stepChangedAt && (
            <Thanks idea={idea} />
          )}
          {advanced?.stepChangedAt === idea.stepChangedAt && (
            <PointsWon key={idea.stepChangedAt} advanced={advanced} />
          )}
          <Steps idea={idea} editor={editor} mainAction={mainAction} />
        </>
      )}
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
  return (
    <CaptureHost>
      <StudyProvider idea={idea}>{page}</StudyProvider>
    </CaptureHost>
  );
}
