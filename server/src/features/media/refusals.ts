import {
  MEDIA_LIMITS,
  whyMediaIsRefused,
  type MediaFacts,
  type Unmet,
} from '@frontline/core';
import { unmetRule, type HttpError } from '../../platform/http/errors.ts';

const ACCEPTED =
  'Send a JPEG, HEIC, PNG, WebP, AVIF or GIF photo, or an MP4, MOV or WebM video.';

/** Why an upload is turned down, in words for the person who sent it. */
export const refusals = {
  pastLimit(facts: MediaFacts): Unmet | undefined {
    const message = whyMediaIsRefused(facts);
    return message ? { code: 'media_limit', message } : undefined;
  },
  stepIsFull: (): Unmet => ({
    code: 'step_full',
    message: `A step can have at most ${MEDIA_LIMITS.perStep} photos and videos. Remove one first.`,
  }),
  empty: (): Unmet => ({ code: 'empty_file', message: 'This file is empty.' }),
  unsupported: (format?: string): Unmet => ({
    code: 'unsupported_media',
    message: `${format ? `${format} files cannot be attached` : 'This file is not a photo or a video'}. ${ACCEPTED}`,
  }),
  unknownCodec: (codec: string): Unmet => ({
    code: 'unsupported_media',
    message: `This server cannot convert a video made with ${codec}. Send one in H.264 (MP4).`,
  }),
  notAPhoto: (): Unmet => ({
    code: 'unsupported_media',
    message: 'A profile photo cannot be a video.',
  }),
  noPicture: (): Unmet => ({
    code: 'unsupported_media',
    message: `This file has no picture. ${ACCEPTED}`,
  }),
  spliced: (): Unmet => ({
    code: 'unsupported_media',
    message:
      'This video has cuts or speed changes that only some players show. Export it as a new video and send that.',
  }),
  damaged: (kind: MediaFacts['kind']): Unmet => ({
    code: 'damaged_media',
    message: `This ${kind} is damaged or incomplete, and cannot be read.`,
  }),
};

export function refused({ code, message }: Unmet): HttpError {
  return unmetRule(code, message);
}
