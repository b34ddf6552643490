import * as z from 'zod';
import { CYCLE_STEPS } from '../rules/cycle.ts';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  expectedShape,
  idSchema,
  optionalTextSchema,
  timeSchema,
} from './common.ts';
import { personSchema } from './person.ts';

/** What holds a file that is not a step's own. */
export const mediaParentSchema = z.object({
  type: z.enum(['comment', 'vote', 'check']),
  id: idSchema,
});
export type MediaParent = z.infer<typeof mediaParentSchema>;

/** Its URLs are signed, expire, and are relative to the server. */
export const mediaSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  step: z.enum(CYCLE_STEPS),
  /** The attempt that it was attached in, from 1. */
  round: z.int(),
  parent: mediaParentSchema.nullable(),
  kind: z.enum(['photo', 'video']),
  url: z.string(),
  /** Null for a video until its poster is made. */
  thumbnailUrl: z.string().nullable(),
  blurhash: z.string().nullable(),
  width: z.int(),
  height: z.int(),
  durationSeconds: z.number().nullable(),
  sizeBytes: z.int(),
  caption: z.string().nullable(),
  /** A copy that plays everywhere is still being made. */
  processing: z.boolean(),
  uploadedBy: idSchema,
  uploader: personSchema,
  createdAt: timeSchema,
  /** `with_reason` is an admin's power over what others may not remove. */
  removable: z.enum(['yes', 'with_reason', 'no']),
});
export type Media = z.infer<typeof mediaSchema>;

/** PATCH /ideas/{id}/media/{mediaId} */
export const captionBodySchema = z.object({
  caption: optionalTextSchema('caption', 200),
  ...expectedShape,
});
export type CaptionBody = z.infer<typeof captionBodySchema>;

/** POST /ideas/{id}/media takes these multipart fields and a `file`, in any order. */
export const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  /** A draft's pictures belong to Relate, so `draft` means `relate`. */
  step: z.enum([...CYCLE_STEPS, 'draft']),
  caption: captionBodySchema.shape.caption.optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

/** The reply of PUT /me/avatar, which takes a multipart `file`, and of DELETE /me/avatar. */
export const avatarSchema = z.object({ avatarUrl: z.string().nullable() });
export type Avatar = z.infer<typeof avatarSchema>;

/** DELETE /ideas/{id}/media/{mediaId} */
export const removeMediaBodySchema = z.object({
  reason: optionalTextSchema('reason', TEXT_LIMITS.reason).optional(),
});
