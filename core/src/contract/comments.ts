import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import {
  expectedShape,
  idSchema,
  pageQuerySchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { mediaSchema } from './media.ts';
import { personSchema } from './person.ts';

export const REACTIONS = ['👍', '❤️', '🎉', '💡', '👀'] as const;
export type Reaction = (typeof REACTIONS)[number];

export const MAX_MENTIONS = 20;

export const commentSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  authorId: idSchema,
  author: personSchema,
  /** Empty once an admin has removed it. */
  text: z.string(),
  mentions: z.array(personSchema),
  /** Its author adds these with POST /comments/{id}/media. */
  media: z.array(mediaSchema),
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
  text: textSchema('comment', 1, TEXT_LIMITS.comment),
  /** Besides these, a name written in full after an @ mentions the one person who has it. */
  mentionIds: z
    .array(idSchema)
    .max(MAX_MENTIONS, says('input.tooManyMentions', { limit: MAX_MENTIONS }))
    .optional(),
});
export type NewCommentBody = z.infer<typeof newCommentBodySchema>;

/** PATCH /comments/{id}. Without `mentionIds`, the mentions stay. */
export const commentEditBodySchema = newCommentBodySchema
  .omit({ id: true })
  .extend(expectedShape);
export type CommentEditBody = z.infer<typeof commentEditBodySchema>;

/** POST /admin/comments/{id}/removal leaves the reason in the comment's place. DELETE /comments/{id} is its author's, and leaves nothing. */
export const commentRemovalBodySchema = z.object({
  reason: textSchema('reason', 1, TEXT_LIMITS.reason),
});

/** PUT /comments/{id}/reaction. It states the outcome, so that sending it twice is harmless. */
export const reactionBodySchema = z.object({
  emoji: z.enum(REACTIONS),
  mine: z.boolean(),
});
export type ReactionBody = z.infer<typeof reactionBodySchema>;
