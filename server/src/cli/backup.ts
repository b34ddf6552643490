import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { askRunningServer } from '../backup/backupDoor.ts';
import { checkBackup, restoreBackup } from '../backup/restoreBackup.ts';
import { writeBackup } from '../backup/writeBackup.ts';
import { openDatabase, type Db } from '../platform/database/index.ts';
import { openStorage, type Storage } from '../platform/storage/index.ts';
import { prepareDataFolder } from './dataFolder.ts';
import { readSettings, type Settings } from './settings.ts';

const PROGRESS_EVERY_MS = 2000;

const megabytes = (bytes: number): string =>
  `${(bytes / 2 ** 20).toFixed(1)} MB`;

async function withProgress<Result>(
  describe: () => string,
  work: () => Promise<Result>,
): Promise<Result> {
  const show = () => console.error(describe());
  show();
  const timer = setInterval(show, PROGRESS_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}

async function withData(
  settings: Settings,
  dataDir: string,
  work: (db: Db, storage: Storage) => Promise<void>,
): Promise<void> {
  const database = await openDatabase({ ...settings, dataDir, demo: false });
  try {
    await work(database.system, openStorage({ ...settings, dataDir }));
  } finally {
    await database.close();
  }
}

async function streamBackup(dataDir: string, output: Writable): Promise<void> {
  const settings = readSettings(process.env);
  // The folder holds the database or the media. A mistyped one must not give half a backup.
  const needed = settings.databaseUrl
    ? !settings.s3 && dataDir
    : join(dataDir, 'database');
  if (needed && !existsSync(needed)) {
    throw new Error(
      `There is no data in ${dataDir}. Give the server's own --data and settings.`,
    );
  }
  const archive = settings.databaseUrl
    ? undefined
    : await askRunningServer(dataDir);
  if (!archive) {
    return withData(settings, dataDir, (db, storage) =>
      writeBackup(db, storage, output),
    );
  }
  await pipeline(archive, output).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET') throw error;
    throw new Error('The server broke off the backup. Its log says why.');
  });
}

export async function backup(
  file: string | undefined,
  options: { data: string },
): Promise<void> {
  const stamp = new Date().toISOString().replaceAll(/:|\.\d+/g, '');
  const path = resolve(file ?? `frontline-${stamp}.tar`);
  if (existsSync(path))
    throw new Error(`${path} exists already. Choose another name.`);

  // It gets its name only when it is whole.
  const partial = `${path}.${process.pid}.partial`;
  const output = createWriteStream(partial, { mode: 0o600, flush: true });
  await once(output, 'open');
  try {
    await withProgress(
      () => `Backing up: ${megabytes(output.bytesWritten)}`,
      () => streamBackup(resolve(options.data), output),
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  console.log(`Wrote ${path} (${megabytes(output.bytesWritten)})`);
}

export async function restore(
  file: string,
  options: { data: string },
): Promise<void> {
  const settings = readSettings(process.env);
  const { size } = await stat(file);
  function pass<Result>(
    title: string,
    work: (onProgress: (bytes: number) => void) => Promise<Result>,
  ) {
    let done = 0;
    return withProgress(
      () => `${title}: ${megabytes(done)} of ${megabytes(size)}`,
      () => work((bytes) => (done += bytes)),
    );
  }

  const checked = await pass('Checking', (onProgress) =>
    checkBackup(file, onProgress),
  );
  const dataDir = await prepareDataFolder(options.data);
  await withData(settings, dataDir, (db, storage) =>
    pass('Restoring', (onProgress) =>
      restoreBackup(checked, db, storage, onProgress),
    ),
  );
  console.log(
    `Restored ${file} into ${settings.databaseUrl ? 'PostgreSQL' : dataDir}`,
  );
}
