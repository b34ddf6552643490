import type { IncomingMessage } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import {
  idParamsSchema,
  type Media,
  MEDIA_LIMITS,
  mediaSchema,
  uploadMetadataSchema,
} from '@frontline/core';
import { Server } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from '../../../platform/http/api.ts';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import type { CallerScope } from '../../../platform/scope.ts';
import { checkDestination } from '../destination.ts';
import { parseFields } from '../receiveUpload.ts';
import { finishUpload } from './finishUpload.ts';
import { uploadLocker } from './lock.ts';
import { PartStore } from './partStore.ts';
import { destinationOf, findOwnUpload, startUpload } from './uploads.ts';

const CHUNK_TYPE = 'application/offset+octet-stream';

/** The body up to where its connection broke, so that nothing which arrived is sent again. */
function bodyAsFarAsItCame(request: IncomingMessage): ReadableStream {
  const body = new PassThrough();
  const end = (): void => {
    request.unpipe(body);
    body.end(request.read() ?? undefined);
  };
  if (request.destroyed) end();
  else request.once('close', end).pipe(body, { end: false });
  return Readable.toWeb(body) as ReadableStream;
}

function asWebRequest(request: FastifyRequest, id = ''): Request {
  const { method, headers, raw } = request;
  const ofProtocol = Object.entries(headers).filter(([name]) =>
    /^(tus-|upload-|content-(type|length)$)/.test(name),
  );
  return new Request(`http://localhost/uploads/${id}`, {
    method,
    headers: ofProtocol.map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
    ...(headers['content-type'] === CHUNK_TYPE &&
      method !== 'HEAD' && { body: bodyAsFarAsItCame(raw), duplex: 'half' }),
  });
}

function readMetadata(metadata: Record<string, string | null> = {}) {
  const given = Object.entries(metadata).filter(([, value]) => value !== null);
  return parseFields(uploadMetadataSchema, Object.fromEntries(given));
}

/** HEAD tells of a whole upload only once it is attached. A refused one is 404, and creating it again gives the reason. */
async function finishIfWhole(scope: CallerScope, id: string): Promise<void> {
  const upload = await findOwnUpload(scope, id);
  if (upload.receivedBytes < upload.sizeBytes) return;
  await finishUpload(scope, upload).catch((error: unknown) => {
    const isFinal =
      error instanceof HttpError &&
      [403, 409, 410, 422].includes(error.statusCode);
    throw isFinal ? refusal('not_found.upload') : error;
  });
}

/** Lets @tus/server answer for this caller, and words its refusals as the rest of the API does. */
async function answer(
  request: FastifyRequest,
  reply: FastifyReply,
  id?: string,
): Promise<void> {
  const { scope, method, headers, raw } = request;
  let media: Media | undefined;
  let failure: Error | undefined;
  const tus = new Server({
    path: '/uploads',
    relativeLocation: true,
    datastore: new PartStore(scope),
    locker: uploadLocker(scope),
    lockDrainTimeout: 250,
    namingFunction: (_, metadata) =>
      readMetadata(metadata).id ?? crypto.randomUUID(),
    async onUploadCreate(_, { id, size = 0, metadata }) {
      await startUpload(scope, id, size, readMetadata(metadata));
      return {};
    },
    async onIncomingRequest(_, id) {
      if (method !== 'PATCH') return;
      const { metadata } = await findOwnUpload(scope, id);
      await checkDestination(scope, destinationOf(metadata), id);
    },
    async onUploadFinish(_, { id }) {
      media = await finishUpload(scope, await findOwnUpload(scope, id));
      return {};
    },
    onResponseError(_, error) {
      if (!('status_code' in error)) failure = error;
      return undefined;
    },
  });

  const response = await tus.handleWeb(asWebRequest(request, id));
  // Many clients read our reply only once they have sent the rest.
  raw.unpipe().resume();
  void reply.headers({ 'tus-resumable': '1.0.0', 'tus-version': '1.0.0' });
  if (failure) throw failure;
  if (!response.ok) {
    const detail = (await response.text()).trim();
    throw Object.assign(refusal('invalid_input.request', { detail }), {
      statusCode: response.status,
    });
  }
  const told = Object.fromEntries(
    [...response.headers].filter(([name]) =>
      /^(tus-|upload-|location)/.test(name),
    ),
  );
  if (
    id &&
    method === 'HEAD' &&
    told['upload-offset'] === told['upload-length']
  )
    await finishIfWhole(scope, id);
  if (method === 'OPTIONS') told['tus-max-size'] = `${MEDIA_LIMITS.videoBytes}`;

  void reply.headers(told);
  const wantsMedia =
    method === 'PATCH' && headers.prefer === 'return=representation';
  if (media && wantsMedia) await reply.send(media);
  else await reply.code(response.status).send();
}

export function resumableRoutes(app: Api): void {
  app.addContentTypeParser(CHUNK_TYPE, (_request, _body, done) => done(null));
  const params = idParamsSchema;

  app.options(
    '/uploads',
    { schema: { summary: 'What the server supports of tus 1.0' } },
    (request, reply) => answer(request, reply),
  );

  app.post(
    '/uploads',
    {
      schema: {
        summary: 'Start a resumable upload (tus 1.0)',
        description: `Upload-Metadata takes ${Object.keys(uploadMetadataSchema.shape).join(', ')}. It needs an ideaId and a step, or else one parent.`,
      },
    },
    (request, reply) => answer(request, reply),
  );

  app.head(
    '/uploads/:id',
    { schema: { summary: 'How much of an upload has arrived', params } },
    (request, reply) => answer(request, reply, request.params.id),
  );

  app.patch(
    '/uploads/:id',
    {
      schema: {
        summary:
          'Send more of an upload. The last piece attaches it, and gives the file if the header Prefer is return=representation.',
        params,
        consumes: [CHUNK_TYPE],
        response: { 200: mediaSchema },
      },
    },
    (request, reply) => answer(request, reply, request.params.id),
  );

  app.delete(
    '/uploads/:id',
    { schema: { summary: 'Give up an upload', params } },
    (request, reply) => answer(request, reply, request.params.id),
  );
}
