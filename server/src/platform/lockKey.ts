import { sql } from 'kysely';
import { prepare, type Params } from './database/prepare.ts';
import type { Write } from './scope.ts';

const takeLock = prepare(
  (_db, { key }: Params<{ key: string }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
);

/** Makes the organization's writes that name the same key take turns, where there is no row to lock. */
export async function lockKey(
  { db, orgId }: Write,
  key: string,
): Promise<void> {
  await takeLock(db, { key: `${orgId} ${key}` });
}
