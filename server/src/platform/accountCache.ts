import { LRUCache } from 'lru-cache';
import type { Events } from './events/index.ts';

// Covers a change made to the database by hand, and keeps signed links fresh.
const LIFE_MS = 600_000;

interface Entry {
  orgId: string;
  version: number;
  value: unknown;
}

/**
 * Remembers what nearly every request needs and seldom changes: sessions, names and faces.
 * Any `me` event, from any instance, voids its organization's entries, and nothing is
 * served while such events could go unheard.
 */
export class AccountCache {
  readonly #entries = new LRUCache<string, Entry>({
    max: 100_000,
    ttl: LIFE_MS,
  });
  readonly #voidedAt = new Map<string, number>();
  readonly #events: Events;
  #allVoidedAt = 0;
  #version = 0;

  constructor(events: Events) {
    this.#events = events;
    events.subscribe({
      onEvent: ({ orgId, event }) => {
        if (event.type === 'me') this.#voidedAt.set(orgId, ++this.#version);
      },
      onGap: () => {
        this.#allVoidedAt = ++this.#version;
      },
    });
  }

  get<Value>(key: string): Value | undefined {
    const entry = this.#entries.get(key);
    if (!entry || !this.#events.isHearing) return undefined;
    const voidedAt = Math.max(
      this.#allVoidedAt,
      this.#voidedAt.get(entry.orgId) ?? 0,
    );
    return entry.version >= voidedAt ? (entry.value as Value) : undefined;
  }

  /** Not for use inside a transaction, whose own changes it would miss or publish early. */
  async remember<Value>(
    orgId: string,
    name: string,
    load: () => Value | Promise<Value>,
  ): Promise<Value> {
    const key = `${name} ${orgId}`;
    const known = this.get<Value>(key);
    if (known) return known;
    const keep = this.beginLoad();
    const value = await load();
    keep(key, orgId, value);
    return value;
  }

  /** Call before reading the database, so that a change during the read voids what it found. */
  beginLoad(): (key: string, orgId: string, value: unknown) => void {
    const version = this.#version;
    return (key, orgId, value) =>
      this.#entries.set(key, { orgId, version, value });
  }
}
