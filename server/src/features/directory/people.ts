import type { Person } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';

interface Entry {
  id: string;
  displayName: string;
  avatarKey: string | null;
  active: boolean;
}

export interface Directory {
  person(id: string): Person;
  isActive: (id: string) => boolean;
}

const selectEntries = prepare(
  (db, params: Params<{ orgId: string; ids: string[] }>) =>
    db
      .selectFrom('users')
      .select(['id', 'displayName', 'avatarKey', 'active'])
      .where('orgId', '=', params.orgId)
      .where('id', '=', sql<string>`any(${params.ids})`),
);

/** Names and faces for `ids`, mostly from memory, so that no list has to join the users. */
export async function lookUpPeople(
  { db, orgId, services }: Scope,
  ids: Iterable<string | null>,
): Promise<Directory> {
  const { links } = services;
  // A write decides who is paid and told, so it must not trust a cache, nor fill one with what may roll back.
  const accountCache = db.isTransaction ? undefined : services.accountCache;
  const entries = new Map<string, Entry>();
  const missing: string[] = [];
  for (const id of new Set(ids)) {
    if (id === null) continue;
    const entry = accountCache?.get<Entry & { orgId: string }>(id);
    if (entry?.orgId === orgId) entries.set(id, entry);
    else missing.push(id);
  }
  if (missing.length > 0) {
    const remember = accountCache?.beginLoad();
    for (const entry of await selectEntries(db, { orgId, ids: missing })) {
      entries.set(entry.id, entry);
      remember?.(entry.id, { ...entry, orgId }, [entry.id]);
    }
  }
  return {
    person(id) {
      const entry = entries.get(id);
      if (!entry) throw new Error(`Nobody was looked up with the id ${id}`);
      return {
        id,
        displayName: entry.displayName,
        avatarUrl: entry.avatarKey && links.urlFor(entry.avatarKey),
      };
    },
    isActive: (id) => entries.get(id)?.active ?? false,
  };
}
