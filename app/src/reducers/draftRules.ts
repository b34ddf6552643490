import {
  newIdeaBodySchema,
  type Idea,
  type NewIdeaBody,
} from '@frontline/core';
import { shallowEqual } from 'react-redux';
import {
  EDITED_FIELDS,
  type DraftField,
  type DraftFields,
  type StoredDraft,
} from './outbox.types';

export type Fix = NonNullable<StoredDraft['fix']>;

/** The draft as the server takes it. Without a team, the server picks the author's. */
export function toIdeaInput(fields: DraftFields): NewIdeaBody {
  return {
    ...fields,
    teamId: fields.teamId ?? undefined,
    sourceIdeaId: fields.sourceIdeaId ?? undefined,
  };
}

/** A draft that the server would refuse stays on the device until it is filled in. */
export function isComplete(fields: DraftFields): boolean {
  return newIdeaBodySchema.safeParse(toIdeaInput(fields)).success;
}

export function fieldsOf(idea: Idea): DraftFields {
  const { title, relateText, proposal, teamId } = idea;
  return {
    title,
    relateText,
    proposal: proposal ?? '',
    teamId,
    sourceIdeaId: idea.source?.id ?? null,
    ...(idea.follows && { followsIdeaId: idea.follows.id }),
  };
}

export function hasUnsentChanges({ fields, sent }: StoredDraft): boolean {
  return !shallowEqual(fields, sent?.fields);
}

/** The fields whose author has to choose between two versions before the draft is sent again. */
export function clashingFields({ clashes }: StoredDraft): DraftField[] {
  return EDITED_FIELDS.filter((field) => clashes?.[field] !== undefined);
}

/**
 * The id under which a discarded draft goes on, since the server never takes the old one again.
 * It follows from the old id, so that two browser tabs do not make two drafts.
 */
export function successorOf(id: string): string {
  const next = (parseInt(id.slice(-8), 16) + 1) % 16 ** 8;
  return id.slice(0, -8) + next.toString(16).padStart(8, '0');
}
