import {
  agendaQuerySchema,
  agendaSchema,
  boardCardSchema,
  boardCardsQuerySchema,
  boardSchema,
  huddleBodySchema,
  idParamsSchema,
  newWallLinkBodySchema,
  newWallLinkSchema,
  okSchema,
  pageSchema,
  wallLinkSchema,
} from '@frontline/core';
import { OK, type Api } from '../../platform/http/api.ts';
import { getAgenda } from './agenda.ts';
import { getBoard, listBoardCards } from './board.ts';
import { finishHuddle } from './finishHuddle.ts';
import { wallEventsRoute } from './wallEvents.ts';
import { listWallLinks, makeWallLink, revokeWallLink } from './wallLinks.ts';

export async function boardsRoutes(app: Api): Promise<void> {
  app.get(
    '/teams/:id/board',
    {
      config: { openToWall: true },
      schema: {
        summary: 'A team’s board',
        params: idParamsSchema,
        response: { 200: boardSchema },
      },
    },
    ({ scope, params }) => getBoard(scope, params.id),
  );

  app.get(
    '/teams/:id/board/cards',
    {
      schema: {
        summary: 'One column of a team’s board, or its wins',
        params: idParamsSchema,
        querystring: boardCardsQuerySchema,
        response: { 200: pageSchema(boardCardSchema) },
      },
    },
    ({ scope, params, query }) => listBoardCards(scope, params.id, query),
  );

  app.get(
    '/teams/:id/huddle',
    {
      schema: {
        summary: 'The cards of a team’s next huddle',
        params: idParamsSchema,
        querystring: agendaQuerySchema,
        response: { 200: agendaSchema },
      },
    },
    ({ scope, params, query }) => getAgenda(scope, params.id, query.today),
  );

  app.post(
    '/teams/:id/huddles',
    {
      schema: {
        summary: 'Finish a team’s huddle',
        params: idParamsSchema,
        body: huddleBodySchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params, body }) =>
      finishHuddle(scope, params.id, body).then(() => OK),
  );

  const forManagers = { access: 'manager' } as const;

  app.get(
    '/teams/:id/wall-links',
    {
      config: forManagers,
      schema: {
        summary: 'A team’s wall links',
        params: idParamsSchema,
        response: { 200: pageSchema(wallLinkSchema) },
      },
    },
    ({ scope, params }) => listWallLinks(scope, params.id),
  );

  app.post(
    '/teams/:id/wall-links',
    {
      config: forManagers,
      schema: {
        summary: 'Make a link that shows a team’s board without a sign-in',
        params: idParamsSchema,
        body: newWallLinkBodySchema,
        response: { 201: newWallLinkSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return makeWallLink(scope, params.id, body);
    },
  );

  app.delete(
    '/wall-links/:id',
    {
      config: forManagers,
      schema: {
        summary: 'Revoke a wall link',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => revokeWallLink(scope, params.id).then(() => OK),
  );

  await wallEventsRoute(app);
}
