import * as z from 'zod';
import { CYCLE_STEPS, STEPS } from '../rules/cycle.ts';
import {
  idSchema,
  pageQuerySchema,
  textSchema,
  timeSchema,
  unmetSchema,
} from './common.ts';
import { ideaFieldsSchema, savingsSumSchema } from './ideaFields.ts';
import { mediaSchema } from './media.ts';
import { personSchema } from './person.ts';
import { pointRulesSchema, shareSchema } from './points.ts';
import { attemptSchema, votingSchema } from './votes.ts';
import { peerReviewShape } from './peerReview.ts';
import { readingsShape } from './readings.ts';
import { supportShape } from './support.ts';

const stepSchema = z.enum(STEPS);

/** An item of GET /ideas, and the reply of GET /ideas/{id}/card. */
export const ideaCardSchema = z.object({
  id: idSchema,
  title: z.string(),
  step: stepSchema,
  teamId: idSchema,
  teamName: z.string(),
  authorId: idSchema,
  collaboratorIds: z.array(idSchema),
  /** The author, then the collaborators in the order that they joined. */
  people: z.array(personSchema),
  thumbnailUrl: z.string().nullable(),
  blurhash: z.string().nullable(),
  commentCount: z.int(),
  supportCount: z.int(),
  supportedByMe: z.boolean(),
  helpWanted: z.boolean(),
  /** It was rejected, and no result has been sent since. */
  sentBack: z.boolean(),
  hasConcern: z.boolean(),
  /** Who, outside its people, holds its next open task. */
  waitingOn: z
    .object({
      type: z.enum(['team', 'person']),
      id: idSchema,
      name: z.string(),
    })
    .nullable(),
  /** Of a done idea: the thumbnails of its Before and After, and what it measured. */
  win: z
    .object({
      beforeUrl: z.string().nullable(),
      afterUrl: z.string().nullable(),
      what: z.string().nullable(),
      percentChange: z.number().nullable(),
      isWorse: z.boolean(),
      /** The start of its written result, for a win with no figure. */
      result: z.string().nullable().optional(),
    })
    .nullable(),
  stalled: z.boolean(),
  /** Someone else has done something since the caller last opened it. */
  unread: z.boolean(),
  /** It is in the caller's verification queue. */
  needsMyVote: z.boolean(),
  updatedAt: timeSchema,
  lastActivityAt: timeSchema,
});
export type IdeaCard = z.infer<typeof ideaCardSchema>;

/** What the caller may do now. */
export const abilitiesSchema = z.object({
  edit: z.boolean(),
  submit: z.boolean(),
  /** The caller is someone who advances it. `unmet` says what is still missing. */
  advance: z.boolean(),
  confirm: z.boolean(),
  reject: z.boolean(),
  comment: z.boolean(),
  attachTo: z.array(z.enum(CYCLE_STEPS)),
  /** May choose Before and After. */
  choosePair: z.boolean(),
  /** Also accepts requests to join. */
  invite: z.boolean(),
  /** Sees the requests to join and may decline them, on a full idea too. */
  answerRequests: z.boolean(),
  removePeople: z.boolean(),
  leave: z.boolean(),
  askToJoin: z.boolean(),
  nudge: z.boolean(),
  /** "Try this in my team" */
  copy: z.boolean(),
  archive: z.boolean(),
  archiveNeedsReason: z.boolean(),
  restore: z.boolean(),
  correctSavings: z.boolean(),
  /** May remove others' comments and media, with a reason. */
  moderate: z.boolean(),
});
export type Abilities = z.infer<typeof abilitiesSchema>;

export const linkedIdeaSchema = ideaCardSchema.pick({
  id: true,
  title: true,
  step: true,
  teamId: true,
  teamName: true,
});
export type LinkedIdea = z.infer<typeof linkedIdeaSchema>;

/** What a copy shows of its original: the trial that peers confirmed, its pictures and its lessons. */
export const sourceIdeaSchema = linkedIdeaSchema.extend({
  ...ideaFieldsSchema.pick({
    experimentText: true,
    verifyResult: true,
    measurement: true,
    reviewText: true,
  }).shape,
  resultIsGenerated: z.boolean(),
  hasConcern: z.boolean(),
  before: mediaSchema.nullable(),
  after: mediaSchema.nullable(),
});
export type SourceIdea = z.infer<typeof sourceIdeaSchema>;

