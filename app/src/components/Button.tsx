import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {
  colors,
  opacities,
  radii,
  shadow,
  sizes,
  spacing,
  tones,
} from '../theme';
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
  const unavailable = disabled || Boolean(disabledReason);
  // Grey words stay readable where faded ones would not. On the indigo page, grey would vanish.
  const isOnDark = variant === 'signIn' || variant === 'onDark';
  const isGreyed = unavailable && !isOnDark;
  const color = isGreyed ? colors.placeholder : labelColors[variant];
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
          isGreyed && variant !== 'quiet' && styles.greyed,
          unavailable && isOnDark && styles.faded,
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
  greyed: {
    borderColor: colors.transparent,
    backgroundColor: tones.neutral.tint,
  },
  faded: { opacity: opacities.disabled },
});
