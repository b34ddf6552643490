import { sql } from 'kysely';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  type Scope,
  scopeOf,
  transact,
  type Write,
} from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { announce } from '../../idea/activity.ts';
import { lockIdeaForJob } from '../../idea/lock.ts';
import { findPictureColumns } from '../../idea/pictures.ts';
import { updateIdea } from '../../idea/row.ts';
import { type Ffmpeg, findFfmpeg, UnreadableFile } from './ffmpeg.ts';
import { withNewFiles } from '../files.ts';
import { changeOf, findMediaRow, type MediaRow } from '../queries.ts';
import { withScratch } from '../scratch.ts';
import { inTurn } from '../turns.ts';
import { megabytesToDecode } from './copies.ts';
import { type Product, VIDEO_PRODUCTS, type VideoId } from './products.ts';
import { readHeader } from './readHeader.ts';

export { VIDEO_PRODUCTS };

/** Catching up counts as one person, who comes after all the others. */
const CATCHING_UP = { group: { id: 'earlier videos' }, priority: -1_000_000 };
const ORDERS_AT_ONCE = 1000;

/** Queues what is still to be made of a video, behind others' if its uploader has more waiting than they have. */
export async function queueVideoJobs(
  tx: Write,
  video: MediaRow,
  before?: MediaRow,
): Promise<void> {
  const { config, jobs } = tx.services;
  const wanted = VIDEO_PRODUCTS.filter(
    (product) =>
      product.isWanted(video) && !(before && product.isWanted(before)),
  );
  if (wanted.length === 0 || !(await findFfmpeg(config.ffmpeg))) return;

  const { orgId, id, uploadedBy } = video;
  const { waiting } = await tx.db
    .selectFrom('media')
    .select(sql<number>`count(*)::int`.as('waiting'))
    .where('orgId', '=', orgId)
    .where('uploadedBy', '=', uploadedBy)
    .where(sql<boolean>`("needsCopy" or "needsSmall")`)
    .executeTakeFirstOrThrow();
  const place = { group: { id: uploadedBy }, priority: -waiting };
  for (const { job } of wanted) {
    await jobs.enqueue(tx.db, job, { orgId, id }, place);
    tx.afterCommit(() => jobs.wake(job));
  }
}

/** Catches up on what arrived without ffmpeg, or came from a backup or an earlier release. A job that is queued twice is harmless. */
export async function queueEarlierVideos({
  database,
  jobs,
}: Services): Promise<void> {
  const videos = await database.system
    .selectFrom('media')
    .selectAll()
    .where(
      sql<boolean>`"needsCopy" or "needsSmall" or ("thumbnailKey" is null and kind = 'video')`,
    )
    .orderBy('createdAt', 'desc')
    .execute();
  for (const { job, isWanted } of VIDEO_PRODUCTS) {
    const orders = videos
      .filter(isWanted)
      .map(({ orgId, id }) => ({ data: { orgId, id }, ...CATCHING_UP }));
    while (orders.length > 0) {
      const batch = orders.splice(0, ORDERS_AT_ONCE);
      await jobs.enqueueMany(database.system, job, batch);
    }
    jobs.wake(job);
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
    const [path, target] = [join(folder, 'source'), join(folder, 'target')];
    const key = video.copyKey ?? video.fileKey;
    const stored = await storage.read(key);
    if (!stored) throw new Error(`The file ${key} is missing from the store`);
    await pipeline(stored.body, createWriteStream(path), { signal });

    await withNewFiles(scope, async (keep, discard) => {
      const options = { signal, inBackground: product.lane === 'slow' };
      const make = async (): Promise<Partial<MediaRow>> => {
        const source = await readHeader(ffmpeg, path, options);
        if (!source) throw new UnreadableFile('It is in no known format');
        const turn = {
          personId: video.uploadedBy,
          lane: product.lane,
          megabytes: product.megabytes + megabytesToDecode(source),
        };
        return inTurn(turn, () =>
          product.make({ ffmpeg, source, target, options, keep }, video),
        );
      };
      const columns = await make().catch((error: unknown) => {
        if (!(error instanceof UnreadableFile)) throw error;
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
    await queueVideoJobs(tx, { ...video, ...columns }, video);
    // Nobody did anything, so the idea keeps its place in the Feed.
    await updateIdea(tx, ideaId, await findPictureColumns(tx, ideaId));
    announce(tx, idea, changeOf(video));
    return true;
  });
}
