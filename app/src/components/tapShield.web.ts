import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS } from '../constants/timing';
import { sizes } from '../theme';

/** One more than react-native-web gives a Modal. */
const ABOVE_OVERLAYS = 10_000;

let shield: HTMLElement | undefined;

/**
 * Covers the place of this tap for a moment, so that the second half of a double tap cannot land
 * on whatever has moved there.
 */
export function shieldTap({ nativeEvent: click }: GestureResponderEvent): void {
  // A press by keyboard has no place.
  if (!(click instanceof MouseEvent) || click.detail === 0) return;

  const cover = document.createElement('div');
  cover.dataset.testid = 'tap-shield';
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: ABOVE_OVERLAYS,
    left: `${click.clientX - sizes.tapDrift}px`,
    top: `${click.clientY - sizes.tapDrift}px`,
    width: `${2 * sizes.tapDrift}px`,
    height: `${2 * sizes.tapDrift}px`,
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where it is, and a finger that lifts after the cover has gone clicks nothing.
  for (const type of ['mousedown', 'touchend'])
    cover.addEventListener(type, (event) => event.preventDefault());

  shield?.remove();
  shield = cover;
  // Not in the body, which is moved while iOS shows its keyboard.
  document.documentElement.append(cover);
  setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
}
