import { stat } from 'node:fs/promises';
import { checkBackup } from '../backup/checkBackup.ts';
import { restoreBackup } from '../backup/restoreBackup.ts';
import { checkStore } from '../features/media/checkStore.ts';
import { prepareDataFolder } from './dataFolder.ts';
import { megabytes, withProgress } from './progress.ts';
import { readSettings } from './settings.ts';
import { withDatabase } from './siteData.ts';

export async function restore(
  file: string,
  options: { data: string; takeOver?: boolean },
): Promise<void> {
  const { databaseUrl, s3 } = readSettings(process.env);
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
  const place = { dataDir, databaseUrl, s3 };
  const problems = await withDatabase(place, async (system) => {
    const store = await pass('Restoring', (onProgress) =>
      restoreBackup(checked, system, place, onProgress),
    );
    if (options.takeOver) await store.takeOver();
    return checkStore(system, store, place);
  });
  console.log(`Restored ${file} into ${databaseUrl ? 'PostgreSQL' : dataDir}`);
  for (const problem of problems) console.error(problem);
}
