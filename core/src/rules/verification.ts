import type { Role } from '../contract/people.ts';

export const CONFIRMS_NEEDED = 2;

/** The people tied to an idea, as voting sees them. */
export interface VotingPeople {
  authorId: string;
  collaboratorIds: string[];
  /** Everyone who has been paid a share of the idea, including those who have left it. */
  paidUserIds: string[];
  /** Everyone who confirmed in the current round. */
  confirmerIds: string[];
  /** Everyone who passed this round on as not their area. They may vote, but are not asked to. */
  passerIds?: string[];
}

export function peopleOn(
  idea: Pick<VotingPeople, 'authorId' | 'collaboratorIds'>,
): string[] {
  return [idea.authorId, ...idea.collaboratorIds];
}

/** Whoever gains from an idea, or ever did, may not judge it. */
export function barredFromVoting(idea: VotingPeople): string[] {
  return [...peopleOn(idea), ...idea.paidUserIds];
}

export function countConfirms(idea: VotingPeople): number {
  const barred = barredFromVoting(idea);
  return idea.confirmerIds.filter((id) => !barred.includes(id)).length;
}

/** Those whom the idea cannot count on for a confirm. */
export function unavailableToVote(idea: VotingPeople): string[] {
  return [...barredFromVoting(idea), ...(idea.passerIds ?? [])];
}

export interface Teammate {
  id: string;
  role: Role;
  hasSignedIn: boolean;
}

/**
 * A team that cannot supply the confirms by itself borrows the whole organization.
 * Managers and admins are left out of the count so that no idea ever depends on one.
 */
export function isOpenToOrganization(
  idea: VotingPeople,
  activeTeammates: Teammate[],
): boolean {
  const unavailable = unavailableToVote(idea);
  const peers = activeTeammates.filter(
    ({ id, role, hasSignedIn }) =>
      role === 'member' && hasSignedIn && !unavailable.includes(id),
  );
  return peers.length < CONFIRMS_NEEDED;
}
