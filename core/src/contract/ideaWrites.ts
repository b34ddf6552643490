import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  expectedShape,
  idSchema,
  optionalTextSchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { ideaFieldsSchema } from './ideaFields.ts';

/** POST /ideas makes a draft. DELETE /ideas/{id} discards one, and POST /ideas/{id}/submit may be repeated. */
export const newIdeaBodySchema = z.object({
  id: idSchema.optional(),
  title: ideaFieldsSchema.shape.title,
  relateText: textSchema('problem', 1, TEXT_LIMITS.step),
  proposal: ideaFieldsSchema.shape.proposal.optional(),
  teamId: idSchema.optional(),
  /** The verified idea that this one tries in another team. A `proposal` that is left out is then its confirmed trial. */
  sourceIdeaId: idSchema.optional(),
  /** The idea whose slip this one takes up. */
  followsIdeaId: idSchema.optional(),
});
export type NewIdeaBody = z.infer<typeof newIdeaBodySchema>;

/**
 * POST /ideas/{id}/advance gives 409 `idea_updated` after any change since `expectedUpdatedAt`.
 * PATCH /ideas/{id} gives 409 `edit_conflict` only for a field that it sends and that has
 * changed since, and names each such field in `unmet`. After a reject, either sends a result to
 * peers again by carrying `verifyResult` or `measurement`, changed or not.
 */
export const ideaChangeBodySchema = ideaFieldsSchema
  .partial()
  .extend({ expectedUpdatedAt: timeSchema });
export type IdeaChangeBody = z.infer<typeof ideaChangeBodySchema>;

/** A change that is already made. The date defaults to today, and the result to the trial's text. */
export const fixedSchema = ideaFieldsSchema
  .pick({ experimentDate: true, verifyResult: true, measurement: true })
  .partial()
  .extend({ experimentText: textSchema('trial', 1, TEXT_LIMITS.step) });
export type Fixed = z.infer<typeof fixedSchema>;

/** POST /ideas/{id}/submit gives 409 `idea_updated` if the draft has changed since this version. */
export const submitBodySchema = z.object({
  expectedUpdatedAt: timeSchema.optional(),
  /** Takes the idea on through its steps to Verify, paying for each, or does nothing at all. */
  fixed: fixedSchema.optional(),
});
export type SubmitBody = z.infer<typeof submitBodySchema>;

/** POST /ideas/{id}/archive; POST /ideas/{id}/restore undoes it. */
export const archiveBodySchema = z.object({
  reason: optionalTextSchema('reason', TEXT_LIMITS.reason).optional(),
});

/** POST /admin/ideas/{id}/savings */
export const savingsCorrectionBodySchema = z.object({
  savingsEstimate: ideaFieldsSchema.shape.savingsEstimate.unwrap(),
  reason: textSchema('reason', 1, TEXT_LIMITS.reason),
  ...expectedShape,
});
export type SavingsCorrectionBody = z.infer<typeof savingsCorrectionBodySchema>;

/**
 * POST /ideas/{id}/collaborators, which also accepts a request to join, and POST /ideas/{id}/nudges.
 * DELETE /ideas/{id}/collaborators/{userId} removes or leaves. POST /ideas/{id}/join-requests asks
 * to join, and DELETE /ideas/{id}/join-requests/{userId} declines or withdraws.
 */
export const userIdBodySchema = z.object({ userId: idSchema });
