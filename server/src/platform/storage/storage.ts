import type { Readable } from 'node:stream';

/** Both ends are included, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  size: number;
  modifiedAt: Date;
}

/** Where photos and videos are kept. A key is a relative path such as `ab/cd.jpg`. */
export interface Storage {
  /** Stores a stream, or the file at a path. It is whole and durable on return, or else absent. */
  put(key: string, source: Readable | string): Promise<void>;
  /** The bytes and their number, or undefined when there is no such file. */
  read(
    key: string,
    range?: ByteRange,
  ): Promise<{ body: Readable; length: number } | undefined>;
  /** The size in bytes, or undefined when there is no such file. */
  size(key: string): Promise<number | undefined>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
  list(): AsyncIterable<StoredFile>;
}

/** Names the installation that owns the store. It is no key, so no listing, sweep or backup sees it. */
export const OWNER_KEY = '.owner';

export function isKey(name: string): boolean {
  return /^\w[\w.-]*(\/\w[\w.-]*)*$/.test(name);
}

/** Keys also come from backup archives, so none may lead out of the store. */
export function checkedKey(key: string): string {
  if (!isKey(key) && key !== OWNER_KEY) {
    throw new Error(`${JSON.stringify(key)} is not a name for a stored file.`);
  }
  return key;
}
