export function onForegroundOrNetworkChange(
  listener: () => void,
  signal: AbortSignal,
): void {
  // In Chromium, NetInfo listens to `navigator.connection` alone and can miss these two.
  window.addEventListener('online', listener, { signal });
  window.addEventListener('offline', listener, { signal });
  document.addEventListener(
    'visibilitychange',
    () => {
      if (!document.hidden) listener();
    },
    { signal },
  );
}

export function onStoredElsewhere(
  listener: (key: string, text: string | null) => void,
  signal: AbortSignal,
): void {
  window.addEventListener(
    'storage',
    ({ key }) => {
      // The event's own value may be older than what this tab has written since.
      if (key !== null) listener(key, localStorage.getItem(key));
    },
    { signal },
  );
}

export function onPageRevived(listener: () => void, signal: AbortSignal): void {
  window.addEventListener(
    'pageshow',
    ({ persisted }) => persisted && listener(),
    { signal },
  );
}
