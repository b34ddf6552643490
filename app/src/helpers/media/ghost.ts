import type { Media } from '@frontline/core';

/** The picture to lay over the camera, so that an After lines up with this Before. */
export function ghostOf(before: Media | null | undefined): string | undefined {
  if (before?.kind === 'photo') return before.smallUrl ?? before.url;
  return before?.thumbnailUrl ?? undefined;
}
