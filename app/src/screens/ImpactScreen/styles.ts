import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  grow: { flex: 1 },
  headline: {
    gap: spacing.sm,
    borderColor: colors.transparent,
    backgroundColor: tones.action.tint,
  },
  roi: { marginTop: -spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.md },
  hint: { marginTop: -spacing.sm },
  step: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  track: { flexGrow: 1, flexBasis: 48 },
  stepCount: { minWidth: 28, textAlign: 'right' },
  held: { gap: spacing.sm },
  whole: { backgroundColor: tones.neutral.tint },
  part: { backgroundColor: colors.success },
  bar: { height: 12, borderRadius: radii.round },
});
