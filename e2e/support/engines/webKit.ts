import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { apiClient } from '../api.ts';
import {
  ELEMENT_ID,
  startProgram,
  type Host,
  type Session,
} from './session.ts';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Safari's engine, on a display of its own. Under automation it keeps nothing on disk, like a private tab. */
export async function startWebKit(host: Host): Promise<Session> {
  const screen = await startProgram(
    host,
    ['Xvfb', '-displayfd', '1', '-nolisten', 'tcp'],
    {
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  const display = parseInt(String(await once(screen.stdout!, 'data')));
  const port = await freePort();
  await startProgram(host, ['WebKitWebDriver', `--port=${port}`], {
    env: {
      DISPLAY: `:${display}`,
      // There is no graphics card, and no desktop to talk to.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      NO_AT_BRIDGE: '1',
      GIO_USE_PROXY_RESOLVER: 'dummy',
    },
  });
  const driver = apiClient(`http://127.0.0.1:${port}`);
  await expect(() => driver.get('/status')).toPass({ timeout: 60_000 });

  const { sessionId } = (await driver.post('/session', { capabilities: {} }))
    .value;
  const send = async (path: string, body = {}) =>
    (await driver.post(`/session/${sessionId}/${path}`, body)).value;
  return {
    go: (url) => send('url', { url }),
    run: (script) => send('execute/sync', { script, args: [] }),
    find: async (value) =>
      (await send('element', { using: 'xpath', value }))[ELEMENT_ID],
    click: (id) => send(`element/${id}/click`),
    type: (id, text) => send(`element/${id}/value`, { text }),
  };
}
