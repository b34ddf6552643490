import type { Task } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatCalendarDate, toCalendarDate } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import { colors, spacing } from '../../../theme';

type Props = {
  task: Task;
  disabled: boolean;
  onTick: (done: boolean) => void;
  onEdit?: () => void;
};

function urgencyOf(dueDate: string) {
  const today = toCalendarDate(new Date());
  if (dueDate === today)
    return { words: 'tasks.dueToday', color: colors.warning } as const;
  if (dueDate < today)
    return { words: 'tasks.overdue', color: colors.danger } as const;
  return { words: 'tasks.due', color: colors.textMuted } as const;
}

export function TaskRow({
  task,
  disabled,
  onTick,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { text, assignee, dueDate, done } = task;
  const isMine = useMe().id === assignee?.id;
  const owner = isMine
    ? t('tasks.you')
    : (assignee?.displayName ?? t('tasks.nobody'));
  const urgency = dueDate && !done ? urgencyOf(dueDate) : undefined;
  const due =
    urgency &&
    dueDate &&
    t(urgency.words, { date: formatCalendarDate(dueDate) });

  return (
    <View style={styles.row}>
      <Checkbox
        label={[text, owner, due].filter(Boolean).join(', ')}
        checked={done}
        disabled={disabled}
        onChange={onTick}
        style={styles.box}
      >
        <Text style={done && styles.done}>{text}</Text>
        <Text variant="meta">
          {owner}
          {due ? (
            <Text variant="meta" color={urgency?.color}>
              {` · ${due}`}
            </Text>
          ) : null}
        </Text>
      </Checkbox>
      {onEdit && (
        <IconButton
          icon="edit-2"
          color={colors.textMuted}
          label={t('tasks.edit', { text })}
          disabled={disabled}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1, paddingVertical: spacing.sm },
  done: { color: colors.textMuted, textDecorationLine: 'line-through' },
});
