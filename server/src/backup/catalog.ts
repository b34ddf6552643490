import { sql } from 'kysely';
import type { Db } from '../platform/database/index.ts';

// Backups ask the database what it holds, so a new table is covered without anyone remembering to.

export interface Table {
  name: string;
  /** Those that can be written: generated columns are left out. */
  columns: string[];
}

export interface Sequence {
  name: string;
  value: string;
}

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select tablename::text as name,
      (select json_agg(attname order by attnum) from pg_attribute
        where attrelid = quote_ident(tablename)::regclass
          and attnum > 0 and not attisdropped and attgenerated = '') as columns
    from pg_tables
    where schemaname = current_schema() and tablename not like 'kysely_migration%'
    order by tablename`.execute(db);
  return rows;
}

export async function listSequences(db: Db): Promise<Sequence[]> {
  const { rows } = await sql<Sequence>`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}

export async function listForeignKeys(
  db: Db,
): Promise<{ drop: string; add: string }[]> {
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    db,
  );
  return rows;
}

export async function listMigrations(db: Db): Promise<string[]> {
  const history =
    await sql`select where to_regclass('kysely_migration') is not null`.execute(
      db,
    );
  if (history.rows.length === 0) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Refuses a database that no server has started on. */
export async function requireMigrations(db: Db): Promise<string[]> {
  const migrations = await listMigrations(db);
  if (migrations.length === 0)
    throw new Error('This database holds no Frontline Ideas data.');
  return migrations;
}
