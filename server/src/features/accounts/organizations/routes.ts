import {
  accessRequestBodySchema,
  accessRequestSchema,
  newOrganizationBodySchema,
  organizationChangeBodySchema,
  organizationSchema,
  pageQuerySchema,
  pageSchema,
} from '@frontline/core';
import type { Api } from '../../../platform/http/api.ts';
import { listAccessRequests, requestAccess } from './accessRequests.ts';
import { changeOrganization } from './changeOrganization.ts';
import { createOrganization } from './createOrganization.ts';
import { serveOperatorPage } from './operatorPage.ts';

export async function organizationsRoutes(app: Api): Promise<void> {
  const { services } = app;
  await serveOperatorPage(app);

  app.post(
    '/operator/organizations',
    {
      schema: {
        summary: 'Create an organization with its first admin',
        body: newOrganizationBodySchema,
        response: { 201: organizationSchema },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await createOrganization(services, body)),
  );

  app.get(
    '/operator/access-requests',
    {
      schema: {
        summary: 'Requests for access, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(accessRequestSchema) },
      },
    },
    ({ query }) => listAccessRequests(services, query.cursor),
  );

  app.post(
    '/access-requests',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Ask the operator to set up an organization',
        body: accessRequestBodySchema,
        response: { 201: accessRequestSchema },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await requestAccess(services, body)),
  );

  app.patch(
    '/admin/organization',
    {
      schema: {
        summary: "Change the organization's settings",
        body: organizationChangeBodySchema,
        response: { 200: organizationSchema },
      },
    },
    ({ scope, body }) => changeOrganization(scope, body),
  );
}