/** GET /ideas/{id}, and the reply of every write to an idea except a vote. */
export const ideaSchema = ideaCardSchema.extend({
  ...ideaFieldsSchema.shape,
  ...peerReviewShape,
  ...readingsShape,
  ...supportShape,
  /** `verifyResult` is the measurement's sentence, and follows it until someone writes their own. */
  resultIsGenerated: z.boolean(),
  /** Null where the measurement gives none, as for a result that is no better. */
  suggestedSavings: z.number().nullable(),
  savingsSum: savingsSumSchema.nullable(),
  /** An admin's latest correction of `savingsEstimate`. From then on only an admin changes it. */
  savingsCorrection: z
    .object({
      by: personSchema,
      reason: z.string(),
      from: z.number().nullable(),
      at: timeSchema,
    })
    .nullable(),
  orgId: idSchema,
  createdAt: timeSchema,
  stepChangedAt: timeSchema,
  completedAt: timeSchema.nullable(),
  /** When the caller last sent POST /ideas/{id}/seen. */
  lastSeenAt: timeSchema.nullable(),
  people: z.array(personSchema.extend({ active: z.boolean() })),
  /** Who has asked to join: everyone for those who may answer, otherwise only the caller. */
  joinRequests: z.array(personSchema),
  media: z.array(mediaSchema),
  can: abilitiesSchema,
  /** What keeps it from advancing. */
  unmet: z.array(unmetSchema),
  /** The round of voting, from 1. */
  round: z.int(),
  /** The latest round that ended in a reject, or 0. */
  rejectedRound: z.int(),
  /** Changes with anything that a verifier vouches for. A vote sends it back. */
  evidenceMark: z.string(),
  voting: votingSchema,
  /** The five latest earlier rounds and the latest reject, newest first. GET /ideas/{id}/attempts pages through them all. */
  attempts: z.array(attemptSchema),
  pointRules: pointRulesSchema,
  paidSteps: z.array(z.enum(CYCLE_STEPS)),
  /** What the next advance pays. Empty where this step has paid before. */
  nextPayout: z.array(shareSchema),
  /** For the idea's people: those of them whom the next advance will not pay, since they have reached the daily limit. */
  pastDailyLimit: z.array(idSchema),
  /** Who has earned what so far, verifiers included. */
  earnings: z.array(
    z.object({
      person: personSchema,
      amount: z.int(),
      asVerifier: z.boolean(),
    }),
  ),
  archived: z
    .object({
      by: personSchema,
      step: stepSchema,
      reason: z.string().nullable(),
    })
    .nullable(),
  /** The idea that this one copies, and the submitted copies of this one. */
  source: sourceIdeaSchema.nullable(),
  copies: z.array(linkedIdeaSchema),
});
export type Idea = z.infer<typeof ideaSchema>;

/** The reply of POST /ideas/{id}/advance. */
export const advancedIdeaSchema = ideaSchema.extend({
  awarded: z.array(shareSchema),
  /** The step had been left before, and pays only once. */
  paidBefore: z.boolean(),
  /** Who got no share, since they had reached the daily limit. */
  unpaidUserIds: z.array(idSchema),
});
export type AdvancedIdea = z.infer<typeof advancedIdeaSchema>;

export const feedFilterSchema = z.enum(['all', 'mine', 'verify']);
export type FeedFilter = z.infer<typeof feedFilterSchema>;

/**
 * GET /ideas. Without anything but `filter` and `cursor` it is the Feed. Any other parameter
 * makes it a search, in which `all` is every submitted idea of the organization.
 */
export const ideasQuerySchema = pageQuerySchema.extend({
  filter: feedFilterSchema.default('all'),
  q: textSchema('search', 0, 200).optional(),
  step: stepSchema.optional(),
  teamId: idSchema.optional(),
  /** Ideas done within this many days: those behind the dashboard's figures. */
  doneWithinDays: z.coerce.number<number>().int().min(1).max(365).optional(),
});
export type IdeasQuery = z.input<typeof ideasQuerySchema>;

/** GET /ideas/similar lists a few cards that share words with `q`. */
export const similarQuerySchema = z.object({
  q: textSchema('text', 0, 500),
});
