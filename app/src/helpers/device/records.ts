import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { onStoredElsewhere } from './appEvents';
import { parseJson } from '../parseJson';

/** Everything on the device is kept per server and person. */
export type Owner = { server: string; user: { id: string } };

/** One kind of record in AsyncStorage, each record under a key of its own. */
export type DeviceRecords<Value> = {
  load(owner: Owner): Promise<Record<string, Value>>;
  /** Writes happen in the order asked for. `undefined` removes the record. */
  write(owner: Owner, id: string, value: Value | undefined): Promise<void>;
  /** Reports what other browser tabs write. */
  watch(
    owner: Owner,
    listener: (id: string, value: Value | undefined) => void,
    signal: AbortSignal,
  ): void;
};

/** A record of another format is skipped and left in place, for the release that wrote it. */
const FORMAT = 1;
const CACHE_PREFIX = 'frontline:cache:';

let lastOperation: Promise<unknown> = Promise.resolve();

function runInOrder<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(work);
  lastOperation = result.catch(() => undefined);
  return result;
}

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function removeCache(): Promise<void> {
  const keys = await keysUnder(CACHE_PREFIX);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Removes every record of the kind `cache`, whoever it belongs to. */
export function clearCache(): Promise<void> {
  return runInOrder(removeCache);
}

/** The cache can be fetched again, so it is the first thing to delete when storage is full. */
export async function retryAfterClearingCache(
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch {
    await removeCache();
    await write();
  }
}

export function deviceRecords<Value>(
  kind: string,
  schema: z.ZodType<Value>,
): DeviceRecords<Value> {
  const envelope = z.object({ format: z.literal(FORMAT), value: schema });
  const prefixOf = ({ server, user }: Owner) =>
    `frontline:${kind}:${server}:${user.id}:`;

  return {
    load: (owner) =>
      runInOrder(async () => {
        const prefix = prefixOf(owner);
        const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
        const records: Record<string, Value> = {};
        for (const [key, text] of pairs) {
          const stored = parseJson(envelope, text);
          if (stored) records[key.slice(prefix.length)] = stored.value;
        }
        return records;
      }),

    write: (owner, id, value) =>
      runInOrder(() => {
        const key = prefixOf(owner) + id;
        if (value === undefined) return AsyncStorage.removeItem(key);
        const put = () =>
          AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, value }));
        return key.startsWith(CACHE_PREFIX)
          ? put()
          : retryAfterClearingCache(put);
      }),

    watch(owner, listener, signal) {
      const prefix = prefixOf(owner);
      onStoredElsewhere((key, text) => {
        if (!key.startsWith(prefix)) return;
        listener(key.slice(prefix.length), parseJson(envelope, text)?.value);
      }, signal);
    },
  };
}
