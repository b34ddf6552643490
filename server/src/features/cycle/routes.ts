import {
  advancedIdeaSchema,
  archiveBodySchema,
  ideaChangeBodySchema,
  ideaSchema,
  idParamsSchema,
  idSchema,
  newIdeaBodySchema,
  okSchema,
  userIdBodySchema,
  verificationSchema,
  voteBodySchema,
  type Idea,
} from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import { OK, type Api } from '../../platform/http/api.ts';
import { wordsFor } from '../../platform/http/language.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { advanceIdea } from './advanceIdea.ts';
import { archiveIdea, restoreIdea } from './archive.ts';
import { castVote } from './castVote.ts';
import {
  addCollaborator,
  askToJoin,
  endJoinRequest,
  removeCollaborator,
} from './collaborators.ts';
import { getIdea } from '../views/detail.ts';
import { createDraft, discardDraft, submitDraft } from './drafts.ts';
import { editIdea } from './editIdea.ts';
import { nudgeVerifier } from './nudges.ts';
import { readRoutes } from '../views/routes.ts';
import { recheckQueues, remindOfStalledIdeas } from './reminders.ts';

const onIdea = { params: idParamsSchema, response: { 200: ideaSchema } };
const onPerson = {
  ...onIdea,
  params: idParamsSchema.extend({ userId: idSchema }),
};

/** Runs a write on the idea in the address, and replies with the idea as it then is. */
async function afterWrite<Args extends unknown[]>(
  request: FastifyRequest<{ Params: { id: string } }>,
  write: (scope: CallerScope, id: string, ...args: Args) => Promise<void>,
  ...args: Args
): Promise<Idea> {
  const { scope, params } = request;
  await write(scope, params.id, ...args);
  return getIdea(scope, params.id, wordsFor(request));
}

function cycleRoutes(app: Api): void {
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
        .send(await getIdea(request.scope, id, wordsFor(request)));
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
    { schema: { ...onIdea, summary: 'Move my draft to Relate' } },
    (request) => afterWrite(request, submitDraft),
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
      const awarded = await advanceIdea(scope, params.id, body);
      return {
        ...(await getIdea(scope, params.id, wordsFor(request))),
        awarded,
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
}

function collaboratorRoutes(app: Api): void {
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

export async function ideasRoutes(app: Api): Promise<void> {
  readRoutes(app);
  cycleRoutes(app);
  collaboratorRoutes(app);
  await app.services.jobs.every('waiting-ideas', '5 * * * *', async () => {
    await recheckQueues(app.services);
    await remindOfStalledIdeas(app.services);
  });
}
