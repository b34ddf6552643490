import type { Board } from '@frontline/core';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';

const selectTeam = prepare(
  (db, params: Params<{ orgId: string; id: string }>) =>
    db
      .selectFrom('teams')
      .select(['id', 'name'])
      .where('orgId', '=', params.orgId)
      .where('id', '=', params.id),
);

export async function requireTeam(
  { db, orgId }: Scope,
  id: string,
): Promise<Board['team']> {
  const [team] = await selectTeam(db, { orgId, id });
  if (!team) throw refusal('not_found.team');
  return team;
}
