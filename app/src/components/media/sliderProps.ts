import type { ViewProps } from 'react-native';

type Slider = {
  label: string;
  /** From 0 to 1. */
  share: number;
  valueText: string;
  onChange: (share: number) => void;
  /** The share that one key or swipe moves it by. */
  step?: number;
};

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

export function clampShare(share: number): number {
  return Math.min(1, Math.max(0, share));
}

/** Makes a view a slider for screen readers and keyboards. */
export function sliderProps({
  label,
  share,
  valueText,
  onChange,
  step = 0.1,
}: Slider): ViewProps {
  const move = (steps: number) => onChange(clampShare(share + steps * step));
  return {
    accessible: true,
    // iOS lets VoiceOver move only an `adjustable`, and any `role` would override this.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(share * 100),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      move(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      const by = KEY_STEPS[event.nativeEvent.key];
      if (by === undefined) return;
      event.preventDefault();
      move(by);
    },
  };
}
