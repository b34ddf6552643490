import {
  idParamsSchema,
  supportBodySchema,
  supportSchema,
} from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { setSupport } from './setSupport.ts';

export function supportRoutes(app: Api): void {
  app.put(
    '/ideas/:id/support',
    {
      schema: {
        summary: 'Say “Me too” and follow an idea, or take that back',
        params: idParamsSchema,
        body: supportBodySchema,
        response: { 200: supportSchema },
      },
    },
    ({ scope, params, body }) => setSupport(scope, params.id, body.mine),
  );
}
