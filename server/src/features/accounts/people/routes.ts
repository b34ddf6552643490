import {
  accountChangeBodySchema,
  accountSchema,
  accountsQuerySchema,
  colleagueSchema,
  idParamsSchema,
  inviteBodySchema,
  inviteResultSchema,
  meSchema,
  pageSchema,
  peopleQuerySchema,
  profileChangeBodySchema,
} from '@frontline/core';
import type { Api } from '../../../platform/http/api.ts';
import {
  getAccount,
  getMe,
  listAccounts,
  listColleagues,
} from '../../directory/accounts.ts';
import { changeAccount } from './changeAccount.ts';
import { changeProfile } from './changeProfile.ts';
import { invitePeople } from './invitePeople.ts';

export function peopleRoutes(app: Api): void {
  app.get(
    '/me',
    {
      schema: {
        summary: 'The caller, with teams and organization',
        response: { 200: meSchema },
      },
    },
    ({ scope }) => getMe(scope, scope.caller.id),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: "Change one's name or notification settings",
        body: profileChangeBodySchema,
        response: { 200: meSchema },
      },
    },
    ({ scope, body }) => changeProfile(scope, body),
  );

  app.get(
    '/people',
    {
      schema: {
        summary: 'Find active colleagues, teammates first',
        querystring: peopleQuerySchema,
        response: { 200: pageSchema(colleagueSchema) },
      },
    },
    ({ scope, query }) => listColleagues(scope, query),
  );

  app.get(
    '/admin/people',
    {
      schema: {
        summary: 'Find accounts, deactivated ones included',
        querystring: accountsQuerySchema,
        response: { 200: pageSchema(accountSchema) },
      },
    },
    ({ scope, query }) => listAccounts(scope, query),
  );

  app.post(
    '/admin/people',
    {
      schema: {
        summary:
          'Invite one address or a pasted list, with a result for each line',
        body: inviteBodySchema,
        response: { 201: pageSchema(inviteResultSchema) },
      },
    },
    async ({ scope, body }, reply) =>
      reply
        .code(201)
        .send({ items: await invitePeople(scope, body), nextCursor: null }),
  );

  app.get(
    '/admin/people/:id',
    {
      schema: {
        summary: 'One account',
        params: idParamsSchema,
        response: { 200: accountSchema },
      },
    },
    ({ scope, params }) => getAccount(scope, params.id),
  );

  app.patch(
    '/admin/people/:id',
    {
      schema: {
        summary: 'Set role and teams, deactivate or reactivate',
        params: idParamsSchema,
        body: accountChangeBodySchema,
        response: { 200: accountSchema },
      },
    },
    ({ scope, params, body }) => changeAccount(scope, params.id, body),
  );
}
