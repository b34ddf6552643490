import type { Idea } from '@frontline/core';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { pairOf, stillOf } from '../../../helpers/media/pairing';

/** The After, to show faintly over the camera, so that a peer's photo has the same view. */
export function ghostOfAfter(idea: Idea): string | undefined {
  const { after } = pairOf(idea);
  const url = after && stillOf(after);
  return url ? serverUrl(url) : undefined;
}
