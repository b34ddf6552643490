import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openDatabase, type Db } from '../platform/database/index.ts';
import type { Place } from '../platform/storage/installation.ts';
import { readSettings } from './settings.ts';

/** Where a site that exists keeps its data. A mistyped folder must not become a new, empty site. */
export function existingPlace(data: string): Place {
  const { databaseUrl, s3 } = readSettings(process.env);
  const dataDir = resolve(data);
  // A missing `media` is left to the count of files, so that the tables can still be saved.
  if (!databaseUrl && !existsSync(join(dataDir, 'database'))) {
    throw new Error(
      `There is no data in ${dataDir}. Give the server's own --data and settings.`,
    );
  }
  return { dataDir, databaseUrl, s3 };
}

export async function withDatabase<Result>(
  place: Place,
  work: (system: Db) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase({ ...place, demo: false });
  try {
    return await work(database.system);
  } finally {
    await database.close();
  }
}
