import { type Ffmpeg, type RunOptions, UnreadableFile } from './ffmpeg.ts';
import {
  inputOf,
  isIndexed,
  type PictureTrack,
  readHeader,
  type Recording,
  undecodedInputOf,
} from './readHeader.ts';
import {
  asAac,
  asH264,
  filtersFor,
  FULL,
  hasLargeFrames,
  type Rendition,
} from './renditions.ts';
import {
  hidesFrames,
  hidesSound,
  mapsOf,
  survey,
  type Survey,
  WHOLE,
} from './survey.ts';

const LENGTH_TOLERANCE_SECONDS = 0.35;

const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];
const AS_MP4 = ['-movflags', '+faststart', '-f', 'mp4'];

/** About what it takes to decode a recording that refers back to as many frames as cameras do. */
export function megabytesToDecode({ picture }: Recording): number {
  return 30 + (8 * (picture?.frameBytes ?? 0)) / 2 ** 20;
}

function decodedInputOf(source: Recording): string[] {
  // Each decoding thread holds frames of its own.
  return [
    '-threads',
    hasLargeFrames(source) ? '1' : '2',
    ...inputOf(source.path),
  ];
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
      wanted.end === 0 ||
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
  const { picture, sound, isCut } = source;
  if (!picture || !isIndexed(source) || isCut || hidesFrames(source))
    return undefined;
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

/** Encodes what the surveyed span plays, and nothing else, as upright H.264 and AAC. */
export async function convert(
  ffmpeg: Ffmpeg,
  source: Survey,
  rendition: Rendition,
  target: string,
  options?: RunOptions,
): Promise<Survey> {
  const { span, frames } = source;
  // Without an index a jump lands only near its aim, and must not pass the key frame.
  const aim = isIndexed(source) ? span.start - 0.1 : frames.keyFrameAt - 1;
  const jump = Math.max(0, aim);
  const start = (span.start - jump).toFixed(3);
  await ffmpeg.run(
    [
      // Frames that cannot be decoded are filled in, which the copy's length would not show.
      ...['-loglevel', 'error', '-max_error_rate', '0.1'],
      ...['-filter_threads', '2'],
      ...(jump ? ['-noaccurate_seek', '-ss', jump.toFixed(3)] : []),
      ...decodedInputOf(source),
      ...(span.start ? ['-ss', start] : []),
      ...['-t', source.seconds.toFixed(3), ...mapsOf(source), ...NO_METADATA],
      ...asH264(ffmpeg, source, rendition, start),
      ...[...asAac(rendition.soundKbps), ...AS_MP4, `file:${target}`],
    ],
    options,
  );
  return checked(ffmpeg, source, target, options);
}
