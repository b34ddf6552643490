import type { Media } from '@frontline/core';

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
};

export type CaptionedMedia = LocalMedia & { caption: string };

/** What a place takes. `pictures` are photos and videos, and `all` adds voice notes. */
export type Accepts = 'avatar' | 'photos' | 'pictures' | 'all';

export const isPhotosOnly = (accepts: Accepts): boolean =>
  accepts === 'avatar' || accepts === 'photos';

export type PickOptions = { limit: number; photosOnly: boolean };

export type PhotoFormat = { longEdge: number; quality: number };

/** A decoded photo, upright, which can be saved as a JPEG several times. */
export type OpenPhoto = {
  save: (format: PhotoFormat) => Promise<string>;
  close: () => void;
};

/** 720p at this rate is about 12 MB a minute, which poor Wi-Fi can carry. */
export const VIDEO_BITS_PER_SECOND = 1_500_000;

/** Scales down, never up. */
export function withLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
