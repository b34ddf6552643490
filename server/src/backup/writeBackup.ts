import type { Writable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sql } from 'kysely';
import {
  countMissing,
  namedKeys,
  type FileCount,
} from '../features/media/compareFiles.ts';
import type { Db } from '../platform/database/index.ts';
import type { Storage } from '../platform/storage/index.ts';
import {
  MANIFEST,
  SEQUENCES,
  textEntry,
  writeArchive,
  type Entry,
} from './archive.ts';
import {
  listMigrations,
  listSequences,
  listTables,
  requireMigrations,
} from './catalog.ts';
import { writeManifest } from './manifest.ts';
import { openSpool, type Spool } from './spool.ts';

const ROWS_PER_PART = 1000;

async function dumpTables(snapshot: Db, spool: Spool): Promise<void> {
  // Fails loudly if row-level security would hide any row from this user.
  await sql`set local row_security = off`.execute(snapshot);
  for (const table of await listTables(snapshot)) {
    await sql`declare dump no scroll cursor for
      select row_to_json(t.*)::text as json from ${sql.id(table.name)} t`.execute(
      snapshot,
    );
    for (let part = 1; ; part++) {
      const { rows } = await sql<{
        json: string;
      }>`fetch ${sql.lit(ROWS_PER_PART)} from dump`.execute(snapshot);
      if (rows.length === 0) break;
      const array = `[${rows.map(({ json }) => json).join(',\n')}]`;
      await spool.add(
        `tables/${table.name}/${part}.json.gz`,
        await promisify(gzip)(array, { level: 1 }),
      );
    }
    await sql`close dump`.execute(snapshot);
  }
}

/**
 * Every table as of one moment. Returns the files that their rows name. The dump goes to disk
 * first: the embedded database serves nobody else meanwhile, so it must not wait for a slow reader.
 */
async function* databaseEntries(
  db: Db,
  migrations: string[],
): AsyncGenerator<Entry, Set<string>> {
  const spool = await openSpool();
  try {
    const { named, sequences } = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async (snapshot) => {
        if ((await listMigrations(snapshot)).length !== migrations.length) {
          throw new Error(
            'The database was upgraded during the backup. Run it again.',
          );
        }
        await dumpTables(snapshot, spool);
        return {
          named: await namedKeys(snapshot),
          sequences: await listSequences(snapshot),
        };
      });
    yield* spool.entries();
    yield textEntry(SEQUENCES, JSON.stringify(sequences));
    return named;
  } finally {
    await spool.close();
  }
}

/**
 * Streams one archive of the database and the media. The server may be at work meanwhile.
 * `onCounted` hears how many files the archive lacks, before `output` is ended.
 */
export async function writeBackup(
  db: Db,
  storage: Storage,
  output: Writable,
  onCounted: (count: FileCount) => void,
): Promise<void> {
  const copied = new Set<string>();
  async function* newMedia(): AsyncGenerator<Entry> {
    for await (const { key } of storage.list()) {
      if (copied.has(key) || key.endsWith('.partial')) continue;
      const file = await storage.read(key);
      if (!file) continue;
      copied.add(key);
      yield { name: `media/${key}`, size: file.length, body: file.body };
    }
  }

  async function* entries(): AsyncGenerator<Entry> {
    const migrations = await requireMigrations(db);
    yield textEntry(MANIFEST, writeManifest(migrations));
    // A stored file never changes. The first pass keeps those that are deleted
    // after the dump, and the second those that arrived before it.
    yield* newMedia();
    const named = yield* databaseEntries(db, migrations);
    yield* newMedia();
    onCounted(await countMissing(db, named, copied));
  }

  await writeArchive(entries(), output);
}
