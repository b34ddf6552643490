import { type Ffmpeg, type RunOptions, UnreadableFile } from './ffmpeg.ts';
import {
  inputOf,
  type PictureTrack,
  readHeader,
  type Recording,
  undecodedInputOf,
} from './readHeader.ts';
import {
  frameRateOf,
  hidesFrames,
  hidesSound,
  mapsOf,
  survey,
  type Survey,
  WHOLE,
} from './survey.ts';

export interface Rendition {
  longEdge: number;
  quality: number;
  pictureKbps: number;
  soundKbps: number;
  /** What its encoder takes. */
  megabytes: number;
}

export const FULL: Rendition = {
  longEdge: 1920,
  quality: 23,
  pictureKbps: 4000,
  soundKbps: 128,
  megabytes: 170,
};
export const SMALL: Rendition = {
  longEdge: 640,
  quality: 28,
  pictureKbps: 350,
  soundKbps: 48,
  megabytes: 50,
};

const FRAME_RATE = 30;
/** A camcorder's file has no index, so a seek can land after the key frame that it needs. */
const SEEK_LEAD_SECONDS = 2;
const LENGTH_TOLERANCE_SECONDS = 0.35;
/** Above 4K in eight bits. Each decoding thread holds frames of its own. */
const LARGE_FRAME_BYTES = 14_000_000;

const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];
const AS_MP4 = ['-movflags', '+faststart', '-f', 'mp4'];

const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';
/** For builds without zscale. Right for an iPhone's HLG, which is made to be read so; flat for HDR10. */
const NARROW_COLOURS = 'colorspace=all=bt709:iall=bt2020:format=yuv420p';

/** About what it takes to decode a recording that refers back to as many frames as cameras do. */
export function megabytesToDecode({ picture }: Recording): number {
  return 30 + (8 * (picture?.frameBytes ?? 0)) / 2 ** 20;
}

function decodedInputOf({ path, picture }: Recording): string[] {
  const isLarge = (picture?.frameBytes ?? 0) > LARGE_FRAME_BYTES;
  return ['-threads', isLarge ? '1' : '2', ...inputOf(path)];
}

/** Whole frames in standard range, with square pixels and even sides as H.264 needs them. */
function filtersFor(
  ffmpeg: Ffmpeg,
  { isInterlaced, isHdr }: PictureTrack,
  longEdge: number,
): string[] {
  const shrink = `min(1,${longEdge}/max(iw*sar,ih))`;
  return [
    ...(isInterlaced ? ['yadif'] : []),
    `scale=w='2*round(iw*sar*${shrink}/2)':h='2*round(ih*${shrink}/2)':out_range=tv,setsar=1`,
    ...(isHdr ? [ffmpeg.canToneMap ? TONE_MAP : NARROW_COLOURS] : []),
  ];
}

function asAac(kbps: number): string[] {
  const channels = kbps < FULL.soundKbps ? '1' : '2';
  return ['-c:a', 'aac', '-ac', channels, '-ar', '48000', '-b:a', `${kbps}k`];
}

/** Writes the frame at a second as a PNG. The file is empty if there is no such frame. */
export async function writeFrame(
  ffmpeg: Ffmpeg,
  video: Recording & { picture: PictureTrack },
  second: number,
  target: string,
  options?: RunOptions,
): Promise<void> {
  const { picture } = video;
  await ffmpeg.run(
    [
      ...['-loglevel', 'error', '-ss', second.toFixed(3)],
      ...[...decodedInputOf(video), '-map', `0:${picture.index}`],
      ...['-vf', filtersFor(ffmpeg, picture, 1280).join(), '-frames:v', '1'],
      ...['-pix_fmt', 'rgb24', '-c:v', 'png', '-compression_level', '1'],
      ...['-f', 'image2pipe', `file:${target}`],
    ],
    options,
  );
}

/** Measures a copy, and throws unless it has its source's picture, sound and length. */
async function checked(
  ffmpeg: Ffmpeg,
  source: Survey,
  path: string,
  options?: RunOptions,
): Promise<Survey> {
  const header = await readHeader(ffmpeg, path, options);
  if (!header) throw new UnreadableFile('The copy cannot be opened');
  const copy = await survey(ffmpeg, header, WHOLE, options);
  for (const track of ['frames', 'samples'] as const) {
    const [wanted, got] = [source[track], copy[track]];
    const isWhole =
      wanted.packets === 0 ||
      (got.packets > 0 &&
        // A still screen's last frame can last for seconds, which not every format can say.
        got.end >= wanted.lastStart - LENGTH_TOLERANCE_SECONDS &&
        got.end <= source.seconds + LENGTH_TOLERANCE_SECONDS);
    if (!isWhole) {
      throw new UnreadableFile(
        `The copy has ${got.end} s of ${track}, and its source ${wanted.end} s`,
      );
    }
  }
  return copy;
}

