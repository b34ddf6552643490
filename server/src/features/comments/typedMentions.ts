import {
  findMentions,
  MAX_MENTIONS,
  mentionStarts,
  possibleNames,
} from '@frontline/core';
import { sql } from 'kysely';
import type { Scope } from '../../platform/scope.ts';

/**
 * Adds to those whom the writer picked each person whose name the text has in full after an @,
 * if no other active person has it. The server does this, since an offline phone has no directory.
 */
export async function withTypedMentions(
  { db, orgId }: Scope,
  text: string,
  pickedIds: string[],
): Promise<string[]> {
  const names = mentionStarts(text).flatMap((start) =>
    possibleNames(text, start).map(({ folded }) => folded),
  );
  if (names.length === 0) return pickedIds;
  // The deactivated are read too, so that "@Ana Ruiz" never falls back on someone called Ana.
  const people = await db
    .selectFrom('users')
    .select(['id', 'searchName', 'active'])
    .where('orgId', '=', orgId)
    .where('searchName', '=', sql<string>`any(${names})`)
    .execute();
  const byName = Map.groupBy(people, ({ searchName }) => searchName);
  const typedIds = findMentions(text, [...byName.keys()]).flatMap(
    ({ folded }) => {
      const namesakes = byName.get(folded) ?? [];
      const active = namesakes.filter((person) => person.active);
      const isPicked = namesakes.some(({ id }) => pickedIds.includes(id));
      return active.length === 1 && !isPicked ? active.map(({ id }) => id) : [];
    },
  );
  return [...new Set([...pickedIds, ...typedIds])].slice(0, MAX_MENTIONS);
}
