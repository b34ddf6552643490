import type { FastifyRequest } from 'fastify';
import type { Api } from '../platform/http/api.ts';

const BODY_DEADLINE_MS = 60_000;
/** An upload gets the time again whenever it has brought this much: about half a kilobit a second. */
const UPLOAD_PROGRESS_BYTES = 4096;
/** The largest honest one is a passkey's answer. */
const STRANGERS_BODY_BYTES = 100_000;

function hasBody({ headers }: FastifyRequest): boolean {
  return (
    headers['transfer-encoding'] !== undefined ||
    Number(headers['content-length']) > 0
  );
}

/** A phone that leaves the network never closes its connection, and a stranger may not mean to. */
function closeWhenOverdue(request: FastifyRequest): void {
  const { raw, socket } = request;
  let bytesBefore = socket.bytesRead;
  const timer = setInterval(() => {
    const isUploading =
      request.scope !== undefined &&
      request.routeOptions.schema?.consumes?.includes('multipart/form-data') &&
      request.headers['content-type']?.startsWith('multipart/') &&
      socket.bytesRead - bytesBefore >= UPLOAD_PROGRESS_BYTES;
    bytesBefore = socket.bytesRead;
    if (isUploading && !raw.complete) return;
    clearInterval(timer);
    if (!raw.complete) raw.destroy();
  }, BODY_DEADLINE_MS).unref();
  raw.once('end', () => clearInterval(timer));
}

/** Bounds what an unfinished request can hold, and for how long. */
export function limitBodies(app: Api): void {
  app.addHook('onRoute', (route) => {
    if (route.config?.access === 'public')
      route.bodyLimit ??= STRANGERS_BODY_BYTES;
  });
  app.addHook('onRequest', (request, _reply, done) => {
    if (hasBody(request)) closeWhenOverdue(request);
    done();
  });
}
