import { openTasksInOrder, type Idea, type Task } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetTasksQuery } from '../../../api/tasks';
import { Panel } from '../../../components/Panel';
import { spacing } from '../../../theme';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

type Props = { idea: Idea };

/** The soonest open task, for the next shift, and below it the reader's own. */
export function NextTask({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { currentData } = useGetTasksQuery(idea.id);
  const [editing, setEditing] = useState<Task>();
  const open =
    idea.step === 'archived' ? [] : openTasksInOrder(currentData?.items ?? []);
  const own = open.find(({ can }) => can.answer);
  const shown = open.filter((task, place) => place === 0 || task === own);
  if (shown.length === 0 && !editing) return null;

  return (
    <Panel style={styles.panel}>
      {shown.map((task, place) => (
        <TaskRow
          key={task.id}
          task={task}
          tag={t(place === 0 ? 'tasks.next' : 'tasks.alsoOpen')}
          onEdit={setEditing}
        />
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
  panel: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
