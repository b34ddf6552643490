import { type CaptionBody, isOnIdea, type Media } from '@frontline/core';
import { checkedChange } from '../../platform/http/conflicts.ts';
import { type HttpError, refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  transact,
  type Write,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import { findPictureColumns } from '../idea/pictures.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { rememberRemoval } from '../idea/removals.ts';
import { updateIdea } from '../idea/row.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { markReportsSettled } from '../inbox/markReportsSettled.ts';
import { discardFiles } from './files.ts';
import {
  changeOf,
  findMediaRow,
  KEY_COLUMNS,
  presentMedia,
} from './queries.ts';
import { deleteUploads } from './resumable/uploads.ts';

interface Address {
  id: string;
  mediaId: string;
}

/** A caption is part of the evidence, so it may change for as long as its file may be removed. The order is not. */
export function editMedia(
  scope: CallerScope,
  { id, mediaId }: Address,
  body: CaptionBody,
): Promise<Media> {
  return transact(scope, async (tx) => {
    const idea = await lockIdeaHead(tx, id);
    const row = await findMediaRow(tx, mediaId);
    if (row?.ideaId !== id) throw refusal('not_found.media');
    const media = await presentMedia(tx, idea, row);
    refuseIfArchived(idea);
    const isTeamsMove =
      body.caption === undefined &&
      !media.parent &&
      isOnIdea(tx.caller.id, idea);
    if (media.removable !== 'yes' && !isTeamsMove)
      throw whyNotEditable(tx, idea, media);
    const { caption = media.caption, position = media.position } =
      checkedChange(media, body);

    await tx.db
      .updateTable('media')
      .set({ caption, position })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', mediaId)
      .execute();
    if (position !== media.position && !media.parent)
      await updateIdea(tx, id, await findPictureColumns(tx, id));
    announce(tx, idea, changeOf(row));
    return { ...media, caption, position };
  });
}

/** Removes a file of a step or of a parent. An admin's reason goes into the timeline. */
export async function removeMedia(
  scope: CallerScope,
  { id, mediaId }: Address,
  reason: string | null | undefined,
): Promise<void> {
  const keys = await transact(scope, async (tx) => {
    const idea = await lockIdeaHead(tx, id);
    const row = await findMediaRow(tx, mediaId);
    await rememberRemoval(tx, mediaId);
    await deleteUploads(tx, { id: mediaId, ideaId: id });
    // It is gone already, or is still on its way and will now be refused.
    if (row?.ideaId !== id) return undefined;
    const media = await presentMedia(tx, idea, row);
    const { removable, step, kind, parent } = media;
    if (removable === 'no') {
      refuseIfArchived(idea);
      throw whyNotEditable(tx, idea, media);
    }
    if (removable === 'with_reason') {
      if (!reason) throw refusal('reason_required');
      await recordAdminAction(tx, 'log.mediaRemoved', {
        kind,
        title: idea.title,
        reason,
      });
    }

    await tx.db
      .deleteFrom('media')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', mediaId)
      .execute();
    await markReportsSettled(tx, [mediaId]);
    if (!parent || removable === 'with_reason') {
      const entry = { kind: 'media_removed', step, note: reason } as const;
      await addToTimeline(tx, idea, entry);
      await recordActivity(tx, idea, 'media', await findPictureColumns(tx, id));
    }
    if (parent) announce(tx, idea, changeOf(row));
    return KEY_COLUMNS.map((column) => row[column]);
  });
  if (!keys) throw refusal('not_found.media');
  await discardFiles(scope.services, keys);
}

function whyNotEditable(
  { caller }: CallerScope,
  idea: IdeaHead,
  { parent }: Media,
): HttpError {
  if (parent) return refusal('forbidden.changeParentMedia');
  return isOnIdea(caller.id, idea)
    ? refusal('media_confirmed')
    : refusal('forbidden.changeMedia');
}

function discardAfterCommit(
  tx: Write,
  rows: Record<string, string | null>[],
): void {
  const keys = rows.flatMap((row) => Object.values(row));
  tx.afterCommit(() => void discardFiles(tx.services, keys));
}

/** Call under the idea's lock when a comment, a vote or a check is erased. The caller announces the change. */
export async function removeMediaOfParent(
  tx: Write,
  idea: IdeaHead,
  parentId: string,
): Promise<void> {
  const rows = await tx.db
    .deleteFrom('media')
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', idea.id)
    .where('parentId', '=', parentId)
    .returning(['id', ...KEY_COLUMNS])
    .execute();
  await markReportsSettled(
    tx,
    rows.map(({ id }) => id),
  );
  discardAfterCommit(
    tx,
    rows.map(({ id, ...keys }) => keys),
  );
}

/** Call before deleting an idea. Its files go once that has committed. */
export async function deleteFilesOfIdea(
  tx: Write,
  ideaId: string,
): Promise<void> {
  await deleteUploads(tx, { ideaId });
  const rows = await tx.db
    .selectFrom('media')
    .select(KEY_COLUMNS)
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', ideaId)
    .execute();
  discardAfterCommit(tx, rows);
}
