import { isDeepStrictEqual } from 'node:util';
import { phrase } from '@frontline/core';
import { HttpError } from './errors.ts';

/** Throws the 409 that names each field which someone else has changed, if there are any. */
export function refuseClashes(fields: string[]): void {
  if (fields.length === 0) return;
  const conflict = phrase('edit_conflict');
  throw new HttpError(
    conflict,
    fields.map((code) => ({ code, phrase: conflict })),
  );
}

/** The order of a list of ids means nothing. */
function isSame(stored: unknown, other: unknown): boolean {
  return Array.isArray(stored) && Array.isArray(other)
    ? isDeepStrictEqual(new Set(stored), new Set(other))
    : isDeepStrictEqual(stored, other);
}

/**
 * Gives the fields of a change to a locked thing, or refuses it for overwriting what its writer has
 * not seen. A field that already has the new value is no conflict, so a change may be sent twice.
 */
export function checkedChange<Body extends { expected?: object }>(
  stored: object,
  { expected = {}, ...change }: Body,
): Omit<Body, 'expected'> {
  const current = new Map(Object.entries(stored));
  const seen = new Map(Object.entries(expected));
  refuseClashes(
    Object.entries(change)
      .filter(
        ([field, value]) =>
          seen.has(field) &&
          !isSame(current.get(field), seen.get(field)) &&
          !isSame(current.get(field), value),
      )
      .map(([field]) => field),
  );
  return change;
}
