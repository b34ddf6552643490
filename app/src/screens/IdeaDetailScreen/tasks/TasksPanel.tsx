import { mayGiveTask, type Idea, type Task } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetTasksQuery } from '../../../api/tasks';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Panel } from '../../../components/Panel';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

type Props = { idea: Idea };

export function TasksPanel({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { currentData, error, refetch } = useGetTasksQuery(idea.id);
  const [editing, setEditing] = useState<{ task?: Task }>();
  const tasks = currentData?.items;
  const mayGive = mayGiveTask(useMe(), idea);
  if (!mayGive && !tasks?.length) return null;

  return (
    <Panel
      title={t('tasks.title')}
      action={
        mayGive && (
          <Button
            variant="quiet"
            icon="plus"
            label={t('tasks.add')}
            disabled={!online}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {!tasks &&
        (error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <Skeleton count={1} />
        ))}
      {tasks?.length === 0 && <Text variant="meta">{t('tasks.noneYet')}</Text>}
      {tasks && tasks.length > 0 && (
        <View>
          <Text variant="meta">
            {t('tasks.progress', {
              done: tasks.filter(({ done }) => done).length,
              total: tasks.length,
            })}
          </Text>
          {tasks.map((task) => (
            <TaskRow
              key={task.id}
              task={task}
              onEdit={() => setEditing({ task })}
            />
          ))}
        </View>
      )}
      {editing && (
        <TaskSheet
          idea={idea}
          {...editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}
