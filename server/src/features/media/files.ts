import { Readable } from 'node:stream';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';

/** Stores bytes, or the file at a path, and gives its new key. */
export type Keep = (
  content: Buffer | string,
  extension: string,
) => Promise<string>;

/** A 503, which the app retries, for a store that is down or a disk that is full. */
export function storageFailure(cause: unknown): HttpError {
  const isFull = /ENOSPC|EDQUOT|No space left/.test(String(cause));
  return Object.assign(
    refusal(
      isFull ? 'storage_unavailable.full' : 'storage_unavailable.unreachable',
    ),
    {
      cause,
    },
  );
}

/** Deletes files that nothing refers to any more. One that cannot be deleted now is left to the sweep. */
export async function discardFiles(
  { storage, log }: Services,
  keys: (string | null)[],
): Promise<void> {
  await Promise.all(
    keys
      .filter((key) => key !== null)
      .map((key) =>
        storage.delete(key).catch((error: unknown) => {
          log.warn({ err: error }, 'A file could not be deleted yet');
        }),
      ),
  );
}

/**
 * Lets `work` store files and then record them. If it is refused, or calls
 * `discard`, the files go again. A key is never used twice, so a file never changes.
 */
export async function withNewFiles<Result>(
  { services, orgId }: Scope,
  work: (keep: Keep, discard: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const keys: string[] = [];
  const discard = (): Promise<void> => discardFiles(services, keys);
  const keep: Keep = async (content, extension) => {
    const key = `${orgId}/${crypto.randomUUID()}.${extension}`;
    await services.storage
      .put(
        key,
        typeof content === 'string' ? content : Readable.from([content]),
      )
      .catch((error: unknown) => {
        throw storageFailure(error);
      });
    keys.push(key);
    return key;
  };
  try {
    return await work(keep, discard);
  } catch (error) {
    // After any other failure the write may have committed, so only the sweep can tell.
    if (error instanceof HttpError) await discard();
    throw error;
  }
}
