import {
  idParamsSchema,
  newReadingBodySchema,
  okSchema,
  pageQuerySchema,
  readingSchema,
  readingsPageSchema,
} from '@frontline/core';
import { OK, type Api } from '../../platform/http/api.ts';
import { logReading } from './logReading.ts';
import { listReadings } from './queries.ts';
import { withdrawReading } from './withdrawReading.ts';

export function readingsRoutes(app: Api): void {
  app.get(
    '/ideas/:id/readings',
    {
      schema: {
        summary: 'An idea’s readings, and their means',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: readingsPageSchema },
      },
    },
    ({ scope, params, query }) => listReadings(scope, params.id, query.cursor),
  );

  app.post(
    '/ideas/:id/readings',
    {
      schema: {
        summary: 'Log a reading from before or after the change',
        params: idParamsSchema,
        body: newReadingBodySchema,
        response: { 201: readingSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return logReading(scope, params.id, body);
    },
  );

  app.delete(
    '/readings/:id',
    {
      schema: {
        summary: 'Withdraw a reading',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => withdrawReading(scope, params.id).then(() => OK),
  );
}
