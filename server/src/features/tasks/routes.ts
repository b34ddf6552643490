import {
  declineTaskBodySchema,
  idParamsSchema,
  newTaskBodySchema,
  okSchema,
  pageSchema,
  takeTaskBodySchema,
  taskChangeBodySchema,
  taskSchema,
} from '@frontline/core';
import { OK, type Api } from '../../platform/http/api.ts';
import { declineTask, takeTask } from './answerTask.ts';
import { listTasks } from './queries.ts';
import { addTask, changeTask, deleteTask } from './writeTasks.ts';

export function tasksRoutes(app: Api): void {
  app.get(
    '/ideas/:id/tasks',
    {
      schema: {
        summary: 'An idea’s tasks',
        params: idParamsSchema,
        response: { 200: pageSchema(taskSchema) },
      },
    },
    ({ scope, params }) => listTasks(scope, params.id),
  );

  app.post(
    '/ideas/:id/tasks',
    {
      schema: {
        summary: 'Add a task to an idea',
        params: idParamsSchema,
        body: newTaskBodySchema,
        response: { 201: taskSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return addTask(scope, params.id, body);
    },
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Change, finish or reopen a task',
        params: idParamsSchema,
        body: taskChangeBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ scope, params, body }) => changeTask(scope, params.id, body),
  );

  app.post(
    '/tasks/:id/take',
    {
      schema: {
        summary: 'Take a task that is asked of one, or promise it for a date',
        params: idParamsSchema,
        body: takeTaskBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ scope, params, body }) => takeTask(scope, params.id, body),
  );

  app.post(
    '/tasks/:id/decline',
    {
      schema: {
        summary: 'Decline a task that is asked of one',
        params: idParamsSchema,
        body: declineTaskBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ scope, params, body }) => declineTask(scope, params.id, body),
  );

  app.delete(
    '/tasks/:id',
    {
      schema: {
        summary: 'Delete a task',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => deleteTask(scope, params.id).then(() => OK),
  );
}
