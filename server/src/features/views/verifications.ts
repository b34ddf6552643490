import type { Verification } from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { listVotes, toVerification } from '../idea/votes.ts';
import { listMediaOfParents } from '../media/queries.ts';

/** The votes of some rounds, oldest first, each with its verifier and their photos. */
export async function listVerifications(
  scope: CallerScope,
  idea: IdeaHead,
  rounds: number[],
): Promise<Verification[]> {
  const votes = await listVotes(scope, idea.id, rounds);
  const [directory, media] = await Promise.all([
    lookUpPeople(
      scope,
      votes.map(({ verifierId }) => verifierId),
    ),
    listMediaOfParents(
      scope,
      idea,
      votes.map(({ id }) => id),
    ),
  ]);
  return votes.map((vote) => toVerification(vote, directory, media));
}
