import { MEDIA_LIMITS, type Media } from '@frontline/core';
import type { Trim } from './trim';

export type MediaKind = Media['kind'];

export type CameraMode = 'photo' | 'video';

export type Size = { width: number; height: number };

/** A file as the camera, the library or the browser hands it over. */
export type PickedFile = {
  kind: MediaKind;
  uri: string;
  /** Empty where the device does not know it. */
  mimeType: string;
  name?: string;
  durationSeconds?: number | null;
};

/** A file that is within the limits and ready to upload. */
export type LocalMedia = Omit<PickedFile, 'durationSeconds'> & {
  durationSeconds: number | null;
  /** Of a clip that is too long to keep whole. */
  trim?: Trim;
};

export type CaptionedMedia = LocalMedia & {
  caption: string;
  /** Why it must wait for its author's word before it is sent. */
  heldBecause?: string;
};

/** What a place takes. `pictures` are photos and videos, and `all` adds voice notes. */
export type Accepts = 'avatar' | 'photos' | 'pictures' | 'all';

export const isPhotosOnly = (accepts: Accepts): boolean =>
  accepts === 'avatar' || accepts === 'photos';

export type PickOptions = { limit: number; photosOnly: boolean };

export type Area = Size & { x: number; y: number };

/** A decoded photo, upright, which can be saved as a JPEG several times. */
export type OpenPhoto = {
  size: Size;
  save: (format: { size: Size; quality: number }) => Promise<string>;
  /** A small picture of a few of these pixels' colours, as a data URI. */
  blur: (pixels: Area) => Promise<string>;
  close: () => void;
};

/** 720p at this rate is about 12 MB a minute, which poor Wi-Fi can carry. */
export const VIDEO_BITS_PER_SECOND = 1_500_000;
/** Enough for speech. A minute still goes in one request. */
export const SOUND_BITS_PER_SECOND = 64_000;
/** A hidden tab's timers run up to a second late, and a recording must still round to the limit. */
export const LONGEST_RECORDING_MS = MEDIA_LIMITS.videoSeconds * 1000 - 600;

export const PHOTO_PIXELS = 2048 * 1536;
/** Keeps the text of a long screenshot readable. */
const SHORTEST_EDGE = 720;
/** The most that a canvas holds on an iPhone, and a texture's longest side. */
const MOST_PIXELS = 16_000_000;
const LONGEST_EDGE = 16_000;

/** Scales down to about this many pixels, never up. A long picture keeps more. */
export function sizeToSend(
  { width, height }: Size,
  pixels = PHOTO_PIXELS,
): Size {
  const scaleFor = (area: number) => Math.sqrt(area / (width * height));
  const scale = Math.min(
    1,
    Math.max(scaleFor(pixels), SHORTEST_EDGE / Math.min(width, height)),
    scaleFor(MOST_PIXELS),
    LONGEST_EDGE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
