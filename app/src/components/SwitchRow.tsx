import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so that it can be hit in gloves. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  disabled: { opacity: opacities.disabled },
});
