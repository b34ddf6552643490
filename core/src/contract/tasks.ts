import * as z from 'zod';
import { calendarDateSchema, idSchema } from './common.ts';

/** An open task of the caller's, as "Your turn" lists it. */
export const dueTaskSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  ideaTitle: z.string(),
  text: z.string(),
  dueDate: calendarDateSchema.nullable(),
});
export type DueTask = z.infer<typeof dueTaskSchema>;
