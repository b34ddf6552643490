import swagger from '@fastify/swagger';
import { errorSchema, phrase, phraseOfIssue } from '@frontline/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { Api } from './api.ts';
import { replyWithError } from './errorReplies.ts';
import { HttpError, refusal } from './errors.ts';

const MAX_FAULTS = 20;
/** The largest honest body is a list of addresses. Each wrong value costs a worded issue. */
const MAX_VALUES = 6000;

function hasTooManyValues(input: unknown): boolean {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children = Object.values(value);
    if (values.length + children.length > MAX_VALUES) return true;
    values.push(...children);
  }
  return false;
}

function invalidInput({ issues }: z.ZodError): HttpError {
  const faults = issues.slice(0, MAX_FAULTS).map((issue) => {
    const path = issue.path.join('.');
    return {
      code: path,
      phrase:
        phraseOfIssue(issue) ??
        phrase('invalid_input.field', { path, detail: issue.message }),
    };
  });
  return new HttpError(
    phrase('invalid_input.fields', {
      faults: faults.map((fault) => fault.phrase),
    }),
    faults,
  );
}

/** Holds requests to the schemas of `core`, and publishes those as the OpenAPI document. */
export async function applyContract(app: Api): Promise<void> {
  // Clients send a content type even with an empty POST: some JSON, some a form.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    ['application/json', 'application/x-www-form-urlencoded'],
    { parseAs: 'string' },
    (request, body: string, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );

  app.setValidatorCompiler<z.ZodType>(
    ({ schema, httpPart }) =>
      (data: unknown) => {
        if (hasTooManyValues(data)) return { error: refusal('too_large') };
        const result = schema.safeParse(data ?? {});
        if (result.success) return { value: result.data };
        if (httpPart === 'params')
          return { error: refusal('not_found.address') };
        return { error: invalidInput(result.error) };
      },
  );

  // Parsing each reply again would halve the Feed's speed. The tests hold every reply to its schema.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw refusal('not_found.address');
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Frontline Ideas', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: (document) => {
      const { schema, route } = document;
      const response = {
        ...(schema?.response as object | undefined),
        default: errorSchema,
      };
      const security =
        route.config?.access === 'public' ? [] : [{ bearer: [] }];
      return jsonSchemaTransform({
        ...document,
        schema: { ...schema, security, response },
      });
    },
  });
}
