import * as z from 'zod';
import { CYCLE_STEPS } from '../rules/cycle.ts';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  calendarDateSchema,
  idSchema,
  optionalTextSchema,
  pageQuerySchema,
  pageSchema,
  timeSchema,
} from './common.ts';
import { ideaCardSchema } from './ideas.ts';
import { personSchema } from './person.ts';
import { dueTaskSchema, taskSummarySchema } from './tasks.ts';

/** A card that reads the same to everyone. */
export const boardCardSchema = ideaCardSchema
  .omit({ unread: true, needsMyVote: true, supportedByMe: true })
  .extend({
    completedAt: timeSchema.nullable(),
    daysInStep: z.int(),
    /** Two days after it was submitted, only its author has done anything about it. */
    unanswered: z.boolean(),
    /** How many more confirms its result waits for. */
    confirmsMissing: z.int(),
    nextTask: taskSummarySchema.nullable(),
  });
export type BoardCard = z.infer<typeof boardCardSchema>;

const countedCardsSchema = pageSchema(boardCardSchema).extend({
  count: z.int(),
});

/** GET /teams/{id}/board holds the first page of each list. */
export const boardSchema = z.object({
  team: z.object({ id: idSchema, name: z.string() }),
  /** In each, open safety concerns come first, and then whatever has stood still the longest. */
  columns: z.array(countedCardsSchema.extend({ step: z.enum(CYCLE_STEPS) })),
  /** The done ideas, newest first. */
  wins: countedCardsSchema,
  /** The open tasks that are asked of the team, or by other teams of its people, soonest first. */
  requests: z.object({ items: z.array(dueTaskSchema), hasMore: z.boolean() }),
  /** The past week's latest ideas, which in a long column come last. */
  newest: z.array(boardCardSchema),
  can: z.object({ leadHuddle: z.boolean(), manageWalls: z.boolean() }),
});
export type Board = z.infer<typeof boardSchema>;

/** GET /teams/{id}/board/cards pages through one column, or the wins. */
export const boardCardsQuerySchema = pageQuerySchema.extend({
  step: z.enum([...CYCLE_STEPS, 'done']).default('relate'),
});
export type BoardStep = z.infer<typeof boardCardsQuerySchema>['step'];

/** An item of GET /teams/{id}/wall-links, which lists them all. DELETE /wall-links/{id} revokes one. */
export const wallLinkSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  name: z.string().nullable(),
  createdBy: personSchema,
  createdAt: timeSchema,
  /** False while its maker is deactivated. */
  works: z.boolean(),
});
export type WallLink = z.infer<typeof wallLinkSchema>;

/** POST /teams/{id}/wall-links */
export const newWallLinkBodySchema = z.object({
  id: idSchema.optional(),
  /** Where the screen hangs. */
  name: optionalTextSchema('name', TEXT_LIMITS.name).optional(),
});
export type NewWallLinkBody = z.infer<typeof newWallLinkBodySchema>;

/** The token is a bearer token for GET /teams/{id}/board and its /events, and is given only here. */
export const newWallLinkSchema = wallLinkSchema.extend({
  token: z.string(),
  url: z.string(),
});
export type NewWallLink = z.infer<typeof newWallLinkSchema>;

export const HUDDLE_TOPICS = ['new', 'stuck', 'due', 'votes', 'wins'] as const;
const huddleTopicSchema = z.enum(HUDDLE_TOPICS);
export type HuddleTopic = z.infer<typeof huddleTopicSchema>;

/** GET /teams/{id}/huddle */
export const agendaQuerySchema = z.object({
  /** The date where the team stands, by which tasks are due. Without it, the date in UTC. */
  today: calendarDateSchema.optional(),
});

export const agendaSchema = z.object({
  asOf: timeSchema,
  /** When the last huddle began. Without one, the past week counts as new. */
  lastTime: timeSchema.nullable(),
  /** Topic by topic. An idea comes up once, under the first topic that it fits. */
  items: z.array(z.object({ topic: huddleTopicSchema, card: boardCardSchema })),
  /** The topics that have more ideas than a huddle holds. */
  shortened: z.array(huddleTopicSchema),
});
export type Agenda = z.infer<typeof agendaSchema>;

/** POST /teams/{id}/huddles says that one was held. */
export const huddleBodySchema = z.object({
  id: idSchema.optional(),
  /** The agenda's, so that what arrived during the huddle is new the next time. Without it, now. */
  asOf: timeSchema
    .max(24)
    .refine((time) => time >= '1900')
    .optional(),
});
export type HuddleBody = z.infer<typeof huddleBodySchema>;
