import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

type Props = { label: string; figure: string };

/** A line of a bill: words at the left, their figure at the right. */
export function FigureLine({ label, figure }: Props): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="strong">{figure}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the figure moves below its words, rather than break one.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
