import * as z from 'zod';
import { ideaCardSchema } from './ideas.ts';
import { dueTaskSchema } from './tasks.ts';

/** GET /your-turn */
export const yourTurnSchema = z.object({
  /** Counted up to 100. */
  votesOwed: z.int(),
  unreadCount: z.int(),
  /** Done ideas that the caller is asked to check again. */
  checksOwed: z.array(ideaCardSchema.pick({ id: true, title: true })),
  tasks: z.array(dueTaskSchema),
  readyIdeas: z.array(
    ideaCardSchema.pick({ id: true, title: true, step: true }),
  ),
});
export type YourTurn = z.infer<typeof yourTurnSchema>;
