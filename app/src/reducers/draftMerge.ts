import { newIdeaBodySchema, type NewIdeaBody } from '@frontline/core';
import { pickFields } from '../helpers/changedFields';
import {
  EDITED_FIELDS,
  type DraftField,
  type DraftFields,
  type StoredDraft,
} from './outbox.types';

export type ServerVersion = { fields: DraftFields; updatedAt: string };

/** The server trims and normalizes text, so compare what it would store. */
function asStored(field: DraftField, fields: DraftFields): string {
  const value = fields[field] ?? '';
  const parsed = newIdeaBodySchema.shape[field].safeParse(value);
  return parsed.success ? (parsed.data ?? '') : value;
}

/** The fields that this device has changed since the version that it last saw. */
export function unsentFields({
  fields,
  sent,
}: StoredDraft): Partial<NewIdeaBody> {
  return Object.fromEntries(
    EDITED_FIELDS.filter(
      (field) =>
        fields[field] !== null && fields[field] !== sent?.fields[field],
    ).map((field) => [field, fields[field]]),
  );
}

/**
 * Lays the server's version under a draft, field by field. What only another device changed is
 * taken over, what only this one changed stays, and what both changed becomes a clash. `isNews`
 * says that the draft now holds or faces something that was not written here.
 */
export function mergeDraft(
  draft: StoredDraft,
  { fields: theirs, updatedAt }: ServerVersion,
): { draft: StoredDraft; isNews: boolean } {
  const { sent, unanswered = [] } = draft;
  const fields = {
    ...draft.fields,
    teamId: draft.fields.teamId ?? theirs.teamId,
  };
  // The ideas that it is linked to are set once, so they are never a change to send.
  const seen = { ...fields, ...pickFields(theirs, [...EDITED_FIELDS]) };
  const known = sent ? [sent.fields, ...unanswered] : unanswered;
  // A server that was restored from a backup has nothing newer to offer.
  const isOlder = sent !== null && updatedAt < sent.updatedAt;
  const clashes = { ...draft.clashes };
  let isNews = false;

  for (const field of EDITED_FIELDS) {
    const isSame = (a: DraftFields, b: DraftFields) =>
      asStored(field, a) === asStored(field, b);
    // A version without a team left the choice to the server.
    const isKnown = known.some(
      (version) => version[field] === null || isSame(version, theirs),
    );
    if (isSame(fields, theirs)) {
      seen[field] = fields[field] ?? '';
    } else if (!isKnown && !isOlder) {
      isNews = true;
      if (sent && isSame(fields, sent.fields))
        fields[field] = theirs[field] ?? '';
      else clashes[field] ??= known[0]?.[field] ?? '';
    }
  }

  return {
    isNews,
    draft: {
      ...draft,
      fields,
      clashes,
      sent: { fields: seen, updatedAt },
      // Until the server's version moves on, a request that timed out may still arrive.
      unanswered: updatedAt === sent?.updatedAt ? unanswered : [],
    },
  };
}
