import { isStalled, peopleOn, type IdeaCard } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople, type Directory } from '../people/directory.ts';
import type { IdeaRow } from './queries.ts';

export interface Viewer {
  orgId: string;
  userId: string;
  teamIds: string[];
}

export function viewerOf({ orgId, caller }: CallerScope): Viewer {
  return { orgId, userId: caller.id, teamIds: caller.teamIds };
}

/** Whether the row of `ideas` is in this person's verification queue. */
export function needsVoteOf(
  viewer: Omit<Viewer, 'orgId'>,
): RawBuilder<boolean> {
  return sql`("awaitingVotes" and ("openToOrganization" or ideas."teamId" = any(${viewer.teamIds}))
    and ${viewer.userId} <> all("authorId" || "collaboratorIds" || "paidUserIds" || "confirmerIds"))`;
}

const STORED = [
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

export type CardRow = Pick<IdeaRow, (typeof STORED)[number]> &
  Pick<IdeaCard, 'teamName' | 'unread' | 'needsMyVote'>;

export function lastSeenBy(viewer: Viewer): RawBuilder<string | null> {
  return sql`(select "seenAt" from idea_reads where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "userId" = ${viewer.userId})`;
}

/** What a card shows beyond the stored columns of `ideas`. */
export function derivedCardColumns(viewer: Viewer): RawBuilder<unknown> {
  return sql`
    (select name from teams where "orgId" = ideas."orgId" and id = ideas."teamId") as "teamName",
    "lastActorId" <> ${viewer.userId} and "lastActivityAt" > coalesce(${lastSeenBy(viewer)}, '-infinity') as unread,
    ${needsVoteOf(viewer)} as "needsMyVote"`;
}

export function cardColumns(viewer: Viewer): RawBuilder<unknown> {
  return sql`${sql.join(STORED.map((column) => sql.ref(`ideas.${column}`)))}, ${derivedCardColumns(viewer)}`;
}

export function visibleTo(viewer: Viewer): RawBuilder<boolean> {
  return sql`(step <> 'draft' or "authorId" = ${viewer.userId})`;
}

export function toCard(
  { caller, now, services }: CallerScope,
  row: CardRow,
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
    unread: row.unread,
    needsMyVote: row.needsMyVote,
    updatedAt: row.updatedAt,
    lastActivityAt: row.lastActivityAt,
  };
}

export async function toCards(
  scope: CallerScope,
  rows: CardRow[],
): Promise<IdeaCard[]> {
  const directory = await lookUpPeople(scope, rows.flatMap(peopleOn));
  return rows.map((row) => toCard(scope, row, directory));
}

const selectByIds = prepare(
  (_db, params: Viewer & { ids: string[] }) => sql<CardRow>`
    select ${cardColumns(params)} from ideas
    where "orgId" = ${params.orgId} and id = any(${params.ids}) and ${visibleTo(params)}
    order by array_position(${params.ids}, id)`,
);

/** In the order given, leaving out those that the caller may not see. */
export async function findCards(
  scope: CallerScope,
  ids: string[],
): Promise<IdeaCard[]> {
  return toCards(
    scope,
    await selectByIds(scope.db, { ...viewerOf(scope), ids }),
  );
}
