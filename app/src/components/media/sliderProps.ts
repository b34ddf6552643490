import type { ViewProps } from 'react-native';

type Slider = {
  label: string;
  /** From 0 to 1. */
  share: number;
  valueText: string;
  onChange: (share: number) => void;
};

const STEP = 0.1;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  Home: -1,
  End: 1,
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
}: Slider): ViewProps {
  const move = (by: number) => onChange(clampShare(share + by));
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
      move(nativeEvent.actionName === 'increment' ? STEP : -STEP),
    onKeyDown(event) {
      const by = KEY_STEPS[event.nativeEvent.key];
      if (by === undefined) return;
      event.preventDefault();
      move(by);
    },
  };
}
