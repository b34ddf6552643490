import type { Task } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChangeTaskMutation } from '../../../api/tasks';
import { Checkbox } from '../../../components/Checkbox';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';
import { useOnline } from '../../../hooks/useOnline';
import { colors, spacing } from '../../../theme';
import { TaskAnswers } from './TaskAnswers';
import { useTaskWords } from './useTaskWords';

type Props = {
  task: Task;
  /** Says why the task is shown, where no heading does. */
  tag?: string;
  onEdit: (task: Task) => void;
};

export function TaskRow({ task, tag, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const words = useTaskWords();
  const [changeTask] = useChangeTaskMutation();
  const { id, ideaId, text, done, can, askedBy, declined } = task;
  const holder =
    done && task.team && !task.assignee ? task.team.name : words.holder(task);
  const day = done ? undefined : words.day(task);
  // Someone who can edit their own task needs no second set of buttons for it.
  const showsAnswers = can.answer && (!can.edit || task.team !== null);

  function remark(): string | false {
    if (done) return false;
    if (declined) {
      const { by, reason } = declined;
      return reason
        ? t('tasks.declinedBecause', { name: by.displayName, reason })
        : t('tasks.declinedBy', { name: by.displayName });
    }
    if (showsAnswers && askedBy)
      return t('tasks.askedBy', { name: askedBy.displayName });
    const isTakenByOther =
      task.taken && !can.answer && askedBy?.id !== task.assigneeId;
    return isTakenByOther && !task.promisedDate && t('tasks.taken');
  }
  const note = remark();

  // A ticked task may leave the screen before the server answers, so a refusal is a toast.
  async function tick(isDone: boolean) {
    const { error } = await changeTask({
      id,
      ideaId,
      change: { done: isDone },
    });
    if (error) showToast(errorMessage(error), 'error');
  }

  return (
    <View style={showsAnswers && styles.asked}>
      <View style={styles.row}>
        <Checkbox
          label={[tag, text, holder, day?.text, note]
            .filter(Boolean)
            .join(', ')}
          checked={done}
          disabled={!can.finish || !online}
          onChange={tick}
          style={styles.box}
        >
          <Text style={done && styles.done}>{text}</Text>
          <Text variant="meta">
            {tag && (
              <Text variant="label" color={colors.indigo}>{`${tag} · `}</Text>
            )}
            {holder}
            {day && (
              <Text variant="meta" color={day.color}>
                {` · ${day.text}`}
              </Text>
            )}
          </Text>
          {note && (
            <Text variant="meta" color={declined ? colors.danger : undefined}>
              {note}
            </Text>
          )}
        </Checkbox>
        {can.edit && (
          <IconButton
            icon="edit-2"
            color={colors.textMuted}
            label={t('tasks.edit', { text })}
            disabled={!online}
            onPress={() => onEdit(task)}
          />
        )}
      </View>
      {showsAnswers && <TaskAnswers task={task} />}
    </View>
  );
}

const styles = StyleSheet.create({
  asked: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1, paddingVertical: spacing.sm },
  done: { color: colors.textMuted, textDecorationLine: 'line-through' },
});
