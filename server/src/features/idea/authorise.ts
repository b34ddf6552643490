import {
  abilitiesOn,
  isOnIdea,
  peopleOn,
  type Abilities,
  type ValuesOf,
} from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { hasOtherAdmin } from '../directory/accounts.ts';
import { lookUpPeople } from '../directory/people.ts';
import type { IdeaRow } from './queries.ts';

export function requireOnIdea(
  { caller }: CallerScope,
  idea: IdeaRow,
  action: ValuesOf<'forbidden.notOnIdea'>[0]['action'],
): void {
  if (!isOnIdea(caller.id, idea))
    throw refusal('forbidden.notOnIdea', { action });
}

/** The idea's people who can still sign in, author first. */
export async function activePeopleOn(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<string[]> {
  const directory = await lookUpPeople(scope, peopleOn(idea));
  return peopleOn(idea).filter((id) => directory.isActive(id));
}

/** An admin corrects their own idea's savings only where no other admin could, or they could undo a colleague's correction. */
export async function mayJudgeSavings(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<boolean> {
  const { id } = scope.caller;
  return !isOnIdea(id, idea) || !(await hasOtherAdmin(scope, id));
}

/** For writes other than a vote, which has to look at the team. */
export async function abilitiesOf(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<Abilities> {
  const { isActive } = await lookUpPeople(scope, [
    ...peopleOn(idea),
    idea.archivedBy,
  ]);
  return abilitiesOn(scope.caller, idea, {
    isActive,
    openToOrganization: false,
    hasAskedToJoin: false,
  });
}
