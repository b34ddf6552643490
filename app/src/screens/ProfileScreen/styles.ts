import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  words: { maxWidth: '100%' },
  photoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  teams: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
