import type { Idea, peerReviewShape, YourTurn } from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';

export async function describePeerReview(
  _scope: CallerScope,
  _idea: IdeaRow,
): Promise<Pick<Idea, keyof typeof peerReviewShape>> {
  return {};
}

export async function listChecksOwed(
  _scope: CallerScope,
): Promise<YourTurn['checksOwed']> {
  return [];
}
