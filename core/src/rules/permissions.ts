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
  archivedBy: string | null;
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

/** Whether the idea takes a request to join from this person. A card holds all that this needs. */
export function mayAskToJoin(
  userId: string,
  idea: People & { step: Step },
): boolean {
  return isCycleStep(idea.step) && !isOnIdea(userId, idea) && hasRoom(idea);
}

/** The current step and those before it. A draft's pictures belong to Relate. */
export function stepsOpenToMedia(step: Step): CycleStep[] {
  if (step === 'archived') return [];
  if (step === 'draft') return ['relate'];
  return CYCLE_STEPS.filter(
    (earlier) => earlier === step || hasPassed(step, earlier),
  );
}

type VotedOn = Omit<IdeaState, 'archivedBy'>;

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

/** Whether the idea has a result that still lacks confirms. */
export function awaitsVotes(idea: VotedOn): boolean {
  return (
    idea.step === 'verify' &&
    idea.verifyResult !== null &&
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
    whyNotVote(actor, idea, { vote: 'confirm', openToOrganization }) === null
  );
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
  const isAdminOfOrphan =
    isAdmin && !peopleOn(idea).some((id) => context.isActive(id));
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
    invite:
      (isOn || isAdminOfOrphan) &&
      hasRoom(idea) &&
      (isUnderway || idea.step === 'draft'),
    removePeople:
      (isAuthor || isAdminOfOrphan) && (isUnderway || idea.step === 'draft'),
    leave: isOn && !isAuthor && isUnderway,
    askToJoin: mayAskToJoin(actor.id, idea) && !context.hasAskedToJoin,
    nudge: isOn && awaitsVotes(idea),
    copy: isVerified(idea.step),
    archive: (isAuthor || isAdmin) && isOpen && idea.step !== 'draft',
    archiveNeedsReason: !isAuthor,
    restore:
      archivedBy !== null &&
      (archivedBy === actor.id || (isAdmin && !context.isActive(archivedBy))),
    moderate: isAdmin,
  };
}
