import {
  newIdeaBodySchema,
  type Idea,
  type NewIdeaBody,
} from '@frontline/core';
import type { DraftFields } from './outbox.types';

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
  };
}
