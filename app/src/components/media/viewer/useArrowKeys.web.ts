import { useEffect, useEffectEvent } from 'react';

export function useArrowKeys(onStep: (direction: 1 | -1) => void): void {
  const step = useEffectEvent(onStep);
  useEffect(() => {
    function onKey({ key, defaultPrevented, altKey, metaKey }: KeyboardEvent) {
      // A slider has taken it, it is the browser's own shortcut, or a sheet is open on top.
      const isCovered = document.querySelectorAll('[aria-modal]').length > 1;
      if (defaultPrevented || altKey || metaKey || isCovered) return;
      if (key === 'ArrowLeft') step(-1);
      if (key === 'ArrowRight') step(1);
    }
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);
}
