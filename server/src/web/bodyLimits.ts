import type { FastifyRequest } from 'fastify';
import type { Api } from '../platform/http/api.ts';
import { refusal } from '../platform/http/errors.ts';

const BODY_DEADLINE_MS = 60_000;
/** An upload gets the time again whenever it has brought this much: about half a kilobit a second. */
const UPLOAD_PROGRESS_BYTES = 4096;
/** The largest honest one is a passkey's answer. */
const PUBLIC_BODY_BYTES = 100_000;

function hasBody({ headers }: FastifyRequest): boolean {
  return (
    headers['transfer-encoding'] !== undefined ||
    Number(headers['content-length']) > 0
  );
}

/** Closes a request whose body stops arriving, as when a phone leaves the network. */
function closeWhenOverdue(request: FastifyRequest): void {
  const { raw, socket } = request;
  let bytesBefore = socket.bytesRead;
  const timer = setInterval(() => {
    const isUploading =
      request.scope !== undefined &&
      request.routeOptions.schema?.consumes?.some(
        (type) =>
          type !== 'application/json' &&
          request.headers['content-type']?.toLowerCase().startsWith(type),
      ) &&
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
      route.bodyLimit ??= PUBLIC_BODY_BYTES;
  });
  app.addHook('onRequest', (request, _reply, done) => {
    if (hasBody(request)) closeWhenOverdue(request);
    // Fastify would read the body first.
    done(request.is404 ? refusal('not_found.address') : undefined);
  });
}
