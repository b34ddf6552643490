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
import { countCallersVotes } from '../idea/votes.ts';
import { isPastVoteLimit } from '../points/dailyLimits.ts';
import { listLatestAttempts } from './attempts.ts';
import { listVerifications } from './verifications.ts';

const CANDIDATES_SHOWN = 20;

/** The current round of voting and the earlier attempts, as Idea detail shows them. */
export async function describeVerification(
  scope: CallerScope,
  idea: IdeaRow,
  rules: PointRules,
): Promise<Pick<Idea, 'voting' | 'attempts'>> {
  const isAtVerify = idea.step === 'verify';
  const barred = barredFromVoting(idea);
  const mayVote = isAtVerify && !barred.includes(scope.caller.id);
  const hasConfirms = idea.confirmerIds.length > 0;
  const hasAttempts = idea.round > 1;
  const [votes, attempts, ownVoteCount, verifiers, nudgedIds, pastDailyLimit] =
    await Promise.all([
      hasConfirms ? listVerifications(scope, idea, [idea.round]) : [],
      hasAttempts ? listLatestAttempts(scope, idea) : [],
      hasConfirms || hasAttempts ? countCallersVotes(scope, idea.id) : 0,
      isAtVerify ? findVerifiers(scope, idea) : undefined,
      isAtVerify ? listNudgedIds(scope, idea.id) : undefined,
      mayVote && isPastVoteLimit(scope, scope.caller.id),
    ]);
  const candidateIds = verifiers?.candidateIds.slice(0, CANDIDATES_SHOWN) ?? [];
  const directory = await lookUpPeople(scope, candidateIds);
  const confirmCount = countConfirms(idea);
  return {
    voting: {
      votes: votes.map((vote) => ({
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
      pointsForVote: pastDailyLimit ? 0 : pointsForVote(ownVoteCount, rules),
      pastDailyLimit,
    },
    attempts,
  };
}
