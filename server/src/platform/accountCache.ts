import { LRUCache } from 'lru-cache';
import { isAccountEvent, type Events } from './events/index.ts';

// Covers a change made to the database by hand.
const LIFE_MS = 600_000;

interface Entry {
  /** Ids of people and organizations. A change to any of them voids the entry. */
  dependsOn: string[];
  version: number;
  value: unknown;
}

type Store = (key: string, value: unknown, dependsOn: string[]) => void;

/** For an entry to depend on, when a change to any of the organization's people would outdate it. */
export function everyoneIn(orgId: string): string {
  return `everyone in ${orgId}`;
}

/**
 * Remembers what nearly every request needs and seldom changes: sessions, names and teams. A change
 * on any instance voids the entries that depend on it, and nothing is served while such a change
 * could be missed.
 */
export class AccountCache {
  readonly #entries = new LRUCache<string, Entry>({
    max: 100_000,
    ttl: LIFE_MS,
  });
  readonly #changedAt = new Map<string, number>();
  readonly #events: Events;
  #allChangedAt = 0;
  #version = 0;

  constructor(events: Events) {
    this.#events = events;
    events.subscribe({
      onEvent: ({ orgId, userIds = [], event }) => {
        if (!isAccountEvent(event)) return;
        const changed = {
          peopleChanged: [...userIds, everyoneIn(orgId)],
          sessionsChanged: userIds,
          organizationChanged: [orgId],
        }[event.type];
        this.#version += 1;
        for (const id of changed) this.#changedAt.set(id, this.#version);
      },
      onReconnect: () => {
        this.#allChangedAt = ++this.#version;
      },
    });
  }

  get<Value>(key: string): Value | undefined {
    const entry = this.#entries.get(key);
    if (!entry || !this.#events.isConnected) return undefined;
    const { version, dependsOn } = entry;
    const isCurrent =
      version >= this.#allChangedAt &&
      dependsOn.every((id) => version >= (this.#changedAt.get(id) ?? 0));
    return isCurrent ? (entry.value as Value) : undefined;
  }

  /** Call before reading the database, so that a change during the read voids what it found. */
  beginLoad(): Store {
    const version = this.#version;
    return (key, value, dependsOn) =>
      this.#entries.set(key, { dependsOn, version, value });
  }
}
