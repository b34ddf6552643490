import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { colors, opacities, radii, shadow, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = {
  primary: colors.onDark,
  secondary: colors.action,
  danger: colors.onDark,
  quiet: colors.action,
  floating: colors.onDark,
  signIn: colors.indigo,
  onDark: colors.onDark,
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why below it. */
  disabledReason?: string | false | null;
  /** For a label that is unclear when read out alone. */
  accessibilityLabel?: string;
  style?: ViewProps['style'];
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  disabledReason,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement {
  const color = labelColors[variant];
  const unavailable = disabled || Boolean(disabledReason);
  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={busy}
        accessibilityHint={disabledReason || undefined}
        disabled={unavailable || busy}
        onPress={() => onPress()}
        testID={testID}
        style={[
          styles.button,
          styles[variant],
          unavailable && styles.unavailable,
        ]}
      >
        {busy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text
          variant={variant === 'signIn' ? 'title' : 'strong'}
          color={color}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="meta" centered>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  secondary: {
    backgroundColor: colors.page,
    borderWidth: 1.5,
    borderColor: colors.action,
  },
  danger: { backgroundColor: colors.danger },
  quiet: { paddingHorizontal: spacing.sm },
  floating: {
    ...shadow,
    minHeight: sizes.floating,
    paddingRight: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  signIn: {
    minHeight: 60,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  onDark: {
    minHeight: 60,
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    borderColor: colors.onDarkMuted,
  },
  unavailable: { opacity: opacities.disabled },
});
