// What a server without ffmpeg can do: copy a whole recording that needs no cutting.
import { open, type FileHandle } from 'node:fs/promises';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type OutputFormat,
} from 'mediabunny';
import { exceededMediaLimit, phrase, type Phrase } from '@frontline/core';
import type { RefusalKey } from '@frontline/core/catalog';
import type { PreparedVideo } from './prepareVideo.ts';
import { FULL } from './renditions.ts';
import type { Span } from './survey.ts';

Logging.level = LogLevel.Silent;

export interface RemuxTask {
  source: string;
  target: string;
  span: Span;
  sizeBytes: number;
}

export type Remuxed = PreparedVideo | { refusal: Phrase<RefusalKey> };

const NEEDS_FFMPEG = { refusal: phrase('unsupported_media.needsFfmpeg') };
const BUFFER_BYTES = 2 ** 20;
/** An encoder's lead-in, or a frame or two. That is no trim. */
const SLACK_SECONDS = 0.15;

/** Copies picture and sound, and nothing else, into a new file with its index in front. */
export async function remux(task: RemuxTask): Promise<Remuxed> {
  try {
    return await copyTracks(task);
  } catch (error) {
    // A failed system call is the machine's fault. Anything else is the file's.
    if (error instanceof Error && 'syscall' in error) throw error;
    return NEEDS_FFMPEG;
  }
}

/** mediabunny reads where an MP4 track stops playing, but has no public way to ask. A test holds it to these names. */
interface Mp4Track {
  _backing: {
    internalTrack: {
      durationInMovieTimescale?: number;
      demuxer: { movieTimescale: number; isFragmented: boolean };
    };
  };
}

/** Whether the file holds a part of the track that its edit list does not play. */
async function isTrimmed(track: InputTrack): Promise<boolean> {
  const { durationInMovieTimescale: ticks, demuxer } = (
    track as unknown as Mp4Track
  )._backing.internalTrack;
  const playsUntil =
    ticks && !demuxer.isFragmented ? ticks / demuxer.movieTimescale : Infinity;
  return (
    (await track.getFirstTimestamp()) < -SLACK_SECONDS ||
    (await track.computeDuration()) > playsUntil + SLACK_SECONDS
  );
}

/** Each track's number of packets, and the size of its first. Losing a picture shows in these. */
async function outline(tracks: InputTrack[]): Promise<number[]> {
  const figures: number[] = [];
  for (const track of tracks) {
    const first = await new EncodedPacketSink(track).getFirstPacket();
    const { packetCount } = await track.computePacketStats();
    figures.push(packetCount, first?.byteLength ?? 0);
  }
  return figures;
}

async function copyTracks(task: RemuxTask): Promise<Remuxed> {
  const { source, target, span, sizeBytes } = task;
  using input = openVideo(source);
  const { picture, sound } = await mainTracks(input);
  const tracks = [picture, sound].filter((track) => track !== null);
  const start = Math.max(0, await input.getFirstTimestamp(tracks));
  const seconds = (await input.computeDuration(tracks)) - start;
  const isCut = span.start > 0 || span.end < seconds - SLACK_SECONDS;
  if (isCut || (await Promise.all(tracks.map(isTrimmed))).includes(true))
    return NEEDS_FFMPEG;

  const facts = {
    kind: picture ? 'video' : 'audio',
    width: (await picture?.getDisplayWidth()) ?? 0,
    height: (await picture?.getDisplayHeight()) ?? 0,
    durationSeconds: Math.round(seconds * 1000) / 1000,
  } as const;
  if (!(facts.durationSeconds > 0)) return NEEDS_FFMPEG;
  const pixels = facts.width * facts.height;
  const refusal = exceededMediaLimit({ ...facts, sizeBytes, pixels });
  if (refusal) return { refusal };

  // An estimate of the index's size can fall short when the frame rate varies.
  const counted = async (track: InputVideoTrack | InputAudioTrack) =>
    tracks.includes(track)
      ? {
          maximumPacketCount:
            (await track.computePacketStats()).packetCount + 1,
        }
      : { discard: true };
  const format = await containerFor(input, tracks);
  await using file = await open(target, 'w');
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: fileTarget(file) }),
    video: counted,
    audio: counted,
    trim: { start },
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  await conversion.execute();

  // Left alone, a conversion goes ahead without what it cannot carry.
  using copy = openVideo(target);
  const got = await outline(await copy.getTracks());
  const wanted = await outline(tracks);
  if (wanted.some((figure, at) => !((got[at] ?? 0) >= 0.8 * figure)))
    return NEEDS_FFMPEG;

  const { transfer = '' } = (await picture?.getColorSpace()) ?? {};
  const isHdr = ['pq', 'hlg'].includes(transfer ?? '');
  const mimeType = await copy.getMimeType();
  // H.264's Baseline, Main and High profiles, and AAC.
  const playsEverywhere =
    /codecs="((avc1\.(42|4d|64)\w+|mp4a\.40\.\d+)(, )?)+"/i.test(mimeType) &&
    !isHdr &&
    Math.max(facts.width, facts.height) <= FULL.longEdge;
  const extension = format.fileExtension.slice(1);
  const stats = await picture?.computePacketStats();
  return {
    ...facts,
    path: target,
    extension: !picture && extension === 'mp4' ? 'm4a' : extension,
    frameRate: stats ? Math.round(stats.averagePacketRate * 100) / 100 : null,
    isHdr,
    mimeType: playsEverywhere ? null : mimeType,
  };
}

function openVideo(path: string): Input {
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new FilePathSource(path, {
      maxCacheSize: 4 * BUFFER_BYTES,
      // A read ahead that failed fails again when its bytes are asked for.
      handleUnhandledError: () => undefined,
    }),
  });
}

/** An iPhone records spatial sound beside the ordinary track. We want the ordinary one. */
async function mainTracks(
  input: Input,
): Promise<{ picture: InputVideoTrack | null; sound: InputAudioTrack | null }> {
  const picture = await input.getPrimaryVideoTrack();
  const ordinary = await input.getPrimaryAudioTrack({
    filter: async (track) => (await track.getCodec()) !== null,
  });
  return { picture, sound: ordinary ?? (await input.getPrimaryAudioTrack()) };
}

async function containerFor(
  input: Input,
  tracks: InputTrack[],
): Promise<OutputFormat> {
  const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
  const isMatroska = [WEBM, MATROSKA].includes(await input.getFormat());
  const webm = new WebMOutputFormat();
  if (
    isMatroska &&
    codecs.every((codec) => codec && webm.getSupportedCodecs().includes(codec))
  ) {
    return webm;
  }
  // Players know these only in QuickTime files.
  return codecs.some((codec) => /^(pcm-|ulaw|alaw|prores)/.test(codec ?? ''))
    ? new MovOutputFormat({ fastStart: 'reserve' })
    : new Mp4OutputFormat({ fastStart: 'reserve' });
}

/** mediabunny's own file target ignores a short write, which is how a full disk first shows. */
function fileTarget(file: FileHandle): StreamTarget {
  const writable = new WritableStream<{ data: Uint8Array; position: number }>({
    async write({ data, position }) {
      for (let done = 0; done < data.length;) {
        done += (
          await file.write(data, done, data.length - done, position + done)
        ).bytesWritten;
      }
    },
  });
  return new StreamTarget(writable, { chunked: true, chunkSize: BUFFER_BYTES });
}
