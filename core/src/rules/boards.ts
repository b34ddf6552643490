import { DAY_MS, isCycleStep, type Step } from './cycle.ts';
import type { Actor } from './permissions.ts';

export const UNANSWERED_DAYS = 2;
export const MAX_WALL_LINKS_OF_TEAM = 20;

/** Nobody but its author has done anything about it, though it has been out for two days. */
export function isUnanswered(
  idea: { step: Step; submittedAt: string | null; answeredAt: string | null },
  now: Date,
): boolean {
  return (
    isCycleStep(idea.step) &&
    idea.answeredAt === null &&
    idea.submittedAt !== null &&
    daysSince(idea.submittedAt, now) >= UNANSWERED_DAYS
  );
}

/** Whole days. */
export function daysSince(time: string, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(time)) / DAY_MS));
}

export function canManageWalls({ role }: Actor): boolean {
  return role !== 'member';
}

export function canLeadHuddle(actor: Actor, teamId: string): boolean {
  return actor.role !== 'member' || actor.teamIds.includes(teamId);
}
