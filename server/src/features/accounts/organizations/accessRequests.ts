import {
  DAY_MS,
  type AccessRequest,
  type AccessRequestBody,
  type Page,
} from '@frontline/core';
import { sql } from 'kysely';
import {
  PAGE_SIZE,
  readTimeCursor,
  toPage,
} from '../../../platform/database/paging.ts';
import { refusal } from '../../../platform/http/errors.ts';
import type { Services } from '../../../platform/services.ts';

const REQUESTS_A_DAY = 5;

/** The same words from the same address within a day are one request. */
export function requestAccess(
  { database, clock }: Services,
  { id = crypto.randomUUID(), ...request }: AccessRequestBody,
): Promise<AccessRequest> {
  const now = clock.now();
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  return database.system.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext(${`access request ${request.email}`}))`.execute(
      db,
    );
    const earlier = await db
      .selectFrom('access_requests')
      .selectAll()
      .where('email', '=', request.email)
      .where((eb) => eb('createdAt', '>', dayAgo).or('id', '=', id))
      .execute();
    const repeated = earlier.find(
      (row) =>
        row.id === id ||
        (row.orgName === request.orgName && row.contact === request.contact),
    );
    if (repeated) return repeated;
    if (earlier.length >= REQUESTS_A_DAY)
      throw refusal('too_many_requests.accessRequests');

    return db
      .insertInto('access_requests')
      .values({ ...request, id, createdAt: now.toISOString() })
      .onConflict((taken) => taken.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => refusal('id_taken.accessRequest'));
  });
}

export async function listAccessRequests(
  { database }: Services,
  cursor: string | undefined,
): Promise<Page<AccessRequest>> {
  const { time, id } = readTimeCursor(cursor);
  const rows = await database.system
    .selectFrom('access_requests')
    .selectAll()
    .where(sql<boolean>`("createdAt", id) < (${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (row) => [row.createdAt, row.id]);
}
