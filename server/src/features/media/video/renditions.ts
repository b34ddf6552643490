import type { Ffmpeg } from './ffmpeg.ts';
import type { PictureTrack, Recording } from './readHeader.ts';
import { frameRateOf, type Survey } from './survey.ts';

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

const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';
/** For builds without zscale. Right for an iPhone's HLG, which is made to be read so; flat for HDR10. */
const NARROW_COLOURS = 'colorspace=all=bt709:iall=bt2020:format=yuv420p';

/** Above 4K in eight bits. */
export function hasLargeFrames({ picture }: Recording): boolean {
  return (picture?.frameBytes ?? 0) > 14_000_000;
}

/** Whole frames in standard range, with square pixels and even sides as H.264 needs them. */
export function filtersFor(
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

export function asAac(kbps: number): string[] {
  const channels = kbps < FULL.soundKbps ? '1' : '2';
  return ['-c:a', 'aac', '-ac', channels, '-ar', '48000', '-b:a', `${kbps}k`];
}

/** The source's own rate, or every second frame of a double one, or else the most that we keep. */
function rateFor(source: Survey): number {
  const { steadyRate = FRAME_RATE } = source.picture ?? {};
  // ffmpeg judges by the first frames, which in a screen recording can be far apart.
  const isUneven = (frameRateOf(source) ?? 0) > 1.5 * steadyRate;
  if (isUneven || steadyRate > 2 * FRAME_RATE) return FRAME_RATE;
  if (steadyRate > 1.5 * FRAME_RATE) return steadyRate / 2;
  return Math.min(steadyRate, FRAME_RATE);
}

/** `start` is the second of the decoded input at which the copy begins. */
export function asH264(
  ffmpeg: Ffmpeg,
  source: Survey,
  { longEdge, quality, pictureKbps }: Rendition,
  start: string,
): string[] {
  if (!source.picture) return [];
  const filters = [
    // It holds a frame until the next, also across a cut. First, so that dropped frames are not scaled.
    `fps=${rateFor(source)}:start_time=${start}`,
    ...filtersFor(ffmpeg, source.picture, longEdge),
  ];
  return [
    ...['-vf', filters.join()],
    ...['-pix_fmt', 'yuv420p', '-color_range', 'tv', '-c:v', 'libx264'],
    ...['-preset', 'veryfast', '-crf', String(quality), '-threads', '2'],
    ...['-maxrate', `${pictureKbps}k`, '-bufsize', `${2 * pictureKbps}k`],
    // The encoder holds fewer frames where the decoder needs the memory.
    ...(hasLargeFrames(source)
      ? ['-x264-params', 'rc-lookahead=0:sync-lookahead=0:bframes=0']
      : []),
    // Stepping backwards decodes from the key frame before.
    ...['-g', String(2 * FRAME_RATE)],
  ];
}
