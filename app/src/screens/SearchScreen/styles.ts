import { StyleSheet } from 'react-native';
import { readableColumn, spacing } from '../../theme';

export const styles = StyleSheet.create({
  controls: {
    ...readableColumn,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  filter: { flexGrow: 1, flexShrink: 1 },
});
