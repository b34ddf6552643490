import type { Idea, Task } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangeTaskMutation, useGetTasksQuery } from '../../../api/tasks';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Panel } from '../../../components/Panel';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

type Props = { idea: Idea };

export function TasksPanel({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { currentData, error, refetch } = useGetTasksQuery(idea.id);
  const [changeTask, changing] = useChangeTaskMutation();
  const [editing, setEditing] = useState<{ task?: Task }>();
  const tasks = currentData?.items;
  const canEdit = idea.can.edit;
  if (!canEdit && !tasks?.length) return null;

  return (
    <Panel
      title={t('tasks.title')}
      action={
        canEdit && (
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
      {tasks?.length === 0 && <Text variant="meta">{t('tasks.empty')}</Text>}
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
              disabled={!canEdit || !online}
              onTick={(done) =>
                changeTask({ id: task.id, ideaId: idea.id, change: { done } })
              }
              onEdit={canEdit ? () => setEditing({ task }) : undefined}
            />
          ))}
        </View>
      )}
      <ErrorNotice error={changing.error} />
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
