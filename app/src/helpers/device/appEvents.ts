import { AppState } from 'react-native';

/** Calls back when the connection is worth another look: the app came to the front. */
export function onWake(listener: () => void, signal: AbortSignal): void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  signal.addEventListener('abort', () => subscription.remove());
}

/** Calls back when another browser tab changes storage. A phone runs one copy of the app. */
export function onStoredElsewhere(
  _listener: (key: string, text: string | null) => void,
  _signal: AbortSignal,
): void {}
