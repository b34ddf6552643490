import { idSchema, timeSchema, type Page } from '@frontline/core';
import * as z from 'zod';
import { invalidInput } from '../http/errors.ts';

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
    throw invalidInput('This cursor is not one that a list gave');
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

// PostgreSQL has no year 0.
const timeKeySchema = z.tuple([
  timeSchema.refine((time) => time >= '0001'),
  idSchema,
]);

/** For a list sorted by time and id, newest first. The first page starts beyond every row, so one statement serves all pages. */
export function readTimeCursor(cursor: string | undefined): {
  time: string;
  id: string;
} {
  const [time, id] = readCursor(cursor, timeKeySchema) ?? [
    'infinity',
    'ffffffff-ffff-ffff-ffff-ffffffffffff',
  ];
  return { time, id };
}
