import { dashboardQuerySchema, dashboardSchema } from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { getDashboard } from './queries.ts';

export function dashboardRoutes(app: Api): void {
  app.get(
    '/dashboard',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'The impact of the ideas done in a period',
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    ({ scope, query }) => getDashboard(scope, query),
  );
}
