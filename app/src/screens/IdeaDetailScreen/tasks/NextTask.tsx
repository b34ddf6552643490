import { openTasksInOrder, type Idea, type Task } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetTasksQuery } from '../../../api/tasks';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import type { ScreenProps } from '../../../constants/routes';
import { spacing } from '../../../theme';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

type Props = { idea: Idea };

/** The soonest open task, for the next shift, and below it the reader's own. */
export function NextTask({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'IdeaDetail'>['navigation']>();
  const { currentData } = useGetTasksQuery(idea.id);
  const [editing, setEditing] = useState<Task>();
  const open =
    idea.step === 'archived' ? [] : openTasksInOrder(currentData?.items ?? []);
  const own = open.find(({ can }) => can.answer);
  const shown = open.filter((task, place) => place === 0 || task === own);
  const count = open.length - shown.length;
  if (shown.length === 0 && !editing) return null;

  return (
    <Panel
      title={t('tasks.next')}
      style={styles.panel}
      action={
        count > 0 && (
          <Button
            variant="quiet"
            label={t('tasks.more', { count })}
            accessibilityLabel={t('tasks.moreLabel', { count })}
            onPress={() => navigation.setParams({ focus: 'tasks' })}
          />
        )
      }
    >
      {shown.map((task) => (
        <TaskRow key={task.id} task={task} onEdit={setEditing} />
      ))}
      {editing && (
        <TaskSheet
          idea={idea}
          task={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
});
