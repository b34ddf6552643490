import { prepare } from '../../platform/database/prepare.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';
import {
  HEAD_COLUMNS,
  type IdeaHead,
  type IdeaKey,
  type IdeaRow,
  ifVisible,
  selectIdea,
} from './queries.ts';

type Lock<Row> = (tx: CallerWrite, id: string) => Promise<Row>;

const selectLocked = prepare((db, key: IdeaKey) =>
  selectIdea(db, key).selectAll().forNoKeyUpdate(),
);

// Every write to an idea, or to anything on it, starts with one of these.
export const lockIdea: Lock<IdeaRow> = ifVisible(selectLocked);
export const lockIdeaHead: Lock<IdeaHead> = ifVisible(
  prepare((db, key: IdeaKey) =>
    selectIdea(db, key).select(HEAD_COLUMNS).forNoKeyUpdate(),
  ),
);

/** For a job, which has no caller and sees drafts too. */
export async function lockIdeaForJob(
  { db, orgId }: Write,
  id: string,
): Promise<IdeaRow | undefined> {
  return (await selectLocked(db, { orgId, id }))[0];
}

/** The organization's next ideas in the order of their ids. */
export function lockIdeasAfter(
  { db, orgId }: Write,
  afterId: string,
  count: number,
): Promise<IdeaRow[]> {
  return db
    .selectFrom('ideas')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(count)
    .forNoKeyUpdate()
    .execute();
}
