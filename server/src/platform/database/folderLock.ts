import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Takes a lock that the system releases when this process dies. Returns its release. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a');
  if (!tryLock(file)) {
    closeSync(file);
    throw new Error(
      `Another Frontline Ideas server is using ${folder}. Stop it, or choose another folder with --data.`,
    );
  }
  return () => closeSync(file);
}
