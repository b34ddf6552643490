import {
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  pageSchema,
  reportBodySchema,
  reportedItemSchema,
} from '@frontline/core';
import { type Api, OK } from '../../platform/http/api.ts';
import { listReported } from './queries.ts';
import { dismissReports, report } from './writeReports.ts';

export function reportsRoutes(app: Api): void {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a comment or a file to the admins',
        body: reportBodySchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, body }) => report(scope, body).then(() => OK),
  );

  app.get(
    '/admin/reports',
    {
      schema: {
        summary: 'The comments and files that have open reports',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(reportedItemSchema) },
      },
    },
    ({ scope, query }) => listReported(scope, query.cursor),
  );

  app.post(
    '/admin/reports/:id/dismissal',
    {
      schema: {
        summary: 'Keep a reported comment or file, and close its reports',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => dismissReports(scope, params.id).then(() => OK),
  );
}
