import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A status: tinted, with a dot or an icon before its word. */
export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} size={14} color={text} />
      ) : (
        <View style={[styles.dot, { backgroundColor: text }]} />
      )}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
