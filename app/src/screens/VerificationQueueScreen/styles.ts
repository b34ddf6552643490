import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  basis: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.action,
  },
  greyed: { backgroundColor: tones.neutral.tint },
  spinner: { height: 24 },
  split: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.page,
  },
  list: { gap: spacing.md, padding: spacing.lg },
});
