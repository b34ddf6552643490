import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, opacities, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_COUNT = 99;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shown as a badge when above zero. */
  count?: number;
  color?: string;
  disabled?: boolean;
  /** See `Touchable`. */
  repeats?: boolean;
  style?: ViewProps['style'];
};

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  color = colors.action,
  disabled,
  repeats,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            color={colors.onDark}
            maxFontSizeMultiplier={1.3}
          >
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
