import {
  exceededMediaLimit,
  type FileFields,
  MEDIA_LIMITS,
  phrase,
} from '@frontline/core';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { type Ffmpeg, UnreadableFile } from './ffmpeg.ts';
import type { Identified } from '../identify.ts';
import { inWorker, Runaway } from '../inWorker.ts';
import { inTurn } from '../turns.ts';
import { containerFor, convert, megabytesToDecode, repack } from './copies.ts';
import { mimeTypeOf, readHeader } from './readHeader.ts';
import type { Remuxed } from './remux.ts';
import { FULL, SMALL } from './renditions.ts';
import { frameRateOf, type Span, survey, type Survey } from './survey.ts';

export type Trim = Pick<FileFields, 'trimStart' | 'trimEnd'>;

/** A video or a voice note, checked and without its location. */
export interface PreparedVideo {
  path: string;
  extension: string;
  kind: 'video' | 'audio';
  width: number;
  height: number;
  durationSeconds: number;
  frameRate: number | null;
  isHdr: boolean;
  /** Null if it plays in every browser and on every phone, as it is. */
  mimeType: string | null;
}

/** 6K in eight bits, or 4K from any camera. Converting 8K takes over 500 MB. */
const MAX_FRAME_BYTES = 36_000_000;
/** Pixels times frames: a minute of 4K at 30 frames a second. */
const MAX_PIXELS_TO_DECODE = 16e9;
const HEADER_MEGABYTES = 100;
const VOICE = { ...SMALL, soundKbps: 64 };

/** Measures a video or a voice note and writes, beside it, the copy to serve. */
export async function prepareVideo(
  file: Identified,
  { trimStart = 0, trimEnd = Infinity }: Trim,
  ffmpeg: Ffmpeg | undefined,
): Promise<PreparedVideo> {
  const span = { start: trimStart, end: trimEnd };
  const target = `${file.path}.clean`;
  if (!ffmpeg) return withoutFfmpeg(file, span, target);
  try {
    return await withFfmpeg(file, span, target, ffmpeg);
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    throw Object.assign(
      error.isTooDemanding
        ? refusal('media_limit.videoWork')
        : refusal('damaged_media', { kind: file.kind ?? 'video' }),
      { cause: error },
    );
  }
}

async function withFfmpeg(
  file: Identified,
  span: Span,
  target: string,
  ffmpeg: Ffmpeg,
): Promise<PreparedVideo> {
  const quick = { personId: file.senderId, lane: 'quick' } as const;
  const source = await inTurn({ ...quick, megabytes: HEADER_MEGABYTES }, () =>
    measure(file, span, ffmpeg),
  );
  const megabytes = megabytesToDecode(source);
  if (!source.picture) {
    const voice = await inTurn({ ...quick, megabytes }, () =>
      convert(ffmpeg, source, VOICE, target),
    );
    return describe(voice, 'm4a');
  }

  const container = containerFor(source);
  if (container) {
    // It decodes one frame, and holds none to refer back to.
    const copy = await inTurn({ ...quick, megabytes: megabytes / 2 }, () =>
      repack(ffmpeg, source, container, target),
    ).catch((error: unknown) => {
      if (!(error instanceof UnreadableFile)) throw error;
    });
    if (copy) return describe(copy, container);
  }
  const converted = await inTurn(
    { ...quick, lane: 'slow', megabytes: megabytes + FULL.megabytes },
    () => convert(ffmpeg, source, FULL, target),
  );
  return describe(converted, 'mp4');
}

/** Refuses what is past a limit, before anything is decoded. */
async function measure(
  { path, sizeBytes, kind: claimed }: Identified,
  span: Span,
  ffmpeg: Ffmpeg,
): Promise<Survey> {
  const header = await readHeader(ffmpeg, path);
  if (!header?.picture && !header?.sound) {
    throw claimed
      ? refusal('damaged_media', { kind: claimed })
      : refusal('unsupported_media.format', { format: undefined });
  }
  const { picture, sound } = header;
  const kind = picture ? 'video' : 'audio';
  const pixels = picture?.pixels ?? 0;
  const tooLarge = exceededMediaLimit({ kind, sizeBytes });
  if (tooLarge) throw new HttpError(tooLarge);
  if (picture?.codec === 'none' || sound?.codec === 'none')
    throw refusal('unsupported_media.unknownCodec');
  if (
    pixels > MEDIA_LIMITS.framePixels ||
    (picture?.frameBytes ?? 0) > MAX_FRAME_BYTES
  )
    throw refusal('media_limit.videoFrame');

  const source = await survey(ffmpeg, header, span);
  if (!((picture ? source.frames : source.samples).end > 0)) {
    throw source.isCut
      ? refusal('media_limit.nothingKept')
      : refusal('damaged_media', { kind });
  }
  const tooLong = exceededMediaLimit({ kind, durationSeconds: source.seconds });
  if (tooLong) throw new HttpError(tooLong);
  if (pixels * source.frames.packetsToDecode > MAX_PIXELS_TO_DECODE)
    throw refusal('media_limit.videoWork');
  // A track without packets cannot be encoded, and some cameras write one when muted.
  return source.samples.packets > 0 ? source : { ...source, sound: undefined };
}

function describe(copy: Survey, extension: string): PreparedVideo {
  const { picture } = copy;
  const { width = 0, height = 0, isHdr = false } = picture ?? {};
  const playsEverywhere =
    !picture ||
    (picture.codec === 'h264' &&
      picture.isPlain &&
      !picture.isInterlaced &&
      !isHdr &&
      Math.max(width, height) <= FULL.longEdge);
  return {
    path: copy.path,
    extension,
    kind: picture ? 'video' : 'audio',
    width,
    height,
    // A conversion can end a frame later than its source, which was within the limit.
    durationSeconds: Math.min(copy.seconds, MEDIA_LIMITS.videoSeconds + 0.499),
    frameRate: frameRateOf(copy),
    isHdr,
    mimeType: playsEverywhere ? null : mimeTypeOf(copy),
  };
}

async function withoutFfmpeg(
  { path: source, senderId, sizeBytes, kind }: Identified,
  span: Span,
  target: string,
): Promise<PreparedVideo> {
  if (!kind) throw refusal('unsupported_media.format', { format: undefined });
  const result = await inTurn(
    { personId: senderId, lane: 'quick', megabytes: HEADER_MEGABYTES },
    () => inWorker('remux', { source, target, span, sizeBytes }),
  ).catch((error: unknown): Remuxed => {
    if (!(error instanceof Runaway)) throw error;
    return { refusal: phrase('damaged_media', { kind }) };
  });
  if ('refusal' in result) throw new HttpError(result.refusal);
  return result;
}
