import { Readable } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { MIGRATIONS } from '../migrations/index.ts';
import type { Db } from '../platform/database/index.ts';
import { migrate } from '../platform/database/migrate.ts';
import { openStorage, type Storage } from '../platform/storage/index.ts';
import type { Place } from '../platform/storage/installation.ts';
import {
  openStore,
  organizationsIn,
  type Store,
} from '../platform/storage/ownership.ts';
import {
  readArchive,
  SEQUENCES,
  type Entry,
  type OnProgress,
} from './archive.ts';
import {
  listForeignKeys,
  listMigrations,
  listTables,
  type Sequence,
  type Table,
} from './catalog.ts';
import type { CheckedBackup } from './checkBackup.ts';

/** A server fills these tables merely by starting, so they are no sign of anyone's data. */
const MADE_AT_START = ['server_secrets', 'derived_version'];

async function refuseUnlessEmpty(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0 && !MADE_AT_START.includes(name)) {
      throw new Error(
        'This database already holds data. Restore into an empty folder or database; nothing was changed.',
      );
    }
  }
}

async function insertRows(
  db: Db,
  { name, columns }: Table,
  body: Entry['body'],
): Promise<void> {
  const rows = gunzipSync(await buffer(body)).toString();
  const list = sql.join(columns.map((column) => sql.id(column)));
  await sql`insert into ${sql.id(name)} (${list}) overriding system value
    select ${list} from json_populate_recordset(null::${sql.id(name)}, ${rows}::text::json)`.execute(
    db,
  );
}

async function load(
  db: Db,
  storage: Storage,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  const tables = await listTables(db);
  const foreignKeys = await listForeignKeys(db);
  const setTriggers = async (state: 'enable' | 'disable') => {
    for (const { name } of tables) {
      await sql`alter table ${sql.id(name)} ${sql.raw(state)} trigger user`.execute(
        db,
      );
    }
  };

  // The rows already hold what triggers did, such as balances, and they come in no useful order.
  await setTriggers('disable');
  for (const { drop } of foreignKeys) await sql.raw(drop).execute(db);
  for (const { name } of tables) {
    if (MADE_AT_START.includes(name))
      await sql`delete from ${sql.id(name)}`.execute(db);
  }

  for await (const { name, body } of entries) {
    const table = tables.find((candidate) =>
      name.startsWith(`tables/${candidate.name}/`),
    );
    if (table) {
      await insertRows(db, table, body);
    } else if (name.startsWith('tables/')) {
      throw new Error(
        `The backup holds ${name}, a table that Frontline Ideas did not make.`,
      );
    } else if (name.startsWith('media/')) {
      await storage.put(name.slice('media/'.length), Readable.from(body));
    } else if (name === SEQUENCES) {
      for (const sequence of (await json(body)) as Sequence[]) {
        await sql`select setval(quote_ident(${sequence.name}), ${sequence.value}::bigint)`.execute(
          db,
        );
      }
    } else {
      await buffer(body);
    }
  }

  for (const { add } of foreignKeys) await sql.raw(add).execute(db);
  await setTriggers('enable');
}

/** A new store is the restored site's own. One that the backed-up site may still use is not. */
async function claimIfUnused(
  store: Store,
  { migrations, hasFiles }: CheckedBackup,
): Promise<void> {
  // Release 1.0.0 left no trace in its store before the first upload.
  const siteLeftTraces = hasFiles || '008-admin-log' in migrations;
  if (!siteLeftTraces || (await store.owner()) !== undefined) return;
  if ((await organizationsIn(store)).length === 0) await store.takeOver();
}

/** Loads a backup into an empty database, wholly or not at all, and upgrades it to this release. */
export async function restoreBackup(
  backup: CheckedBackup,
  db: Db,
  place: Place,
  onProgress: OnProgress,
): Promise<Store> {
  const { path, migrations } = backup;
  await refuseUnlessEmpty(db);
  if ((await listMigrations(db)).some((name) => !(name in migrations))) {
    throw new Error(
      'This backup is older than the tables here. Restore into a folder or database that no server has started on.',
    );
  }
  await migrate(db, migrations);
  // Before any file is added, so that an interrupted restore finds its own store again.
  await claimIfUnused(await openStore(db, place), backup);
  await db
    .transaction()
    .execute((transaction) =>
      load(transaction, openStorage(place), readArchive(path, onProgress)),
    );
  await migrate(db, MIGRATIONS);
  await sql`analyze`.execute(db);
  // Opened again, since only now do the rows show that this database was restored.
  return openStore(db, place);
}
