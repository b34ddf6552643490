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
  /** The caller's open tasks, and their teams' that nobody has taken: the soonest 200. */
  tasks: z.array(dueTaskSchema),
  hasMoreTasks: z.boolean(),
  readyIdeas: z.array(
    ideaCardSchema.pick({ id: true, title: true, step: true }),
  ),
});
export type YourTurn = z.infer<typeof yourTurnSchema>;
