export const MEDIA_KIND_NAMES = {
  photo: 'photo',
  video: 'video',
  audio: 'voice note',
};

interface PastLimit {
  kind: keyof typeof MEDIA_KIND_NAMES;
  max: number;
  actual: number;
}

/** Why a file cannot be attached, as both the app and the server say it. */
export const mediaLimits = {
  'media_limit.megabytes': ({ kind, max, actual }: PastLimit) =>
    `A ${MEDIA_KIND_NAMES[kind]} can be at most ${max} MB. This one is ${actual} MB.`,
  'media_limit.seconds': ({ kind, max, actual }: PastLimit) =>
    `A ${MEDIA_KIND_NAMES[kind]} can be at most ${max} s long. This one is ${actual} s.`,
  'media_limit.megapixels': ({ kind, max, actual }: PastLimit) =>
    `A ${MEDIA_KIND_NAMES[kind]} can have at most ${max} megapixels. This one has ${actual}.`,
};
