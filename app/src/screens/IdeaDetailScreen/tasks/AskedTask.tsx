import { isAskedOf, type DueTask } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import { useMe } from '../../../hooks/useMe';
import { DueTaskRow } from './DueTaskRow';
import { TaskAnswers } from './TaskAnswers';
import { useTaskWords } from './useTaskWords';

type Props = { task: DueTask };

/** A task on a team's board. Whoever it is asked of answers it there; others are led to its idea. */
export function AskedTask({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const me = useMe();
  const words = useTaskWords();
  const [isOpen, setIsOpen] = useState(false);
  const { assignee, team } = task;
  const mayAnswer = isAskedOf(me, {
    assigneeId: assignee?.id ?? null,
    teamId: assignee ? null : (team?.id ?? null),
  });
  const holder = assignee ? words.holder(task) : t('tasks.notTaken');
  const day = words.day(task);
  const openIdea = () =>
    navigation.navigate('IdeaDetail', { id: task.ideaId, focus: 'tasks' });

  return (
    <>
      <DueTaskRow
        task={task}
        holder={holder}
        onPress={mayAnswer ? () => setIsOpen(true) : openIdea}
      />
      <Sheet
        visible={isOpen}
        title={task.text}
        onClose={() => setIsOpen(false)}
        footer={mayAnswer && <TaskAnswers task={task} />}
      >
        <Text>{day ? `${holder} · ${day.text}` : holder}</Text>
        <ListRow
          icon="zap"
          title={task.ideaTitle}
          subtitle={t('tasks.openIdea')}
          onPress={openIdea}
        />
      </Sheet>
    </>
  );
}
