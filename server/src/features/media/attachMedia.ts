import type { FileFields, Media } from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { activityTime, announce, recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { findPictureColumns } from '../idea/pictures.ts';
import { addToTimeline } from '../idea/timeline.ts';
import {
  type Destination,
  findEarlierResult,
  findIdeaOf,
  findPlace,
} from './destination.ts';
import { storageFailure, withNewFiles } from './files.ts';
import { changeOf, presentMedia } from './queries.ts';
import { lockQuota, refusePastQuota } from './quota.ts';
import type { Upload } from './receiveUpload.ts';
import { storeFile } from './storeFile.ts';
import { queueVideoJobs } from './video/jobs.ts';

/** Its files are durable before its row is written, and the same `id` again gives the first result. */
export async function attachFile(
  scope: CallerScope,
  destination: Destination,
  upload: Upload,
  { id = crypto.randomUUID(), caption, position, ...trim }: FileFields,
): Promise<Media> {
  // Checked before the file is processed, to fail early, and again under the lock.
  const seen = await findIdeaOf(scope, destination);
  const earlier = await findEarlierResult(scope, seen, id);
  if (earlier) return earlier;
  const { round } = await findPlace(scope, seen, destination, id);

  return withNewFiles(scope, async (keep, discard) => {
    const file = await storeFile(scope, upload, trim, keep).catch(
      (error: unknown) => {
        throw error instanceof HttpError ? error : storageFailure(error);
      },
    );
    // The upload may have taken minutes.
    const now = scope.services.clock.now();

    const { media, isNew } = await transact({ ...scope, now }, async (tx) => {
      const idea = await lockIdea(tx, seen.id);
      const duplicate = await findEarlierResult(tx, idea, id);
      if (duplicate) return { media: duplicate, isNew: false };
      const place = await findPlace(tx, idea, { ...destination, round }, id);
      await lockQuota(tx);
      await refusePastQuota(tx, idea, { id, sizeBytes: file.sizeBytes });

      const createdAt = activityTime(tx, idea);
      const row = await tx.db
        .insertInto('media')
        .values({
          ...file,
          ...place,
          orgId: tx.orgId,
          id,
          ideaId: idea.id,
          position: position ?? Date.parse(createdAt),
          caption,
          uploadedBy: tx.caller.id,
          createdAt,
        })
        .onConflict((clash) => clash.doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => refusal('id_taken.upload'));
      await queueVideoJobs(tx, row);
      if (row.parentId) {
        announce(tx, idea, changeOf(row));
      } else {
        await addToTimeline(tx, idea, { kind: 'media_added', step: row.step });
        const pictures = await findPictureColumns(tx, idea.id);
        await recordActivity(tx, idea, 'media', pictures);
      }
      return { media: await presentMedia(tx, idea, row), isNew: true };
    });
    if (!isNew) await discard();
    return media;
  });
}
