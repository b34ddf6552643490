import * as z from 'zod';
import { idSchema, pageSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

/** The kinds that need a person, and so are mailed too unless turned off. */
export const MAILED_KINDS = [
  'added',
  'join_requested',
  'mentioned',
  'task_assigned',
  'vote_wanted',
  'nudged',
  'rejected',
  'stalled',
  'asked',
  'concern_raised',
  'check_wanted',
  'slipped',
  'reported',
  'order_placed',
  'order_fulfilled',
  'order_refused',
  'card_made',
] as const;
export type MailedKind = (typeof MAILED_KINDS)[number];

/** The kinds that are hidden from someone who is no longer an admin. */
export const ADMINS_KINDS: readonly MailedKind[] = ['order_placed', 'reported'];

export const inboxKindSchema = z.enum([
  ...MAILED_KINDS,
  'commented',
  'confirmed',
  'step_advanced',
  'points_earned',
  'suggested_for_team',
  'copied',
  'answered',
  'concern_closed',
  'held',
  'finished',
  'submitted',
  'supported',
  'enough_confirms',
  'join_declined',
  'removed',
  'archived',
  'task_taken',
  'task_done',
  'task_declined',
  'task_withdrawn',
  'points_adjusted',
  'savings_corrected',
  'signed_out',
  'address_changed',
]);
export type InboxKind = z.infer<typeof inboxKindSchema>;

/** Whether each kind is mailed. A kind that is left out is. */
export const notificationSettingsSchema = z.partialRecord(
  z.enum(MAILED_KINDS),
  z.boolean(),
);
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** Whoever has taken over an account must not be able to hide the next card from its owner. */
export function canTurnOffMail(
  kind: MailedKind,
): kind is Exclude<MailedKind, 'card_made'> {
  return kind !== 'card_made';
}

export function needsAction(kind: InboxKind): kind is MailedKind {
  return MAILED_KINDS.some((mailed) => mailed === kind);
}

/** All that has happened on one idea since its reader last looked, led by what needs them most. */
export const inboxEntrySchema = z.object({
  id: idSchema,
  kind: inboxKindSchema,
  /** Null for an order. */
  ideaId: idSchema.nullable(),
  /** Null for an idea. */
  orderId: idSchema.nullable(),
  /** The idea's title, or the reward's name. Empty for news of the reader's own sign-in. */
  title: z.string(),
  actor: personSchema.nullable(),
  /** A comment, task, reason or note; for `step_advanced`, the step reached. */
  detail: z.string().nullable(),
  /** The other kinds folded into it. */
  otherKinds: z.array(inboxKindSchema),
  /** How many notices it stands for, and the points that they brought. */
  count: z.int(),
  points: z.int(),
  read: z.boolean(),
  updatedAt: timeSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** GET /inbox. POST /inbox/{id}/read marks one entry, and POST /inbox/read all. */
export const inboxPageSchema = pageSchema(inboxEntrySchema).extend({
  /** Counted up to 100. */
  unreadCount: z.int(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;
