import {
  domainCheckSchema,
  emailBodySchema,
  idParamsSchema,
  okSchema,
  sessionSchema,
  verifyCodeBodySchema,
} from '@frontline/core';
import { type Api, OK } from '../../platform/http/api.ts';
import { wordsFor } from '../../platform/http/language.ts';
import { loadSecret } from '../../platform/secrets.ts';
import { signOut } from '../sessions/sessions.ts';
import { cardRoutes } from './cards/routes.ts';
import { SignInCodes } from './codes.ts';
import { deviceRoutes } from './devices/routes.ts';
import {
  findOrganizationByEmail,
  requireOrganizationByEmail,
} from './organizationByEmail.ts';
import { passkeyRoutes } from './passkeys/routes.ts';
import { pinRoutes } from './pins/routes.ts';
import { signInByAddress } from './signIn.ts';
import { signOutEverywhere } from './signOutEverywhere.ts';

export async function authRoutes(app: Api): Promise<void> {
  const { services } = app;
  const codes = new SignInCodes(
    services,
    await loadSecret(services.database.system, 'sign-in codes'),
  );

  passkeyRoutes(app);
  cardRoutes(app);
  pinRoutes(app);
  deviceRoutes(app);

  app.post(
    '/auth/domain-check',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether an address belongs to an organization',
        body: emailBodySchema,
        response: { 200: domainCheckSchema },
      },
    },
    async ({ body }) => ({
      organizationFound:
        (await findOrganizationByEmail(services, body.email)) !== undefined,
    }),
  );

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a one-time code',
        body: emailBodySchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const { body } = request;
      const { orgId, userId } = await requireOrganizationByEmail(
        services,
        body.email,
      );
      await codes.send(body.email, userId ? null : orgId, wordsFor(request));
      return OK;
    },
  );

  app.post(
    '/auth/code/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with a code',
        body: verifyCodeBodySchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      await codes.redeem(body.email, body.code);
      return signInByAddress(services, body.email);
    },
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: { 200: okSchema } } },
    async ({ scope }) => {
      await signOut(scope);
      return OK;
    },
  );

  app.post(
    '/auth/signout-everywhere',
    {
      schema: {
        summary: "End all of the caller's sessions, and remove their passkeys",
        response: { 200: okSchema },
      },
    },
    async ({ scope }) => {
      await signOutEverywhere(scope, scope.caller.id);
      return OK;
    },
  );

  app.post(
    '/admin/people/:id/signout-everywhere',
    {
      schema: {
        summary: "End all of a person's sessions, and remove their passkeys",
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params }) => {
      await signOutEverywhere(scope, params.id);
      return OK;
    },
  );
}
