import { readFile, stat } from 'node:fs/promises';
import type { Job } from '../../../platform/jobs.ts';
import type { Ffmpeg, RunOptions } from './ffmpeg.ts';
import type { Keep } from '../files.ts';
import { makePreviews } from '../photo/previews.ts';
import type { MediaRow } from '../queries.ts';
import type { Turn } from '../turns.ts';
import { convert, writeFrame } from './copies.ts';
import type { Recording } from './readHeader.ts';
import { FULL, SMALL } from './renditions.ts';
import {
  frameRateOf,
  hidesFrames,
  hidesSound,
  survey,
  WHOLE,
} from './survey.ts';

export type VideoId = Pick<MediaRow, 'orgId' | 'id'>;

interface Task {
  ffmpeg: Ffmpeg;
  /** The file that is served now. */
  source: Recording;
  target: string;
  options: RunOptions;
  keep: Keep;
}

/** One thing that ffmpeg makes of a video after its upload is answered. */
export interface Product extends Omit<Turn, 'personId'> {
  job: Job<VideoId>;
  isWanted(video: MediaRow): boolean;
  make(task: Task, video: MediaRow): Promise<Partial<MediaRow>>;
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
  // A job may wait for its turn behind several of ten minutes.
  expireInSeconds: 2 * 60 * 60,
};

/** Each runs one person's jobs at a time, so that nobody's queue holds up a colleague. */
const workers = 3;

/** Whether a small rendition would save a viewer much. */
export function isHeavy({
  kind,
  sizeBytes,
  durationSeconds,
}: Pick<MediaRow, 'kind' | 'sizeBytes' | 'durationSeconds'>): boolean {
  const kbps = (sizeBytes * 8) / 1000 / (durationSeconds ?? Infinity);
  return kind === 'video' && kbps > 2 * (SMALL.pictureKbps + SMALL.soundKbps);
}

const poster: Product = {
  job: { name: 'video-poster', options, workers },
  lane: 'quick',
  megabytes: 0,
  isWanted: (video) => video.kind === 'video' && video.thumbnailKey === null,
  async make({ ffmpeg, source, target, options, keep }, { durationSeconds }) {
    const { picture } = source;
    if (!picture) return this.givenUp;
    // The very first frame is often dark, but it is the only one sure to exist.
    for (const second of [Math.min(1, (durationSeconds ?? 0) / 2), 0]) {
      await writeFrame(ffmpeg, { ...source, picture }, second, target, options);
      const frame = await readFile(target);
      if (frame.length === 0) continue;
      const { thumbnail, blurhash } = await makePreviews(frame);
      return { blurhash, thumbnailKey: await keep(thumbnail, 'webp') };
    }
    return this.givenUp;
  },
  givenUp: { thumbnailKey: null },
};

const playableCopy: Product = {
  job: { name: 'video-copy', options, workers },
  lane: 'slow',
  megabytes: FULL.megabytes,
  isWanted: (video) => video.needsCopy,
  async make({ ffmpeg, source, target, options, keep }, video) {
    const measured = await survey(ffmpeg, source, WHOLE, options);
    const copy = await convert(ffmpeg, measured, FULL, target, options);
    const { size: sizeBytes } = await stat(target);
    return {
      needsCopy: false,
      needsSmall: isHeavy({ ...video, sizeBytes }),
      mimeType: null,
      frameRate: frameRateOf(copy),
      sizeBytes,
      copyKey: await keep(target, copy.picture ? 'mp4' : 'm4a'),
    };
  },
  givenUp: { needsCopy: false, needsSmall: false },
};

const smallCopy: Product = {
  job: { name: 'video-small', options, workers },
  lane: 'slow',
  megabytes: SMALL.megabytes,
  // It is made of the playable copy, which is quicker to decode.
  isWanted: (video) => video.needsSmall && !video.needsCopy,
  async make({ ffmpeg, source, target, options, keep }, video) {
    const measured = await survey(ffmpeg, source, WHOLE, options);
    // Earlier releases stored a trimmed clip with its hidden parts, and no frame rate.
    if (!video.copyKey && (hidesFrames(measured) || hidesSound(measured)))
      return { needsCopy: true };
    const done = { needsSmall: false, frameRate: frameRateOf(measured) };
    if (!isHeavy(video)) return done;
    await convert(ffmpeg, measured, SMALL, target, options);
    return { ...done, smallKey: await keep(target, 'mp4') };
  },
  givenUp: { needsSmall: false },
};

// A queue each, so that a poster never waits behind someone's long conversion.
export const VIDEO_PRODUCTS = [poster, playableCopy, smallCopy];
