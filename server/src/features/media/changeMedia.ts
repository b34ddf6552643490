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
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { rememberRemoval } from '../idea/removals.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { discardFiles } from './files.ts';
import { findMedia, KEY_COLUMNS, listMedia } from './queries.ts';
import { findPictureColumns } from '../idea/pictures.ts';

interface Address {
  id: string;
  mediaId: string;
}

/** A caption is part of the evidence, so it may change for as long as its picture may be removed. */
export function captionMedia(
  scope: CallerScope,
  { id, mediaId }: Address,
  body: CaptionBody,
): Promise<Media> {
  return transact(scope, async (tx) => {
    const idea = await lockIdeaHead(tx, id);
    const media = await findMedia(tx, idea, mediaId);
    refuseIfArchived(idea);
    if (media.removable !== 'yes') throw whyNotEditable(tx, idea);
    const { caption } = checkedChange(media, body);

    await tx.db
      .updateTable('media')
      .set({ caption })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', mediaId)
      .execute();
    announce(tx, idea, 'media');
    return { ...media, caption };
  });
}

/** Removes a photo or a video with its files. An admin's reason goes into the timeline. */
export async function removeMedia(
  scope: CallerScope,
  { id, mediaId }: Address,
  reason: string | null | undefined,
): Promise<void> {
  const keys = await transact(scope, async (tx) => {
    const idea = await lockIdeaHead(tx, id);
    const media = (await listMedia(tx, idea)).find(
      (item) => item.id === mediaId,
    );
    await rememberRemoval(tx, mediaId);
    // It is gone already, or is still on its way and will now be refused.
    if (!media) return undefined;
    const { removable, step, kind } = media;
    if (removable === 'no') {
      refuseIfArchived(idea);
      throw whyNotEditable(tx, idea);
    }
    if (removable === 'with_reason') {
      if (!reason) throw refusal('reason_required');
      await recordAdminAction(tx, 'log.mediaRemoved', {
        kind,
        title: idea.title,
        reason,
      });
    }

    const removed = await tx.db
      .deleteFrom('media')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', mediaId)
      .returning(KEY_COLUMNS)
      .executeTakeFirstOrThrow();
    await addToTimeline(tx, idea, {
      kind: 'media_removed',
      step,
      note: reason,
    });
    await recordActivity(tx, idea, 'media', await findPictureColumns(tx, id));
    return Object.values(removed);
  });
  if (!keys) throw refusal('not_found.media');
  await discardFiles(scope.services, keys);
}

function whyNotEditable({ caller }: CallerScope, idea: IdeaHead): HttpError {
  return isOnIdea(caller.id, idea)
    ? refusal('media_confirmed')
    : refusal('forbidden.changeMedia');
}

/** Call before deleting an idea. Its files go once that has committed. */
export async function deleteFilesOfIdea(
  tx: Write,
  ideaId: string,
): Promise<void> {
  const rows = await tx.db
    .selectFrom('media')
    .select(KEY_COLUMNS)
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', ideaId)
    .execute();
  tx.afterCommit(
    () =>
      void discardFiles(
        tx.services,
        rows.flatMap((row) => Object.values(row)),
      ),
  );
}
