import { canSee } from '@frontline/core';
import type { Selectable } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';

export type IdeaRow = Selectable<Tables['ideas']>;

export const HEAD_COLUMNS = [
  'id',
  'title',
  'step',
  'teamId',
  'authorId',
  'collaboratorIds',
  'round',
  'fixedMediaIds',
  'lastActivityAt',
] as const;

/** As much of an idea as its comments, tasks and media need. */
export type IdeaHead = Pick<IdeaRow, (typeof HEAD_COLUMNS)[number]>;

type Find<Row> = (scope: CallerScope, id: string) => Promise<Row>;

export type IdeaKey = Params<{ orgId: string; id: string }>;

export function selectIdea(db: Db, key: IdeaKey) {
  return db
    .selectFrom('ideas')
    .where('orgId', '=', key.orgId)
    .where('id', '=', key.id);
}

/** Makes a look-up give 404 for an idea that the caller may not see. */
export function ifVisible<Row extends IdeaHead>(
  select: (db: Db, key: { orgId: string; id: string }) => Promise<Row[]>,
): Find<Row> {
  return async ({ db, orgId, caller }, id) => {
    const [idea] = await select(db, { orgId, id });
    if (!idea || !canSee(caller.id, idea)) throw refusal('not_found.idea');
    return idea;
  };
}

export const findIdeaHead: Find<IdeaHead> = ifVisible(
  prepare((db, key: IdeaKey) => selectIdea(db, key).select(HEAD_COLUMNS)),
);
export const findIdea: Find<IdeaRow> = ifVisible(
  prepare((db, key: IdeaKey) => selectIdea(db, key).selectAll()),
);

export function refuseIfArchived(idea: IdeaHead): void {
  if (idea.step === 'archived') throw refusal('archived.idea');
}

export function refuseIfUpdated(
  idea: IdeaRow,
  expectedUpdatedAt: string,
): void {
  if (Date.parse(expectedUpdatedAt) !== Date.parse(idea.updatedAt))
    throw refusal('idea_updated');
}
