import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { idSchema, optionalTextSchema, timeSchema } from './common.ts';
import { ideaFieldsSchema } from './ideaFields.ts';
import { mediaSchema } from './media.ts';
import { personSchema } from './person.ts';

const voteSchema = z.enum(['confirm', 'reject']);

/** How a verifier knows that it works. */
export const voteBasisSchema = z.enum(['saw', 'tried', 'read']);
export type VoteBasis = z.infer<typeof voteBasisSchema>;

/** POST /ideas/{id}/votes. Naming the round, the version or the `evidenceMark` that was read keeps a vote from landing on evidence that the voter has not seen. */
export const voteBodySchema = z.object({
  id: idSchema.optional(),
  vote: voteSchema,
  comment: optionalTextSchema('voteComment', TEXT_LIMITS.comment).optional(),
  basis: voteBasisSchema.optional(),
  /** With a reject, this also raises a safety concern. */
  unsafe: z.boolean().optional(),
  round: z.int().min(1).optional(),
  evidenceMark: z.string().max(100).optional(),
  expectedUpdatedAt: timeSchema.optional(),
});
export type VoteBody = z.infer<typeof voteBodySchema>;

export const verificationSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  verifierId: idSchema,
  verifier: personSchema,
  vote: voteSchema,
  basis: voteBasisSchema.nullable(),
  comment: z.string().nullable(),
  /** The verifier's own photos. */
  media: z.array(mediaSchema),
  round: z.int(),
  pointsEarned: z.int(),
  createdAt: timeSchema,
});
export type Verification = z.infer<typeof verificationSchema>;

export const votingSchema = z.object({
  /** The current round's confirms. Those of people who have since joined the idea do not count. */
  votes: z.array(verificationSchema.extend({ counts: z.boolean() })),
  confirmCount: z.int(),
  /** At Verify: the team has too few peers, so anyone may vote. */
  openToOrganization: z.boolean(),
  /** At Verify: even the whole organization has too few people who may vote, so the idea waits. */
  tooFewVerifiers: z.boolean(),
  /** At Verify: up to 20 people who could still confirm, teammates first. */
  candidates: z.array(personSchema.extend({ nudgedToday: z.boolean() })),
  /** What a vote would pay the caller. */
  pointsForVote: z.int(),
  /** At Verify: the caller has been paid for as many votes as a day allows. */
  pastDailyLimit: z.boolean(),
});
export type Voting = z.infer<typeof votingSchema>;

/** A round that ended in a reject, or because the evidence changed after a confirm. */
export const attemptSchema = ideaFieldsSchema
  .pick({
    experimentText: true,
    experimentDate: true,
    verifyResult: true,
    measurement: true,
    beforeMediaId: true,
    afterMediaId: true,
  })
  .extend({
    resultIsGenerated: z.boolean(),
    round: z.int(),
    outcome: z.enum(['rejected', 'changed']),
    endedAt: timeSchema,
    votes: z.array(verificationSchema),
  });
export type Attempt = z.infer<typeof attemptSchema>;
