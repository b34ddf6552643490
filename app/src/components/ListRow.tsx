import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** Cuts the subtitle short, where it only reminds. */
  subtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. It holds a control only when the row is not one. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text
          variant="strong"
          color={disabled ? colors.placeholder : undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined
        ? onPress && <Icon name="chevron-right" />
        : trailing}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
