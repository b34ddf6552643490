import { type Concern, mayCloseConcern } from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';

type ConcernRow = Selectable<Tables['concerns']>;

const CONCERNS_SHOWN = 20;

export function findConcern(
  { db, orgId }: CallerScope,
  id: string,
): Promise<ConcernRow> {
  return db
    .selectFrom('concerns')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirstOrThrow(() => refusal('not_found.concern'));
}

async function presenterOf(
  scope: CallerScope,
  rows: ConcernRow[],
): Promise<(row: ConcernRow) => Concern> {
  const people = await lookUpPeople(
    scope,
    rows.flatMap(({ authorId, closedBy }) => [authorId, closedBy]),
  );
  return ({ note, closedBy, closedAt, ...row }) => ({
    id: row.id,
    ideaId: row.ideaId,
    author: people.person(row.authorId),
    text: row.text,
    createdAt: row.createdAt,
    closing:
      note && closedBy && closedAt
        ? { author: people.person(closedBy), text: note, createdAt: closedAt }
        : null,
    canClose: closedAt === null && mayCloseConcern(scope.caller, row.authorId),
  });
}

export async function getConcern(
  scope: CallerScope,
  id: string,
): Promise<Concern> {
  const row = await findConcern(scope, id);
  return (await presenterOf(scope, [row]))(row);
}

const selectOpen = prepare(
  (db, params: Params<{ orgId: string; ideaId: string; userId: string }>) =>
    db
      .selectFrom('concerns')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where('closedAt', 'is', null)
      .orderBy(sql`"authorId" = ${params.userId}`, 'desc')
      .orderBy('createdAt')
      .limit(sql.lit(CONCERNS_SHOWN)),
);

export async function listOpenConcerns(
  scope: CallerScope,
  ideaId: string,
): Promise<Concern[]> {
  const { db, orgId, caller } = scope;
  const rows = await selectOpen(db, { orgId, ideaId, userId: caller.id });
  return rows.map(await presenterOf(scope, rows));
}
