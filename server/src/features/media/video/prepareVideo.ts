import { phrase } from '@frontline/core';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { inTurn, inWorker, wasRunaway } from '../decoding.ts';
import { blamesFile, type Ffmpeg } from './ffmpeg.ts';
import type { Playability, Remuxed, VideoFacts } from './remux.ts';

/** The codecs of older phones, by their names in the file. ffmpeg converts them. */
const OLD_CODECS: Record<string, string> = {
  s263: 'H.263',
  h263: 'H.263',
  mp4v: 'MPEG-4 Part 2',
  samr: 'AMR',
  sawb: 'AMR-WB',
};

export interface PreparedVideo extends VideoFacts, Playability {
  path: string;
  extension: string;
}

/** Measures a video and writes, beside it, a copy without its location. Nothing is re-encoded. */
export function prepareVideo(
  source: string,
  ffmpeg: Ffmpeg | undefined,
): Promise<PreparedVideo> {
  const target = `${source}.clean`;
  return inTurn(async () => {
    const result = await inWorker('remux', { source, target }).catch(
      (error: unknown): Remuxed => {
        if (wasRunaway(error))
          return { refusal: phrase('damaged_media', { kind: 'video' }) };
        throw error;
      },
    );
    if ('refusal' in result) throw new HttpError(result.refusal);
    if ('extension' in result)
      return { ...result.facts, path: target, extension: result.extension };

    const { unknownCodec } = result;
    const isOld = Object.hasOwn(OLD_CODECS, unknownCodec);
    if (!isOld || !ffmpeg) {
      throw refusal('unsupported_media.codec', {
        codec:
          (isOld && OLD_CODECS[unknownCodec]) ||
          JSON.stringify(unknownCodec.slice(0, 24)),
      });
    }
    await ffmpeg.repack({ source, target }).catch((error: Error) => {
      throw blamesFile(error)
        ? refusal('damaged_media', { kind: 'video' })
        : error;
    });
    return {
      ...result.facts,
      path: target,
      extension: 'mov',
      playsEverywhere: false,
      isHdr: false,
    };
  });
}
