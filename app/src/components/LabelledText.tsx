import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Text } from './Text';

type Props = { label: string; text: string | null };

/** What someone wrote, under a small label. Without text, nothing is shown. */
export function LabelledText({ label, text }: Props): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.block}>
      <Text variant="label" color={colors.textMuted}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 2 } });