async function refuseUnlessItShows(
  ffmpeg: Ffmpeg,
  copy: Recording,
): Promise<void> {
  let frames = 0;
  await ffmpeg.run(
    [
      ...['-loglevel', 'error', '-threads', '1', ...inputOf(copy.path)],
      ...['-map', '0:V:0', '-frames:v', '1', '-s', '16x16'],
      ...['-f', 'framecrc', '-'],
    ],
    { onLine: (line) => void (line.startsWith('0,') && frames++) },
  );
  if (frames === 0) throw new UnreadableFile('The copy shows no picture');
}

/** The container that can take a video's picture as it is, if any. */
export function containerFor(source: Survey): 'mp4' | 'webm' | undefined {
  const { demuxer, picture, sound, isCut } = source;
  const isIndexed = demuxer === 'mov' || demuxer === 'matroska';
  if (!picture || !isIndexed || isCut || hidesFrames(source)) return undefined;
  const hasWebSound = !sound || ['opus', 'vorbis'].includes(sound.codec);
  if (['vp8', 'vp9'].includes(picture.codec) && hasWebSound) return 'webm';
  return ['h264', 'hevc', 'vp9', 'av1'].includes(picture.codec)
    ? 'mp4'
    : undefined;
}

/** Copies a video's picture, without re-encoding it, and its sound. Tags and other tracks stay behind. */
export async function repack(
  ffmpeg: Ffmpeg,
  source: Survey,
  container: 'mp4' | 'webm',
  target: string,
): Promise<Survey> {
  const keepsSound =
    container === 'webm' ||
    (source.sound?.codec === 'aac' && !hidesSound(source));
  await ffmpeg.run([
    ...['-loglevel', 'error', ...undecodedInputOf(source.path)],
    ...[...mapsOf(source), ...NO_METADATA, '-c:v', 'copy'],
    // Apple's players take HEVC only by this name.
    ...(source.picture?.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []),
    ...(keepsSound ? ['-c:a', 'copy'] : asAac(FULL.soundKbps)),
    ...(container === 'mp4' ? AS_MP4 : ['-f', 'webm']),
    `file:${target}`,
  ]);
  const copy = await checked(ffmpeg, source, target);
  if (
    copy.frames.bytes < source.frames.bytes ||
    copy.picture?.width !== source.picture?.width
  )
    throw new UnreadableFile('The copy lacks some of its source’s picture');
  await refuseUnlessItShows(ffmpeg, copy);
  return copy;
}

function asH264(
  ffmpeg: Ffmpeg,
  source: Survey,
  { longEdge, quality, pictureKbps }: Rendition,
): string[] {
  if (!source.picture) return [];
  const isFast = (frameRateOf(source) ?? 0) > FRAME_RATE + 1;
  const filters = [
    // First, so that the frames which are dropped are not scaled.
    ...(isFast ? [`fps=${FRAME_RATE}`] : []),
    ...filtersFor(ffmpeg, source.picture, longEdge),
  ];
  return [
    ...['-vf', filters.join(), '-fpsmax', String(FRAME_RATE)],
    ...['-pix_fmt', 'yuv420p', '-color_range', 'tv', '-c:v', 'libx264'],
    ...['-preset', 'veryfast', '-crf', String(quality), '-threads', '2'],
    ...['-maxrate', `${pictureKbps}k`, '-bufsize', `${2 * pictureKbps}k`],
    // Stepping backwards decodes from the key frame before.
    ...['-g', String(2 * FRAME_RATE)],
  ];
}

/** Encodes what the surveyed span plays, and nothing else, as upright H.264 and AAC. */
export async function convert(
  ffmpeg: Ffmpeg,
  source: Survey,
  rendition: Rendition,
  target: string,
  options?: RunOptions,
): Promise<Survey> {
  const { start } = source.span;
  const jump = Math.max(0, start - SEEK_LEAD_SECONDS);
  await ffmpeg.run(
    [
      // Frames that cannot be decoded are filled in, which the copy's length would not show.
      ...['-loglevel', 'error', '-max_error_rate', '0.1'],
      ...['-filter_threads', '2', ...(jump ? ['-ss', jump.toFixed(3)] : [])],
      ...decodedInputOf(source),
      ...(start ? ['-ss', (start - jump).toFixed(3)] : []),
      ...['-t', source.seconds.toFixed(3), ...mapsOf(source), ...NO_METADATA],
      ...asH264(ffmpeg, source, rendition),
      ...[...asAac(rendition.soundKbps), ...AS_MP4, `file:${target}`],
    ],
    options,
  );
  return checked(ffmpeg, source, target, options);
}
