import { openTasksInOrder, type BoardCard, type Task } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetCommentsInfiniteQuery } from '../../api/comments';
import { useGetTasksQuery } from '../../api/tasks';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useMe } from '../../hooks/useMe';
import { useOutboxComments } from '../../hooks/useOutboxComments';
import { AskedTask } from '../IdeaDetailScreen/tasks/AskedTask';
import { TaskRow } from '../IdeaDetailScreen/tasks/TaskRow';
import { TaskSheet } from '../IdeaDetailScreen/tasks/TaskSheet';

const COMMENTS_SHOWN = 2;

type Props = { card: BoardCard };

export function OpenTasks({ card }: Props): ReactElement {
  const { t } = useTranslation();
  const { currentData } = useGetTasksQuery(card.id);
  const [edited, setEdited] = useState<Task>();
  const tasks = openTasksInOrder(currentData?.items ?? []);
  // Without a connection, the agenda still knows the next one.
  const planned = currentData ? null : card.nextTask;
  return (
    <>
      {(tasks.length > 0 || planned) && (
        <Panel title={t('huddle.tasks')}>
          <View>
            {planned && (
              <AskedTask task={{ ...planned, ideaTitle: card.title }} />
            )}
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} onEdit={setEdited} />
            ))}
          </View>
        </Panel>
      )}
      {edited && (
        <TaskSheet
          idea={card}
          task={edited}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

/** With the notes that are still on their way. */
export function LatestComments({ card }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const { currentData } = useGetCommentsInfiniteQuery(card.id);
  const { listed = [], unsent } = useOutboxComments(
    card.id,
    currentData?.pages[0]?.items,
  );
  const latest = [
    ...unsent.map((note) => ({ ...note, author: me })).reverse(),
    ...listed.filter(({ text }) => text !== ''),
  ].slice(0, COMMENTS_SHOWN);
  if (latest.length === 0) return null;
  return (
    <Panel title={t('huddle.comments')}>
      <View>
        {latest.map(({ id, author, text }) => (
          <ListRow
            key={id}
            leading={<Avatar person={author} />}
            title={author.displayName}
            subtitle={text}
            subtitleLines={3}
          />
        ))}
      </View>
    </Panel>
  );
}
