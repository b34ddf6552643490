import type { LiveEvent } from '@frontline/core';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import type { OpenSession } from '../reducers/session.reducer';

/** The server sends a heartbeat well within this. A dead Wi-Fi link gives no other sign. */
const IDLE_TIMEOUT_MS = 60_000;

/** Reads a stream of events until it ends, fails, falls silent or `signal` aborts. Never rejects. */
export async function readEventStream(
  { server, token }: Pick<OpenSession, 'server' | 'token'>,
  onEvent: (event: LiveEvent) => void,
  signal: AbortSignal,
  path = '/events',
): Promise<void> {
  const connection = new AbortController();
  const disconnect = () => {
    clearTimeout(idleTimer);
    connection.abort();
  };
  signal.addEventListener('abort', disconnect);
  let idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);

  try {
    // A phone's own fetch cannot stream, and EventSource cannot send a header.
    const response = await fetch(`${server}${path}`, {
      headers: {
        Authorization: `Bearer ${token}`,
        Accept: 'text/event-stream',
      },
      signal: connection.signal,
    });
    if (!response.ok || !response.body) return;

    const parser = createParser({
      onEvent: ({ data }) => onEvent(JSON.parse(data)),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // However a stream ends, the caller opens another.
  } finally {
    signal.removeEventListener('abort', disconnect);
    disconnect();
  }
}
