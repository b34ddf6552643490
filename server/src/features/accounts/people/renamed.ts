import { foldText } from '@frontline/core';
import { sql } from 'kysely';

/** The columns to set when someone types a person's name. */
export function renamed(displayName: string) {
  return {
    displayName,
    searchName: foldText(displayName),
    nameBeforeEdit: sql<string>`coalesce("nameBeforeEdit", "displayName")`,
  };
}
