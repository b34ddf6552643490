import type { LiveEvent } from '@frontline/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../database/index.ts';
import { Relay } from './relay.ts';

export interface Envelope {
  orgId: string;
  /** Who may hear of it. Without this, the whole organization. */
  userIds?: string[];
  event: LiveEvent;
}

export interface Subscriber {
  onEvent(envelope: Envelope): void;
  /** Events from other instances may have been missed. */
  onGap(): void;
}

// Keeps an envelope within one NOTIFY.
const MAX_AUDIENCE = 100;

/** Tells this instance's subscribers at once, and those of other instances through the database. */
export class Events {
  readonly #subscribers = new Set<Subscriber>();
  #relay: Relay | undefined;
  #isHearing = true;

  /** False while other instances' events cannot arrive. */
  get isHearing(): boolean {
    return this.#isHearing;
  }

  async joinInstances(
    databaseUrl: string,
    db: Db,
    log: FastifyBaseLogger,
  ): Promise<void> {
    this.#relay = new Relay(databaseUrl, db, log, {
      onMessage: (message) => this.#deliver(JSON.parse(message) as Envelope),
      onHearing: (isHearing) => {
        this.#isHearing = isHearing;
        if (isHearing)
          this.#subscribers.forEach((subscriber) => subscriber.onGap());
      },
    });
    await this.#relay.listen();
  }

  subscribe(subscriber: Subscriber): () => void {
    this.#subscribers.add(subscriber);
    return () => this.#subscribers.delete(subscriber);
  }

  /** Resolves once the other instances have been told. */
  async publish(envelope: Envelope): Promise<void> {
    this.#deliver(envelope);
    let sent: Promise<void> | undefined;
    for (
      let from = 0;
      from < (envelope.userIds?.length ?? 1);
      from += MAX_AUDIENCE
    ) {
      const userIds = envelope.userIds?.slice(from, from + MAX_AUDIENCE);
      sent = this.#relay?.send(JSON.stringify({ ...envelope, userIds }));
    }
    await sent;
  }

  /** For the rare event that other instances must never miss. Publish it after the commit as well. */
  async pledge(transaction: Db, envelope: Envelope): Promise<void> {
    const userIds = envelope.userIds?.slice(0, MAX_AUDIENCE);
    await this.#relay?.sendWithin(
      transaction,
      JSON.stringify({ ...envelope, userIds }),
    );
  }

  async close(): Promise<void> {
    await this.#relay?.close();
  }

  #deliver(envelope: Envelope): void {
    for (const subscriber of this.#subscribers) subscriber.onEvent(envelope);
  }
}
