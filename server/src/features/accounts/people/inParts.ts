import { setImmediate } from 'node:timers/promises';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../../platform/scope.ts';

export const PEOPLE_A_WRITE = 200;

/**
 * Writes a long list a part at a time, since each write has its organization to itself, and on the
 * embedded database the whole server. A request that fails may be partly done.
 */
export async function inParts<Item, Result>(
  scope: CallerScope,
  items: Item[],
  write: (tx: CallerWrite, part: Item[]) => Promise<Result[]>,
  size = PEOPLE_A_WRITE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let from = 0; from < items.length; from += size) {
    // The embedded database answers without returning to the event loop.
    await setImmediate();
    const written = await transact(scope, async (tx) => {
      await lockOrganization(tx);
      return write(tx, items.slice(from, from + size));
    });
    results.push(...written);
  }
  return results;
}
