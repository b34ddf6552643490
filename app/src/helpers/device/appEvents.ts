import { AppState } from 'react-native';

/** Calls back when the app comes to the front. On a phone, NetInfo reports network changes. */
export function onForegroundOrNetworkChange(
  listener: () => void,
  signal: AbortSignal,
): void {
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

/** Calls back when a browser's Back revives a page that it had frozen, and that heard nothing meanwhile. */
export function onPageRevived(
  _listener: () => void,
  _signal: AbortSignal,
): void {}
