import type pg from 'pg';

/** PostgreSQL ends a statement that runs, or waits for a lock, this long. */
const STATEMENT_MS = 15_000;
/** Not even that refusal has come, so the connection is dead and is closed. */
const ANSWER_MS = 20_000;
/** PostgreSQL's end of a dead connection must let go of its locks too. */
const IDLE_TRANSACTION_MS = 30_000;

// Not start-up parameters, which a pooler refuses.
const SET_DEADLINES = `set statement_timeout = ${STATEMENT_MS};
  set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS}`;

/** Gives every later query on the pool a deadline, those of libraries included. */
export function startDeadlines(pool: pg.Pool): void {
  const limited = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => {
    if (limited.has(client)) return;
    limited.add(client);
    // Where pg keeps its `query_timeout` option, which it reads for each query.
    const { connectionParameters } = client as unknown as {
      connectionParameters: pg.ClientConfig;
    };
    connectionParameters.query_timeout = ANSWER_MS;
    // Only a broken connection fails this, and the query behind it reports that.
    client.query(SET_DEADLINES).catch(() => undefined);
  });
}

const DEADLINE_CODES = ['57014', '25P03'];

/** Gives each kind of missed deadline the code of a network timeout, which callers take for an outage. */
export function rethrowAsTimeout(error: NodeJS.ErrnoException): never {
  const isLate =
    DEADLINE_CODES.includes(error.code ?? '') ||
    error.message === 'Query read timeout';
  throw isLate ? Object.assign(error, { code: 'ETIMEDOUT' }) : error;
}
