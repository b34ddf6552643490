import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';

/** Gives 404 unless each of these distinct ids is someone in the organization, active or not. */
export async function requirePeople(
  { db, orgId }: Scope,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const found = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
  if (found.length < userIds.length) throw refusal('not_found.person');
}
