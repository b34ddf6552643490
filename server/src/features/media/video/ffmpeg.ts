import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { MEDIA_LIMITS } from '@frontline/core';

const run = promisify(execFile);

/** The longest side of a poster or a playable copy: full HD. */
export const VIDEO_EDGE = 1920;

/** An upload may name other files or addresses. ffmpeg gets to open only itself, as MP4 or WebM. */
function untrusted(path: string): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ...['-max_pixels', String(MEDIA_LIMITS.pixels), '-threads', '2'],
    ...['-i', `file:${path}`],
  ];
}

const PICTURE_AND_SOUND = ['-map', '0:V:0', '-map', '0:a:0?'];
const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];
const INDEX_IN_FRONT = ['-movflags', '+faststart'];

/** Square pixels, even sides as H.264 needs them, and no larger than VIDEO_EDGE. */
const shrink = `min(1,${VIDEO_EDGE}/max(iw*sar,ih))`;
const RESIZE = `scale=w='2*round(iw*sar*${shrink}/2)':h='2*round(ih*${shrink}/2)':out_range=tv,setsar=1`;

const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';
/** For builds without zscale. Right for an iPhone's HLG, which is made to be read so; flat for HDR10. */
const NARROW_COLOURS = 'colorspace=all=bt709:iall=bt2020:format=yuv420p';

export interface FfmpegTask {
  source: string;
  target: string;
  signal?: AbortSignal;
}

export interface Ffmpeg {
  /** Copies picture and sound into a new QuickTime file, for codecs that mediabunny does not know. */
  repack(task: FfmpegTask): Promise<void>;
  /** Writes the frame at a second as a PNG. */
  poster(task: FfmpegTask & { second: number; isHdr: boolean }): Promise<void>;
  /** Writes an upright H.264 and AAC copy. */
  transcode(task: FfmpegTask & { isHdr: boolean }): Promise<void>;
}

/** Whether ffmpeg gave up on its input, so that another try would end the same way. */
export function blamesFile(error: unknown): boolean {
  const {
    code,
    killed,
    stderr = '',
  } = error as { code?: unknown; killed?: boolean; stderr?: string };
  // 255 is ffmpeg's answer to a signal. `killed` is our time limit.
  const gaveUp = typeof code === 'number' ? code !== 255 : killed === true;
  return gaveUp && !/No space left|quota exceeded|Cannot allocate/.test(stderr);
}

const found = new Map<string, Promise<Ffmpeg | undefined>>();

/** The ffmpeg program, or undefined where it is missing or cannot write H.264. It is looked for once. */
export function findFfmpeg(program: string): Promise<Ffmpeg | undefined> {
  const ffmpeg = found.get(program) ?? probe(program);
  found.set(program, ffmpeg);
  return ffmpeg;
}

async function probe(program: string): Promise<Ffmpeg | undefined> {
  const listing = (what: string): Promise<string> =>
    run(program, ['-hide_banner', what]).then(
      ({ stdout }) => stdout,
      () => '',
    );
  const [encoders, filters] = await Promise.all([
    listing('-encoders'),
    listing('-filters'),
  ]);
  if (!encoders.includes(' libx264 ')) return undefined;

  const toSdr = filters.includes(' zscale ') ? TONE_MAP : NARROW_COLOURS;
  const look = (isHdr: boolean): string[] => [
    '-vf',
    isHdr ? `${RESIZE},${toSdr}` : RESIZE,
  ];

  async function ffmpeg(
    { target, signal }: FfmpegTask,
    options: string[],
  ): Promise<void> {
    const running = run(
      program,
      ['-nostdin', '-loglevel', 'error', '-y', ...options, `file:${target}`],
      { signal, timeout: 10 * 60_000, killSignal: 'SIGKILL' },
    );
    try {
      if (running.child.pid)
        setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
    } catch {
      // It has ended already, and its result says how.
    }
    await running;
  }

  return {
    repack: (task) =>
      ffmpeg(task, [
        ...untrusted(task.source),
        ...[...PICTURE_AND_SOUND, ...NO_METADATA, ...INDEX_IN_FRONT],
        ...['-c:v', 'copy', '-c:a', 'aac', '-f', 'mov'],
      ]),

    poster: (task) =>
      ffmpeg(task, [
        ...['-ss', task.second.toFixed(3), ...untrusted(task.source)],
        ...['-map', '0:V:0', ...look(task.isHdr), '-frames:v', '1'],
        ...['-pix_fmt', 'rgb24', '-c:v', 'png', '-f', 'image2pipe'],
      ]),

    transcode: (task) =>
      ffmpeg(task, [
        ...untrusted(task.source),
        ...[...PICTURE_AND_SOUND, ...NO_METADATA, ...INDEX_IN_FRONT],
        ...[
          ...look(task.isHdr),
          '-fpsmax',
          '30',
          '-pix_fmt',
          'yuv420p',
          '-color_range',
          'tv',
        ],
        ...[
          '-c:v',
          'libx264',
          '-preset',
          'veryfast',
          '-crf',
          '23',
          '-threads',
          '2',
        ],
        ...['-maxrate', '4M', '-bufsize', '8M'],
        ...['-c:a', 'aac', '-ac', '2', '-b:a', '128k', '-f', 'mp4'],
      ]),
  };
}
