import {
  answerBodySchema,
  checkSchema,
  closeConcernBodySchema,
  concernSchema,
  idParamsSchema,
  newCheckBodySchema,
  newConcernBodySchema,
  newQuestionBodySchema,
  okSchema,
  passBodySchema,
  questionSchema,
} from '@frontline/core';
import { type Api, OK } from '../../platform/http/api.ts';
import { checkIdea } from './checkIdea.ts';
import { closeConcern, raiseConcern } from './concerns.ts';
import { passIdea } from './passIdea.ts';
import { answerQuestion, askQuestion } from './questions.ts';

export function peerReviewRoutes(app: Api): void {
  app.post(
    '/ideas/:id/questions',
    {
      schema: {
        summary: 'Ask a question before voting',
        params: idParamsSchema,
        body: newQuestionBodySchema,
        response: { 201: questionSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return askQuestion(scope, params.id, body);
    },
  );

  app.post(
    '/questions/:id/answer',
    {
      schema: {
        summary: 'Answer a verifier’s question',
        params: idParamsSchema,
        body: answerBodySchema,
        response: { 200: questionSchema },
      },
    },
    ({ scope, params, body }) => answerQuestion(scope, params.id, body.text),
  );

  app.post(
    '/ideas/:id/passes',
    {
      schema: {
        summary: 'Pass on a vote, as not my area',
        params: idParamsSchema,
        body: passBodySchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params, body }) =>
      passIdea(scope, params.id, body.round).then(() => OK),
  );

  app.post(
    '/ideas/:id/concerns',
    {
      schema: {
        summary: 'Raise a safety concern',
        params: idParamsSchema,
        body: newConcernBodySchema,
        response: { 201: concernSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return raiseConcern(scope, params.id, body);
    },
  );

  app.post(
    '/concerns/:id/close',
    {
      schema: {
        summary: 'Close a safety concern with a note',
        params: idParamsSchema,
        body: closeConcernBodySchema,
        response: { 200: concernSchema },
      },
    },
    ({ scope, params, body }) => closeConcern(scope, params.id, body.note),
  );

  app.post(
    '/ideas/:id/checks',
    {
      schema: {
        summary: 'Say whether a done idea still works',
        params: idParamsSchema,
        body: newCheckBodySchema,
        response: { 201: checkSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return checkIdea(scope, params.id, body);
    },
  );
}
