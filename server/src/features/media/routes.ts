import multipart from '@fastify/multipart';
import {
  captionBodySchema,
  fileFieldsSchema,
  idParamsSchema,
  idSchema,
  mediaParentSchema,
  mediaSchema,
  okSchema,
  removeMediaBodySchema,
  uploadFieldsSchema,
} from '@frontline/core';
import * as z from 'zod';
import { type Api, OK } from '../../platform/http/api.ts';
import { editMedia, removeMedia } from './changeMedia.ts';
import { getMedia } from './queries.ts';
import { attachFormToParent, attachFormToStep } from './receiveForm.ts';
import { describeForm } from './receiveUpload.ts';
import { resumableRoutes } from './resumable/routes.ts';
import { serveFile } from './serveFile.ts';

const mediaParamsSchema = idParamsSchema.extend({ mediaId: idSchema });

export async function mediaRoutes(app: Api): Promise<void> {
  await app.register(async (context: Api) => resumableRoutes(context));
  await app.register(multipart);

  app.post(
    '/ideas/:id/media',
    {
      schema: {
        summary: 'Attach a photo, a video or a voice note to a step',
        params: idParamsSchema,
        ...describeForm(uploadFieldsSchema),
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const media = await attachFormToStep(request, request.params.id);
      return reply.code(201).send(media);
    },
  );

  for (const type of mediaParentSchema.shape.type.options) {
    app.post(
      `/${type}s/:id/media`,
      {
        schema: {
          summary: `Attach a photo, a video or a voice note to one’s own ${type}`,
          params: idParamsSchema,
          ...describeForm(fileFieldsSchema),
          response: { 201: mediaSchema },
        },
      },
      async (request, reply) => {
        const parent = { type, id: request.params.id };
        const media = await attachFormToParent(request, parent);
        return reply.code(201).send(media);
      },
    );
  }

  app.get(
    '/ideas/:id/media/:mediaId',
    {
      schema: {
        summary: 'One file of an idea, or of its comments, votes and checks',
        params: mediaParamsSchema,
        response: { 200: mediaSchema },
      },
    },
    ({ scope, params }) => getMedia(scope, params.id, params.mediaId),
  );

  app.patch(
    '/ideas/:id/media/:mediaId',
    {
      schema: {
        summary: 'Change a file’s caption, or move it',
        params: mediaParamsSchema,
        body: captionBodySchema,
        response: { 200: mediaSchema },
      },
    },
    ({ scope, params, body }) => editMedia(scope, params, body),
  );

  app.delete(
    '/ideas/:id/media/:mediaId',
    {
      schema: {
        summary: 'Remove a photo or a video',
        params: mediaParamsSchema,
        body: removeMediaBodySchema,
        response: { 200: okSchema },
      },
    },
    async ({ scope, params, body }) => {
      await removeMedia(scope, params, body.reason);
      return OK;
    },
  );

  app.get(
    '/files/:folder/:name',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'A stored file, by the signed link that another reply gave. Takes a Range header.',
        params: z.object({ folder: z.string(), name: z.string() }),
        querystring: z.object({
          expires: z.string().default(''),
          signature: z.string().default(''),
        }),
      },
    },
    ({ params, query }, reply) =>
      serveFile(reply, `${params.folder}/${params.name}`, query),
  );
}
