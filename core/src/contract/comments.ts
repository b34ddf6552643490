import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { idSchema, pageQuerySchema, textSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

export const REACTIONS = ['👍', '❤️', '🎉', '💡', '👀'] as const;

export const commentSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  authorId: idSchema,
  author: personSchema,
  /** Empty once an admin has removed it. */
  text: z.string(),
  mentions: z.array(personSchema),
  reactions: z.array(
    z.object({ emoji: z.enum(REACTIONS), count: z.int(), mine: z.boolean() }),
  ),
  removedReason: z.string().nullable(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** GET /ideas/{id}/comments. The app asks for `newest`, so that a long thread opens at its end. */
export const commentsQuerySchema = pageQuerySchema.extend({
  order: z.enum(['oldest', 'newest']).default('oldest'),
});

/** POST /ideas/{id}/comments */
export const newCommentBodySchema = z.object({
  id: idSchema.optional(),
  text: textSchema('A comment', 1, TEXT_LIMITS.comment),
  mentionIds: z.array(idSchema).max(20, 'Mention at most 20 people').optional(),
});
export type NewCommentBody = z.infer<typeof newCommentBodySchema>;
