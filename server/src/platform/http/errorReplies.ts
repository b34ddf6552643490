import { word, type ErrorReply } from '@frontline/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, refusal, unavailable } from './errors.ts';
import { wordsFor } from './language.ts';

// PostgreSQL's classes for a lost connection, a deadlock, a full disk and a shutdown; then Node's own.
const OUTAGE_CODE =
  /^(08|40|53|57P|58|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENOSPC)/;
// node-postgres gives these failures no code.
const OUTAGE_MESSAGE =
  /Connection terminated|connection error|trying to connect/;

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) return refusal('too_large');
  if (statusCode < 500)
    return Object.assign(
      refusal('invalid_input.request', { detail: error.message }),
      { statusCode },
    );
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message)) {
    return unavailable();
  }
  return refusal('server_error');
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, phrase, faults } = toHttpError(error);
  if (statusCode >= 500)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'A request failed',
    );
  const words = wordsFor(request);
  void reply.code(statusCode).send({
    code,
    message: word(words, phrase),
    unmet: faults?.map((fault) => ({
      code: fault.code,
      message: word(words, fault.phrase),
    })),
  } satisfies ErrorReply);
}
