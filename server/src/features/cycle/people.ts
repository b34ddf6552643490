import { isCycleStep } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';

export async function findColleague(
  { db, orgId }: CallerWrite,
  userId: string,
): Promise<{ displayName: string; active: boolean }> {
  return db
    .selectFrom('users')
    .select(['displayName', 'active'])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => refusal('not_found.person'));
}

/** Locks an idea whose people can still change. */
export async function lockOpenIdea(
  tx: CallerWrite,
  id: string,
): Promise<IdeaRow> {
  const idea = await lockIdea(tx, id);
  refuseIfArchived(idea);
  if (!isCycleStep(idea.step) && idea.step !== 'draft')
    throw refusal('done.changePeople');
  return idea;
}
