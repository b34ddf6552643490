import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction, ToastKind } from '../helpers/toast';
import { colors, radii, shadow, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function notice(icon: IconName, backgroundColor: string) {
  return function Notice({
    text1,
    isVisible,
    hide,
    props: { action },
  }: ToastConfigParams<{ action?: ToastAction }>) {
    return (
      <View role="status" style={styles.frame}>
        {isVisible && (
          <View style={[styles.toast, { backgroundColor }]}>
            <Icon name={icon} color={colors.onDark} />
            <Text variant="strong" color={colors.onDark} style={styles.words}>
              {text1}
            </Text>
            {action && (
              <Touchable
                role="button"
                aria-label={action.label}
                style={styles.action}
                onPress={() => {
                  hide();
                  action.onPress();
                }}
              >
                <Text
                  variant="strong"
                  color={colors.onDark}
                  style={styles.actionLabel}
                >
                  {action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    );
  };
}

const config = {
  success: notice('check-circle', colors.success),
  error: notice('alert-circle', colors.danger),
  info: notice('info', colors.text),
} satisfies Record<ToastKind, unknown>;

const BELOW_HEADER = 68;
/** A button that is still sliding in slips away under the finger. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      animationConfig={AT_ONCE}
      topOffset={top + BELOW_HEADER}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
    flexShrink: 1,
    pointerEvents: 'box-none',
  },
  toast: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    ...shadow,
  },
  words: { flexShrink: 1 },
  action: {
    pointerEvents: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
