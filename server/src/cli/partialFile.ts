import { rmSync } from 'node:fs';
import { open, readdir, rename, rm, type FileHandle } from 'node:fs/promises';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

const SUFFIX = '.frontline-partial';

/** False too on a file system that has no locks. */
function lock({ fd }: FileHandle): boolean {
  try {
    return tryLock(fd);
  } catch {
    return false;
  }
}

/** A writer holds a lock on its file, which the system releases when the writer is killed. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    if (!name.endsWith(SUFFIX)) continue;
    const file = await open(join(folder, name), 'r+').catch(() => undefined);
    if (file && lock(file)) await rm(join(folder, name), { force: true });
    await file?.close();
  }
}

/** The file gets its name only when `write` succeeds. A failure or a signal leaves nothing. */
export async function writeWhole<Result>(
  path: string,
  write: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  await removeAbandoned(dirname(path));
  const partial = `${path}.${process.pid}${SUFFIX}`;
  process.on('exit', () => rmSync(partial, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
    process.on(signal, () => process.exit(128 + constants.signals[signal]));

  const file = await open(partial, 'wx', 0o600);
  lock(file);
  const result = await write(file);
  await rename(partial, path);
  return result;
}
