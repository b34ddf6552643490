import * as z from 'zod';
import { STEPS } from '../rules/cycle.ts';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  idSchema,
  optionalTextSchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { mediaSchema } from './media.ts';
import { personSchema } from './person.ts';

/** POST /ideas/{id}/questions */
export const newQuestionBodySchema = z.object({
  id: idSchema.optional(),
  text: textSchema('question', 1, TEXT_LIMITS.comment),
});
export type NewQuestionBody = z.infer<typeof newQuestionBodySchema>;

/** POST /questions/{id}/answer. Its sender may send it again, to correct it. */
export const answerBodySchema = z.object({
  text: textSchema('answer', 1, TEXT_LIMITS.comment),
});

const statementSchema = z.object({
  author: personSchema,
  text: z.string(),
  createdAt: timeSchema,
});

export const questionSchema = statementSchema.extend({
  id: idSchema,
  ideaId: idSchema,
  /** The attempt that it asks about. */
  round: z.int(),
  answer: statementSchema.nullable(),
  canAnswer: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

/** POST /ideas/{id}/passes. A pass that names an earlier round gets 409. */
export const passBodySchema = z.object({ round: z.int().min(1).optional() });

/** POST /ideas/{id}/concerns */
export const newConcernBodySchema = z.object({
  id: idSchema.optional(),
  text: textSchema('concern', 1, TEXT_LIMITS.comment),
});
export type NewConcernBody = z.infer<typeof newConcernBodySchema>;

/** POST /concerns/{id}/close. Its sender may send it again. */
export const closeConcernBodySchema = z.object({
  note: textSchema('note', 1, TEXT_LIMITS.comment),
});

export const concernSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  author: personSchema,
  /** Null where a reject as unsafe gave no comment. */
  text: z.string().nullable(),
  createdAt: timeSchema,
  closing: statementSchema.nullable(),
  canClose: z.boolean(),
});
export type Concern = z.infer<typeof concernSchema>;

export const checkOutcomeSchema = z.enum(['held', 'slipped']);
export type CheckOutcome = z.infer<typeof checkOutcomeSchema>;

/** POST /ideas/{id}/checks */
export const newCheckBodySchema = z.object({
  id: idSchema.optional(),
  outcome: checkOutcomeSchema,
  comment: optionalTextSchema('voteComment', TEXT_LIMITS.comment).optional(),
});
export type NewCheckBody = z.infer<typeof newCheckBodySchema>;

export const checkSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  author: personSchema,
  outcome: checkOutcomeSchema,
  comment: z.string().nullable(),
  media: z.array(mediaSchema),
  createdAt: timeSchema,
});
export type Check = z.infer<typeof checkSchema>;

const relatedIdeaSchema = z.object({
  id: idSchema,
  title: z.string(),
  step: z.enum(STEPS),
});
export type RelatedIdea = z.infer<typeof relatedIdeaSchema>;

/** What this adds to an idea. */
export const peerReviewShape = {
  /** Up to 20, oldest first. The caller's own and the unanswered are the last to be left out. */
  questions: z.array(questionSchema),
  /** The caller has passed on this round as not their area. They may still vote. */
  passedByMe: z.boolean(),
  /** Up to 20 that are open, the caller's own first. Closed ones are in the timeline. */
  concerns: z.array(concernSchema),
  /** The idea that this one copies has an open concern. */
  sourceHasConcern: z.boolean(),
  /** Of an idea that reached done: whether it still works. */
  hold: z
    .object({
      /** Peers can check it from this time on. */
      dueAt: timeSchema,
      /** The caller is one of those who are asked. Any other peer may check it too. */
      askedOfMe: z.boolean(),
      /** What the latest check found. */
      outcome: checkOutcomeSchema.nullable(),
      /** The ten latest, newest first. */
      checks: z.array(checkSchema),
      /** The ten latest submitted ideas that take up its slip. */
      followUps: z.array(relatedIdeaSchema),
    })
    .nullable(),
  /** The idea whose slip this one takes up. */
  follows: relatedIdeaSchema.nullable(),
  /** What the caller may do as a peer. */
  peerCan: z.object({
    ask: z.boolean(),
    pass: z.boolean(),
    raiseConcern: z.boolean(),
    check: z.boolean(),
    followUp: z.boolean(),
  }),
};
