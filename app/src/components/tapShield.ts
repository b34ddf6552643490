import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS } from '../constants/timing';
import { sizes } from '../theme';

let lastTap: GestureResponderEvent['nativeEvent'] | undefined;

/**
 * Makes the place of this tap deaf for a moment, so that the second half of a double tap cannot
 * land on whatever has moved there. `InputRoot` turns that touch away.
 */
export function shieldTap(press?: GestureResponderEvent): void {
  lastTap = press?.nativeEvent;
}

/** Goes by the times of the touches themselves, since a busy phone hands them over late. */
export function isShielded({ nativeEvent }: GestureResponderEvent): boolean {
  return (
    lastTap !== undefined &&
    nativeEvent.timestamp - lastTap.timestamp < DOUBLE_TAP_MS &&
    Math.abs(nativeEvent.pageX - lastTap.pageX) <= sizes.tapDrift &&
    Math.abs(nativeEvent.pageY - lastTap.pageY) <= sizes.tapDrift
  );
}
