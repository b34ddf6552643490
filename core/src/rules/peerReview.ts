import type { CheckOutcome } from '../contract/peerReview.ts';
import type { RefusalKey } from '../words/catalog.ts';
import { phrase, type Phrase } from '../words/phrase.ts';
import { DAY_MS, type Step } from './cycle.ts';
import type { Actor } from './permissions.ts';
import { barredFromVoting, type VotingPeople } from './verification.ts';

/** How long after done a fix is checked, and how soon one person may check it again. */
export const DAYS_UNTIL_CHECK = 30;

export const MAX_OPEN_QUESTIONS_EACH = 3;
export const MAX_QUESTIONS_EACH = 20;
export const MAX_OPEN_CONCERNS_EACH = 3;
export const MAX_CONCERNS_A_DAY = 20;

export function checkDueAfter(time: string): string {
  return new Date(Date.parse(time) + DAYS_UNTIL_CHECK * DAY_MS).toISOString();
}

interface Checked extends VotingPeople {
  step: Step;
  completedAt: string | null;
}

/** The first reason why this person may not say now whether the idea held. */
export function whyNotCheck(
  userId: string,
  idea: Checked,
  { now, ownLastCheckAt }: { now: Date; ownLastCheckAt: string | undefined },
): Phrase<RefusalKey> | null {
  const isDueSince = (time: string): boolean =>
    checkDueAfter(time) <= now.toISOString();
  const days = DAYS_UNTIL_CHECK;
  if (barredFromVoting(idea).includes(userId)) return phrase('own_idea.check');
  if (idea.step === 'archived') return phrase('archived.idea');
  if (idea.completedAt === null || !isDueSince(idea.completedAt))
    return phrase('check_not_due', { days });
  if (ownLastCheckAt && !isDueSince(ownLastCheckAt))
    return phrase('already_checked', { days });
  return null;
}

export function mayFollowUp(idea: {
  step: Step;
  holdOutcome: CheckOutcome | null;
}): boolean {
  return idea.step === 'done' && idea.holdOutcome === 'slipped';
}

export function takesConcerns(step: Step): boolean {
  return step !== 'draft' && step !== 'archived';
}

/** Any manager or admin may, so that no concern outlasts its raiser's account or a team's managers. */
export function mayCloseConcern(actor: Actor, raiserId: string): boolean {
  return actor.id === raiserId || actor.role !== 'member';
}
