import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { colors, radii, spacing } from '../../../../theme';

type Props = {
  figure: string;
  caption: string;
  /** A screen reader would never finish saying it. */
  isTicking?: boolean;
  color?: string;
  repeats?: boolean;
  onPress: () => void;
};

/** A button that a gloved hand hits while the eyes stay on the work. */
export function Pad({
  figure,
  caption,
  isTicking,
  color = colors.action,
  repeats,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      repeats={repeats}
      onPress={() => onPress()}
      style={[styles.pad, { backgroundColor: color }]}
    >
      <Text
        color={colors.onDark}
        aria-hidden={isTicking}
        allowFontScaling={false}
        style={styles.figure}
      >
        {figure}
      </Text>
      <Text variant="title" color={colors.onDark} centered>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: {
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.sheet,
    userSelect: 'none',
  },
  figure: {
    fontSize: 56,
    lineHeight: 68,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
});
