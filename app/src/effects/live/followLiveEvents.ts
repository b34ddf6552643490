import type { LiveEvent } from '@frontline/core';
import { AppState } from 'react-native';
import { readEventStream } from '../../api/eventStream';
import { backoffMs, wait } from '../../helpers/wait';
import { connectionCheckRequested } from '../../reducers/connection.reducer';
import type { SessionContext } from '../effect';
import { createLiveEventHandler } from './refresh';

/**
 * How long a hidden app keeps its stream. Over HTTP/1.1 a browser gives a site six connections, so
 * six tabs that each kept one would block every request.
 */
const BACKGROUND_GRACE_MS = 10_000;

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
    dispatch(connectionCheckRequested());
    // Asking for the profile shows whether the session has ended. Where the server answers but
    // a proxy blocks the stream, each failed try refreshes the screens instead.
    onEvent({ type: failures > 1 ? 'resync' : 'me' });
    await wait(backoffMs(failures), signal);
  }
}

/** Holds one stream of the server's events open while the app is visible and online. */
export function followLiveEvents(context: SessionContext): void {
  const { getState, onChange, run, signal } = context;
  const refresh = createLiveEventHandler(context);
  let stream: AbortController | undefined;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function update() {
    clearTimeout(updateTimer);
    const isWanted =
      !signal.aborted &&
      getState().connection.online &&
      AppState.currentState !== 'background';
    if (!isWanted) {
      stream?.abort();
      stream = undefined;
    } else if (!stream) {
      stream = new AbortController();
      const { signal: end } = stream;
      run(() => stayConnected(context, refresh, end));
    }
  }

  const appState = AppState.addEventListener('change', (state) => {
    clearTimeout(updateTimer);
    updateTimer = setTimeout(
      update,
      state === 'background' ? BACKGROUND_GRACE_MS : 0,
    );
  });
  onChange((state) => state.connection.online, update);
  signal.addEventListener('abort', () => {
    appState.remove();
    update();
  });
  update();
}
