// Loaded before Expo's preset, which replaces these with versions that need a phone.
const { fetch, FormData, Headers, Request } = globalThis;

/**
 * Compiling a test file can block its worker for so long that the server closes an idle connection
 * unnoticed, and the next request on it fails. So no connection is kept.
 */
function fetchOnNewConnection(input: RequestInfo | URL, init?: RequestInit) {
  const headers = new Headers(
    init?.headers ?? (input instanceof Request ? input.headers : undefined),
  );
  headers.set('connection', 'close');
  return fetch(input, { ...init, headers });
}

export const node = { fetch: fetchOnNewConnection, FormData };
