import * as z from 'zod';

// These shapes are stored on devices. Later releases must go on reading them.

const draftFields = z.object({
  title: z.string(),
  relateText: z.string(),
  proposal: z.string(),
  teamId: z.string().nullable(),
  /** The idea that this one tries in another team. */
  sourceIdeaId: z.string().nullable(),
  /** The idea whose slip this one takes up. */
  followsIdeaId: z.string().optional(),
});
export type DraftFields = z.infer<typeof draftFields>;

export const EDITED_FIELDS = [
  'title',
  'relateText',
  'proposal',
  'teamId',
] as const;
export type DraftField = (typeof EDITED_FIELDS)[number];

const submitPause = z.enum([
  'edited',
  'changedElsewhere',
  'discardedElsewhere',
]);
export type SubmitPause = z.infer<typeof submitPause>;

export const storedDraft = z.object({
  id: z.string(),
  fields: draftFields,
  createdAt: z.string(),
  /** What the server last acknowledged, and its `updatedAt` then. */
  sent: z.object({ fields: draftFields, updatedAt: z.string() }).nullable(),
  /** Versions sent since then without a reply. Found on the server, they are not another device's. */
  unanswered: z.array(draftFields).optional(),
  /** The fields that both this device and another changed, each with the text that both began from. */
  clashes: z.partialRecord(z.enum(EDITED_FIELDS), z.string()).optional(),
  /** Why a Submit that was queued now waits for its author. */
  submitPause: submitPause.optional(),
  /** Of a change that was made already. It stays on the device until Submit takes it to Verify. */
  fix: z.object({ result: z.string() }).optional(),
});
export type StoredDraft = z.infer<typeof storedDraft>;

const queued = z.object({
  id: z.string(),
  ideaId: z.string(),
  /** The place in the queue: the time in milliseconds, but always after the item before. */
  position: z.number(),
  /** The server's reason, while the item is parked. */
  refusal: z.string().nullable(),
  refusalCode: z.string().optional(),
});

export const outboxItem = z.discriminatedUnion('kind', [
  queued.extend({ kind: z.enum(['save', 'submit']) }),
  queued.extend({ kind: z.literal('discard') }),
  queued.extend({
    kind: z.enum(['deleteComment', 'deleteMedia', 'deleteReading']),
    targetId: z.string(),
    /** An admin's, for removing what is not theirs to change. */
    reason: z.string().optional(),
  }),
  queued.extend({
    kind: z.literal('comment'),
    text: z.string(),
    mentionIds: z.array(z.string()),
    /** What it said before each edit. Any of these may have reached the server. */
    earlierTexts: z.array(z.string()).optional(),
  }),
  queued.extend({
    kind: z.literal('reading'),
    phase: z.enum(['before', 'after']),
    value: z.number(),
    unit: z.string(),
    method: z.enum(['counter', 'stopwatch', 'typed']).optional(),
    clip: z
      .object({ mediaId: z.string(), start: z.number(), end: z.number() })
      .optional(),
    /** The attempt that its taker saw, which may be over by the time that it arrives. */
    round: z.number(),
    takenAt: z.string(),
    utcOffset: z.number(),
  }),
  queued.extend({
    /** Of a photo as the Before or the After, made while the photo was still on this device. */
    kind: z.literal('choice'),
    side: z.enum(['beforeMediaId', 'afterMediaId']),
    mediaId: z.string(),
    expectedUpdatedAt: z.string(),
  }),
]);
export type OutboxItem = z.infer<typeof outboxItem>;
export type CommentItem = Extract<OutboxItem, { kind: 'comment' }>;
export type ReadingItem = Extract<OutboxItem, { kind: 'reading' }>;
export type ChoiceItem = Extract<OutboxItem, { kind: 'choice' }>;
export type Withdrawal = Exclude<
  OutboxItem,
  { kind: 'save' | 'submit' | 'comment' | 'reading' | 'choice' }
>;
export type Writing = Exclude<OutboxItem, Withdrawal>;

/** The refusal codes that the app gives itself. */
export const ALREADY_SUBMITTED = 'already_submitted';
export const KEEPS_FAILING = 'keeps_failing';

export type OutboxState = {
  drafts: Record<string, StoredDraft>;
  items: Record<string, OutboxItem>;
  /** Comments that have arrived and that no list shows yet. */
  sentComments: CommentItem[];
  /** Drafts that left the device since the app started, and how. */
  closedDrafts: Record<string, 'submitted' | 'discarded'>;
  /** What those drafts held, in case a form that is still open goes on with one. */
  closedFields: Record<string, DraftFields>;
  /** The new ids of drafts that were written on after they had been discarded. */
  movedDrafts: Record<string, string>;
  /** The comments, files and readings taken back since the app started, which a fetched list may still hold. */
  withdrawnIds: Record<string, true>;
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
