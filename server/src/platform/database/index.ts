import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Config } from '../config.ts';
import { columnTypes } from './columnTypes.ts';
import { startDeadlines } from './deadlines.ts';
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
  /** True while the embedded database waits for room on the disk. */
  isStopped(): boolean;
  /**
   * From now on a query to PostgreSQL has a deadline. Migrations, rebuilds and commands run
   * before this, or without it. The embedded database can neither be cut off nor interrupted.
   */
  startDeadlines(): void;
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
      // Finds a dead peer under work that has no deadline. The system's own delay is two hours.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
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
    isStopped: () => embedded?.isStopped() ?? false,
    startDeadlines() {
      if (!embedded) startDeadlines(pool);
    },
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}
