import type { DueTask } from '@frontline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { useTaskWords } from './useTaskWords';

type Props = {
  task: DueTask;
  /** Who has it, where that is not simply the reader. */
  holder?: string;
  onPress: () => void;
};

/** A task away from its idea. An overdue one says so in words, colour and icon. */
export function DueTaskRow({ task, holder, onPress }: Props): ReactElement {
  const day = useTaskWords().day(task);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {day?.isOverdue ? (
        <IconBadge icon="alert-circle" tone="danger" />
      ) : (
        <IconBadge icon={task.team ? 'users' : 'check-square'} tone="warning" />
      )}
      <View style={styles.words}>
        <Text variant="strong">{task.text}</Text>
        {(holder || day) && (
          <Text variant="meta">
            {holder}
            {holder && day ? ' · ' : null}
            {day && (
              <Text variant="meta" color={day.color}>
                {day.text}
              </Text>
            )}
          </Text>
        )}
        <Text variant="meta" numberOfLines={1}>
          {task.ideaTitle}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
