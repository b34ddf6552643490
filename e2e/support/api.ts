export type Api = ReturnType<typeof apiClient>;

/** Calls the server as one person. `send` returns any reply; the others throw unless it is a success. */
export function apiClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const repliedJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: (repliedJson ? JSON.parse(text) : text) as any,
    };
  }

  const succeeding =
    (method: string) => async (path: string, body?: unknown) => {
      const reply = await send(method, path, body);
      if (reply.status < 300) return reply.body;
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

/** The body of an upload. */
export function mediaForm(
  file: Uint8Array,
  fields: { step: string; id?: string },
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([file as Uint8Array<ArrayBuffer>]), 'upload');
  return form;
}
