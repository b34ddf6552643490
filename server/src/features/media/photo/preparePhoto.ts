import sharp, { type Metadata } from 'sharp';
import { exceededMediaLimit } from '@frontline/core';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { type Ffmpeg, untrusted } from '../video/ffmpeg.ts';
import type { Identified } from '../identify.ts';
import { inWorker } from '../inWorker.ts';
import { inTurn } from '../turns.ts';
import { drawPhoto, type PreparedPhoto } from './drawPhoto.ts';
import { type Size, withinArea } from './sizes.ts';

/** A still keeps every pixel of a 12 MP camera. */
const STILL_AREA = 4096 * 3072;
const MOVING_AREA = 720 * 540;
const AVATAR = { width: 320, height: 320 };
/** What the app sends is within this, and is drawn without the cost of starting a process. */
const LIGHT_PIXELS = 4_000_000;

const MB = 2 ** 20;
/** What a decoder may hold of one photo. */
const MAX_DECODED_MEGABYTES = 200;
/** For a worker, the photo as it is served, and what is made of that. */
const DRAWING_MEGABYTES = 190;
/** Pixels times frames: a quarter of a minute of a 720p screen at 30 frames a second. */
const MAX_ANIMATION_PIXELS = 420_000_000;
const MAX_ANIMATION_FRAMES = 1000;
/** What scanners and machine panels save and sharp does not read, with ffmpeg's readers for each. */
const READ_BY_FFMPEG: Record<string, string[]> = {
  bmp: ['bmp_pipe'],
  jp2: ['j2k_pipe'],
  pnm: ['pbm_pipe', 'pgm_pipe', 'ppm_pipe'],
};
/** A page scanned at 600 dots an inch. */
const MAX_FFMPEG_PIXELS = 36_000_000;

/** Some formats are decoded a few rows at a time. The rest are held whole, some of them several times over. */
function decodedBytes(facts: Metadata): number {
  const { format, width, height, channels, isProgressive } = facts;
  const sampleBytes = { uchar: 1, ushort: 2 }[facts.depth as string] ?? 4;
  const pixels = width * height;
  const whole = pixels * channels * sampleBytes;
  // Shrinking reads some hundred rows at a time, which counts for a very wide picture.
  const rows = Math.min(whole, (whole / height) * 1000);
  switch (format) {
    case 'jpeg': {
      const isHalved = facts.chromaSubsampling?.startsWith('4:2:0');
      return isProgressive ? 2 * whole * (isHalved ? 0.5 : 1) : 0;
    }
    case 'png':
      return isProgressive ? whole + rows : rows;
    case 'heif':
      // About what each decoder adds to the cost of drawing. A 24 MP HEIC fits at any depth.
      return (
        pixels *
        (facts.compression === 'hevc'
          ? 7.5 + sampleBytes / 2
          : 10 + 4 * sampleBytes)
      );
    default:
      return 2 * whole;
  }
}

function framesOf({ format, pages = 1 }: Metadata): number {
  return format === 'gif' || format === 'webp' ? pages : 1;
}

function refuseIfTooDemanding(facts: Metadata, frames: number): void {
  const pixels = facts.width * facts.height;
  const isJpeg = facts.format === 'jpeg';
  const megapixels = Math.round(pixels / 1e6);
  const isTooDeep = decodedBytes(facts) > MAX_DECODED_MEGABYTES * MB;
  if (isTooDeep && facts.compression === 'hevc')
    throw refusal('media_limit.heic', { megapixels });
  const tooLarge = exceededMediaLimit({ kind: 'photo', pixels, isJpeg });
  if (tooLarge) throw new HttpError(tooLarge);
  if (isTooDeep) throw refusal('media_limit.photoWork', { megapixels });
  const isTooLong =
    frames > MAX_ANIMATION_FRAMES || pixels * frames > MAX_ANIMATION_PIXELS;
  if (isTooLong) throw refusal('media_limit.animation', { frames });
}

async function readableBySharp(
  { path, format = '', senderId }: Identified,
  ffmpeg: Ffmpeg | undefined,
): Promise<string> {
  const readers = READ_BY_FFMPEG[format];
  if (!readers) return path;
  if (!ffmpeg) throw refusal('unsupported_media.needsFfmpeg');
  const target = `${path}.png`;
  await inTurn({ personId: senderId, lane: 'quick', megabytes: 300 }, () =>
    ffmpeg.run([
      ...['-threads', '1', ...untrusted(path, readers, MAX_FFMPEG_PIXELS)],
      // The fourth byte of a screenshot's pixel is seldom meant as transparency.
      ...[
        '-frames:v',
        '1',
        '-pix_fmt',
        'rgb24',
        '-c:v',
        'png',
        '-threads',
        '1',
      ],
      ...['-compression_level', '1', '-f', 'image2pipe', `file:${target}`],
    ]),
  );
  return target;
}

export function preparePhoto(
  file: Identified,
  ffmpeg: Ffmpeg | undefined,
): Promise<PreparedPhoto> {
  return prepare(file, ffmpeg);
}

/** The middle of a photo as a small square JPEG. */
export async function prepareAvatar(
  file: Identified,
  ffmpeg: Ffmpeg | undefined,
): Promise<Buffer> {
  return (await prepare(file, ffmpeg, AVATAR)).picture;
}

/** Refuses a photo that is past a limit, and draws any other in its sender's turn. At a `fixedSize` it is a still. */
async function prepare(
  file: Identified,
  ffmpeg: Ffmpeg | undefined,
  fixedSize?: Size,
): Promise<PreparedPhoto> {
  try {
    const path = await readableBySharp(file, ffmpeg);
    // Only the header is read, so that the refusal can give the photo's own figure.
    const facts = await sharp(path, { limitInputPixels: false }).metadata();
    const frames = fixedSize ? 1 : framesOf(facts);
    refuseIfTooDemanding(facts, frames);

    const moves = frames > 1;
    const isHeif = facts.format === 'heif';
    // A HEIF's decoder turns it upright. Its EXIF says the same again, and must not be followed.
    const shown = moves || isHeif ? facts : facts.autoOrient;
    const size =
      fixedSize ?? withinArea(shown, moves ? MOVING_AREA : STILL_AREA);
    const drawing = { path, isHeif, moves, size };
    const isLight =
      !isHeif && !moves && facts.width * facts.height <= LIGHT_PIXELS;
    const megabytes =
      decodedBytes(facts) / MB + (isLight ? 0 : DRAWING_MEGABYTES);
    return await inTurn(
      { personId: file.senderId, lane: 'quick', megabytes },
      () => (isLight ? drawPhoto(drawing) : inWorker('drawPhoto', drawing)),
    );
  } catch (error) {
    // Decoders throw bare errors. One with a code is our refusal, or the machine's fault.
    if (error instanceof Error && 'code' in error) throw error;
    throw Object.assign(refusal('damaged_media', { kind: 'photo' }), {
      cause: error,
    });
  }
}
