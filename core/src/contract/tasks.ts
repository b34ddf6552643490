import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import {
  expectedShape,
  calendarDateSchema,
  idSchema,
  optionalTextSchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { personSchema } from './person.ts';

export const MAX_TASKS_ON_IDEA = 50;

/** What a card, a board or "Your turn" shows of a task. */
export const taskSummarySchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  text: z.string(),
  assignee: personSchema.nullable(),
  /** The team that was asked. Once a member has taken the task, they are its assignee as well. */
  team: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** Its assignee has said that they will do it. */
  taken: z.boolean(),
  /** When it is wanted. */
  dueDate: calendarDateSchema.nullable(),
  /** When its assignee has promised it, which then counts in place of `dueDate`. */
  promisedDate: calendarDateSchema.nullable(),
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;

/** An item of GET /ideas/{id}/tasks, which lists them all, oldest first. */
export const taskSchema = taskSummarySchema.extend({
  assigneeId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  askedBy: personSchema.nullable(),
  /** A declined task is nobody's until it is given again. */
  declined: z
    .object({ by: personSchema, reason: z.string().nullable() })
    .nullable(),
  done: z.boolean(),
  createdAt: timeSchema,
  can: z.object({
    /** Also deletes it. */
    edit: z.boolean(),
    /** Also reopens it. */
    finish: z.boolean(),
    /** Takes it, promises a date, or declines it. */
    answer: z.boolean(),
  }),
});
export type Task = z.infer<typeof taskSchema>;

export const taskFieldsSchema = z.object({
  text: textSchema('task', 1, 200),
  /** Any active colleague. They get no share of the points. */
  assigneeId: idSchema.nullable(),
  /** A whole team, in place of a person. */
  teamId: idSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

/** POST /ideas/{id}/tasks */
export const newTaskBodySchema = taskFieldsSchema
  .partial({ assigneeId: true, teamId: true, dueDate: true })
  .extend({ id: idSchema.optional() });
export type NewTaskBody = z.infer<typeof newTaskBodySchema>;

/**
 * PATCH /tasks/{id} changes only the fields that it sends, except that a new person replaces
 * the team, and a new team the person. DELETE /tasks/{id} removes one.
 */
export const taskChangeBodySchema = taskFieldsSchema
  .extend({ done: z.boolean() })
  .partial()
  .extend(expectedShape);
export type TaskChangeBody = z.infer<typeof taskChangeBodySchema>;

/** POST /tasks/{id}/take. Sent again with a date, it changes the promise. */
export const takeTaskBodySchema = z.object({
  promisedDate: calendarDateSchema.nullable().optional(),
});
export type TakeTaskBody = z.infer<typeof takeTaskBodySchema>;

/** POST /tasks/{id}/decline */
export const declineTaskBodySchema = z.object({
  reason: optionalTextSchema('reason', TEXT_LIMITS.reason).optional(),
});
export type DeclineTaskBody = z.infer<typeof declineTaskBodySchema>;

/** An open task, as "Your turn" and a team's board list it. */
export const dueTaskSchema = taskSummarySchema.extend({
  ideaTitle: z.string(),
});
export type DueTask = z.infer<typeof dueTaskSchema>;
