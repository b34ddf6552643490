import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Config } from '../config.ts';
import { columnTypes } from './columnTypes.ts';
import { connectAs, createDb, type Db } from './driver.ts';
import type { Embedded } from './embedded.ts';

export type { Db } from './driver.ts';

export interface Database {
  /** Sees every organization. Only for sign-in, the operator, jobs and backups. */
  system: Db;
  forOrganization(orgId: string): Db;
  /** A connection with the owner's rights, for libraries that send their own SQL. Release it. */
  connect(): Promise<pg.PoolClient>;
  isEmbedded: boolean;
  close(): Promise<void>;
}

type DatabaseConfig = Pick<Config, 'databaseUrl' | 'dataDir' | 'demo'>;

async function openEmbedded({
  demo,
  dataDir,
}: DatabaseConfig): Promise<Embedded> {
  const { openInMemory, openOnDisk } = await import('./embedded.ts');
  return demo ? openInMemory() : openOnDisk(dataDir);
}

export async function openDatabase(config: DatabaseConfig): Promise<Database> {
  const embedded =
    config.demo || !config.databaseUrl ? await openEmbedded(config) : undefined;
  const pool = new pg.Pool({
    types: columnTypes,
    // Under the app's 15 s, so that it hears "try again" from us.
    connectionTimeoutMillis: 10_000,
    ...(embedded?.poolConfig ?? {
      connectionString: config.databaseUrl,
      max: 10,
      pipeline: true,
      keepAlive: true,
    }),
  });
  // A lost connection fails the query that was using it, and the pool replaces it.
  // Unheard, the same error would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    (await connectAs(pool, null)).release();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the database at DATABASE_URL: ${message || code}`,
      { cause: error },
    );
  }

  const views = new LRUCache<string, Db>({
    max: 1000,
    memoMethod: (orgId) => createDb(pool, orgId),
  });
  return {
    system: createDb(pool, null),
    forOrganization: (orgId) => views.memo(orgId),
    connect: () => connectAs(pool, null),
    isEmbedded: embedded !== undefined,
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}
