import type { IdeaChangeBody, IdeaField } from '@frontline/core';
import { refuseClashes } from '../../platform/http/conflicts.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { requireOnIdea } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { applyEdits } from './applyEdits.ts';
import { changedSince } from './effectiveEdits.ts';
import { saveIdea } from './saveIdea.ts';

/** Saves the fields sent, unless one of those same fields has changed since the writer saw it. */
export function editIdea(
  scope: CallerScope,
  id: string,
  { expectedUpdatedAt, ...edits }: IdeaChangeBody,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    requireOnIdea(tx, idea, 'edit');
    refuseIfArchived(idea);
    refuseClashes(
      changedSince(idea, expectedUpdatedAt, Object.keys(edits) as IdeaField[]),
    );
    const edited = await applyEdits(tx, idea, edits);
    if (edited !== idea) await saveIdea(tx, idea, edited);
  });
}
