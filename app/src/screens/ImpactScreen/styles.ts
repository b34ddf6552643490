import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  headline: {
    gap: spacing.sm,
    borderColor: colors.transparent,
    backgroundColor: tones.action.tint,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: 104, gap: 0, padding: spacing.md },
  hint: { paddingVertical: spacing.md, paddingRight: spacing.sm },
  stepName: { minWidth: 96 },
  stepCount: { minWidth: 28, textAlign: 'right' },
  bar: { height: 12, borderRadius: radii.round },
});
