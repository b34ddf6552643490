import { json } from 'node:stream/consumers';
import { isIntact, MANIFEST, readArchive, type OnProgress } from './archive.ts';
import { readManifest } from './manifest.ts';

export interface CheckedBackup {
  path: string;
  migrations: Record<string, string>;
  hasFiles: boolean;
}

async function manifestOf(path: string): Promise<unknown> {
  for await (const { name, body } of readArchive(path)) {
    return name === MANIFEST ? await json(body) : undefined;
  }
}

/** Reads a backup through and refuses one that cannot be restored, before anything is changed. */
export async function checkBackup(
  path: string,
  onProgress: OnProgress,
): Promise<CheckedBackup> {
  const migrations = readManifest(
    await manifestOf(path).catch(() => undefined),
  );
  if (!migrations) throw new Error(`${path} is not a Frontline Ideas backup.`);
  let hasFiles = false;
  const entries = readArchive(path, (bytes, name) => {
    hasFiles ||= name.startsWith('media/');
    onProgress(bytes, name);
  });
  if (!(await isIntact(entries).catch(() => false))) {
    throw new Error(`${path} is damaged or cut short; nothing was changed.`);
  }
  return { path, migrations, hasFiles };
}
