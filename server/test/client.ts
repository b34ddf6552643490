import type { InjectOptions } from 'fastify';
import type { Api } from '../src/platform/http/api.ts';

export type Client = ReturnType<typeof createClient>;

/** Calls the API as the holder of `token`. `get`, `post` and the rest give the body and throw on a refusal. */
export function createClient(app: Api, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  async function request(
    method: string,
    url: string,
    payload?: InjectOptions['payload'],
  ) {
    const reply = await app.inject({
      method: method as 'GET',
      url,
      headers,
      payload,
    });
    const isJson =
      String(reply.headers['content-type']).includes('json') &&
      reply.body !== '';
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
    };
  }

  const succeeding =
    (method: string) =>
    async (url: string, payload?: InjectOptions['payload']) => {
      const { status, body } = await request(method, url, payload);
      if (status >= 300)
        throw new Error(
          `${method} ${url} gave ${status}: ${JSON.stringify(body)}`,
        );
      return body;
    };

  return {
    headers,
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
