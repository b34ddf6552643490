import NetInfo from '@react-native-community/netinfo';
import { node } from './nodeGlobals';

/** Stands between the app and the server. `send` passes the request on. */
type Interceptor = (
  request: Request,
  send: () => Promise<Response>,
) => Promise<Response>;

let interceptor: Interceptor | undefined;
let link = new AbortController();

export const lostConnection = () => new TypeError('fetch failed');

function announceChange() {
  for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
    listener({} as never);
  }
}

/** The phone's network. Calls that a test makes through an account's `api` do not use it. */
export const network = {
  /** What the app has asked for, as `GET /ideas?filter=all`. */
  requests: [] as string[],
  intercept(next: Interceptor | undefined) {
    interceptor = next;
  },
  /**
   * The server carries out the next write to a matching address, but its reply never comes.
   * Resolves once that has happened. With `thenOffline`, nothing else gets through afterwards.
   */
  loseReply(address: RegExp, { thenOffline = false } = {}) {
    return new Promise<void>((resolve) => {
      network.intercept(async (request, send) => {
        const reply = await send();
        if (request.method === 'GET' || !address.test(request.url))
          return reply;
        network.intercept(undefined);
        if (thenOffline) network.goOffline();
        resolve();
        throw lostConnection();
      });
    });
  },
  goOffline() {
    link.abort(lostConnection());
    announceChange();
  },
  goOnline() {
    if (link.signal.aborted) link = new AbortController();
    announceChange();
  },
  reset() {
    link.abort(lostConnection());
    link = new AbortController();
    interceptor = undefined;
    network.requests = [];
  },
};

export async function phoneFetch(input: RequestInfo | URL, init?: RequestInit) {
  if (link.signal.aborted) throw lostConnection();
  const request = new Request(input, init);
  network.requests.push(
    `${request.method} ${request.url.replace(/^https?:\/\/[^/]+/, '')}`,
  );
  const signal = AbortSignal.any([request.signal, link.signal]);
  const send = () => node.fetch(request, { signal });
  return interceptor ? interceptor(request, send) : send();
}
