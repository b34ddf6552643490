import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { idSchema } from '@frontline/core';
import type { Db } from '../database/index.ts';
import { openStorage } from './index.ts';
import { identifyInstallation, type Place } from './installation.ts';
import { OWNER_KEY, type Storage } from './storage.ts';

/**
 * A store as one installation sees it. Any installation may read and add files, since a key is
 * never used twice. Only the owner's rows say which are needed, so anyone else's `delete` does nothing.
 */
export interface Store extends Storage {
  /** The installation that the store names, if any. */
  owner(): Promise<string | undefined>;
  /** Claims a store that has no owner, if it can be nobody else's. */
  isOurs(): Promise<boolean>;
  takeOver(): Promise<void>;
}

/** The organizations that have files in the store. */
export async function organizationsIn(storage: Storage): Promise<string[]> {
  const folders = new Set<string>();
  for await (const { key } of storage.list()) folders.add(key.split('/')[0]!);
  return [...folders].filter((name) => idSchema.safeParse(name).success);
}

export async function openStore(system: Db, place: Place): Promise<Store> {
  const storage = openStorage(place);
  const { name, isRestored, isCopied, holdsStore } = await identifyInstallation(
    system,
    place,
  );

  // Read each time, so that a server which is still running obeys a take-over at once.
  async function owner(): Promise<string | undefined> {
    const file = await storage.read(OWNER_KEY);
    return file && (await text(file.body)).trim();
  }

  const takeOver = (): Promise<void> =>
    storage.put(OWNER_KEY, Readable.from([Buffer.from(`${name}\n`)]));

  /** Release 1.0.0 named no owner, so a store without one may well be in use. */
  async function mayClaim(): Promise<boolean> {
    if (holdsStore) return true;
    if (isRestored) return false;
    const stored = await organizationsIn(storage);
    if (stored.length === 0) return true;
    if (isCopied) return false;
    const ours = await system
      .selectFrom('organizations')
      .select('id')
      .execute();
    return ours.some(({ id }) => stored.includes(id));
  }

  async function isOurs(): Promise<boolean> {
    const named = await owner();
    if (named !== undefined) return named === name;
    if (!(await mayClaim())) return false;
    await takeOver();
    return true;
  }

  let isFirstUpload = true;
  return {
    ...storage,
    owner,
    isOurs,
    takeOver,
    async put(key, source) {
      // The start may not have reached the store, and an empty one is claimed before it is filled.
      if (isFirstUpload) await isOurs();
      isFirstUpload = false;
      await storage.put(key, source);
    },
    async delete(key) {
      if (await isOurs()) await storage.delete(key);
    },
  };
}
