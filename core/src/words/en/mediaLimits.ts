interface PastLimit {
  kind: 'photo' | 'video';
  max: number;
  actual: number;
}

/** Why a file cannot be attached, as both the app and the server say it. */
export const mediaLimits = {
  'media_limit.megabytes': ({ kind, max, actual }: PastLimit) =>
    `A ${kind} can be at most ${max} MB. This one is ${actual} MB.`,
  'media_limit.seconds': ({ max, actual }: Omit<PastLimit, 'kind'>) =>
    `A video can be at most ${max} s long. This one is ${actual} s.`,
  'media_limit.megapixels': ({ kind, max, actual }: PastLimit) =>
    `A ${kind} can have at most ${max} megapixels. This one has ${actual}.`,
};
