import { type Ffmpeg, type RunOptions, UnreadableFile } from './ffmpeg.ts';
import { type Recording, undecodedInputOf } from './readHeader.ts';

/** The seconds of a recording to keep. */
export interface Span {
  start: number;
  end: number;
}

export const WHOLE: Span = { start: 0, end: Infinity };

/** What one track plays within a span. Times count from the span's start. */
export interface Tally {
  packets: number;
  bytes: number;
  lastStart: number;
  end: number;
  /** Packets that are in the file, and that its edit list hides. */
  hiddenPackets: number;
  hiddenSeconds: number;
  /** Also those that are hidden, or that lead from a key frame to the span. */
  packetsToDecode: number;
  /** In the file's own time: the last key frame before the span. */
  keyFrameAt: number;
}

export interface Survey extends Recording {
  span: Span;
  seconds: number;
  /** The span leaves out some of what the file plays. */
  isCut: boolean;
  frames: Tally;
  samples: Tally;
}

const KEY_FRAME = 1;
const DISCARDED = 4;
/** What ffmpeg prints for a time that it does not know. */
const NO_TIME = -(2 ** 63);
/** Hours of any real recording. */
const MAX_PACKETS = 1_000_000;
/** Times are rounded on their way through apps and containers. */
const SLACK_SECONDS = 0.001;

const emptyTally = (): Tally => ({
  packets: 0,
  bytes: 0,
  lastStart: 0,
  end: 0,
  hiddenPackets: 0,
  hiddenSeconds: 0,
  packetsToDecode: 0,
  keyFrameAt: 0,
});

export function mapsOf({ picture, sound }: Recording): string[] {
  return [picture, sound].flatMap((track) =>
    track ? ['-map', `0:${track.index}`] : [],
  );
}

/** Measures a recording by its packets, since headers often state no length, or a wrong one. Nothing is decoded. */
export async function survey(
  ffmpeg: Ffmpeg,
  recording: Recording,
  span = WHOLE,
  options?: RunOptions,
): Promise<Survey> {
  const [frames, samples] = [emptyTally(), emptyTally()];
  const tallies = recording.picture ? [frames, samples] : [samples];
  const ticks: number[] = [];
  const clocks = [0, 0];
  let isCut = false;
  let lines = 0;

  function onLine(line: string): void {
    if (++lines > MAX_PACKETS) return;
    const [, track, above, below] = /^#tb (\d+): (\d+)\/(\d+)/.exec(line) ?? [];
    if (track) ticks[+track] = Number(above) / Number(below);
    const [index = NaN, , pts = 0, length = 0, bytes = 0] = line
      .split(',', 5)
      .map(Number);
    const [tally, tick] = [tallies[index], ticks[index]];
    if (!tally || !tick) return;

    const flags = parseInt(/F=0x(\w+)/.exec(line)?.[1] ?? '1', 16);
    const start = pts === NO_TIME ? clocks[index]! : pts * tick;
    const end = start + length * tick;
    clocks[index] = Math.max(clocks[index]!, end);
    const isBefore = span.start > 0 && end <= span.start + SLACK_SECONDS;
    const isAfter = start >= span.end - SLACK_SECONDS;
    if (span.start > 0 && start <= span.start && flags & KEY_FRAME)
      Object.assign(tally, { packetsToDecode: 0, keyFrameAt: start });
    if (!isAfter) tally.packetsToDecode++;

    if (flags & DISCARDED) {
      tally.hiddenPackets++;
      tally.hiddenSeconds += length * tick;
    } else if (isBefore || isAfter) {
      isCut = true;
      // A frame shows until the next, and a recording of a still screen has few.
      if (isAfter && tally === frames) tally.end = span.end - span.start;
    } else {
      tally.packets++;
      tally.bytes += bytes;
      tally.lastStart = Math.max(tally.lastStart, start - span.start);
      tally.end = Math.max(tally.end, Math.min(end, span.end) - span.start);
    }
  }

  const log = await ffmpeg.run(
    [
      ...['-loglevel', 'error', ...undecodedInputOf(recording.path)],
      ...[...mapsOf(recording), '-c', 'copy', '-f', 'framecrc', '-'],
    ],
    { ...options, onLine },
  );
  // ffmpeg reads a file that stops short as far as it goes, and succeeds.
  if (log.includes('partial file') || lines > MAX_PACKETS)
    throw new UnreadableFile(log);
  const seconds = Math.round(Math.max(frames.end, samples.end) * 1000) / 1000;
  return { ...recording, span, seconds, isCut, frames, samples };
}

export function frameRateOf({ frames }: Survey): number | null {
  if (frames.packets < 2 || frames.end <= 0) return null;
  return Math.round((frames.packets / frames.end) * 100) / 100;
}

/** Recorders hide a frame or two to line up picture and sound. That is no trim. */
export function hidesFrames({ frames }: Survey): boolean {
  return frames.hiddenSeconds > 0.07;
}

/** An encoder's lead-in takes up to three packets. */
export function hidesSound({ samples }: Survey): boolean {
  return samples.hiddenPackets > 3;
}
