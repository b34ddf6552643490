import type { Check } from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from '../idea/queries.ts';
import { listMediaOfParents } from '../media/queries.ts';

type CheckRow = Selectable<Tables['checks']>;

const CHECKS_SHOWN = 10;

async function presenterOf(
  scope: CallerScope,
  idea: IdeaHead,
  rows: CheckRow[],
): Promise<(row: CheckRow) => Check> {
  const people = await lookUpPeople(
    scope,
    rows.map(({ authorId }) => authorId),
  );
  const media = await listMediaOfParents(
    scope,
    idea,
    rows.map(({ id }) => id),
  );
  return ({ id, ideaId, authorId, outcome, comment, createdAt }) => ({
    id,
    ideaId,
    author: people.person(authorId),
    outcome,
    comment,
    media: media.get(id) ?? [],
    createdAt,
  });
}

export async function getCheck(
  scope: CallerScope,
  ideaId: string,
  id: string,
): Promise<Check> {
  const idea = await findIdeaHead(scope, ideaId);
  const row = await scope.db
    .selectFrom('checks')
    .selectAll()
    .where((eb) => eb.and({ orgId: scope.orgId, id }))
    .executeTakeFirstOrThrow();
  return (await presenterOf(scope, idea, [row]))(row);
}

const selectLatest = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('checks')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(CHECKS_SHOWN)),
);

export async function listLatestChecks(
  scope: CallerScope,
  idea: IdeaHead,
): Promise<Check[]> {
  const { db, orgId } = scope;
  const rows = await selectLatest(db, { orgId, ideaId: idea.id });
  return rows.map(await presenterOf(scope, idea, rows));
}

export async function findOwnLastCheckAt(
  { db, orgId, caller }: CallerScope,
  ideaId: string,
): Promise<string | undefined> {
  const check = await db
    .selectFrom('checks')
    .select('createdAt')
    .where((eb) => eb.and({ orgId, ideaId, authorId: caller.id }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return check?.createdAt;
}
