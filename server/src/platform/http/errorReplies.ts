import type { ErrorReply } from '@frontline/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, unavailable } from './errors.ts';

// PostgreSQL's classes for a lost connection, a deadlock, a full disk and a shutdown; then Node's own.
const OUTAGE_CODE =
  /^(08|40|53|57P|58|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENOSPC)/;
// node-postgres gives these failures no code.
const OUTAGE_MESSAGE =
  /Connection terminated|connection error|trying to connect/;

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413)
    return new HttpError(413, 'too_large', 'This request is too large');
  if (statusCode === 429)
    return new HttpError(429, 'too_many_requests', error.message);
  if (statusCode < 500)
    return new HttpError(statusCode, 'invalid_input', error.message);
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message)) {
    return unavailable();
  }
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on the server. Try again.',
  );
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, unmet } = toHttpError(error);
  if (statusCode >= 500)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'A request failed',
    );
  void reply
    .code(statusCode)
    .send({ code, message, unmet } satisfies ErrorReply);
}
