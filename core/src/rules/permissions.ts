import type { Abilities } from '../contract/ideas.ts';
import type { Role } from '../contract/people.ts';
import { phrase } from '../words/phrase.ts';
import type { RulePhrase } from '../words/shared.ts';
import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type CycleStep,
  type Step,
} from './cycle.ts';
import { barredFromVoting, peopleOn, type Ballot } from './verification.ts';

export const MAX_PEOPLE_ON_IDEA = 10;

export interface Actor {
  id: string;
  role: Role;
  teamIds: string[];
}

export interface IdeaStanding extends Ballot {
  step: Step;
  teamId: string;
  verifyResult: string | null;
  archivedBy: string | null;
}

type People = Pick<Ballot, 'authorId' | 'collaboratorIds'>;

export function isOnIdea(userId: string, idea: People): boolean {
  return peopleOn(idea).includes(userId);
}

export function canSee(
  userId: string,
  idea: { step: Step; authorId: string },
): boolean {
  return idea.step !== 'draft' || idea.authorId === userId;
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

/** Why this person has no say on the idea, whatever its step. */
export function whyNotVerifier(
  actor: Actor,
  idea: IdeaStanding,
  openToOrganization: boolean,
): RulePhrase | null {
  if (barredFromVoting(idea).includes(actor.id)) {
    return phrase('own_idea');
  }
  if (!openToOrganization && !actor.teamIds.includes(idea.teamId)) {
    return phrase('other_team');
  }
  return null;
}

export interface Circumstances {
  openToOrganization: boolean;
  /** Knows the idea's people and whoever archived it. */
  isActive(userId: string): boolean;
  hasAskedToJoin: boolean;
}

export function abilitiesOn(
  actor: Actor,
  idea: IdeaStanding,
  circumstances: Circumstances,
): Abilities {
  const isAuthor = actor.id === idea.authorId;
  const isAdmin = canAdminister(actor.role);
  const isOn = isOnIdea(actor.id, idea);
  const isOpen = idea.step !== 'archived';
  const isUnderway = isCycleStep(idea.step);
  const isRescuer =
    isAdmin && !peopleOn(idea).some((id) => circumstances.isActive(id));
  const { archivedBy } = idea;
  const mayVote =
    idea.step === 'verify' &&
    !idea.confirmerIds.includes(actor.id) &&
    whyNotVerifier(actor, idea, circumstances.openToOrganization) === null;
  return {
    edit: isOn && isOpen,
    submit: isAuthor && idea.step === 'draft',
    advance: isOn && isUnderway,
    confirm: mayVote && idea.verifyResult !== null,
    reject: mayVote,
    comment: isOpen,
    attachTo: isOn ? stepsOpenToMedia(idea.step) : [],
    invite:
      (isOn || isRescuer) &&
      hasRoom(idea) &&
      (isUnderway || idea.step === 'draft'),
    removePeople:
      (isAuthor || isRescuer) && (isUnderway || idea.step === 'draft'),
    leave: isOn && !isAuthor && isUnderway,
    askToJoin: mayAskToJoin(actor.id, idea) && !circumstances.hasAskedToJoin,
    nudge: isOn && idea.step === 'verify' && idea.verifyResult !== null,
    copy: isOpen && hasPassed(idea.step, 'verify'),
    archive: (isAuthor || isAdmin) && isOpen && idea.step !== 'draft',
    archiveNeedsReason: !isAuthor,
    restore:
      archivedBy !== null &&
      (archivedBy === actor.id ||
        (isAdmin && !circumstances.isActive(archivedBy))),
    moderate: isAdmin,
  };
}
