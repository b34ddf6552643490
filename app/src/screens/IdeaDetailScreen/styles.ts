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
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  // The tabs have room of their own above their words.
  underHeading: { marginTop: -spacing.md },
  // A quiet button whose icon lines up with the text around it.
  inline: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginLeft: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  number: { flexGrow: 1, flexShrink: 1, flexBasis: 84, minWidth: 0 },
  rare: { marginTop: 'auto', paddingTop: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.md },
  grow: { flex: 1, minWidth: 0 },
  // A button is taller than the heading, and must not push the text down.
  besideHeading: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  divided: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
