import { CYCLE_STEPS, type FeedFilter } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import type { ValuesOrParams } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';

// The rules of `core` that lists need in SQL, each about the row of `ideas` in the query that it
// is put in. views/conditions.property.test.ts holds each to the function that it names.

export interface Viewer {
  orgId: string;
  userId: string;
  teamIds: string[];
}

type Condition = RawBuilder<boolean>;

export function viewerOf({ orgId, caller }: CallerScope): Viewer {
  return { orgId, userId: caller.id, teamIds: caller.teamIds };
}

/** `canSee` */
export function visibleTo(viewer: ValuesOrParams<Viewer>): Condition {
  return sql`(step <> 'draft' or "authorId" = ${viewer.userId})`;
}

/** `isOnIdea`, as the ids of all the ideas that it holds for. */
export function ideaIdsOf(viewer: ValuesOrParams<Viewer>): RawBuilder<string> {
  return sql`select "ideaId" from idea_people where "orgId" = ${viewer.orgId} and "userId" = ${viewer.userId}`;
}

/** `isInQueueOf` */
export function inQueueOf(viewer: ValuesOrParams<Viewer>): Condition {
  return sql`("awaitingVotes" and ("openToOrganization" or ideas."teamId" = any(${viewer.teamIds}))
    and ${viewer.userId} <> all("authorId" || "collaboratorIds" || "paidUserIds" || "confirmerIds" || "passerIds"))`;
}

/** `isInFeed` */
export const IN_FEED: Record<
  FeedFilter,
  (viewer: ValuesOrParams<Viewer>) => Condition
> = {
  // Not `= any`, which the planner would add to the scan of each team and so lose the index's order.
  all: (viewer) =>
    sql`((array_position(${viewer.teamIds}, ideas."teamId") is not null or ${viewer.userId} = any("authorId" || "collaboratorIds"))
      and step <> 'archived' and ${visibleTo(viewer)})`,
  mine: (viewer) =>
    sql`(id = any(array(${ideaIdsOf(viewer)})) and ${visibleTo(viewer)})`,
  verify: inQueueOf,
};

/** `isStalled` */
export function stalledAt(now: Date, stallDays: RawBuilder<number>): Condition {
  return sql`(step = any(${CYCLE_STEPS}) and "updatedAt" + ${stallDays} * interval '24 hours' <= ${now.toISOString()})`;
}

/** The teammates whom `isOpenToOrganization` counts. This one is about a row with `role` and `hasSignedIn`. */
export const IS_PEER: Condition = sql`role = 'member' and "hasSignedIn"`;
