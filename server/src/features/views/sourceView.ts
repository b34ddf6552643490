import type { LinkedIdea, SourceIdea } from '@frontline/core';
import type { CallerScope } from '../../platform/scope.ts';
import { findIdea } from '../idea/queries.ts';
import { listMedia } from '../media/queries.ts';

/** What a team that tries an idea needs from its original. */
export async function describeSource(
  scope: CallerScope,
  link: LinkedIdea,
): Promise<SourceIdea> {
  const source = await findIdea(scope, link.id);
  const { beforeMediaId, afterMediaId } = source;
  const media =
    beforeMediaId || afterMediaId ? await listMedia(scope, source) : [];
  return {
    ...link,
    experimentText: source.experimentText,
    verifyResult: source.verifyResult,
    resultIsGenerated: source.resultIsGenerated,
    measurement: source.measurement,
    reviewText: source.reviewText,
    hasConcern: source.openConcernCount > 0,
    before: media.find(({ id }) => id === beforeMediaId) ?? null,
    after: media.find(({ id }) => id === afterMediaId) ?? null,
  };
}
