import type { Media, Pair } from '@frontline/core';

export const SIDES = ['before', 'after'] as const;
export type Side = (typeof SIDES)[number];
export type PairedMedia = Record<Side, Media | undefined>;

/** The files that an idea or an attempt names as its Before and After. */
export function pairOf({
  media,
  beforeMediaId,
  afterMediaId,
}: Pair & { media: Media[] }): PairedMedia {
  return {
    before: media.find(({ id }) => id === beforeMediaId),
    after: media.find(({ id }) => id === afterMediaId),
  };
}

/** An uncropped picture of a file, large enough for a screen. A video has none until its poster is made. */
export function stillOf(media: Media): string | null {
  return media.kind === 'photo'
    ? (media.smallUrl ?? media.url)
    : media.thumbnailUrl;
}
