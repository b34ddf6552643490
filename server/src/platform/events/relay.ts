import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../database/index.ts';

const CHANNEL = 'frontline_events';
const MAX_PAYLOAD_BYTES = 7900;
const GATHER_MS = 20;
const RECONNECT_MS = 1000;
const HEARTBEAT_MS = 10_000;

export interface RelayListener {
  onMessage(message: string): void;
  /** Messages sent while it is disconnected are lost. */
  onConnectionChange(isConnected: boolean): void;
}

/**
 * Carries one-line messages between instances over LISTEN/NOTIFY. They are sent after the
 * commit, in batches: a NOTIFY inside each write would make all commits wait for one another.
 */
export class Relay {
  readonly #sender = crypto.randomUUID();
  readonly #url: string;
  readonly #db: Db;
  readonly #log: FastifyBaseLogger;
  readonly #listener: RelayListener;
  #client: pg.Client | undefined;
  #timer: NodeJS.Timeout | undefined;
  #waiting: string[] = [];
  #batch: Promise<void> | undefined;

  constructor(
    url: string,
    db: Db,
    log: FastifyBaseLogger,
    listener: RelayListener,
  ) {
    this.#url = url;
    this.#db = db;
    this.#log = log;
    this.#listener = listener;
  }

  async listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#url,
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    this.#client = client;
    const lost = (error: unknown): void => {
      if (this.#client !== client) return;
      this.#log.warn(
        { err: error },
        'Live events are cut off from the database; reconnecting',
      );
      this.#listener.onConnectionChange(false);
      void this.#disconnect();
      this.#timer = setTimeout(() => void this.listen(), RECONNECT_MS);
    };
    client.on('error', lost);
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...messages] = payload.split('\n');
      if (sender !== this.#sender)
        messages.forEach((message) => this.#listener.onMessage(message));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.#timer = setInterval(
        () => void client.query('select').catch(lost),
        HEARTBEAT_MS,
      );
      this.#listener.onConnectionChange(true);
    } catch (error) {
      lost(error);
    }
  }

  /** Resolves once the message is on its way. It never rejects: the write that it tells of has committed. */
  send(message: string): Promise<void> {
    this.#waiting.push(message);
    this.#batch ??= new Promise((resolve) =>
      setTimeout(resolve, GATHER_MS),
    ).then(() => this.#flush());
    return this.#batch;
  }

  /** Goes out with the commit of `transaction`, so that no crash can come between the two. */
  async sendWithin(transaction: Db, message: string): Promise<void> {
    await sql`select pg_notify(${CHANNEL}, ${`${this.#sender}\n${message}`})`.execute(
      transaction,
    );
  }

  async close(): Promise<void> {
    await this.#batch;
    await this.#disconnect();
  }

  async #flush(): Promise<void> {
    const payloads: string[] = [];
    let payload: string = this.#sender;
    for (const message of this.#waiting.splice(0)) {
      if (
        Buffer.byteLength(payload) + Buffer.byteLength(message) >
        MAX_PAYLOAD_BYTES
      ) {
        payloads.push(payload);
        payload = this.#sender;
      }
      payload += `\n${message}`;
    }
    this.#batch = undefined;
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${[...payloads, payload]}::text[]) payload`
      .execute(this.#db)
      .catch((error: unknown) =>
        this.#log.warn(
          { err: error },
          'Live events did not reach the other instances',
        ),
      );
  }

  async #disconnect(): Promise<void> {
    const client = this.#client;
    this.#client = undefined;
    clearTimeout(this.#timer);
    await client?.end().catch(() => undefined);
  }
}
