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
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
});
