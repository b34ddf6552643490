import {
  accountSchema,
  idParamsSchema,
  idSchema,
  newTeamBodySchema,
  pageSchema,
  teamChangeBodySchema,
  teamSchema,
  teamSummarySchema,
} from '@frontline/core';
import type { Api } from '../../../platform/http/api.ts';
import { setMembership } from '../people/changeAccount.ts';
import { listTeams, listTeamSummaries } from '../../directory/teams.ts';
import { createTeam, renameTeam } from './saveTeam.ts';

const memberSchemas = {
  params: idParamsSchema.extend({ userId: idSchema }),
  response: { 200: accountSchema },
};

export function teamsRoutes(app: Api): void {
  app.get(
    '/teams',
    {
      schema: {
        summary: "All of the organization's teams",
        response: { 200: pageSchema(teamSchema) },
      },
    },
    ({ scope }) => listTeams(scope),
  );

  app.get(
    '/admin/teams',
    {
      schema: {
        summary: 'All teams, with their sizes',
        response: { 200: pageSchema(teamSummarySchema) },
      },
    },
    ({ scope }) => listTeamSummaries(scope),
  );

  app.post(
    '/admin/teams',
    {
      schema: {
        summary: 'Create a team',
        body: newTeamBodySchema,
        response: { 201: teamSchema },
      },
    },
    async ({ scope, body }, reply) =>
      reply.code(201).send(await createTeam(scope, body)),
  );

  app.patch(
    '/admin/teams/:id',
    {
      schema: {
        summary: 'Rename a team',
        params: idParamsSchema,
        body: teamChangeBodySchema,
        response: { 200: teamSchema },
      },
    },
    ({ scope, params, body }) => renameTeam(scope, params.id, body),
  );

  app.put(
    '/admin/teams/:id/members/:userId',
    { schema: { summary: 'Add someone to a team', ...memberSchemas } },
    ({ scope, params: { id, userId } }) =>
      setMembership(scope, { teamId: id, userId }, true),
  );

  app.delete(
    '/admin/teams/:id/members/:userId',
    {
      schema: {
        summary:
          'Remove someone from a team. Left with none, they are in General',
        ...memberSchemas,
      },
    },
    ({ scope, params: { id, userId } }) =>
      setMembership(scope, { teamId: id, userId }, false),
  );
}
