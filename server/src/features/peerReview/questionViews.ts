import { isOnIdea, type Question } from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from '../idea/queries.ts';

type QuestionRow = Selectable<Tables['questions']>;

const QUESTIONS_SHOWN = 20;

export function findQuestion(
  { db, orgId }: CallerScope,
  id: string,
): Promise<QuestionRow> {
  return db
    .selectFrom('questions')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirstOrThrow(() => refusal('not_found.question'));
}

async function presenterOf(
  scope: CallerScope,
  idea: IdeaHead,
  rows: QuestionRow[],
): Promise<(row: QuestionRow) => Question> {
  const people = await lookUpPeople(
    scope,
    rows.flatMap(({ authorId, answeredBy }) => [authorId, answeredBy]),
  );
  const answers = isOnIdea(scope.caller.id, idea) && idea.step !== 'archived';
  return ({ answer, answeredBy, answeredAt, ...row }) => ({
    id: row.id,
    ideaId: row.ideaId,
    round: row.round,
    author: people.person(row.authorId),
    text: row.text,
    createdAt: row.createdAt,
    answer:
      answer && answeredBy && answeredAt
        ? {
            author: people.person(answeredBy),
            text: answer,
            createdAt: answeredAt,
          }
        : null,
    canAnswer: answers && answer === null,
  });
}

export async function getQuestion(
  scope: CallerScope,
  id: string,
): Promise<Question> {
  const row = await findQuestion(scope, id);
  const idea = await findIdeaHead(scope, row.ideaId);
  return (await presenterOf(scope, idea, [row]))(row);
}

const selectOfIdea = prepare(
  (
    _db,
    params: Params<{ orgId: string; ideaId: string; userId: string }>,
  ) => sql<QuestionRow>`
    select * from (
      select * from questions where "orgId" = ${params.orgId} and "ideaId" = ${params.ideaId}
      order by "authorId" = ${params.userId} desc, answer is null desc, "createdAt" desc limit ${sql.lit(QUESTIONS_SHOWN)}
    ) shown order by "createdAt"`,
);

export async function listQuestions(
  scope: CallerScope,
  idea: IdeaHead,
): Promise<Question[]> {
  const { db, orgId, caller } = scope;
  const rows = await selectOfIdea(db, {
    orgId,
    ideaId: idea.id,
    userId: caller.id,
  });
  return rows.map(await presenterOf(scope, idea, rows));
}
