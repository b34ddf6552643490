import { idSchema, timeSchema, type Page } from '@frontline/core';
import * as z from 'zod';
import { refusal } from '../http/errors.ts';

export const PAGE_SIZE = 20;

/** Reads the sort key that `toPage` wrote, refusing anything else. */
export function readCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw refusal('invalid_input.cursor');
  }
}

/** Takes up to `size` + 1 rows: the extra one only says that another page exists. */
export function toPage<Row>(
  rows: Row[],
  sortKey: (row: Row) => unknown,
  size: number = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url')
      : null,
  };
}

// PostgreSQL has no year 0, and refuses a time with hundreds of digits.
export const timeKeySchema = z.tuple([
  timeSchema.max(24).refine((time) => time >= '0001'),
  idSchema,
]);

/** Where a first page starts, so that one statement serves all pages. */
export const FIRST_PAGE_KEY: [time: string, id: string] = [
  'infinity',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
];

export interface TimeKey {
  time: string;
  id: string;
}

/** For a list sorted by time and id, newest first. */
export function readTimeCursor(cursor: string | undefined): TimeKey {
  const [time, id] = readCursor(cursor, timeKeySchema) ?? FIRST_PAGE_KEY;
  return { time, id };
}
