import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../../theme';

export const styles = StyleSheet.create({
  statement: { gap: spacing.xs },
  grow: { flex: 1 },
  answer: {
    gap: 2,
    marginTop: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.action,
  },
  ownWidth: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.xs,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  option: { maxWidth: '100%' },
  concerns: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: tones.danger.tint,
  },
  concernsHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.danger,
  },
  concernsBody: { gap: spacing.md, padding: spacing.md },
  outcome: { marginRight: spacing.sm },
});
