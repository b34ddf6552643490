import {
  type Media,
  mediaRemovability,
  parentMediaRemovability,
} from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from '../idea/queries.ts';
import { findFfmpeg } from './video/ffmpeg.ts';

export type MediaRow = Selectable<Tables['media']>;

export const KEY_COLUMNS = [
  'fileKey',
  'copyKey',
  'smallKey',
  'thumbnailKey',
] as const;

const IN_ORDER = sql`position, "createdAt", id`;

const selectOfSteps = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('media')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where('parentId', 'is', null)
      .orderBy(IN_ORDER),
);

const selectOfParents = prepare(
  (db, params: Params<{ orgId: string; ideaId: string; ids: string[] }>) =>
    db
      .selectFrom('media')
      .selectAll()
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where(sql<boolean>`"parentId" = any(${params.ids}::uuid[])`)
      .orderBy(IN_ORDER),
);

async function present(
  scope: CallerScope,
  idea: IdeaHead,
  rows: MediaRow[],
): Promise<Media[]> {
  const { caller } = scope;
  const { config, links } = scope.services;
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
    position: row.position,
    kind: row.kind,
    url: links.urlFor(row.copyKey ?? row.fileKey),
    smallUrl: row.smallKey && links.urlFor(row.smallKey),
    thumbnailUrl: row.thumbnailKey && links.urlFor(row.thumbnailKey),
    blurhash: row.blurhash,
    width: row.width,
    height: row.height,
    durationSeconds: row.durationSeconds,
    frameRate: row.frameRate,
    sizeBytes: row.sizeBytes,
    caption: row.caption,
    playsEverywhere: !row.needsCopy && row.mimeType === null,
    mimeType: row.mimeType,
    processing: row.needsCopy && canConvert,
    uploadedBy: row.uploadedBy,
    uploader: people.person(row.uploadedBy),
    createdAt: row.createdAt,
    removable: row.parentId
      ? parentMediaRemovability(caller, idea, row.uploadedBy)
      : mediaRemovability(caller, idea, idea.fixedMediaIds.includes(row.id)),
  }));
}

export async function presentMedia(
  scope: CallerScope,
  idea: IdeaHead,
  row: MediaRow,
): Promise<Media> {
  return (await present(scope, idea, [row]))[0]!;
}

/** The files of an idea's steps, in their order. */
export async function listMedia(
  scope: CallerScope,
  idea: IdeaHead,
): Promise<Media[]> {
  const { db, orgId } = scope;
  const rows = await selectOfSteps(db, { orgId, ideaId: idea.id });
  return present(scope, idea, rows);
}

/** The files of some of an idea's comments, votes or checks, by their ids. One without files has no entry. */
export async function listMediaOfParents(
  scope: CallerScope,
  idea: IdeaHead,
  ids: string[],
): Promise<Map<string, Media[]>> {
  if (ids.length === 0) return new Map();
  const { db, orgId } = scope;
  const rows = await selectOfParents(db, { orgId, ideaId: idea.id, ids });
  const media = await present(scope, idea, rows);
  return Map.groupBy(media, ({ parent }) => parent!.id);
}

export async function getMedia(
  scope: CallerScope,
  ideaId: string,
  id: string,
): Promise<Media> {
  const idea = await findIdeaHead(scope, ideaId);
  const row = await findMediaRow(scope, id);
  if (row?.ideaId !== ideaId) throw refusal('not_found.media');
  return presentMedia(scope, idea, row);
}

/** The part of its idea that shows a file, as live events name it. */
export function changeOf({
  parentType,
}: Pick<MediaRow, 'parentType'>): 'comments' | 'media' {
  return parentType === 'comment' ? 'comments' : 'media';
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
