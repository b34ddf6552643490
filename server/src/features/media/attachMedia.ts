import {
  type CycleStep,
  isOnIdea,
  type Media,
  MEDIA_LIMITS,
  stepsOpenToMedia,
  type UploadFields,
} from '@frontline/core';
import type { Insertable } from 'kysely';
import { stat } from 'node:fs/promises';
import type { Tables } from '../../platform/database/tables/index.ts';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { activityTime, recordActivity } from '../idea/activity.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import {
  findIdeaHead,
  type IdeaHead,
  refuseIfArchived,
} from '../idea/queries.ts';
import { refuseIfRemovedId } from '../idea/removals.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { type Keep, storageFailure, withNewFiles } from './files.ts';
import { identify } from './identify.ts';
import { preparePhoto } from './photo/preparePhoto.ts';
import { findMedia, listMedia } from './queries.ts';
import { refusePastQuota } from './quota.ts';
import type { Upload } from './receiveUpload.ts';
import { findFfmpeg } from './video/ffmpeg.ts';
import { queueVideoJobs } from './video/jobs.ts';
import { prepareVideo } from './video/prepareVideo.ts';
import { findPictureColumns } from '../idea/pictures.ts';

type FileColumns = Omit<
  Insertable<Tables['media']>,
  'orgId' | 'id' | 'ideaId' | 'step' | 'uploadedBy' | 'createdAt'
>;

/**
 * Adds a photo or a video to a step. Its files are durable before its row is
 * written, and the same `id` again gives the first result.
 */
export async function attachMedia(
  scope: CallerScope,
  ideaId: string,
  upload: Upload,
  { id = crypto.randomUUID(), step: named, caption }: UploadFields,
): Promise<Media> {
  const step = named === 'draft' ? 'relate' : named;
  // Checked before the file is processed, to fail early, and again under the lock.
  const earlier = await checkUpload(
    scope,
    await findIdeaHead(scope, ideaId),
    id,
    step,
  );
  if (earlier) return earlier;

  return withNewFiles(scope, async (keep, discard) => {
    const file = await storeFile(scope, upload, keep).catch(
      (error: unknown) => {
        throw error instanceof HttpError ? error : storageFailure(error);
      },
    );
    // The upload may have taken minutes.
    const now = scope.services.clock.now();

    const { media, isNew } = await transact({ ...scope, now }, async (tx) => {
      const idea = await lockIdeaHead(tx, ideaId);
      const duplicate = await checkUpload(tx, idea, id, step);
      if (duplicate) return { media: duplicate, isNew: false };

      await refusePastQuota(tx, idea, file.sizeBytes);

      const row = await tx.db
        .insertInto('media')
        .values({
          ...file,
          orgId: tx.orgId,
          id,
          ideaId,
          step,
          caption,
          uploadedBy: tx.caller.id,
          createdAt: activityTime(tx, idea),
        })
        .onConflict((clash) => clash.doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(idTaken);
      await queueVideoJobs(tx, row);
      await addToTimeline(tx, idea, { kind: 'media_added', step });
      await recordActivity(
        tx,
        idea,
        'media',
        await findPictureColumns(tx, ideaId),
      );
      return { media: await findMedia(tx, idea, id), isNew: true };
    });
    if (!isNew) await discard();
    return media;
  });
}

function idTaken(): HttpError {
  return refusal('id_taken.upload');
}

/** Refuses what may not be attached. Gives the first result for an upload that is sent again. */
async function checkUpload(
  scope: CallerScope,
  idea: IdeaHead,
  id: string,
  step: CycleStep,
): Promise<Media | undefined> {
  const attached = await listMedia(scope, idea);
  const earlier = attached.find((media) => media.id === id);
  if (earlier?.uploadedBy === scope.caller.id) return earlier;

  await refuseIfRemovedId(scope, id);
  if (!isOnIdea(scope.caller.id, idea)) {
    throw refusal('forbidden.addMedia');
  }
  refuseIfArchived(idea);
  if (!stepsOpenToMedia(idea.step).includes(step)) {
    throw refusal('step_not_reached');
  }
  if (
    attached.filter((media) => media.step === step).length >=
    MEDIA_LIMITS.perStep
  ) {
    throw refusal('step_full', { limit: MEDIA_LIMITS.perStep });
  }
  return undefined;
}

async function storeFile(
  { services }: CallerScope,
  upload: Upload,
  keep: Keep,
): Promise<FileColumns> {
  const kind = await identify(upload);
  if (kind === 'photo') {
    const { picture, extension, thumbnail, ...facts } = await preparePhoto(
      upload.path,
    );
    return {
      ...facts,
      kind,
      sizeBytes: picture.length,
      fileKey: await keep(picture, extension),
      thumbnailKey: await keep(thumbnail, 'webp'),
    };
  }

  const ffmpeg = await findFfmpeg(services.config.ffmpeg);
  const { path, extension, playsEverywhere, ...facts } = await prepareVideo(
    upload.path,
    ffmpeg,
  );
  return {
    ...facts,
    kind,
    sizeBytes: (await stat(path)).size,
    fileKey: await keep(path, extension),
    needsCopy: !playsEverywhere,
  };
}
