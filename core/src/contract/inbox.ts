import * as z from 'zod';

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
  'order_fulfilled',
  'order_refused',
] as const;

export const inboxKindSchema = z.enum([
  ...MAILED_KINDS,
  'commented',
  'confirmed',
  'step_advanced',
  'points_earned',
  'suggested_for_team',
  'copied',
]);
export type InboxKind = z.infer<typeof inboxKindSchema>;

/** Whether each kind is mailed. A kind that is left out is. */
export const notificationSettingsSchema = z.partialRecord(
  z.enum(MAILED_KINDS),
  z.boolean(),
);
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
