import * as z from 'zod';
import {
  expectedShape,
  calendarDateSchema,
  idSchema,
  textSchema,
  timeSchema,
} from './common.ts';
import { personSchema } from './person.ts';

export const MAX_TASKS_ON_IDEA = 50;

/** An item of GET /ideas/{id}/tasks, which lists them all, oldest first. */
export const taskSchema = z.object({
  id: idSchema,
  ideaId: idSchema,
  text: z.string(),
  assigneeId: idSchema.nullable(),
  assignee: personSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  done: z.boolean(),
  createdAt: timeSchema,
});
export type Task = z.infer<typeof taskSchema>;

export const taskFieldsSchema = z.object({
  text: textSchema('task', 1, 200),
  assigneeId: idSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

/** POST /ideas/{id}/tasks */
export const newTaskBodySchema = taskFieldsSchema
  .partial({ assigneeId: true, dueDate: true })
  .extend({ id: idSchema.optional() });
export type NewTaskBody = z.infer<typeof newTaskBodySchema>;

/** PATCH /tasks/{id} changes only the fields that it sends. DELETE /tasks/{id} removes one. */
export const taskChangeBodySchema = taskFieldsSchema
  .extend({ done: z.boolean() })
  .partial()
  .extend(expectedShape);
export type TaskChangeBody = z.infer<typeof taskChangeBodySchema>;

/** An open task of the caller's, as "Your turn" lists it. */
export const dueTaskSchema = taskSchema
  .pick({ id: true, ideaId: true, text: true, dueDate: true })
  .extend({ ideaTitle: z.string() });
export type DueTask = z.infer<typeof dueTaskSchema>;
