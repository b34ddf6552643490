import { isStalled, peopleOn, type IdeaCard } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import type { CallerScope } from '../../platform/scope.ts';
import type { Directory } from '../directory/people.ts';
import type { IdeaRow } from '../idea/queries.ts';

export interface Viewer {
  orgId: string;
  userId: string;
  teamIds: string[];
}

export function viewerOf({ orgId, caller }: CallerScope): Viewer {
  return { orgId, userId: caller.id, teamIds: caller.teamIds };
}

// Each of these is about the row of `ideas` in the query that it is put in.

export function visibleTo(viewer: Viewer): RawBuilder<boolean> {
  return sql`(step <> 'draft' or "authorId" = ${viewer.userId})`;
}

export function needsVoteOf(
  viewer: Omit<Viewer, 'orgId'>,
): RawBuilder<boolean> {
  return sql`("awaitingVotes" and ("openToOrganization" or ideas."teamId" = any(${viewer.teamIds}))
    and ${viewer.userId} <> all("authorId" || "collaboratorIds" || "paidUserIds" || "confirmerIds"))`;
}

export function lastSeenBy(viewer: Viewer): RawBuilder<string | null> {
  return sql`(select "seenAt" from idea_reads where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "userId" = ${viewer.userId})`;
}

export function unreadBy(viewer: Viewer): RawBuilder<boolean> {
  return sql`("lastActorId" <> ${viewer.userId} and "lastActivityAt" > coalesce(${lastSeenBy(viewer)}, '-infinity'))`;
}

export const TEAM_NAME: RawBuilder<string> = sql`(select name from teams where "orgId" = ideas."orgId" and id = ideas."teamId")`;

export const CARD_COLUMNS = [
  'id',
  'title',
  'step',
  'teamId',
  'authorId',
  'collaboratorIds',
  'coverKey',
  'coverBlurhash',
  'commentCount',
  'helpWanted',
  'updatedAt',
  'lastActivityAt',
] as const;

export type CardRow = Pick<IdeaRow, (typeof CARD_COLUMNS)[number]> & {
  teamName: string;
};

/** What differs from one viewer to the next. */
export type Marks = Pick<IdeaCard, 'unread' | 'needsMyVote'>;

export function toCard(
  { caller, now, services }: CallerScope,
  row: CardRow,
  marks: Marks,
  directory: Directory,
): IdeaCard {
  return {
    id: row.id,
    title: row.title,
    step: row.step,
    teamId: row.teamId,
    teamName: row.teamName,
    authorId: row.authorId,
    collaboratorIds: row.collaboratorIds,
    people: peopleOn(row).map((id) => directory.person(id)),
    thumbnailUrl: row.coverKey && services.links.urlFor(row.coverKey),
    blurhash: row.coverBlurhash,
    commentCount: row.commentCount,
    helpWanted: row.helpWanted,
    stalled: isStalled(row, caller.stallDays, now),
    unread: marks.unread,
    needsMyVote: marks.needsMyVote,
    updatedAt: row.updatedAt,
    lastActivityAt: row.lastActivityAt,
  };
}
