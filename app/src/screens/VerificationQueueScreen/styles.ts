import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
