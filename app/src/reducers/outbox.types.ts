import * as z from 'zod';

// These shapes are stored on devices. Later releases must go on reading them.

const draftFields = z.object({
  title: z.string(),
  relateText: z.string(),
  proposal: z.string(),
  teamId: z.string().nullable(),
  /** The idea that this one tries in another team. */
  sourceIdeaId: z.string().nullable(),
});
export type DraftFields = z.infer<typeof draftFields>;

export const storedDraft = z.object({
  id: z.string(),
  fields: draftFields,
  createdAt: z.string(),
  /** What the server last acknowledged, and its `updatedAt` then. */
  sent: z.object({ fields: draftFields, updatedAt: z.string() }).nullable(),
});
export type StoredDraft = z.infer<typeof storedDraft>;

const queued = z.object({
  id: z.string(),
  ideaId: z.string(),
  /** The place in the queue: the time in milliseconds, but always after the item before. */
  position: z.number(),
  /** The server's reason, while the item is parked. */
  refusal: z.string().nullable(),
});

export const outboxItem = z.discriminatedUnion('kind', [
  queued.extend({ kind: z.enum(['save', 'submit', 'discard']) }),
  queued.extend({
    kind: z.literal('comment'),
    text: z.string(),
    mentionIds: z.array(z.string()),
  }),
]);
export type OutboxItem = z.infer<typeof outboxItem>;
export type CommentItem = Extract<OutboxItem, { kind: 'comment' }>;

export type OutboxState = {
  drafts: Record<string, StoredDraft>;
  items: Record<string, OutboxItem>;
  /** Comments that have arrived and that no list shows yet. */
  sentComments: CommentItem[];
  /** Drafts that left the device since the app started, and how. */
  closedDrafts: Record<string, 'submitted' | 'discarded'>;
  /** What those drafts held, in case a form that is still open goes on with one. */
  closedFields: Record<string, DraftFields>;
  /** The last try failed and the next one is some time away. */
  isBackingOff: boolean;
};

export const blankFields: DraftFields = {
  title: '',
  relateText: '',
  proposal: '',
  teamId: null,
  sourceIdeaId: null,
};
