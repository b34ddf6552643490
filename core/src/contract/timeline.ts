import * as z from 'zod';
import { STEPS } from '../rules/cycle.ts';
import { idSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

/** GET /ideas/{id}/timeline pages through these, oldest first. */
export const timelineEntrySchema = z.object({
  id: idSchema,
  kind: z.enum([
    'submitted',
    'edited',
    'advanced',
    'confirmed',
    'rejected',
    'votes_cleared',
    'joined',
    'left',
    'removed',
    'nudged',
    'media_added',
    'media_removed',
    'copied',
    'archived',
    'restored',
    'result_sent',
    'asked',
    'answered',
    'concern_raised',
    'concern_closed',
    'held',
    'slipped',
    'savings_corrected',
  ]),
  actor: personSchema,
  /** Who was added, removed or nudged. */
  subject: personSchema.nullable(),
  /** The step reached by an advance or a restore, or the one that media belongs to. */
  step: z.enum(STEPS).nullable(),
  /** A vote's comment, a reason, or the name of the team that made a copy. */
  note: z.string().nullable(),
  /** The names of the fields that an edit changed. */
  fields: z.array(z.string()),
  points: z.array(z.object({ person: personSchema, amount: z.int() })),
  createdAt: timeSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
