import { sql } from 'kysely';
import { notFound } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';

/** Gives 404 unless each id is one of the organization's teams. */
export async function requireTeams(
  { db, orgId }: Scope,
  teamIds: string[],
): Promise<void> {
  if (teamIds.length === 0) return;
  const found = await db
    .selectFrom('teams')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${teamIds})`)
    .execute();
  if (found.length < new Set(teamIds).size) throw notFound('This team');
}
