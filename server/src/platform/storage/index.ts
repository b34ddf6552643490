import { join } from 'node:path';
import type { Config } from '../config.ts';
import { diskStorage } from './disk.ts';
import type { Storage } from './storage.ts';

export type { ByteRange, Storage } from './storage.ts';

/** The configured S3-compatible store, or else the data folder's `media`. */
export function openStorage(config: Pick<Config, 'dataDir' | 's3'>): Storage {
  const { s3, dataDir } = config;
  if (!s3) return diskStorage(join(dataDir, 'media'));

  // The S3 client is slow to load, and most sites never use it.
  const store = import('./s3.ts').then(({ s3Storage }) => s3Storage(s3));
  return {
    put: async (key, source) => (await store).put(key, source),
    read: async (key, range) => (await store).read(key, range),
    size: async (key) => (await store).size(key),
    delete: async (key) => (await store).delete(key),
    async *list() {
      yield* (await store).list();
    },
  };
}
