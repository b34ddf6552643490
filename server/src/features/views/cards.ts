import {
  isStalled,
  isWorse,
  peopleOn,
  percentChange,
  type IdeaCard,
} from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import type { CallerScope } from '../../platform/scope.ts';
import type { Directory } from '../directory/people.ts';
import type { IdeaRow } from '../idea/queries.ts';
import type { Params } from '../../platform/database/prepare.ts';
import { inQueueOf, type Viewer } from '../idea/conditions.ts';

export function lastSeenBy(viewer: Params<Viewer>): RawBuilder<string | null> {
  return sql`(select "seenAt" from idea_reads where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "userId" = ${viewer.userId})`;
}

const RESULT_SHOWN = sql.lit(140);

/** What a card needs beyond the row of `ideas` in the query that this is put in. */
export function cardExtras(viewer: Params<Viewer>): RawBuilder<unknown> {
  return sql`(select name from teams where "orgId" = ideas."orgId" and id = ideas."teamId") as "teamName",
    case when "waitingOnTeamId" is not null then (select json_build_object('type', 'team', 'id', id, 'name', name) from teams where "orgId" = ideas."orgId" and id = ideas."waitingOnTeamId")
      when "waitingOnUserId" is not null then (select json_build_object('type', 'person', 'id', id, 'name', "displayName") from users where "orgId" = ideas."orgId" and id = ideas."waitingOnUserId")
      end as "waitingOn",
    case when step = 'done' then left("verifyResult", ${RESULT_SHOWN}) || case when length("verifyResult") > ${RESULT_SHOWN} then '…' else '' end end as "winResult",
    "lastActorId" <> ${viewer.userId} and "lastActivityAt" > coalesce(${lastSeenBy(viewer)}, '-infinity') as unread,
    "supportCount" > 0 and exists (select from supporters where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "userId" = ${viewer.userId} and not withdrawn) as "supportedByMe",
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
  'supportCount',
  'helpWanted',
  'sentBack',
  'openConcernCount',
  'beforeKey',
  'afterKey',
  'measurement',
  'updatedAt',
  'lastActivityAt',
] as const;

export type CardRow = Pick<IdeaRow, (typeof CARD_COLUMNS)[number]> &
  Pick<
    IdeaCard,
    'teamName' | 'waitingOn' | 'unread' | 'supportedByMe' | 'needsMyVote'
  > & { winResult: string | null };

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
    supportCount: row.supportCount,
    supportedByMe: row.supportedByMe,
    helpWanted: row.helpWanted,
    sentBack: row.sentBack,
    hasConcern: row.openConcernCount > 0,
    waitingOn: row.waitingOn,
    win:
      row.step === 'done'
        ? {
            beforeUrl: row.beforeKey && services.links.urlFor(row.beforeKey),
            afterUrl: row.afterKey && services.links.urlFor(row.afterKey),
            what: row.measurement?.what ?? null,
            percentChange: row.measurement && percentChange(row.measurement),
            result: row.winResult,
            isWorse: row.measurement !== null && isWorse(row.measurement),
          }
        : null,
    stalled: isStalled(row, caller.stallDays, now),
    unread: row.unread,
    needsMyVote: row.needsMyVote,
    updatedAt: row.updatedAt,
    lastActivityAt: row.lastActivityAt,
  };
}
