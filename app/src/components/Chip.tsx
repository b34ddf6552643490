import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, opacities, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  disabled,
}: Props): ReactElement {
  const color = selected ? colors.onDark : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
