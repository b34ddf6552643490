import type { LiveEvent } from '@frontline/core';
import { readEventStream } from '../api/eventStream';
import { backoffMs, wait } from '../helpers/wait';
import { connectionDoubted } from '../reducers/connection.reducer';
import type { SessionContext } from './effect';
import { refresherFor } from './refresh';

async function stayConnected(
  { session, dispatch }: SessionContext,
  onEvent: (event: LiveEvent) => void,
  signal: AbortSignal,
): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    let wasOpen = false;
    await readEventStream(
      session,
      (event) => {
        wasOpen = true;
        onEvent(event);
      },
      signal,
    );
    if (signal.aborted) return;
    failures = wasOpen ? 0 : failures + 1;
    dispatch(connectionDoubted());
    // Asking for the profile shows whether the session has ended. Where the server answers but
    // a proxy blocks the stream, each failed try refreshes the screens instead.
    onEvent({ type: failures > 1 ? 'resync' : 'me' });
    await wait(backoffMs(failures), signal);
  }
}

/** Holds one stream of the server's events open for as long as the server is in reach. */
export function followLiveEvents(context: SessionContext): void {
  const { getState, onChange, run, signal } = context;
  const refresh = refresherFor(context);
  let stream: AbortController | undefined;

  function follow(online: boolean) {
    stream?.abort();
    if (!online) return;
    stream = new AbortController();
    const { signal: end } = stream;
    run(() => stayConnected(context, refresh, end));
  }

  onChange((state) => state.connection.online, follow);
  signal.addEventListener('abort', () => follow(false));
  follow(getState().connection.online);
}
