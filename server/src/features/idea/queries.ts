import { canSee } from '@frontline/core';
import type { Selectable } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, CallerWrite } from '../../platform/scope.ts';

export type IdeaRow = Selectable<Tables['ideas']>;

const HEAD_COLUMNS = [
  'id',
  'title',
  'step',
  'teamId',
  'authorId',
  'collaboratorIds',
  'lastActivityAt',
] as const;

/** As much of an idea as its comments, tasks and media need. */
export type IdeaHead = Pick<IdeaRow, (typeof HEAD_COLUMNS)[number]>;

interface Key {
  orgId: string;
  id: string;
}

function byKey(db: CallerScope['db'], key: Key) {
  return db
    .selectFrom('ideas')
    .where('orgId', '=', key.orgId)
    .where('id', '=', key.id);
}

function visible<Row extends IdeaHead>(
  select: (db: CallerScope['db'], key: Key) => Promise<Row[]>,
) {
  return async (
    { db, orgId, caller }: CallerScope,
    id: string,
  ): Promise<Row> => {
    const [idea] = await select(db, { orgId, id });
    if (!idea || !canSee(caller.id, idea)) throw refusal('not_found.idea');
    return idea;
  };
}

type Find<Row> = (scope: CallerScope, id: string) => Promise<Row>;
type Lock<Row> = (tx: CallerWrite, id: string) => Promise<Row>;

// Each of these gives 404 for an idea that the caller may not see.
export const findIdeaHead: Find<IdeaHead> = visible(
  prepare((db, key: Key) => byKey(db, key).select(HEAD_COLUMNS)),
);
export const findIdea: Find<IdeaRow> = visible(
  prepare((db, key: Key) => byKey(db, key).selectAll()),
);

// Every write to an idea, or to anything on it, starts with this lock.
export const lockIdeaHead: Lock<IdeaHead> = visible(
  prepare((db, key: Key) =>
    byKey(db, key).select(HEAD_COLUMNS).forNoKeyUpdate(),
  ),
);
export const lockIdea: Lock<IdeaRow> = visible(
  prepare((db, key: Key) => byKey(db, key).selectAll().forNoKeyUpdate()),
);

export function refuseIfArchived(idea: IdeaHead): void {
  if (idea.step === 'archived') throw refusal('archived.idea');
}
