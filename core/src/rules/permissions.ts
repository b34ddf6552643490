import type { Abilities } from '../contract/ideas.ts';
import type { Role } from '../contract/people.ts';
import type { VoteBody } from '../contract/votes.ts';
import type { RefusalKey } from '../words/catalog.ts';
import { phrase, type Phrase } from '../words/phrase.ts';
import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  isVerified,
  type CycleStep,
  type Step,
} from './cycle.ts';
import {
  barredFromVoting,
  CONFIRMS_NEEDED,
  countConfirms,
  peopleOn,
  type VotingPeople,
} from './verification.ts';

export const MAX_PEOPLE_ON_IDEA = 10;

/** Enough of a team's peers to supply the confirms, even if the idea's people changed at every step. */
export const MAX_PEERS_TO_COUNT =
  MAX_PEOPLE_ON_IDEA * (CYCLE_STEPS.length + 1) + CONFIRMS_NEEDED;

export interface Actor {
  id: string;
  role: Role;
  teamIds: string[];
}

export interface IdeaState extends VotingPeople {
  step: Step;
  teamId: string;
  verifyResult: string | null;
  sentBack: boolean;
  archivedBy: string | null;
  openConcernCount: number;
  savingsEstimate: number | null;
}

type People = Pick<VotingPeople, 'authorId' | 'collaboratorIds'>;

export function isOnIdea(userId: string, idea: People): boolean {
  return peopleOn(idea).includes(userId);
}

/** Who alone sees the idea, or nothing where the whole organization does. */
export function onlySeenBy(idea: {
  step: Step;
  authorId: string;
}): string[] | undefined {
  return idea.step === 'draft' ? [idea.authorId] : undefined;
}

export function canSee(
  userId: string,
  idea: { step: Step; authorId: string },
): boolean {
  return onlySeenBy(idea)?.includes(userId) ?? true;
}

export function canSeeImpact(role: Role): boolean {
  return role !== 'member';
}

export function canAdminister(role: Role): boolean {
  return role === 'admin';
}

export function hasRoom(idea: People): boolean {
  return peopleOn(idea).length < MAX_PEOPLE_ON_IDEA;
}

/** Whether the idea takes a request to join from this person. A full one does, since room can be made. A card holds all that this needs. */
export function mayAskToJoin(
  userId: string,
  idea: People & { step: Step },
): boolean {
  return isCycleStep(idea.step) && !isOnIdea(userId, idea);
}

/** The current step and those before it. A draft has pictures of the problem, and of the change if that is already made. */
export function stepsOpenToMedia(step: Step): CycleStep[] {
  if (step === 'archived') return [];
  if (step === 'draft') return ['relate', 'experiment'];
  return CYCLE_STEPS.filter(
    (earlier) => earlier === step || hasPassed(step, earlier),
  );
}

type VotedOn = Omit<
  IdeaState,
  'archivedBy' | 'openConcernCount' | 'savingsEstimate'
>;

interface IntendedVote {
  vote: VoteBody['vote'];
  openToOrganization: boolean;
  /** The voter read a result that has changed since. */
  isOutdated?: boolean;
}

/** The first reason why this person may not cast this vote now. */
export function whyNotVote(
  actor: Actor,
  idea: VotedOn,
  { vote, openToOrganization, isOutdated }: IntendedVote,
): Phrase<RefusalKey> | null {
  if (barredFromVoting(idea).includes(actor.id)) return phrase('own_idea');
  if (!openToOrganization && !actor.teamIds.includes(idea.teamId))
    return phrase('other_team');
  if (isOutdated) return phrase('idea_updated');
  if (idea.step === 'archived') return phrase('archived.idea');
  if (idea.step !== 'verify') return phrase('not_at_verify');
  if (idea.confirmerIds.includes(actor.id)) return phrase('already_voted');
  if (vote === 'confirm' && idea.verifyResult === null)
    return phrase('verifyResult.nothingToConfirm');
  return null;
}

/** Whether the team has sent a result that still lacks confirms. */
export function awaitsVotes(idea: VotedOn): boolean {
  return (
    idea.step === 'verify' &&
    idea.verifyResult !== null &&
    !idea.sentBack &&
    countConfirms(idea) < CONFIRMS_NEEDED
  );
}

/** Whether this person's verification queue lists the idea. */
export function isInQueueOf(
  actor: Actor,
  idea: VotedOn,
  openToOrganization: boolean,
): boolean {
  return (
    awaitsVotes(idea) &&
    !idea.passerIds?.includes(actor.id) &&
    whyNotVote(actor, idea, { vote: 'confirm', openToOrganization }) === null
  );
}

/** The first reason why no other team may try the idea now. */
export function whyNotCopy(
  idea: Pick<IdeaState, 'step' | 'openConcernCount'>,
): Phrase<RefusalKey> | null {
  if (idea.step === 'archived') return phrase('archived.copy');
  if (idea.openConcernCount > 0) return phrase('concern_open.copy');
  return isVerified(idea.step) ? null : phrase('not_verified');
}

/** Whether its own people cannot take anyone in: none is active, or it is full and its author, who would make room, is not. */
export function needsAdminForPeople(
  idea: People,
  isActive: (userId: string) => boolean,
): boolean {
  return hasRoom(idea)
    ? !peopleOn(idea).some((id) => isActive(id))
    : !isActive(idea.authorId);
}

export interface AbilityContext {
  openToOrganization: boolean;
  /** Knows the idea's people and whoever archived it. */
  isActive(userId: string): boolean;
  hasAskedToJoin: boolean;
}

export function abilitiesOn(
  actor: Actor,
  idea: IdeaState,
  context: AbilityContext,
): Abilities {
  const isAuthor = actor.id === idea.authorId;
  const isAdmin = canAdminister(actor.role);
  const isOn = isOnIdea(actor.id, idea);
  const isOpen = idea.step !== 'archived';
  const isUnderway = isCycleStep(idea.step);
  const standsIn = isAdmin && needsAdminForPeople(idea, context.isActive);
  const { archivedBy } = idea;
  const { openToOrganization } = context;
  const mayVote = (vote: VoteBody['vote']): boolean =>
    whyNotVote(actor, idea, { vote, openToOrganization }) === null;
  return {
    edit: isOn && isOpen,
    submit: isAuthor && idea.step === 'draft',
    advance: isOn && isUnderway,
    confirm: mayVote('confirm'),
    reject: mayVote('reject'),
    comment: isOpen,
    attachTo: isOn ? stepsOpenToMedia(idea.step) : [],
    choosePair: isOn && !hasPassed(idea.step, 'verify'),
    invite:
      (isOn || standsIn) &&
      hasRoom(idea) &&
      (isUnderway || idea.step === 'draft'),
    answerRequests: (isOn || standsIn) && isUnderway,
    removePeople:
      (isAuthor || standsIn) && (isUnderway || idea.step === 'draft'),
    leave: isOn && !isAuthor && isUnderway,
    askToJoin: mayAskToJoin(actor.id, idea) && !context.hasAskedToJoin,
    nudge: isOn && awaitsVotes(idea),
    copy: whyNotCopy(idea) === null,
    archive: (isAuthor || isAdmin) && isOpen && idea.step !== 'draft',
    archiveNeedsReason: !isAuthor,
    restore:
      archivedBy !== null &&
      (archivedBy === actor.id || (isAdmin && !context.isActive(archivedBy))),
    correctSavings:
      isAdmin &&
      isOpen &&
      idea.step !== 'draft' &&
      idea.savingsEstimate !== null,
    moderate: isAdmin,
  };
}
