import { wait } from './wait';

type Pace = {
  /** How long to collect keys before the first batch. */
  delayMs: number;
  /** The least time between the end of one batch and the next. */
  intervalMs: number;
};

/** Gathers keys and hands them over in batches, one batch at a time, each key once. */
export function createBatcher<Key>(
  handle: (keys: Key[]) => unknown,
  { delayMs, intervalMs }: Pace,
  signal: AbortSignal,
): (...keys: Key[]) => Promise<void> {
  const waiting = new Set<Key>();
  let isBusy = false;

  return async (...keys) => {
    for (const key of keys) waiting.add(key);
    if (isBusy) return;
    isBusy = true;
    try {
      await wait(delayMs, signal);
      while (waiting.size > 0 && !signal.aborted) {
        const batch = [...waiting];
        waiting.clear();
        await handle(batch);
        await wait(intervalMs, signal);
      }
    } finally {
      isBusy = false;
    }
  };
}
