import { CYCLE_STEPS, type Media } from '@frontline/core';

function photosInOrder(media: Media[]): Media[] {
  return media
    .filter(({ kind }) => kind === 'photo')
    .sort(
      (a, b) =>
        CYCLE_STEPS.indexOf(a.step) - CYCLE_STEPS.indexOf(b.step) ||
        a.createdAt.localeCompare(b.createdAt),
    );
}

/** The first photo of the problem. */
export function beforePhoto(media: Media[]): Media | undefined {
  return photosInOrder(media).find(({ step }) => step === 'relate');
}

/** The newest photo of the furthest later step. Expand shows other places, so it counts last. */
export function afterPhoto(media: Media[]): Media | undefined {
  const later = photosInOrder(media).filter(({ step }) => step !== 'relate');
  return later.filter(({ step }) => step !== 'expand').at(-1) ?? later.at(-1);
}
