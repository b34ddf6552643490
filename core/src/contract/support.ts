import * as z from 'zod';
import type { Step } from '../rules/cycle.ts';
import { isOnIdea } from '../rules/permissions.ts';
import { personSchema } from './person.ts';

/** What an idea's reply says about "Me too". */
export const supportShape = {
  /** Up to twenty of those who said so: the caller, then the earliest. */
  supporters: z.array(personSchema),
};

/** PUT /ideas/{id}/support. It states the outcome, so that sending it twice is harmless. */
export const supportBodySchema = z.object({ mine: z.boolean() });

export const supportSchema = z.object({
  supportCount: z.int(),
  supportedByMe: z.boolean(),
});
export type Support = z.infer<typeof supportSchema>;

/** Whether this person may say "Me too". A card holds all that this needs. */
export function maySupport(
  userId: string,
  idea: { step: Step; authorId: string; collaboratorIds: string[] },
): boolean {
  return idea.step !== 'archived' && !isOnIdea(userId, idea);
}
