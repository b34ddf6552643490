import type { Idea } from '@frontline/core';
import { pairOf, stillOf } from '../../../helpers/media/pairing';

/** The After, to show faintly over the camera, so that a peer's photo has the same view. */
export function ghostOfAfter(idea: Idea): string | undefined {
  const { after } = pairOf(idea);
  return (after && stillOf(after)) ?? undefined;
}
