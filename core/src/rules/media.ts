import type { Media } from '../contract/media.ts';
import { phrase, word } from '../words/phrase.ts';
import {
  sharedWords,
  type RulePhrase,
  type SharedCatalog,
} from '../words/shared.ts';
import type { Step } from './cycle.ts';
import { canAdminister, isOnIdea, type Actor } from './permissions.ts';

const MB = 1_048_576;

export const MEDIA_LIMITS = {
  /** Also on one comment, vote or check. */
  perStep: 5,
  photoBytes: 10 * MB,
  videoBytes: 100 * MB,
  /** A minute of uncompressed stereo fits. */
  audioBytes: 20 * MB,
  /** Also of a voice note. */
  videoSeconds: 60,
  /** Of a photo. Fits a 64 MP camera. */
  pixels: 65_000_000,
  /** A JPEG shrinks as it is read, so it may come from a 200 MP camera. */
  jpegPixels: 202_000_000,
  /** Of a video's frame. Fits 6K. */
  framePixels: 24_000_000,
} as const;

export interface MediaFacts {
  kind: Media['kind'];
  sizeBytes?: number | null;
  durationSeconds?: number | null;
  pixels?: number;
  isJpeg?: boolean;
}

/** Names the limit that a file is past, with the file's own figure. Unknown figures pass. */
export function exceededMediaLimit({
  kind,
  sizeBytes,
  durationSeconds,
  pixels = 0,
  isJpeg,
}: MediaFacts): RulePhrase | null {
  const maxBytes = MEDIA_LIMITS[`${kind}Bytes`];
  if (sizeBytes != null && sizeBytes > maxBytes) {
    // Rounded up, so that a file just past the limit never reads as the limit itself.
    const size = Math.ceil((sizeBytes / MB) * 10) / 10;
    return phrase('media_limit.megabytes', {
      kind,
      max: maxBytes / MB,
      actual: size,
    });
  }
  const seconds = Math.round(durationSeconds ?? 0);
  if (seconds > MEDIA_LIMITS.videoSeconds) {
    return phrase('media_limit.seconds', {
      kind,
      max: MEDIA_LIMITS.videoSeconds,
      actual: seconds,
    });
  }
  const maxPixels =
    kind === 'photo'
      ? MEDIA_LIMITS[isJpeg ? 'jpegPixels' : 'pixels']
      : MEDIA_LIMITS.framePixels;
  if (pixels > maxPixels) {
    const megapixels = Math.ceil(pixels / 100_000) / 10;
    return phrase('media_limit.megapixels', {
      kind,
      max: maxPixels / 1e6,
      actual: megapixels,
    });
  }
  return null;
}

export function whyMediaIsRefused(
  facts: MediaFacts,
  words: SharedCatalog = sharedWords(),
): string | null {
  const limit = exceededMediaLimit(facts);
  return limit && word(words, limit);
}

/** `isConfirmed`: it was there when a confirm that still stands was given. */
export function mediaRemovability(
  actor: Pick<Actor, 'id' | 'role'>,
  idea: { step: Step; authorId: string; collaboratorIds: string[] },
  isConfirmed: boolean,
): Media['removable'] {
  const isFixed = isConfirmed || idea.step === 'archived';
  if (isOnIdea(actor.id, idea) && !isFixed) return 'yes';
  return canAdminister(actor.role) ? 'with_reason' : 'no';
}

/** A file on a comment, a vote or a check is its uploader's alone. */
export function parentMediaRemovability(
  actor: Pick<Actor, 'id' | 'role'>,
  idea: { step: Step },
  uploadedBy: string,
): Media['removable'] {
  if (actor.id === uploadedBy && idea.step !== 'archived') return 'yes';
  return canAdminister(actor.role) ? 'with_reason' : 'no';
}
