import {
  adminActionSchema,
  pageQuerySchema,
  pageSchema,
} from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { wordsFor } from '../../platform/http/language.ts';
import { listAdminActions } from './queries.ts';

export function auditRoutes(app: Api): void {
  app.get(
    '/admin/actions',
    {
      schema: {
        summary: 'What admins have done, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(adminActionSchema) },
      },
    },
    (request) =>
      listAdminActions(request.scope, request.query.cursor, wordsFor(request)),
  );
}
