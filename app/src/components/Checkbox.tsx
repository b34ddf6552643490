import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, opacities, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Shown in place of the label, which is still read out. */
  children?: ReactNode;
  style?: ViewProps['style'];
};

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  children,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <View
        style={[
          styles.box,
          checked && styles.checked,
          disabled && styles.disabled,
        ]}
      >
        {checked && <Icon name="check" size={18} color={colors.onDark} />}
      </View>
      <View style={styles.words}>{children ?? <Text>{label}</Text>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 6,
    backgroundColor: colors.page,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  disabled: { opacity: opacities.disabled },
  words: { flex: 1 },
});
