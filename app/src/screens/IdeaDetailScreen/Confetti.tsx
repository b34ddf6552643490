import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme';

const PIECES = 28;
const FALL_MS = 1800;
const palette = [
  colors.accent,
  colors.action,
  tones.teal.text,
  tones.info.text,
  colors.success,
];

/** Falls once over its parent. */
export function Confetti(): ReactElement {
  const [fall] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(fall, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [fall]);
  const between = <Value extends number | string>(...outputRange: Value[]) =>
    fall.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View testID="confetti" aria-hidden style={styles.sky}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              left: `${(index * 100) / PIECES}%`,
              backgroundColor: palette[index % palette.length],
              opacity: fall.interpolate({
                inputRange: [0, 0.7, 1],
                outputRange: [1, 1, 0],
              }),
              transform: [
                {
                  translateY: between(
                    -12 - ((index * 29) % 70),
                    70 + ((index * 47) % 90),
                  ),
                },
                {
                  rotate: between('0deg', `${((index * 131) % 720) - 360}deg`),
                },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
