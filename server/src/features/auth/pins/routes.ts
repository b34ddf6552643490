import {
  okSchema,
  ownAccessSchema,
  pinChangeBodySchema,
  pinSignInBodySchema,
  sessionSchema,
} from '@frontline/core';
import { OK, type Api } from '../../../platform/http/api.ts';
import { keepSharedSessionAlive } from '../../sessions/sessions.ts';
import { changePin, getOwnAccess } from './pins.ts';
import { signInByPin } from './signIn.ts';

export function pinRoutes(app: Api): void {
  app.post(
    '/auth/pin',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in on a shared device, in place of whoever was',
        body: pinSignInBodySchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInByPin(app.services, body),
  );

  app.post(
    '/auth/keep-alive',
    {
      schema: {
        summary:
          'Say that a shared device is in use. Its session ends five minutes after the last such call',
        response: { 200: okSchema },
      },
    },
    async ({ scope }) => {
      await keepSharedSessionAlive(scope);
      return OK;
    },
  );

  app.get(
    '/me/access',
    {
      schema: {
        summary:
          'Whether the caller has a PIN, acts with a lower role, and gets mail',
        response: { 200: ownAccessSchema },
      },
    },
    ({ scope }) => getOwnAccess(scope),
  );

  app.put(
    '/me/pin',
    {
      schema: {
        summary: "Set the caller's PIN for shared devices",
        body: pinChangeBodySchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, body }) => {
      await changePin(scope, body);
      return OK;
    },
  );
}
