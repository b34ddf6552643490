import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** An overlay covers the whole window, so it would stay over the screen that a notice, a link or Back opens. */
export function useCloseOnLeave(close: (() => void) | undefined): void {
  const screen = use(NavigationContext);
  useEffect(() => close && screen?.addListener('blur', close), [screen, close]);
}
