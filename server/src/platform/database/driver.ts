import {
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables/index.ts';

export type Db = Kysely<Tables>;

const MAX_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function statementName(text: string): string | undefined {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

class Connection implements DatabaseConnection {
  readonly client: pg.PoolClient;

  constructor(client: pg.PoolClient) {
    this.client = client;
  }

  async executeQuery<Row>({
    sql: text,
    parameters,
  }: CompiledQuery): Promise<QueryResult<Row>> {
    const name = parameters.length > 0 ? statementName(text) : undefined;
    const { rows = [], rowCount } = await this.client.query({
      name,
      text,
      values: parameters as unknown[],
    });
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error(
      'Page through a table, or declare a cursor, to read it in parts',
    );
  }
}

/** The organization that each connection is fenced to; null where it has the owner's rights. */
const fences = new WeakMap<pg.PoolClient, string | null>();

const SET_FENCE = `select set_config('role', $1, false), set_config('frontline.org_id', $2, false),
  set_config('timezone', 'UTC', false), set_config('datestyle', 'ISO', false), set_config('jit', 'off', false)`;

/**
 * Fences a connection as it leaves the pool, and only when it last served someone else.
 * A read then costs one round trip where a fence inside a transaction would cost four.
 */
export async function connectAs(
  pool: pg.Pool,
  orgId: string | null,
): Promise<pg.PoolClient> {
  const client = await pool.connect();
  if (fences.get(client) === orgId) return client;
  try {
    await client.query(SET_FENCE, [
      orgId ? 'frontline_tenant' : 'none',
      orgId ?? '',
    ]);
  } catch (error) {
    client.release(true);
    throw error;
  }
  fences.set(client, orgId);
  return client;
}

function createDriver(pool: pg.Pool, orgId: string | null): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    acquireConnection: async () => new Connection(await connectAs(pool, orgId)),
    async beginTransaction(
      { client }: Connection,
      { isolationLevel, accessMode }: TransactionSettings,
    ) {
      const begun = client.query(
        `begin ${isolationLevel ? `isolation level ${isolationLevel}` : ''} ${accessMode ?? ''}`,
      );
      // In a pipeline the first statement follows without waiting. Only a broken
      // connection fails a `begin`, and that statement reports it.
      if (client.pipeline) begun.catch(() => undefined);
      else await begun;
    },
    async commitTransaction({ client }: Connection) {
      const { command } = await client.query('commit');
      // After a failed statement whose error was caught, PostgreSQL answers `commit` by rolling back.
      if (command !== 'COMMIT')
        throw new Error('The transaction was rolled back');
    },
    async rollbackTransaction({ client }: Connection) {
      await client.query('rollback');
    },
    releaseConnection({ client }: Connection) {
      client.release();
      return Promise.resolve();
    },
  };
}

/** A view of the database as one organization, or with `null` as its owner. */
export function createDb(pool: pg.Pool, orgId: string | null): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => createDriver(pool, orgId),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
}
