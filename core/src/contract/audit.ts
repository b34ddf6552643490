import * as z from 'zod';
import { idSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

/** GET /admin/actions pages through these, newest first. */
export const adminActionSchema = z.object({
  id: idSchema,
  /** With the name that they had then. */
  actor: personSchema,
  summary: z.string(),
  createdAt: timeSchema,
});
export type AdminAction = z.infer<typeof adminActionSchema>;
