import type { Idea, supportShape } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import type { IdeaRow } from '../idea/queries.ts';

const SUPPORTERS_SHOWN = 20;

type Supported = Pick<IdeaRow, 'id' | 'supportCount'>;

const selectSupporters = prepare(
  (db, params: Params<{ orgId: string; ideaId: string; userId: string }>) =>
    db
      .selectFrom('supporters')
      .select('userId')
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where(sql<boolean>`not withdrawn`)
      .orderBy(sql`"userId" <> ${params.userId}, "createdAt", "userId"`)
      .limit(sql.lit(SUPPORTERS_SHOWN)),
);

export async function describeSupport(
  scope: CallerScope,
  { id: ideaId, supportCount }: Supported,
): Promise<Pick<Idea, keyof typeof supportShape>> {
  if (supportCount === 0) return { supporters: [] };
  const { db, orgId, caller } = scope;
  const rows = await selectSupporters(db, { orgId, ideaId, userId: caller.id });
  const ids = rows.map(({ userId }) => userId);
  const people = await lookUpPeople(scope, ids);
  return {
    supporters: ids.map((id) => people.person(id)),
  };
}

/** Those who said "Me too". They hear of the idea's steps and of its end. */
export async function listFollowerIds(
  { db, orgId }: Scope,
  { id, supportCount }: Supported,
): Promise<string[]> {
  if (supportCount === 0) return [];
  const rows = await db
    .selectFrom('supporters')
    .select('userId')
    .where((row) => row.and({ orgId, ideaId: id, withdrawn: false }))
    .execute();
  return rows.map(({ userId }) => userId);
}
