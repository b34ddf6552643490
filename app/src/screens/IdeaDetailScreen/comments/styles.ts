import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  thread: { gap: spacing.md },
  empty: { paddingVertical: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
