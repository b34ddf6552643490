import type { DueTask } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme';
import { taskWords } from '../IdeaDetailScreen/tasks/taskWords';
import { WallText } from './WallText';

type Props = { task: DueTask; isNarrow: boolean };

export function RequestCard({ task, isNarrow }: Props): ReactElement {
  const { t } = useTranslation();
  const day = taskWords().day(task);
  return (
    <View
      style={[
        styles.card,
        !isNarrow && styles.wide,
        !task.taken && styles.untaken,
      ]}
    >
      <View style={!isNarrow && styles.what}>
        <WallText
          size={isNarrow ? 'title' : 'heading'}
          color={colors.indigo}
          numberOfLines={2}
        >
          {task.text}
        </WallText>
        <WallText color={colors.textMuted} numberOfLines={1}>
          {task.ideaTitle}
        </WallText>
      </View>
      <View style={!isNarrow && styles.who}>
        <WallText size={isNarrow ? 'body' : 'title'} numberOfLines={1}>
          {task.assignee?.displayName ?? t('tasks.notTaken')}
        </WallText>
        {day && (
          <WallText size={isNarrow ? 'body' : 'title'} color={day.color}>
            {day.text}
          </WallText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  untaken: { backgroundColor: tones.accent.tint },
  wide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  what: { flex: 2 },
  who: { flex: 1, alignItems: 'flex-end' },
});
