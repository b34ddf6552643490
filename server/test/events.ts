import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { LiveEvent } from '@frontline/core';
import { expect, onTestFinished } from 'vitest';

export const PATIENTLY = { timeout: 20_000, interval: 20 };

/** Opens a stream of events for the rest of the test, and waits for its first event. */
export async function listen(
  server: { url: string },
  { headers }: { headers: object },
  path = '/events',
) {
  const request = get(`${server.url}${path}`, { headers: { ...headers } });
  onTestFinished(() => void request.destroy());
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const events: LiveEvent[] = [];
  // A stream that is cut can end in half a frame.
  let unfinished = '';
  response.setEncoding('utf8').on('data', (text: string) => {
    const frames = (unfinished + text).split('\n\n');
    unfinished = frames.pop() ?? '';
    for (const frame of frames)
      if (frame.startsWith('data: ')) events.push(JSON.parse(frame.slice(6)));
  });
  const ended = new Promise((resolve) => response.on('close', resolve));
  const hears = (event: object) =>
    expect
      .poll(() => events, PATIENTLY)
      .toContainEqual(expect.objectContaining(event));
  await hears({ type: 'resync' });
  return { response, events, ended, hears };
}
