import type { LiveEvent } from '@frontline/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../database/index.ts';
import { Relay } from './relay.ts';

/** Those whom one of these concerns hear it as `me`. */
type AccountEvent =
  /** The name, photo, role, teams or state of the envelope's `userIds`. Everyone hears `people`. */
  | { type: 'peopleChanged' }
  /** Their sessions or passkeys, which are nobody else's business. */
  | { type: 'sessionsChanged' }
  /** Its settings, point rules or teams. Everyone hears `organization`. */
  | { type: 'organizationChanged' };

export type ServerEvent =
  Exclude<LiveEvent, { type: 'people' | 'organization' }> | AccountEvent;

export function isAccountEvent(event: ServerEvent): event is AccountEvent {
  return (
    event.type === 'peopleChanged' ||
    event.type === 'sessionsChanged' ||
    event.type === 'organizationChanged'
  );
}

export interface Envelope {
  orgId: string;
  /** Who may hear of it. Without this, the whole organization. */
  userIds?: string[];
  event: ServerEvent;
}

export interface Subscriber {
  onEvent(envelope: Envelope): void;
  /** Events from other instances may have been missed. */
  onReconnect(): void;
}

// Keeps an envelope within one NOTIFY.
const MAX_AUDIENCE = 100;

function toMessages(envelope: Envelope): string[] {
  const { userIds } = envelope;
  if (!userIds) return [JSON.stringify(envelope)];
  const messages: string[] = [];
  for (let from = 0; from < userIds.length; from += MAX_AUDIENCE) {
    const part = userIds.slice(from, from + MAX_AUDIENCE);
    messages.push(JSON.stringify({ ...envelope, userIds: part }));
  }
  return messages;
}

/** Tells this instance's subscribers at once, and those of other instances through the database. */
export class Events {
  readonly #subscribers = new Set<Subscriber>();
  #relay: Relay | undefined;
  #isConnected = true;

  /** False while other instances' events cannot arrive. */
  get isConnected(): boolean {
    return this.#isConnected;
  }

  async joinInstances(
    databaseUrl: string,
    db: Db,
    log: FastifyBaseLogger,
  ): Promise<void> {
    this.#relay = new Relay(databaseUrl, db, log, {
      onMessage: (message) => this.#deliver(JSON.parse(message) as Envelope),
      onConnectionChange: (isConnected) => {
        this.#isConnected = isConnected;
        if (isConnected)
          this.#subscribers.forEach((subscriber) => subscriber.onReconnect());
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
    const relay = this.#relay;
    if (relay)
      await Promise.all(toMessages(envelope).map((text) => relay.send(text)));
  }

  /** For the rare event that other instances must never miss. Publish it after the commit as well. */
  async sendWithCommit(transaction: Db, envelope: Envelope): Promise<void> {
    for (const message of toMessages(envelope))
      await this.#relay?.sendWithin(transaction, message);
  }

  async close(): Promise<void> {
    await this.#relay?.close();
  }

  #deliver(envelope: Envelope): void {
    for (const subscriber of this.#subscribers) subscriber.onEvent(envelope);
  }
}
