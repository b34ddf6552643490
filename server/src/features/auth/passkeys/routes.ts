import {
  idParamsSchema,
  newPasskeyBodySchema,
  okSchema,
  pageSchema,
  passkeyAnswerBodySchema,
  passkeyOptionsSchema,
  passkeySchema,
  sessionSchema,
} from '@frontline/core';
import { OK, type Api } from '../../../platform/http/api.ts';
import {
  addPasskey,
  beginEnrolment,
  listPasskeys,
  removePasskey,
} from './enrolment.ts';
import { beginPasskeySignIn, signInByPasskey } from './signIn.ts';

/** Tells iOS and Android which app builds may use this site's passkeys. */
function associationRoutes(app: Api): void {
  const { appleAppIds, androidApp } = app.services.config;
  const options = {
    config: { access: 'public' },
    schema: { hide: true },
  } as const;

  app.get('/.well-known/apple-app-site-association', options, () => ({
    webcredentials: { apps: appleAppIds },
  }));

  app.get('/.well-known/assetlinks.json', options, () =>
    androidApp
      ? [
          {
            relation: [
              'delegate_permission/common.handle_all_urls',
              'delegate_permission/common.get_login_creds',
            ],
            target: {
              namespace: 'android_app',
              package_name: androidApp.packageName,
              sha256_cert_fingerprints: androidApp.sha256Fingerprints,
            },
          },
        ]
      : [],
  );
}

export function passkeyRoutes(app: Api): void {
  const { services } = app;
  associationRoutes(app);

  app.post(
    '/auth/passkey/options',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Begin signing in with a passkey',
        response: { 200: passkeyOptionsSchema },
      },
    },
    async () => ({ ...(await beginPasskeySignIn(services)) }),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with a passkey',
        body: passkeyAnswerBodySchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInByPasskey(services, body),
  );

  app.get(
    '/me/passkeys',
    {
      schema: {
        summary: "The caller's passkeys",
        response: { 200: pageSchema(passkeySchema) },
      },
    },
    async ({ scope }) => ({
      items: await listPasskeys(scope),
      nextCursor: null,
    }),
  );

  app.post(
    '/me/passkeys/options',
    {
      schema: {
        summary: 'Begin adding a passkey',
        response: { 200: passkeyOptionsSchema },
      },
    },
    async ({ scope }) => ({ ...(await beginEnrolment(scope)) }),
  );

  app.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Add a passkey',
        body: newPasskeyBodySchema,
        response: { 201: passkeySchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await addPasskey(scope, body)),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params }) => {
      await removePasskey(scope, params.id);
      return OK;
    },
  );
}
