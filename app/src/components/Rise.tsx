import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DISTANCE = 64;

type Props = { style: ViewProps['style']; children: ReactNode };

/** Slides its content up into place when it first shows. */
export function Rise({ style, children }: Props): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: reducedMotion ? 0 : 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY, reducedMotion]);

  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
