import { isDeepStrictEqual } from 'node:util';
import {
  describeMeasurement,
  type IdeaField,
  type IdeaFields,
} from '@frontline/core';
import type { IdeaRow } from '../idea/queries.ts';

export type Edits = Partial<IdeaFields>;

/** Within a measurement or a place, a null, an absent part and the default direction mean the same. */
const withoutDefaults = (value: unknown): unknown =>
  JSON.parse(
    JSON.stringify([value], (name, part: unknown) =>
      name === 'better' && part === 'lower' ? undefined : (part ?? undefined),
    ),
  );

function onlyChanges(idea: IdeaRow, edits: Edits): Edits {
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) =>
        !isDeepStrictEqual(
          withoutDefaults(idea[field as IdeaField]),
          withoutDefaults(value),
        ),
    ),
  );
}

/** After a reject, a new trial needs a new result. The rejected one stays with its attempt. */
function withoutRejectedResult(idea: IdeaRow, edits: Edits): Edits {
  const changes = onlyChanges(idea, edits);
  const isNewTrial = 'experimentText' in changes || 'experimentDate' in changes;
  return idea.sentBack && isNewTrial
    ? { verifyResult: null, measurement: null, ...edits }
    : edits;
}

/**
 * What sending these fields would change, with what follows from them. The result is the
 * measurement's sentence unless someone has written their own.
 */
export function effectiveEdits(
  idea: IdeaRow,
  sent: Edits,
): { edits: Edits; resultIsGenerated: boolean } {
  const edits = withoutRejectedResult(idea, sent);
  const { measurement, verifyResult } = { ...idea, ...edits };
  const followsMeasurement =
    verifyResult === null ||
    (idea.resultIsGenerated && verifyResult === idea.verifyResult);
  return {
    edits: onlyChanges(idea, {
      ...edits,
      verifyResult: followsMeasurement
        ? measurement && describeMeasurement(measurement)
        : verifyResult,
    }),
    resultIsGenerated: followsMeasurement && measurement !== null,
  };
}

/** Those of `fields` that have changed since the version that someone saw. */
export function changedSince(
  idea: IdeaRow,
  seenAt: string,
  fields: readonly IdeaField[],
): IdeaField[] {
  return fields.filter(
    (field) =>
      Date.parse(idea.fieldChangedAt[field] ?? '') > Date.parse(seenAt),
  );
}
