import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { FILL_MS, type StepperFillProps } from './StepperFill.types';

/** Reanimated skips the animation by itself when the system asks for reduced motion. */
export function StepperFill({
  percent,
  style,
}: StepperFillProps): ReactElement {
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: FILL_MS }),
  }));
  return <Animated.View style={[style, width]} />;
}
