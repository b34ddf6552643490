import {
  idParamsSchema,
  inboxPageSchema,
  okSchema,
  pageQuerySchema,
} from '@frontline/core';
import { type Api, OK } from '../../platform/http/api.ts';
import { transact } from '../../platform/scope.ts';
import { markAllRead, markEntryRead } from './markRead.ts';
import { listInbox } from './queries.ts';

export function inboxRoutes(app: Api): void {
  app.get(
    '/inbox',
    {
      schema: {
        summary: 'What happened that concerns the caller, newest first',
        querystring: pageQuerySchema,
        response: { 200: inboxPageSchema },
      },
    },
    ({ scope, query }) => listInbox(scope, query.cursor),
  );

  app.post(
    '/inbox/read',
    {
      schema: {
        summary: 'Mark every entry as read',
        response: { 200: okSchema },
      },
    },
    async ({ scope }) => {
      await transact(scope, markAllRead);
      return OK;
    },
  );

  app.post(
    '/inbox/:id/read',
    {
      schema: {
        summary: 'Mark one entry as read',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params }) => {
      await transact(scope, (tx) => markEntryRead(tx, params.id));
      return OK;
    },
  );
}
