import { type Media, mediaRemovability } from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findFfmpeg } from './video/ffmpeg.ts';

export type MediaRow = Selectable<Tables['media']>;

export const KEY_COLUMNS = ['fileKey', 'copyKey', 'thumbnailKey'] as const;

const selectOfIdea = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('media')
      .selectAll()
      .select(
        sql<boolean>`exists (
        select from votes join ideas on ideas."orgId" = votes."orgId" and ideas.id = votes."ideaId"
        where votes."orgId" = media."orgId" and votes."ideaId" = media."ideaId" and votes.round = ideas.round
          and votes.vote = 'confirm' and votes."createdAt" >= media."createdAt")`.as(
          'isConfirmed',
        ),
      )
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('createdAt'),
);

/** An idea's photos and videos, oldest first. */
export async function listMedia(
  scope: CallerScope,
  idea: IdeaHead,
): Promise<Media[]> {
  const { db, orgId, caller } = scope;
  const { config, links } = scope.services;
  const rows = await selectOfIdea(db, { orgId, ideaId: idea.id });
  const canConvert = (await findFfmpeg(config.ffmpeg)) !== undefined;
  const people = await lookUpPeople(
    scope,
    rows.map(({ uploadedBy }) => uploadedBy),
  );
  return rows.map((row) => ({
    id: row.id,
    ideaId: row.ideaId,
    step: row.step,
    round: row.round,
    parent:
      row.parentType && row.parentId
        ? { type: row.parentType, id: row.parentId }
        : null,
    kind: row.kind,
    url: links.urlFor(row.copyKey ?? row.fileKey),
    thumbnailUrl: row.thumbnailKey && links.urlFor(row.thumbnailKey),
    blurhash: row.blurhash,
    width: row.width,
    height: row.height,
    durationSeconds: row.durationSeconds,
    sizeBytes: row.sizeBytes,
    caption: row.caption,
    processing: row.needsCopy && canConvert,
    uploadedBy: row.uploadedBy,
    uploader: people.person(row.uploadedBy),
    createdAt: row.createdAt,
    removable: mediaRemovability(caller, idea, row.isConfirmed),
  }));
}

export async function findMedia(
  scope: CallerScope,
  idea: IdeaHead,
  id: string,
): Promise<Media> {
  const media = (await listMedia(scope, idea)).find((item) => item.id === id);
  if (!media) throw refusal('not_found.media');
  return media;
}

export function findMediaRow(
  { db, orgId }: Scope,
  id: string,
): Promise<MediaRow | undefined> {
  return db
    .selectFrom('media')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}
