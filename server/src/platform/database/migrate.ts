import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Db } from './driver.ts';

/** Applies what is missing, in one transaction and under a lock, so that instances may start together. */
export async function migrate(
  db: Db,
  statementsByName: Record<string, string>,
): Promise<void> {
  await refuseNewerData(db, Object.keys(statementsByName));
  const migrations = Object.entries(statementsByName).map(
    ([name, statements]): [string, Migration] => [
      name,
      {
        up: async (transaction) =>
          void (await sql.raw(statements).execute(transaction)),
      },
    ],
  );
  const provider = {
    getMigrations: () => Promise.resolve(Object.fromEntries(migrations)),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error)
    throw new Error(`The database could not be set up: ${error.message}`, {
      cause: error,
    });
}

async function refuseNewerData(db: Db, known: string[]): Promise<void> {
  const history =
    await sql`select from pg_tables where tablename = 'kysely_migration' and schemaname = current_schema()`.execute(
      db,
    );
  if (history.rows.length === 0) return;
  const unknown =
    await sql`select from kysely_migration where name <> all(${known})`.execute(
      db,
    );
  if (unknown.rows.length > 0) {
    throw new Error(
      'This database was written by a newer release of Frontline Ideas. Upgrade to open it; nothing was changed.',
    );
  }
}
