import {
  barredFromVoting,
  CONFIRMS_NEEDED,
  countConfirms,
  type Idea,
  type PointRules,
  pointsForVote,
} from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { listNudgedIds } from '../idea/timeline.ts';
import { findVerifiers } from '../idea/verifiers.ts';
import { listVotes, toVerification } from '../idea/votes.ts';

const CANDIDATES_SHOWN = 20;

/** The current round of voting and the earlier attempts, as Idea detail shows them. */
export async function describeVerification(
  scope: CallerScope,
  idea: IdeaRow,
  rules: PointRules,
): Promise<Pick<Idea, 'voting' | 'attempts'>> {
  const { db, orgId, caller } = scope;
  const isAtVerify = idea.step === 'verify';
  const [votes, attempts, verifiers, nudgedIds] = await Promise.all([
    idea.round > 1 || idea.confirmerIds.length > 0
      ? listVotes(scope, idea.id)
      : [],
    idea.round > 1
      ? db
          .selectFrom('attempts')
          .select([
            'round',
            'outcome',
            'experimentText',
            'experimentDate',
            'verifyResult',
            'resultIsGenerated',
            'measurement',
            'endedAt',
          ])
          .where('orgId', '=', orgId)
          .where('ideaId', '=', idea.id)
          .orderBy('round', 'desc')
          .execute()
      : [],
    isAtVerify ? findVerifiers(scope, idea) : undefined,
    isAtVerify ? listNudgedIds(scope, idea.id) : undefined,
  ]);
  const candidateIds = verifiers?.candidateIds.slice(0, CANDIDATES_SHOWN) ?? [];
  const directory = await lookUpPeople(scope, [
    ...candidateIds,
    ...votes.map(({ verifierId }) => verifierId),
  ]);
  const votesOf = (round: number) =>
    votes
      .filter((vote) => vote.round === round)
      .map((vote) => toVerification(vote, directory));
  const barred = barredFromVoting(idea);
  const confirmCount = countConfirms(idea);
  return {
    voting: {
      votes: votesOf(idea.round).map((vote) => ({
        ...vote,
        counts: !barred.includes(vote.verifierId),
      })),
      confirmCount,
      openToOrganization: verifiers?.openToOrganization ?? false,
      tooFewVerifiers:
        isAtVerify && confirmCount + candidateIds.length < CONFIRMS_NEEDED,
      candidates: candidateIds.map((id) => ({
        ...directory.person(id),
        nudgedToday: nudgedIds?.includes(id) ?? false,
      })),
      pointsForVote: pointsForVote(
        votes.filter(({ verifierId }) => verifierId === caller.id).length,
        rules,
      ),
    },
    attempts: attempts.map((attempt) => ({
      ...attempt,
      votes: votesOf(attempt.round),
    })),
  };
}
