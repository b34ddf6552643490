import { sql } from 'kysely';
import { createWriteStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Job } from '../../../platform/jobs.ts';
import {
  type Scope,
  scopeOf,
  transact,
  type Write,
} from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { announce } from '../../idea/activity.ts';
import { lockIdeaForJob } from '../../idea/lock.ts';
import { updateIdea } from '../../idea/row.ts';
import { type Keep, withNewFiles } from '../files.ts';
import { makePreviews } from '../photo/previews.ts';
import { changeOf, findMediaRow, type MediaRow } from '../queries.ts';
import { withScratch } from '../scratch.ts';
import {
  blamesFile,
  type Ffmpeg,
  type FfmpegTask,
  findFfmpeg,
} from './ffmpeg.ts';
import { findPictureColumns } from '../../idea/pictures.ts';

type VideoId = Pick<MediaRow, 'orgId' | 'id'>;

/** One thing that ffmpeg makes of a video. */
interface Product {
  job: Job<VideoId>;
  isWanted(video: MediaRow): boolean;
  make(
    ffmpeg: Ffmpeg,
    task: FfmpegTask,
    video: MediaRow,
    keep: Keep,
  ): Promise<Partial<MediaRow>>;
  /** What to record when ffmpeg cannot read the video. */
  givenUp: Partial<MediaRow>;
}

// Tries for about a day, which outlasts a store that is down or a disk that is full.
const options = {
  retryLimit: 300,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 300,
  heartbeatSeconds: 30,
};

// Two queues, so that a poster never waits behind someone's long conversion.
export const VIDEO_PRODUCTS: Product[] = [
  {
    job: { name: 'video-poster', options },
    isWanted: (video) => video.thumbnailKey === null,
    async make(ffmpeg, task, { isHdr, durationSeconds }, keep) {
      // The very first frame is often dark, but it is the only one sure to exist.
      for (const second of [Math.min(1, (durationSeconds ?? 0) / 2), 0]) {
        await ffmpeg.poster({ ...task, isHdr, second });
        const frame = await readFile(task.target);
        if (frame.length === 0) continue;
        const { thumbnail, blurhash } = await makePreviews(frame);
        return { blurhash, thumbnailKey: await keep(thumbnail, 'webp') };
      }
      return this.givenUp;
    },
    givenUp: { thumbnailKey: null },
  },
  {
    job: { name: 'video-copy', options },
    isWanted: (video) => video.needsCopy,
    async make(ffmpeg, task, { isHdr }, keep) {
      await ffmpeg.transcode({ ...task, isHdr });
      const { size } = await stat(task.target);
      return {
        needsCopy: false,
        sizeBytes: size,
        copyKey: await keep(task.target, 'mp4'),
      };
    },
    givenUp: { needsCopy: false },
  },
];

/** Queues whatever is still to be made of a video. A photo needs nothing. */
export async function queueVideoJobs(
  tx: Write,
  video: MediaRow,
): Promise<void> {
  const { config, jobs } = tx.services;
  if (!(await findFfmpeg(config.ffmpeg))) return;
  for (const { job } of VIDEO_PRODUCTS.filter((product) =>
    product.isWanted(video),
  )) {
    await jobs.enqueue(tx.db, job, { orgId: video.orgId, id: video.id });
    tx.afterCommit(() => jobs.wake(job));
  }
}

/** Catches up on what arrived without ffmpeg, or came from a backup. A job that is queued twice is harmless. */
export async function queueEarlierVideos(services: Services): Promise<void> {
  const videos = await services.database.system
    .selectFrom('media')
    .selectAll()
    .where(sql<boolean>`"needsCopy" or "thumbnailKey" is null`)
    .execute();
  for (const video of videos) {
    await transact(scopeOf(services, video.orgId), (tx) =>
      queueVideoJobs(tx, video),
    );
  }
}

export async function makeVideoProduct(
  services: Services,
  { orgId, id }: VideoId,
  product: Product,
  ffmpeg: Ffmpeg,
  signal: AbortSignal,
): Promise<void> {
  const { config, storage, log } = services;
  const scope = scopeOf(services, orgId);
  const video = await findMediaRow(scope, id);
  if (!video || !product.isWanted(video)) return;

  await withScratch(config, async (folder) => {
    const task = {
      source: join(folder, 'source'),
      target: join(folder, 'target'),
      signal,
    };
    const stored = await storage.read(video.fileKey);
    if (!stored)
      throw new Error(`The file ${video.fileKey} is missing from the store`);
    await pipeline(stored.body, createWriteStream(task.source), { signal });

    await withNewFiles(scope, async (keep, discard) => {
      const columns = await product
        .make(ffmpeg, task, video, keep)
        .catch((error: unknown) => {
          if (!blamesFile(error)) throw error;
          log.warn(
            { err: error, mediaId: id, job: product.job.name },
            'ffmpeg cannot read this video',
          );
          return product.givenUp;
        });
      if (!(await record(scope, video, product, columns))) await discard();
    });
  });
}

/** False if the video was removed meanwhile, or another run of the job was first. */
function record(
  scope: Scope,
  { orgId, id, ideaId, fileKey }: MediaRow,
  product: Product,
  columns: Partial<MediaRow>,
): Promise<boolean> {
  return transact(scope, async (tx) => {
    const idea = await lockIdeaForJob(tx, ideaId);
    const video = await findMediaRow(tx, id);
    if (!idea || video?.fileKey !== fileKey || !product.isWanted(video))
      return false;

    await tx.db
      .updateTable('media')
      .set(columns)
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
    // Nobody did anything, so the idea keeps its place in the Feed.
    await updateIdea(tx, ideaId, await findPictureColumns(tx, ideaId));
    announce(tx, idea, changeOf(video));
    return true;
  });
}
