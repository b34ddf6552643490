import swagger from '@fastify/swagger';
import { errorSchema } from '@frontline/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { Api } from './api.ts';
import { replyWithError } from './errorReplies.ts';
import { invalidInput, notFound } from './errors.ts';
import { serialise } from './serialise.ts';

/** Holds requests to the schemas of `core`, and publishes those as the OpenAPI document. */
export async function applyContract(app: Api): Promise<void> {
  // Clients label even a POST that has nothing to say, some as JSON and some as a form.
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
        const result = schema.safeParse(data ?? {});
        if (result.success) return { value: result.data };
        if (httpPart === 'params') return { error: notFound('This address') };
        const fields = result.error.issues
          .slice(0, 20)
          .map(({ path, message }) => ({
            code: path.join('.'),
            // zod's own messages do not name their field.
            message: /^(Invalid|Too )/.test(message)
              ? `${path.join('.') || 'The request'}: ${message}`
              : message,
          }));
        return {
          error: invalidInput(
            fields.map(({ message }) => message).join('. '),
            fields,
          ),
        };
      },
  );

  // Parsing each reply again would halve the Feed's speed. The tests hold every reply to its schema.
  app.setSerializerCompiler(() => serialise);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('This address');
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
