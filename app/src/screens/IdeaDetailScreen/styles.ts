import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  tight: { gap: spacing.xs },
  group: { gap: spacing.md },
  form: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  columns: { flexDirection: 'row', gap: spacing.md },
  grow: { flex: 1, minWidth: 0 },
  start: { alignSelf: 'flex-start' },
  divided: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
