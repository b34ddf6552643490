import { open, type FileHandle } from 'node:fs/promises';
import {
  Conversion,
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
  type InputVideoTrack,
  type OutputFormat,
} from 'mediabunny';
import { exceededMediaLimit, phrase, type Phrase } from '@frontline/core';
import type { RefusalKey } from '@frontline/core/catalog';
import { readPlayPlan } from './editList.ts';
import { VIDEO_EDGE } from './ffmpeg.ts';

Logging.level = LogLevel.Silent;

export interface VideoFacts {
  width: number;
  height: number;
  durationSeconds: number;
}

export interface Playability {
  /** In every browser and on every phone, as it is. */
  playsEverywhere: boolean;
  isHdr: boolean;
}

export type Remuxed =
  | { refusal: Phrase<RefusalKey> }
  /** Nothing was written, because of the named codec. */
  | { facts: VideoFacts; unknownCodec: string }
  | { facts: VideoFacts & Playability; extension: string };

const DAMAGED = phrase('damaged_media', { kind: 'video' });
const BUFFER_BYTES = 2 ** 20;

/**
 * Copies a video's picture and sound, and nothing else, into a new file with
 * its index in front. A location, in a tag or in a track, stays behind.
 */
export async function remux(task: {
  source: string;
  target: string;
}): Promise<Remuxed> {
  try {
    return await copyTracks(task.source, task.target);
  } catch (error) {
    // A failed system call is the machine's fault. Anything else is the file's.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { refusal: DAMAGED };
  }
}

async function playability(
  picture: InputVideoTrack,
  sound: InputAudioTrack | null,
): Promise<Playability> {
  const isHdr = ['pq', 'hlg'].includes(
    (await picture.getColorSpace()).transfer ?? '',
  );
  // H.264's Baseline, Main and High profiles: eight bits, 4:2:0.
  const isPlainH264 = /^avc1\.(42|4d|64)/i.test(
    (await picture.getCodecParameterString()) ?? '',
  );
  const longEdge = Math.max(
    await picture.getCodedWidth(),
    await picture.getCodedHeight(),
  );
  const isAacOrSilent = !sound || (await sound.getCodec()) === 'aac';
  return {
    playsEverywhere:
      isPlainH264 && isAacOrSilent && !isHdr && longEdge <= VIDEO_EDGE,
    isHdr,
  };
}

async function copyTracks(source: string, target: string): Promise<Remuxed> {
  using input = openVideo(source);
  const { picture, sound } = await mainTracks(input);
  if (!picture) return { refusal: phrase('unsupported_media.noPicture') };
  const tracks = sound ? [picture, sound] : [picture];

  const isMatroska = [WEBM, MATROSKA].includes(await input.getFormat());
  const plan = isMatroska ? undefined : await readPlayPlan(source);
  if (plan?.isCutShort) return { refusal: DAMAGED };
  if (plan?.isSpliced) return { refusal: phrase('unsupported_media.spliced') };

  const start = Math.max(0, await input.getFirstTimestamp(tracks));
  const end = Math.min(
    await input.computeDuration(tracks),
    plan?.end ?? Infinity,
  );
  const facts = {
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    durationSeconds: Math.round((end - start) * 1000) / 1000,
  };
  if (!(facts.durationSeconds > 0 && facts.width > 0 && facts.height > 0)) {
    return { refusal: DAMAGED };
  }
  const refusal = exceededMediaLimit({
    kind: 'video',
    durationSeconds: facts.durationSeconds,
    pixels: facts.width * facts.height,
  });
  if (refusal) return { refusal };

  // An estimate of the index's size can fall short when the frame rate varies.
  const counted = async (track: InputVideoTrack | InputAudioTrack) =>
    tracks.includes(track)
      ? {
          maximumPacketCount:
            (await track.computePacketStats()).packetCount + 1,
        }
      : { discard: true };
  const format = await containerFor(picture, sound, isMatroska);
  await using file = await open(target, 'w');
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: fileTarget(file) }),
    video: counted,
    audio: counted,
    trim: { start, end: plan?.end },
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  // Left alone, a conversion goes ahead without the tracks that it cannot carry.
  const lost = conversion.discardedTracks.find(
    ({ reason }) => reason !== 'discarded_by_user',
  );
  if (lost)
    return {
      facts,
      unknownCodec: String(await lost.track.getInternalCodecId()),
    };

  await conversion.execute();
  return {
    facts: { ...facts, ...(await playability(picture, sound)) },
    extension: format.fileExtension.slice(1),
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
  picture: InputVideoTrack,
  sound: InputAudioTrack | null,
  isMatroska: boolean,
): Promise<OutputFormat> {
  const codecs = await Promise.all([
    picture.getCodec(),
    ...(sound ? [sound.getCodec()] : []),
  ]);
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
