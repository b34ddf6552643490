import multipart from '@fastify/multipart';
import {
  avatarSchema,
  captionBodySchema,
  DAY_MS,
  idParamsSchema,
  idSchema,
  mediaSchema,
  okSchema,
  removeMediaBodySchema,
  uploadFieldsSchema,
} from '@frontline/core';
import * as z from 'zod';
import { OK, type Api } from '../../platform/http/api.ts';
import { findIdeaHead } from '../idea/queries.ts';
import { attachMedia } from './attachMedia.ts';
import { replaceAvatar, setAvatar } from '../accounts/people/avatar.ts';
import { captionMedia, removeMedia } from './changeMedia.ts';
import { receiveUpload } from './receiveUpload.ts';
import { clearScratch } from './scratch.ts';
import { serveFile } from './serveFile.ts';
import { sweepOrphans } from './sweep.ts';
import { startVideoJobs } from './video/jobs.ts';

const mediaParamsSchema = idParamsSchema.extend({ mediaId: idSchema });
const noFieldsSchema = z.object({});

/** Describes a form for the OpenAPI document. It is checked only once it has streamed in. */
function form(fields: z.ZodObject): { consumes: string[]; body: z.ZodType } {
  const described = z.toJSONSchema(fields.extend({ file: z.file() }), {
    io: 'input',
  });
  return {
    consumes: ['multipart/form-data'],
    body: z.unknown().meta({ ...described, $schema: undefined }),
  };
}

export async function mediaRoutes(app: Api): Promise<void> {
  await app.register(multipart);
  await startBackgroundWork(app);

  app.post(
    '/ideas/:id/media',
    {
      schema: {
        summary: 'Attach a photo or a video to a step',
        params: idParamsSchema,
        ...form(uploadFieldsSchema),
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const { scope, params } = request;
      // Nothing is written to disk for an idea that the caller cannot see.
      await findIdeaHead(scope, params.id);
      const media = await receiveUpload(
        request,
        uploadFieldsSchema,
        (upload, fields) => attachMedia(scope, params.id, upload, fields),
      );
      return reply.code(201).send(media);
    },
  );

  app.patch(
    '/ideas/:id/media/:mediaId',
    {
      schema: {
        summary: 'Change a caption',
        params: mediaParamsSchema,
        body: captionBodySchema,
        response: { 200: mediaSchema },
      },
    },
    ({ scope, params, body }) => captionMedia(scope, params, body.caption),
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

  app.put(
    '/me/avatar',
    {
      schema: {
        summary: 'Set my profile photo',
        ...form(noFieldsSchema),
        response: { 200: avatarSchema },
      },
    },
    (request) =>
      receiveUpload(request, noFieldsSchema, (upload) =>
        setAvatar(request.scope, upload),
      ),
  );

  app.delete(
    '/me/avatar',
    {
      schema: {
        summary: 'Remove my profile photo',
        response: { 200: avatarSchema },
      },
    },
    ({ scope }) => replaceAvatar(scope, null),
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

async function startBackgroundWork(app: Api): Promise<void> {
  const { services } = app;
  const { config, database, jobs, log } = services;

  // The embedded database locks the data folder. Otherwise another instance may be using it.
  await clearScratch(config, database.isEmbedded ? -Infinity : DAY_MS);
  // Not a job: each instance has a disk of its own.
  const tidying = setInterval(() => {
    clearScratch(config, DAY_MS).catch((error: unknown) =>
      log.warn({ err: error }, 'Old uploads could not be cleared'),
    );
  }, DAY_MS).unref();
  const closing = new AbortController();
  app.addHook('onClose', () => {
    clearInterval(tidying);
    closing.abort();
  });

  await startVideoJobs(services, closing.signal);
  await jobs.every('orphaned-files', '40 3 * * *', () =>
    sweepOrphans(services),
  );
}
