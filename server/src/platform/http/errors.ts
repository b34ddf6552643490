import type { Unmet } from '@frontline/core';

/** A refusal whose message is fit to show to the user. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly unmet: Unmet[] | undefined;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    unmet?: Unmet[],
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.unmet = unmet;
  }
}

export function invalidInput(message: string, fields?: Unmet[]): HttpError {
  return new HttpError(400, 'invalid_input', message, fields);
}

export function forbidden(message: string, code = 'forbidden'): HttpError {
  return new HttpError(403, code, message);
}

export function notFound(what: string): HttpError {
  return new HttpError(404, 'not_found', `${what} was not found`);
}

export function conflict(
  code: string,
  message: string,
  fields?: Unmet[],
): HttpError {
  return new HttpError(409, code, message, fields);
}

/** A 422 for one rule. */
export function unmetRule(code: string, message: string): HttpError {
  return new HttpError(422, code, message, [{ code, message }]);
}

/** Throws a 422 that leads with the first rule and lists them all. */
export function refuseUnmet(unmet: Unmet[]): void {
  const [first] = unmet;
  if (first) throw new HttpError(422, first.code, first.message, unmet);
}

export function unavailable(): HttpError {
  return new HttpError(
    503,
    'unavailable',
    'The server cannot reach or write its data just now. Try again shortly.',
  );
}
