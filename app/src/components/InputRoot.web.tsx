import { useEffect, type ReactNode } from 'react';
import { noteActivity } from '../helpers/activity';

const SIGNS_OF_USE = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

/**
 * The browser's first load goes without the libraries for gestures and the keyboard. A screen that
 * has gestures brings its own `GestureHandlerRootView`.
 */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of SIGNS_OF_USE)
      window.addEventListener(type, noteActivity, options);
    return () => listening.abort();
  }, []);
  return children;
}
