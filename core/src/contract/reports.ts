import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { commentSchema } from './comments.ts';
import { idSchema, optionalTextSchema, timeSchema } from './common.ts';
import { mediaSchema } from './media.ts';
import { personSchema } from './person.ts';

export const MAX_REPORTS_A_DAY = 10;

/** POST /reports. A person's second report of the same thing changes nothing. */
export const reportBodySchema = z.object({
  targetType: z.enum(['comment', 'media']),
  targetId: idSchema,
  reason: optionalTextSchema('reason', TEXT_LIMITS.reason).optional(),
});
export type ReportBody = z.infer<typeof reportBodySchema>;

/**
 * An item of GET /admin/reports: a comment or a file, with its open reports. It leaves the list
 * when it is removed, or with POST /admin/reports/{id}/dismissal.
 */
export const reportedItemSchema = z.object({
  /** The comment's or the file's. */
  id: idSchema,
  ideaId: idSchema,
  ideaTitle: z.string(),
  comment: commentSchema.nullable(),
  media: mediaSchema.nullable(),
  reportCount: z.int(),
  /** The first ten. */
  reports: z.array(
    z.object({ reporter: personSchema, reason: z.string().nullable() }),
  ),
  firstReportedAt: timeSchema,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;
