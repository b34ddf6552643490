import { inTurn, inWorker, wasRunaway } from '../decoding.ts';
import { refusals, refused } from '../refusals.ts';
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
        if (wasRunaway(error)) return { refusal: refusals.damaged('video') };
        throw error;
      },
    );
    if ('refusal' in result) throw refused(result.refusal);
    if ('extension' in result)
      return { ...result.facts, path: target, extension: result.extension };

    const { unknownCodec } = result;
    const isOld = Object.hasOwn(OLD_CODECS, unknownCodec);
    if (!isOld || !ffmpeg) {
      throw refused(
        refusals.unknownCodec(
          (isOld && OLD_CODECS[unknownCodec]) ||
            JSON.stringify(unknownCodec.slice(0, 24)),
        ),
      );
    }
    await ffmpeg.repack({ source, target }).catch((error: Error) => {
      throw blamesFile(error) ? refused(refusals.damaged('video')) : error;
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
