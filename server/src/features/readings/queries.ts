import type { Idea, readingsShape } from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';

export async function describeReadings(
  _scope: CallerScope,
  _idea: IdeaRow,
): Promise<Pick<Idea, keyof typeof readingsShape>> {
  return {};
}
