import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import type { Storage } from '../../platform/storage/index.ts';
import { KEY_COLUMNS } from './queries.ts';

export interface FileCount {
  /** How many files the rows name. */
  named: number;
  missing: number;
}

/** The files that rows name: one organization's, or with the owner's rights everyone's. */
export async function namedKeys(db: Db): Promise<Set<string>> {
  // A backup also reads a database that has not been upgraded yet.
  const { rows } = await sql<{ name: string }>`
    select attname::text as name from pg_attribute where attrelid = 'media'::regclass`.execute(
    db,
  );
  const columns = KEY_COLUMNS.filter((column) =>
    rows.some(({ name }) => name === column),
  );
  const media = await db.selectFrom('media').select(columns).execute();
  const people = await db.selectFrom('users').select('avatarKey').execute();
  return new Set(
    [...media, ...people]
      .flatMap((row) => Object.values(row))
      .filter((key) => key !== null),
  );
}

/** `named` was read before `found`. A file that someone removed between the two is not missing. */
export async function countMissing(
  system: Db,
  named: Set<string>,
  found: Set<string>,
): Promise<FileCount> {
  const absent = [...named].filter((key) => !found.has(key));
  const stillNamed = absent.length > 0 ? await namedKeys(system) : named;
  return {
    named: named.size,
    missing: absent.filter((key) => stillNamed.has(key)).length,
  };
}

export async function compareFiles(
  system: Db,
  storage: Storage,
): Promise<FileCount> {
  const named = await namedKeys(system);
  const found = new Set<string>();
  for await (const { key } of storage.list()) found.add(key);
  return countMissing(system, named, found);
}
