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
  /** Lists of files are sorted by it. */
  position: z.number(),
  /** `audio` is a voice note. It has no picture, so its width and height are 0. */
  kind: z.enum(['photo', 'video', 'audio']),
  url: z.string(),
  /** For a slow link: a photo at a screen's size, or a video at a low rate. Null where there is only `url`. */
  smallUrl: z.string().nullable(),
  /** Null for a voice note, and for a video until its poster is made. */
  thumbnailUrl: z.string().nullable(),
  blurhash: z.string().nullable(),
  width: z.int(),
  height: z.int(),
  durationSeconds: z.number().nullable(),
  /** A video's mean frames a second, where known. */
  frameRate: z.number().nullable(),
  sizeBytes: z.int(),
  caption: z.string().nullable(),
  /** If false, `url` plays only on a client that has its codecs. */
  playsEverywhere: z.boolean(),
  /** Of a `url` that does not play everywhere, with its codecs, as `canPlayType` takes it. Null if unknown. */
  mimeType: z.string().nullable(),
  /** A copy that plays everywhere is still being made. */
  processing: z.boolean(),
  uploadedBy: idSchema,
  uploader: personSchema,
  createdAt: timeSchema,
  /** `with_reason` is an admin's power over what others may not remove. */
  removable: z.enum(['yes', 'with_reason', 'no']),
});
export type Media = z.infer<typeof mediaSchema>;

const captionSchema = optionalTextSchema('caption', 200);
const positionSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

/** PATCH /ideas/{id}/media/{mediaId} */
export const captionBodySchema = z.object({
  caption: captionSchema.optional(),
  /** To move a file, give a number between those of its new neighbours. */
  position: positionSchema.optional(),
  ...expectedShape,
});
export type CaptionBody = z.infer<typeof captionBodySchema>;

/** Forms and tus metadata carry every value as text. */
function sentAsText(schema: z.ZodNumber) {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() ? +value : value),
      schema,
    )
    .optional();
}

const secondSchema = z.number().min(0).max(86_400);

/** POST /comments/{id}/media, /votes/{id}/media and /checks/{id}/media take these multipart fields and a `file`. */
export const fileFieldsSchema = z.object({
  id: idSchema.optional(),
  caption: captionSchema.optional(),
  /** When it was picked, in milliseconds since 1970. Left out, it is the time of arrival. */
  position: sentAsText(positionSchema),
  /** The part of a video or a voice note to keep, in seconds. The limit on length applies to that part. */
  trimStart: sentAsText(secondSchema),
  trimEnd: sentAsText(secondSchema),
});
export type FileFields = z.infer<typeof fileFieldsSchema>;

/** POST /ideas/{id}/media takes these multipart fields and a `file`, in any order. */
export const uploadFieldsSchema = fileFieldsSchema.extend({
  /** A draft's pictures belong to Relate, so `draft` means `relate`. */
  step: z.enum([...CYCLE_STEPS, 'draft']),
  /** The idea's round when the file was taken, so that one which arrives after a reject stays with its attempt. */
  round: sentAsText(z.int().min(1).max(1_000_000)),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

/** The Upload-Metadata of POST /uploads (tus 1.0). It names an idea and a step, or else one parent. */
export const uploadMetadataSchema = uploadFieldsSchema
  .extend({
    ideaId: idSchema,
    commentId: idSchema,
    voteId: idSchema,
    checkId: idSchema,
    /** Lets a photo that is too large be refused before it is sent. The content still decides. */
    kind: mediaSchema.shape.kind,
  })
  .partial();
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

/** The reply of PUT /me/avatar, which takes a multipart `file`, and of DELETE /me/avatar. */
export const avatarSchema = z.object({ avatarUrl: z.string().nullable() });
export type Avatar = z.infer<typeof avatarSchema>;

/** DELETE /ideas/{id}/media/{mediaId} */
export const removeMediaBodySchema = z.object({
  reason: optionalTextSchema('reason', TEXT_LIMITS.reason).optional(),
});
