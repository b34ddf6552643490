import { isStalled, peopleOn, type IdeaCard } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import type { CallerScope } from '../../platform/scope.ts';
import type { Directory } from '../directory/people.ts';
import type { IdeaRow } from '../idea/queries.ts';
import type { Params } from '../../platform/database/prepare.ts';
import { inQueueOf, type Viewer } from '../idea/conditions.ts';

export function lastSeenBy(viewer: Params<Viewer>): RawBuilder<string | null> {
  return sql`(select "seenAt" from idea_reads where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "userId" = ${viewer.userId})`;
}

/** What a card needs beyond the row of `ideas` in the query that this is put in. */
export function cardExtras(viewer: Params<Viewer>): RawBuilder<unknown> {
  return sql`(select name from teams where "orgId" = ideas."orgId" and id = ideas."teamId") as "teamName",
    "lastActorId" <> ${viewer.userId} and "lastActivityAt" > coalesce(${lastSeenBy(viewer)}, '-infinity') as unread,
    ${inQueueOf(viewer)} as "needsMyVote"`;
}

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

export type CardRow = Pick<IdeaRow, (typeof CARD_COLUMNS)[number]> &
  Pick<IdeaCard, 'teamName' | 'unread' | 'needsMyVote'>;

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
