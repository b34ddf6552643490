import { lstat, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import type { Db } from '../database/index.ts';

export type Place = Pick<Config, 'dataDir' | 'databaseUrl' | 's3'>;

/** One database, with all the instances that use it. */
export interface Installation {
  /** Made of what no backup carries, so a restored or copied database has another. */
  name: string;
  /** Its rows came from a backup, so the site that wrote them may still be running. */
  isRestored: boolean;
  /** It was copied by other means, such as `pg_dump` or `cp`, or seems so. */
  isCopied: boolean;
  /** The store is a plain folder beside the embedded database, and is copied or moved with it. */
  holdsStore: boolean;
}

async function hasPlainMediaFolder(dataDir: string): Promise<boolean> {
  const media = await lstat(join(dataDir, 'media')).catch(() => undefined);
  return (
    !media || (media.isDirectory() && media.dev === (await stat(dataDir)).dev)
  );
}

/**
 * The migrator makes its own table first. A later transaction then makes ours and records that.
 * A dump is loaded in one transaction, or in one for each statement, and a template's copy is
 * younger than its tables.
 */
async function isCopiedPostgres(system: Db): Promise<boolean> {
  const { rows } = await sql`
    select from pg_type ours, pg_type migrators, kysely_migration, pg_database
    where ours.oid = 'organizations'::regtype and migrators.oid = 'kysely_migration'::regtype
      and ours.xmin = kysely_migration.xmin and not ours.xmin = migrators.xmin
      and datname = current_database() and pg_database.oid < ours.oid`.execute(
    system,
  );
  return rows.length === 0;
}

/** An embedded database's files are made before its first migration, and a copy's after it. */
async function isCopiedFolder(
  dataDir: string,
  madeAt: string,
): Promise<boolean> {
  const file = await stat(join(dataDir, 'database', 'PG_VERSION')).catch(
    () => undefined,
  );
  return file !== undefined && file.birthtimeMs > Date.parse(madeAt);
}

export async function identifyInstallation(
  system: Db,
  { dataDir, databaseUrl, s3 }: Place,
): Promise<Installation> {
  // PostgreSQL keeps these ids through a failover and pg_upgrade. A copy gets others.
  const { rows } = await sql<{
    madeAt: string;
    ids: string;
    isRestored: boolean;
  }>`
    select made as "madeAt",
      (select oid from pg_database where datname = current_database()) || '/' || 'kysely_migration'::regclass::oid as ids,
      exists (select from organizations where "createdAt" < made::timestamptz) as "isRestored"
    from (select min("timestamp") as made from kysely_migration) first`.execute(
    system,
  );
  const { madeAt, ids, isRestored } = rows[0]!;
  const holdsStore =
    !databaseUrl && !s3 && (await hasPlainMediaFolder(dataDir));
  const database = databaseUrl
    ? `PostgreSQL database ${ids}`
    : `embedded database ${holdsStore ? 'beside it' : `in ${await realpath(dataDir)}`}`;
  const isCopied = await (databaseUrl
    ? isCopiedPostgres(system)
    : isCopiedFolder(dataDir, madeAt));
  return {
    name: `the ${database}, made at ${madeAt}`,
    isRestored,
    isCopied,
    holdsStore,
  };
}
