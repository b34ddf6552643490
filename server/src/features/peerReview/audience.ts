import { sql } from 'kysely';
import type { Scope } from '../../platform/scope.ts';
import { HEAD_COLUMNS, type IdeaHead } from '../idea/queries.ts';

const MAX_COPIES_TOLD = 200;

/** The team's managers, or else the admins. A manager who has never signed in would not hear. */
export async function listOverseers(
  { db, orgId }: Scope,
  teamId: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string; role: string }>`
    select id, role from users where "orgId" = ${orgId} and active and (role = 'admin' or role = 'manager'
      and "firstSignedInAt" is not null
      and exists (select from team_members where "orgId" = users."orgId" and "teamId" = ${teamId} and "userId" = users.id))`.execute(
    db,
  );
  const managers = rows.filter(({ role }) => role === 'manager');
  return (managers.length > 0 ? managers : rows).map(({ id }) => id);
}

export function listCopiesInUse(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<IdeaHead[]> {
  return db
    .selectFrom('ideas')
    .select(HEAD_COLUMNS)
    .where('orgId', '=', orgId)
    .where('sourceIdeaId', '=', ideaId)
    .where('step', '<>', 'archived')
    .orderBy('createdAt', 'desc')
    .limit(MAX_COPIES_TOLD)
    .execute();
}
