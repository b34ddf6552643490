import {
  idParamsSchema,
  pageQuerySchema,
  pointRulesChangeBodySchema,
  pointRulesSchema,
  pointsPageSchema,
} from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { getPointRules, setPointRules } from './pointRules.ts';
import { listPoints } from './queries.ts';

export function pointsRoutes(app: Api): void {
  app.get(
    '/points',
    {
      schema: {
        summary: 'My balance and its history',
        querystring: pageQuerySchema,
        response: { 200: pointsPageSchema },
      },
    },
    ({ scope, query }) => listPoints(scope, scope.caller.id, query.cursor),
  );

  app.get(
    '/admin/people/:id/points',
    {
      schema: {
        summary: 'Someone’s balance and its history',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pointsPageSchema },
      },
    },
    ({ scope, params, query }) => listPoints(scope, params.id, query.cursor),
  );

  app.get(
    '/admin/point-rules',
    {
      schema: {
        summary: 'What each action pays',
        response: { 200: pointRulesSchema },
      },
    },
    ({ scope }) => getPointRules(scope),
  );

  app.put(
    '/admin/point-rules',
    {
      schema: {
        summary: 'Set what each action pays from now on',
        body: pointRulesSchema,
        response: { 200: pointRulesSchema },
      },
    },
    ({ scope, body }) => setPointRules(scope, body),
  );

  app.patch(
    '/admin/point-rules',
    {
      schema: {
        summary: 'Change what some actions pay from now on',
        body: pointRulesChangeBodySchema,
        response: { 200: pointRulesSchema },
      },
    },
    ({ scope, body }) => setPointRules(scope, body),
  );
}
