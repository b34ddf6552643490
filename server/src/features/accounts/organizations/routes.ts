import {
  accessRequestBodySchema,
  accessRequestSchema,
  hostedOrganizationSchema,
  idParamsSchema,
  newOrganizationBodySchema,
  okSchema,
  organizationChangeBodySchema,
  organizationCorrectionSchema,
  organizationSchema,
  pageQuerySchema,
  pageSchema,
} from '@frontline/core';
import { OK, type Api } from '../../../platform/http/api.ts';
import {
  dismissAccessRequest,
  listAccessRequests,
  requestAccess,
} from './accessRequests.ts';
import { changeOrganization } from './changeOrganization.ts';
import { createOrganization } from './createOrganization.ts';
import {
  correctOrganization,
  listOrganizations,
} from './hostedOrganizations.ts';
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
    '/operator/organizations',
    {
      schema: {
        summary: 'Organizations with their admins, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(hostedOrganizationSchema) },
      },
    },
    ({ query }) => listOrganizations(services, query.cursor),
  );

  app.patch(
    '/operator/organizations/:id',
    {
      schema: {
        summary: 'Correct an organization, or name an admin',
        params: idParamsSchema,
        body: organizationCorrectionSchema,
        response: { 200: hostedOrganizationSchema },
      },
    },
    ({ params, body }) => correctOrganization(services, params.id, body),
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

  app.delete(
    '/operator/access-requests/:id',
    {
      schema: {
        summary: 'Dismiss a request for access',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ params }) => {
      await dismissAccessRequest(services, params.id);
      return OK;
    },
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
