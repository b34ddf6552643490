import type { AxiosResponseHeaders } from 'axios';
import type { HttpRequest, HttpResponse, HttpStack } from 'tus-js-client';
import * as z from 'zod';
import { isTemporary, toApiError } from '../helpers/apiError';
import { parseJson } from '../helpers/parseJson';
import type { ApiThunk } from './baseApi';
import { requestWhileMoving } from './sendFile';

type Reply = {
  status: number;
  body: string;
  headers: Partial<AxiosResponseHeaders>;
};

type Link = {
  dispatch: <Result>(thunk: ApiThunk<Result>) => Promise<Result>;
  signal?: AbortSignal;
  hasSentAll: () => boolean;
};

/** tus reads the headers of a reply. A refusal stays as the client expects it. */
function keepHeaders(body: string, headers: Reply['headers'], status = 0) {
  if (status >= 300) return parseJson(z.unknown(), body);
  return { status, body, headers } satisfies Reply;
}

function toResponse({ status, body, headers }: Reply): HttpResponse {
  return {
    getStatus: () => status,
    getHeader: (name) => headers[name.toLowerCase()]?.toString(),
    getBody: () => body,
    getUnderlyingObject: () => null,
  };
}

function createRequest(link: Link, method: string, url: string): HttpRequest {
  const headers: Record<string, string> = {};
  let onSent: ((bytes: number) => void) | undefined;

  async function send(data: unknown): Promise<HttpResponse> {
    const sending = requestWhileMoving<Reply>(
      {
        method,
        // Always our own server, whatever address a proxy has put into `Location`.
        url: url.slice(url.lastIndexOf('/uploads')),
        headers,
        data: data ?? undefined,
        responseType: 'text',
        transformResponse: keepHeaders,
      },
      {
        signal: link.signal,
        awaitsReply: method === 'HEAD' && link.hasSentAll(),
        onSent,
      },
    );
    try {
      return toResponse(await link.dispatch(sending));
    } catch (thrown) {
      const error = toApiError(thrown);
      if (method !== 'HEAD' || isTemporary(error)) throw error;
      // A reply to HEAD has no body. tus now asks to create the upload, and is told why not.
      return toResponse({ status: error.status, body: '', headers: {} });
    }
  }

  return {
    send,
    getMethod: () => method,
    getURL: () => url,
    getHeader: (name) => headers[name],
    setHeader: (name, value) => void (headers[name] = value),
    setProgressHandler: (handler) => void (onSent = handler),
    // `link.signal` ends the request.
    abort: async () => undefined,
    getUnderlyingObject: () => null,
  };
}

/** Sends tus's requests through the app's one client, as whoever is signed in. They reject with an `ApiError`. */
export function tusRequests(link: Link): HttpStack {
  return {
    createRequest: (method, url) => createRequest(link, method, url),
    getName: () => 'app',
  };
}
