import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { checkedKey, isKey, type Storage } from './storage.ts';

/** Files in a folder of this machine. */
export function diskStorage(root: string): Storage {
  const pathOf = (key: string): string => join(root, checkedKey(key));

  return {
    async put(key, source) {
      const path = pathOf(key);
      const folder = dirname(path);
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      // Written beside its place, so that the rename is atomic on any mount.
      const partial = `${path}.${randomUUID()}.partial`;
      try {
        await pipeline(
          typeof source === 'string' ? createReadStream(source) : source,
          createWriteStream(partial, { flush: true, mode: 0o600 }),
        );
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolders(folder, created ? dirname(created) : folder);
    },

    async read(key, range) {
      const file = await open(pathOf(key)).catch(ignoreMissing);
      if (!file) return undefined;
      const length = range
        ? range.end - range.start + 1
        : (await file.stat()).size;
      return { body: file.createReadStream(range), length };
    },

    async size(key) {
      return (await stat(pathOf(key)).catch(ignoreMissing))?.size;
    },

    async delete(key) {
      await rm(pathOf(key), { force: true });
    },

    async *list() {
      const entries = await opendir(root, { recursive: true }).catch(
        ignoreMissing,
      );
      for await (const entry of entries ?? []) {
        if (!entry.isFile()) continue;
        const path = join(entry.parentPath, entry.name);
        const key = relative(root, path).replaceAll(sep, '/');
        const facts = await stat(path).catch(ignoreMissing);
        if (facts && isKey(key)) {
          yield { key, size: facts.size, modifiedAt: facts.mtime };
        }
      }
    },
  };
}

/** A new name survives a power cut only once the folder that holds it is synced. */
async function syncFolders(
  innermost: string,
  outermost: string,
): Promise<void> {
  // Windows cannot sync a folder, and journals a rename by itself.
  if (process.platform === 'win32') return;
  const folder = await open(innermost);
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
  if (relative(outermost, innermost) !== '') {
    await syncFolders(dirname(innermost), outermost);
  }
}

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}
