import {
  attemptSchema,
  ideaCardSchema,
  ideaSchema,
  ideasQuerySchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  similarQuerySchema,
  timelineEntrySchema,
  yourTurnSchema,
} from '@frontline/core';
import { type Api } from '../../platform/http/api.ts';
import { refusal } from '../../platform/http/errors.ts';
import { wordsFor } from '../../platform/http/language.ts';
import { findIdeaHead } from '../idea/queries.ts';
import { listTimeline } from '../idea/timeline.ts';
import { listAttempts } from './attempts.ts';
import { findCards } from './cardLists.ts';
import { getIdea } from './detail.ts';
import { listFeed } from './feed.ts';
import { findSimilarIdeas, searchIdeas } from './searchIdeas.ts';
import { getYourTurn } from './yourTurn.ts';

const params = idParamsSchema;
const cards = { 200: pageSchema(ideaCardSchema) };

export function viewsRoutes(app: Api): void {
  app.get(
    '/ideas',
    {
      schema: {
        summary: 'The Feed, or a search',
        querystring: ideasQuerySchema,
        response: cards,
      },
    },
    ({ scope, query }) =>
      query.q || query.step || query.teamId || query.doneWithinDays
        ? searchIdeas(scope, query)
        : listFeed(scope, query.filter, query.cursor),
  );

  app.get(
    '/ideas/similar',
    {
      schema: {
        summary: 'Ideas like the one being typed',
        querystring: similarQuerySchema,
        response: cards,
      },
    },
    ({ scope, query }) => findSimilarIdeas(scope, query.q),
  );

  app.get(
    '/your-turn',
    {
      schema: {
        summary: 'What waits for me',
        response: { 200: yourTurnSchema },
      },
    },
    ({ scope }) => getYourTurn(scope),
  );

  app.get(
    '/ideas/:id',
    {
      schema: {
        summary: 'An idea, and what I may do with it',
        params,
        response: { 200: ideaSchema },
      },
    },
    (request) => getIdea(request.scope, request.params.id, wordsFor(request)),
  );

  app.get(
    '/ideas/:id/card',
    {
      schema: {
        summary: 'An idea as the Feed shows it',
        params,
        response: { 200: ideaCardSchema },
      },
    },
    async ({ scope, params: { id } }) => {
      const [card] = await findCards(scope, [id]);
      if (!card) throw refusal('not_found.idea');
      return card;
    },
  );

  app.get(
    '/ideas/:id/attempts',
    {
      schema: {
        summary: "An idea's earlier rounds, newest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(attemptSchema) },
      },
    },
    async ({ scope, params: { id }, query }) =>
      listAttempts(scope, await findIdeaHead(scope, id), query.cursor),
  );

  app.get(
    '/ideas/:id/timeline',
    {
      schema: {
        summary: 'All that happened to an idea',
        params,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(timelineEntrySchema) },
      },
    },
    ({ scope, params: { id }, query }) => listTimeline(scope, id, query.cursor),
  );
}
