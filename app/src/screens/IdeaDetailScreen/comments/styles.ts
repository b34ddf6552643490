import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  newMark: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
});
