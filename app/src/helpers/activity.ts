/** Whether someone is using the app, which keeps a shared device from locking. */
const listeners = new Set<() => void>();
let holds = 0;

export function noteActivity(): void {
  for (const listener of listeners) listener();
}

export function onActivity(listener: () => void, signal: AbortSignal): void {
  listeners.add(listener);
  signal.addEventListener('abort', () => listeners.delete(listener));
}

/** For work that needs no touches, such as filming. It lasts until the returned function is called. */
export function holdUnlocked(): () => void {
  holds += 1;
  return () => {
    // While the hold still counts, so that the idle time starts from here.
    noteActivity();
    holds -= 1;
  };
}

export function isHeldUnlocked(): boolean {
  return holds > 0;
}

const keepers = new Set<() => void>();

/** For work that only a screen holds. It is called while its author is still signed in. */
export function beforeSessionEnds(keep: () => void): () => void {
  keepers.add(keep);
  return () => void keepers.delete(keep);
}

export function keepOpenWork(): void {
  for (const keep of keepers) keep();
}
