import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { askRunningServer, receiveBackup } from '../backup/backupListener.ts';
import { writeBackup } from '../backup/writeBackup.ts';
import type { FileCount } from '../features/media/compareFiles.ts';
import { openStorage } from '../platform/storage/index.ts';
import type { Place } from '../platform/storage/installation.ts';
import { writeWhole } from './partialFile.ts';
import { megabytes, withProgress } from './progress.ts';
import { existingPlace, withDatabase } from './siteData.ts';

/** Apart from 1, which means that there is no archive. */
const INCOMPLETE = 2;

async function streamBackup(
  place: Place,
  output: Writable,
): Promise<FileCount | undefined> {
  const archive = place.databaseUrl
    ? undefined
    : await askRunningServer(place.dataDir);
  if (archive) return receiveBackup(archive, output);
  let files: FileCount | undefined;
  await withDatabase(place, (system) =>
    writeBackup(system, openStorage(place), output, (count) => (files = count)),
  );
  return files;
}

export async function backup(
  file: string | undefined,
  options: { data: string },
): Promise<void> {
  const stamp = new Date().toISOString().replaceAll(/:|\.\d+/g, '');
  const path = resolve(file ?? `frontline-${stamp}.tar`);
  if (existsSync(path))
    throw new Error(`${path} exists already. Choose another name.`);
  const place = existingPlace(options.data);

  const files = await writeWhole(path, (partial) => {
    const output = partial.createWriteStream({ flush: true });
    return withProgress(
      () => `Backing up: ${megabytes(output.bytesWritten)}`,
      () => streamBackup(place, output),
    );
  });
  console.log(`Wrote ${path} (${megabytes((await stat(path)).size)})`);
  if (files?.missing) {
    console.error(
      `The backup is incomplete: ${files.missing} of ${files.named} files are missing. Check --data, the S3_ settings, and that the media folder is mounted. The archive holds everything else, and can be restored.`,
    );
    process.exitCode = INCOMPLETE;
  }
}
