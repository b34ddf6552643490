import {
  accountChangeBodySchema,
  accountSchema,
  accountsQuerySchema,
  colleagueSchema,
  idParamsSchema,
  inviteBodySchema,
  inviteResultSchema,
  meSchema,
  newAccountBodySchema,
  okSchema,
  pageSchema,
  peopleQuerySchema,
  profileChangeBodySchema,
} from '@frontline/core';
import { OK, type Api } from '../../../platform/http/api.ts';
import {
  getAccount,
  getCaller,
  listAccounts,
  listColleagues,
} from '../../directory/accounts.ts';
import { rosterRoutes } from '../roster/routes.ts';
import { addAccount } from './addAccount.ts';
import { changeAccount } from './changeAccount.ts';
import { changeProfile } from './changeProfile.ts';
import { invitePeople } from './invitePeople.ts';
import { resendInvitation, withdrawInvitation } from './unusedInvitation.ts';

export function peopleRoutes(app: Api): void {
  void app.register(rosterRoutes);

  app.get(
    '/me',
    {
      schema: {
        summary: 'The caller, with teams and organization',
        response: { 200: meSchema },
      },
    },
    ({ scope }) => getCaller(scope),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: "Change one's name, language or notification settings",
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

  app.post(
    '/admin/accounts',
    {
      schema: {
        summary: 'Add someone who has an employee number and no address',
        body: newAccountBodySchema,
        response: { 201: accountSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await addAccount(scope, body)),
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
        summary:
          'Set role and teams, deactivate, reactivate, or correct a name, number or address',
        params: idParamsSchema,
        body: accountChangeBodySchema,
        response: { 200: accountSchema },
      },
    },
    ({ scope, params, body }) => changeAccount(scope, params.id, body),
  );

  app.post(
    '/admin/people/:id/invitation',
    {
      schema: {
        summary: 'Send an unused invitation again',
        params: idParamsSchema,
        response: { 200: accountSchema },
      },
    },
    ({ scope, params }) => resendInvitation(scope, params.id),
  );

  app.delete(
    '/admin/people/:id/invitation',
    {
      schema: {
        summary: 'Withdraw an unused invitation, which frees its address',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params }) => {
      await withdrawInvitation(scope, params.id);
      return OK;
    },
  );
}
