import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../components/Text';
import { formatStopwatch } from '../../../../helpers/readings';
import { colors } from '../../../../theme';

type Props = { seconds: number; color?: string };

export function Clock({ seconds, color = colors.onDark }: Props): ReactElement {
  return (
    <Text
      role="timer"
      variant="heading"
      color={color}
      maxFontSizeMultiplier={1.4}
      style={styles.clock}
    >
      {formatStopwatch(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { fontVariant: ['tabular-nums'] } });
