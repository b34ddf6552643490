import { backoffMs } from '../helpers/wait';
import type { EffectContext } from './effect';

/**
 * Works off a queue that is stored on the device. `sendNext` resolves to whether there may be more,
 * and rejects to be called again after a growing pause. Returns the function that starts it, at
 * once or after a delay; nothing runs twice at a time.
 */
export function keepTrying(
  { signal }: EffectContext,
  sendNext: () => Promise<boolean>,
): (delayMs?: number) => void {
  let isRunning = false;
  let isWanted = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function work() {
    isRunning = true;
    try {
      while (isWanted && !signal.aborted) {
        isWanted = false;
        if (await sendNext()) isWanted = true;
        failures = 0;
      }
    } catch {
      start(backoffMs(failures++));
    }
    isRunning = false;
  }

  function start(delayMs = 0) {
    clearTimeout(timer);
    if (signal.aborted) return;
    if (delayMs > 0) {
      timer = setTimeout(() => start(), delayMs);
      return;
    }
    isWanted = true;
    if (!isRunning) void work();
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return start;
}

/** For a queue without an order: one that fails holds up no other, and this rejects at the end. */
export async function tryEach<Item>(
  items: Item[],
  send: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items)
    await send(item).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
