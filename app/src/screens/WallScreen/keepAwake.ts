/** Asks the browser not to let the screen sleep. It may refuse, and on plain HTTP cannot be asked. */
export function keepAwake(signal: AbortSignal): void {
  const ask = () =>
    navigator.wakeLock?.request('screen').catch(() => undefined);
  // The lock ends whenever the page is hidden.
  document.addEventListener('visibilitychange', ask, { signal });
  void ask();
}
