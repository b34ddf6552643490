import type { Insertable, UpdateObject } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';
import type { IdeaRow } from './queries.ts';

export type IdeaColumns = UpdateObject<Tables, 'ideas'>;

type DraftFields = Pick<
  Insertable<Tables['ideas']>,
  | 'id'
  | 'teamId'
  | 'title'
  | 'relateText'
  | 'proposal'
  | 'sourceIdeaId'
  | 'followsIdeaId'
>;

export function insertDraft(
  { db, orgId, caller, now }: CallerWrite,
  fields: DraftFields,
): Promise<IdeaRow> {
  const time = now.toISOString();
  return db
    .insertInto('ideas')
    .values({
      ...fields,
      orgId,
      step: 'draft',
      authorId: caller.id,
      lastActorId: caller.id,
      createdAt: time,
      updatedAt: time,
      stepChangedAt: time,
      lastActivityAt: time,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sets columns of the locked idea, and tells nobody. */
export async function updateIdea(
  { db, orgId }: Write,
  id: string,
  columns: IdeaColumns,
): Promise<void> {
  await db
    .updateTable('ideas')
    .set(columns)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}

export async function deleteIdea(
  { db, orgId }: Write,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('ideas')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}
