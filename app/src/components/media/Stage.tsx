import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Size } from '../../helpers/media/localMedia';
import { colors, opacities, radii, readableColumn, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// The parts that the camera, the mark-up and the viewer are laid out with.

type TopBarProps = {
  onClose: () => void;
  title?: string;
  children?: ReactNode;
};

export function TopBar({
  onClose,
  title,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.top}>
      <IconButton
        icon="x"
        label={t('common.close')}
        color={colors.onDark}
        onPress={onClose}
      />
      <Text variant="strong" color={colors.onDark} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bottom}>{children}</View>;
}

type PillProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** With `role`, whether it is on. */
  selected?: boolean;
  role?: 'button' | 'switch' | 'radio';
  disabled?: boolean;
  /** See `Touchable`. */
  repeats?: boolean;
};

export function PillButton({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  disabled,
  repeats,
}: PillProps): ReactElement {
  const color = selected ? colors.black : colors.onDark;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      style={[
        styles.pill,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

type FittedProps = {
  aspectRatio: number;
  children: (size: Size) => ReactNode;
};

/** Fills the free space, and gives the largest size of this shape that fits into it. */
export function Fitted({ aspectRatio, children }: FittedProps): ReactElement {
  const [space, setSpace] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(space.width, space.height * aspectRatio);
  return (
    <View
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
      style={styles.space}
    >
      <View style={styles.centre}>
        {children({ width, height: width / aspectRatio })}
      </View>
    </View>
  );
}

/** Says why the picture is missing, in its place. */
export function StageNote({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <ScrollView style={styles.noteFrame} contentContainerStyle={styles.note}>
      <Text color={colors.onDark} centered>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  title: { flex: 1 },
  bottom: { ...readableColumn, gap: spacing.md, padding: spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.onDarkTint,
  },
  selected: { backgroundColor: colors.page },
  disabled: { opacity: opacities.disabled },
  space: { flex: 1 },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  noteFrame: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.overPicture,
  },
  note: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
