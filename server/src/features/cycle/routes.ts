import {
  advancedIdeaSchema,
  archiveBodySchema,
  type Idea,
  ideaChangeBodySchema,
  ideaSchema,
  idParamsSchema,
  idSchema,
  newIdeaBodySchema,
  okSchema,
  savingsCorrectionBodySchema,
  submitBodySchema,
  userIdBodySchema,
  verificationSchema,
  voteBodySchema,
} from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
import type { FastifyRequest } from 'fastify';
import { type Api, OK } from '../../platform/http/api.ts';
import { wordsFor } from '../../platform/http/language.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { advanceIdea } from './advanceIdea.ts';
import { archiveIdea, restoreIdea } from './archive.ts';
import { castVote } from './castVote.ts';
import { addCollaborator, removeCollaborator } from './collaborators.ts';
import { correctSavings } from './correctSavings.ts';
import { createDraft, discardDraft } from './drafts.ts';
import { editIdea } from './editIdea.ts';
import { askToJoin, endJoinRequest } from './joinRequests.ts';
import { markSeen } from './markSeen.ts';
import { nudgeVerifier } from './nudges.ts';
import { submitDraft } from './submitDraft.ts';

const onIdea = { params: idParamsSchema, response: { 200: ideaSchema } };
const onPerson = {
  ...onIdea,
  params: idParamsSchema.extend({ userId: idSchema }),
};

type ShowIdea = (
  scope: CallerScope,
  id: string,
  words: Catalog,
) => Promise<Idea>;

/** Gives a function that runs a write on the idea in the address, and replies with the idea as it then is. */
function replyingWith(showIdea: ShowIdea) {
  return async <Args extends unknown[]>(
    request: FastifyRequest<{ Params: { id: string } }>,
    write: (scope: CallerScope, id: string, ...args: Args) => Promise<void>,
    ...args: Args
  ): Promise<Idea> => {
    const { scope, params } = request;
    await write(scope, params.id, ...args);
    return showIdea(scope, params.id, wordsFor(request));
  };
}

function stepRoutes(app: Api, showIdea: ShowIdea): void {
  const afterWrite = replyingWith(showIdea);

  app.post(
    '/ideas',
    {
      schema: {
        summary: 'Start a draft',
        body: newIdeaBodySchema,
        response: { 201: ideaSchema },
      },
    },
    async (request, reply) => {
      const id = await createDraft(request.scope, request.body);
      return reply
        .code(201)
        .send(await showIdea(request.scope, id, wordsFor(request)));
    },
  );

  app.delete(
    '/ideas/:id',
    {
      schema: {
        ...onIdea,
        summary: 'Discard my draft',
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => discardDraft(scope, params.id).then(() => OK),
  );

  app.post(
    '/ideas/:id/submit',
    {
      schema: {
        ...onIdea,
        summary:
          'Move my draft to Relate, or if it is already fixed, to Verify',
        body: submitBodySchema,
      },
    },
    (request) => afterWrite(request, submitDraft, request.body),
  );

  app.patch(
    '/ideas/:id',
    {
      schema: {
        ...onIdea,
        summary: 'Edit an idea',
        body: ideaChangeBodySchema,
      },
    },
    (request) => afterWrite(request, editIdea, request.body),
  );

  app.post(
    '/ideas/:id/advance',
    {
      schema: {
        ...onIdea,
        summary: 'Move an idea one step and pay for it',
        body: ideaChangeBodySchema,
        response: { 200: advancedIdeaSchema },
      },
    },
    async (request) => {
      const { scope, params, body } = request;
      const payment = await advanceIdea(scope, params.id, body);
      return {
        ...(await showIdea(scope, params.id, wordsFor(request))),
        ...payment,
      };
    },
  );

  app.post(
    '/ideas/:id/votes',
    {
      schema: {
        ...onIdea,
        summary: 'Confirm or reject a result',
        body: voteBodySchema,
        response: { 201: verificationSchema },
      },
    },
    async ({ scope, params, body }, reply) =>
      reply.code(201).send(await castVote(scope, params.id, body)),
  );

  app.post(
    '/ideas/:id/nudges',
    {
      schema: {
        ...onIdea,
        summary: 'Remind a verifier',
        body: userIdBodySchema,
      },
    },
    (request) => afterWrite(request, nudgeVerifier, request.body.userId),
  );

  app.post(
    '/ideas/:id/archive',
    {
      schema: {
        ...onIdea,
        summary: 'Archive an idea',
        body: archiveBodySchema,
      },
    },
    (request) => afterWrite(request, archiveIdea, request.body.reason ?? null),
  );

  app.post(
    '/ideas/:id/restore',
    { schema: { ...onIdea, summary: 'Restore an idea that I archived' } },
    (request) => afterWrite(request, restoreIdea),
  );

  app.post(
    '/admin/ideas/:id/savings',
    {
      schema: {
        ...onIdea,
        summary: "Correct an idea's savings",
        body: savingsCorrectionBodySchema,
      },
    },
    (request) => afterWrite(request, correctSavings, request.body),
  );
}

function collaboratorRoutes(app: Api, showIdea: ShowIdea): void {
  const afterWrite = replyingWith(showIdea);

  app.post(
    '/ideas/:id/collaborators',
    {
      schema: {
        ...onIdea,
        summary: 'Add a colleague to an idea',
        body: userIdBodySchema,
      },
    },
    (request) => afterWrite(request, addCollaborator, request.body.userId),
  );

  app.delete(
    '/ideas/:id/collaborators/:userId',
    {
      schema: {
        ...onPerson,
        summary: 'Leave an idea, or remove a collaborator',
      },
    },
    (request) => afterWrite(request, removeCollaborator, request.params.userId),
  );

  app.post(
    '/ideas/:id/join-requests',
    { schema: { ...onIdea, summary: 'Ask to join an idea' } },
    (request) => afterWrite(request, askToJoin),
  );

  app.delete(
    '/ideas/:id/join-requests/:userId',
    {
      schema: { ...onPerson, summary: 'Withdraw or decline a request to join' },
    },
    (request) => afterWrite(request, endJoinRequest, request.params.userId),
  );
}

/** These reply with the idea's detail, which the floor above makes, so it is handed in. */
export function cycleRoutes(app: Api, showIdea: ShowIdea): void {
  stepRoutes(app, showIdea);
  collaboratorRoutes(app, showIdea);

  app.post(
    '/ideas/:id/seen',
    {
      schema: {
        summary: 'Say that I have looked at an idea',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params: { id } }) => markSeen(scope, id).then(() => OK),
  );
}
