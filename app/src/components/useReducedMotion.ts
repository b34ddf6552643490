import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated's hook of this name would put all of Reanimated into the first load. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => {
      if (enabled) setReduced(true);
    });
  }, []);
  return reduced;
}
