import type { mediaLimits as english } from '../en/mediaLimits.ts';

/** With its article. */
export const ONE_OF_KIND = {
  photo: 'una foto',
  video: 'un video',
  audio: 'una nota de voz',
};

export const mediaLimits: typeof english = {
  'media_limit.megabytes': ({ kind, max, actual }) =>
    `El máximo para ${ONE_OF_KIND[kind]} es ${max} MB. Este archivo pesa ${actual} MB.`,
  'media_limit.seconds': ({ kind, max, actual }) =>
    `El máximo para ${ONE_OF_KIND[kind]} es ${max} s. Este archivo dura ${actual} s.`,
  'media_limit.megapixels': ({ kind, max, actual }) =>
    `El máximo para ${ONE_OF_KIND[kind]} es ${max} megapíxeles. Este archivo tiene ${actual}.`,
};
