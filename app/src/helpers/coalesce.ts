import { wait } from './wait';

type Pace = {
  /** How long the first of a burst waits for the others. */
  gatherMs: number;
  /** The least time between the end of one batch and the next. */
  restMs: number;
};

/** Gathers keys and hands them over in batches, one batch at a time, each key once. */
export function coalesce<Key>(
  handle: (keys: Key[]) => unknown,
  { gatherMs, restMs }: Pace,
  signal: AbortSignal,
): (...keys: Key[]) => Promise<void> {
  const waiting = new Set<Key>();
  let isBusy = false;

  return async (...keys) => {
    for (const key of keys) waiting.add(key);
    if (isBusy) return;
    isBusy = true;
    try {
      await wait(gatherMs, signal);
      while (waiting.size > 0 && !signal.aborted) {
        const batch = [...waiting];
        waiting.clear();
        await handle(batch);
        await wait(restMs, signal);
      }
    } finally {
      isBusy = false;
    }
  };
}
