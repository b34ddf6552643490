import { MEDIA_LIMITS } from '@frontline/core';
import {
  type Ffmpeg,
  type RunOptions,
  UnreadableFile,
  untrusted,
} from './ffmpeg.ts';

/** What phones, cameras, camcorders, surveillance recorders and voice recorders write. None can name another file. */
const DEMUXERS = [
  ...['mov', 'matroska', 'avi', 'mpegts', 'mpeg', 'asf', 'flv', 'ogg', 'mxf'],
  ...['dv', 'dhav', 'h264', 'hevc'],
  ...['mp3', 'wav', 'aac', 'amr', 'flac', 'caf'],
];

export interface Track {
  index: number;
  codec: string;
}

export interface PictureTrack extends Track {
  /** As shown: upright, with square pixels. */
  width: number;
  height: number;
  /** Of one decoded frame. */
  pixels: number;
  frameBytes: number;
  /** The rate that its frames keep to, where they have one. */
  steadyRate: number | undefined;
  /** Eight bits and 4:2:0, which every decoder takes. */
  isPlain: boolean;
  isInterlaced: boolean;
  isHdr: boolean;
}

/** A video or a voice note, as its header describes it. */
export interface Recording {
  path: string;
  demuxer: string;
  picture?: PictureTrack;
  sound?: Track;
}

/** Whether its format lets a reader jump straight to a key frame. */
export function isIndexed({ demuxer }: Recording): boolean {
  return demuxer === 'mov' || demuxer === 'matroska';
}

export function inputOf(path: string): string[] {
  return untrusted(path, DEMUXERS, MEDIA_LIMITS.framePixels);
}

/** For a run that decodes nothing. Left alone, ffmpeg decodes several frames to learn about its input. */
export function undecodedInputOf(path: string): string[] {
  return ['-skip_frame:v', 'nokey', '-threads', '1', ...inputOf(path)];
}

function bytesPerPixel(format: string): number {
  const samples = /420|nv12|411|410|gray/.test(format)
    ? 1.5
    : format.includes('422')
      ? 2
      : 4;
  return /(9|10|12|14|16|48|64)[lb]e$/.test(format) ? 2 * samples : samples;
}

function describePicture(track: Track, text: string): PictureTrack {
  const [line = ''] = text.split('\n');
  const [, format = '', across = 0, down = 0] =
    /, (\w+)(?:\(.*?\))?, (\d+)x(\d+)/.exec(line) ?? [];
  // The container's ratio, if it has one, follows the codec's and overrules it.
  const [, wide = 1, high = 1] =
    [...line.matchAll(/SAR ([1-9]\d*):([1-9]\d*)/g)].at(-1) ?? [];
  const degrees = Number(/rotation of (-?[\d.]+) degrees/.exec(text)?.[1] ?? 0);
  const sides = [Math.round((+across * +wide) / +high), +down] as const;
  const isOnSide = Math.abs(Math.round(degrees / 90)) % 2 === 1;
  return {
    ...track,
    width: sides[isOnSide ? 1 : 0],
    height: sides[isOnSide ? 0 : 1],
    pixels: +across * +down,
    frameBytes: +across * +down * bytesPerPixel(format),
    steadyRate: Number(/([\d.]+) tbr/.exec(line)?.[1]) || undefined,
    isPlain: /^yuvj?420p$/.test(format),
    isInterlaced: /(top|bottom) (coded )?first/.test(line),
    isHdr: /smpte2084|arib-std-b67/.test(line),
  };
}

/** Undefined for a file in no format that we read. ffprobe may not be installed, so this reads ffmpeg's own report. */
export async function readHeader(
  ffmpeg: Ffmpeg,
  path: string,
  options?: RunOptions,
): Promise<Recording | undefined> {
  // Without an output, ffmpeg describes its input and fails.
  const log = await ffmpeg
    .run(undecodedInputOf(path), options)
    .catch((error: unknown) => {
      if (error instanceof UnreadableFile) return error.log;
      throw error;
    });
  const demuxer = /^Input #0, (\w+)/m.exec(log)?.[1];
  if (!demuxer) return undefined;

  const streams = log.split(/^ {2,4}Stream #0:/m).flatMap((text) => {
    const [, index, type, codec = ''] =
      /^(\d+)\S*: (Video|Audio): (\w+)/.exec(text) ?? [];
    const isCoverArt = /^.*\(attached pic\)/.test(text);
    return type && !isCoverArt
      ? [{ type, text, track: { index: Number(index), codec } }]
      : [];
  });
  // An iPhone records spatial sound beside the ordinary track. We want the ordinary one.
  const mainOf = (wanted: string) => {
    const all = streams.filter(({ type }) => type === wanted);
    const known = all.filter(({ track }) => !/^none|apac/.test(track.codec));
    const isDefault = ({ text }: { text: string }) =>
      /^.*\(default\)/.test(text);
    return known.find(isDefault) ?? known[0] ?? all[0];
  };
  const video = mainOf('Video');
  const picture = video && describePicture(video.track, video.text);
  // The decoder turns down such a frame before it has described it.
  const [, across, down] = /Picture size (\d+)x(\d+) exceeds/.exec(log) ?? [];
  if (picture && across && down) picture.pixels = +across * +down;
  return { path, demuxer, picture, sound: mainOf('Audio')?.track };
}

/** As `canPlayType` takes them, by ffmpeg's names. */
const CODEC_STRINGS: Record<string, [plain: string, deep: string]> = {
  h264: ['avc1.640033', 'avc1.6e0033'],
  hevc: ['hvc1.1.6.L123.B0', 'hvc1.2.4.L123.B0'],
  vp8: ['vp8', 'vp8'],
  vp9: ['vp09.00.41.08', 'vp09.02.41.10'],
  av1: ['av01.0.09M.08', 'av01.0.09M.10'],
};

export function mimeTypeOf({ demuxer, picture }: Recording): string {
  const container = demuxer === 'matroska' ? 'webm' : 'mp4';
  const codec = picture && CODEC_STRINGS[picture.codec]?.[+!picture.isPlain];
  return `video/${container}; codecs="${codec ?? picture?.codec}"`;
}
