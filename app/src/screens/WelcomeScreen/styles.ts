import { StyleSheet } from 'react-native';
import { colors, radii, readableColumn, spacing } from '../../theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.signIn },
  content: {
    ...readableColumn,
    maxWidth: 460,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.sm,
  },
  pitch: { gap: spacing.md, marginBottom: spacing.sm },
  ways: { gap: spacing.md },
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  server: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
