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
import { holdsAddress } from '../../directory/addresses.ts';

const REQUESTS_A_DAY = 5;

const FIELDS = [
  'id',
  'email',
  'orgName',
  'contact',
  'createdAt',
  sql<boolean>`(exists (select from organization_domains where domain = split_part(access_requests.email, '@', 2))
    or exists (select from users where users.email = access_requests.email and ${holdsAddress}))`.as(
    'handled',
  ),
] as const;

/** The same words from the same address within a day are one request. The same id corrects one. */
export function requestAccess(
  { database, clock }: Services,
  { id, ...request }: AccessRequestBody,
): Promise<AccessRequest> {
  const now = clock.now();
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  return database.system.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext(${`access request ${request.email}`}))`.execute(
      db,
    );
    const corrected =
      id &&
      (await db
        .updateTable('access_requests')
        .set(request)
        .where('id', '=', id)
        // An id that the sender made up shows that the request is theirs, even with another address.
        .where((eb) =>
          eb('email', '=', request.email).or(eb.ref('hasSendersId')),
        )
        .returning(FIELDS)
        .executeTakeFirst());
    if (corrected) return corrected;

    const earlier = await db
      .selectFrom('access_requests')
      .select(FIELDS)
      .where('email', '=', request.email)
      .where('createdAt', '>', dayAgo)
      .execute();
    const repeated = earlier.find(
      (row) =>
        row.orgName === request.orgName && row.contact === request.contact,
    );
    if (repeated) return repeated;
    if (earlier.length >= REQUESTS_A_DAY)
      throw refusal('too_many_requests.accessRequests');

    return db
      .insertInto('access_requests')
      .values({
        ...request,
        id: id ?? crypto.randomUUID(),
        hasSendersId: id !== undefined,
        createdAt: now.toISOString(),
      })
      .onConflict((taken) => taken.doNothing())
      .returning(FIELDS)
      .executeTakeFirstOrThrow(() => refusal('id_taken.accessRequest'));
  });
}

/** The row stays, so that a late repeat does not bring the request back. */
export async function dismissAccessRequest(
  { database }: Services,
  id: string,
): Promise<void> {
  await database.system
    .updateTable('access_requests')
    .set({ dismissed: true })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('not_found.accessRequest'));
}

export async function listAccessRequests(
  { database }: Services,
  cursor: string | undefined,
): Promise<Page<AccessRequest>> {
  const { time, id } = readTimeCursor(cursor);
  const rows = await database.system
    .selectFrom('access_requests')
    .select(FIELDS)
    .where('dismissed', '=', false)
    .where(sql<boolean>`("createdAt", id) < (${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, (row) => [row.createdAt, row.id]);
}
