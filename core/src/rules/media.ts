import type { Media } from '../contract/media.ts';
import type { Step } from './cycle.ts';
import { isOnIdea, type Actor } from './permissions.ts';

const MB = 1_048_576;

export const MEDIA_LIMITS = {
  perStep: 5,
  photoBytes: 10 * MB,
  videoBytes: 100 * MB,
  videoSeconds: 60,
  /** Of a photo, a video frame, or all the frames of an animation. Fits a 64 MP camera. */
  pixels: 65_000_000,
} as const;

export interface MediaFacts {
  kind: 'photo' | 'video';
  sizeBytes?: number | null;
  durationSeconds?: number | null;
  pixels?: number;
}

/** Names the limit that a file is past, with the file's own figure. Unknown figures pass. */
export function whyMediaIsRefused({
  kind,
  sizeBytes,
  durationSeconds,
  pixels = 0,
}: MediaFacts): string | null {
  const maxBytes =
    kind === 'photo' ? MEDIA_LIMITS.photoBytes : MEDIA_LIMITS.videoBytes;
  if (sizeBytes != null && sizeBytes > maxBytes) {
    // Rounded up, so that a file just past the limit never reads as the limit itself.
    const size = Math.ceil((sizeBytes / MB) * 10) / 10;
    return `A ${kind} can be at most ${maxBytes / MB} MB. This one is ${size} MB.`;
  }
  const seconds = Math.round(durationSeconds ?? 0);
  if (seconds > MEDIA_LIMITS.videoSeconds) {
    return `A video can be at most ${MEDIA_LIMITS.videoSeconds} s long. This one is ${seconds} s.`;
  }
  if (pixels > MEDIA_LIMITS.pixels) {
    const megapixels = Math.ceil(pixels / 100_000) / 10;
    return `A ${kind} can have at most ${MEDIA_LIMITS.pixels / 1e6} megapixels. This one has ${megapixels}.`;
  }
  return null;
}

/** `isConfirmed`: it was there when a confirm that still stands was given. */
export function mediaRemovability(
  actor: Pick<Actor, 'id' | 'role'>,
  idea: { step: Step; authorId: string; collaboratorIds: string[] },
  isConfirmed: boolean,
): Media['removable'] {
  const isFixed = isConfirmed || idea.step === 'archived';
  if (isOnIdea(actor.id, idea) && !isFixed) return 'yes';
  return actor.role === 'admin' ? 'with_reason' : 'no';
}
