import {
  cardCheckBodySchema,
  cardCheckSchema,
  cardHoldersQuerySchema,
  cardHoldersSchema,
  cardSignInBodySchema,
  currentPinBodySchema,
  newCardsBodySchema,
  newCardsSchema,
  sessionSchema,
  signInCodeSchema,
} from '@frontline/core';
import type { Api } from '../../../platform/http/api.ts';
import { makeCards } from './makeCards.ts';
import { makePhoneLink } from './phoneLink.ts';
import { listCardHolders } from './queries.ts';
import { checkCard, signInByCard } from './signIn.ts';

export function cardRoutes(app: Api): void {
  const { services } = app;

  app.get(
    '/admin/sign-in-cards',
    {
      schema: {
        summary: 'Who has a sign-in card, and who still needs one',
        querystring: cardHoldersQuerySchema,
        response: { 200: cardHoldersSchema },
      },
    },
    ({ scope, query }) => listCardHolders(scope, query),
  );

  app.post(
    '/admin/sign-in-cards',
    {
      schema: {
        summary:
          "Make sign-in cards, which ends these people's sessions, PINs and earlier cards",
        body: newCardsBodySchema,
        response: { 201: newCardsSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send({ items: await makeCards(scope, body.userIds) }),
  );

  app.post(
    '/me/phone-link',
    {
      schema: {
        summary: "Make a short-lived code that signs in the caller's phone",
        body: currentPinBodySchema,
        response: { 201: signInCodeSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await makePhoneLink(scope, body)),
  );

  app.post(
    '/auth/card/check',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whose card a code is',
        body: cardCheckBodySchema,
        response: { 200: cardCheckSchema },
      },
    },
    ({ body }) => checkCard(services, body),
  );

  app.post(
    '/auth/card',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with a card and choose a PIN, or with a phone link',
        body: cardSignInBodySchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInByCard(services, body),
  );
}
