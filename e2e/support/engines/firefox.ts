import { on } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  ELEMENT_ID,
  startProgram,
  type Host,
  type Session,
} from './session.ts';

const PREFERENCES = {
  'marionette.port': 0,
  // It can look up no name but localhost, so it calls none of its maker's services.
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'browser.newtabpage.enabled': false,
  'dom.ipc.processPrelaunch.enabled': false,
};

/** Debian has no geckodriver. Firefox takes the same commands itself, each as `length:json`. */
async function marionette(port: number) {
  const socket = connect(port, '127.0.0.1');
  const chunks = on(socket, 'data', { close: ['close'] });
  let unread = Buffer.alloc(0);
  async function receive() {
    for (;;) {
      const start = unread.indexOf(':') + 1;
      const end = start + parseInt(unread.toString('latin1', 0, start));
      if (unread.length >= end) {
        const message = JSON.parse(unread.toString('utf8', start, end));
        unread = unread.subarray(end);
        return message;
      }
      const { done, value } = await chunks.next();
      if (done) throw new Error('Firefox has closed.');
      unread = Buffer.concat([unread, ...value]);
    }
  }
  await receive();

  return async (command: string, parameters = {}) => {
    const text = JSON.stringify([0, 1, `WebDriver:${command}`, parameters]);
    socket.write(`${Buffer.byteLength(text)}:${text}`);
    const [, , error, result] = await receive();
    if (error) throw new Error(`${error.error}: ${error.message}`);
    return result?.value;
  };
}

export async function startFirefox(host: Host): Promise<Session> {
  await writeFile(
    join(host.home, 'user.js'),
    Object.entries(PREFERENCES).map(
      ([name, value]) => `user_pref("${name}", ${value});\n`,
    ),
  );
  await startProgram(host, [
    'firefox-esr',
    '--headless',
    '--marionette',
    '--no-remote',
    '--profile',
    host.home,
  ]);
  const readPort = () =>
    readFile(join(host.home, 'MarionetteActivePort'), 'utf8').then(
      Number,
      () => 0,
    );
  await expect.poll(readPort, { timeout: 60_000 }).toBeGreaterThan(0);

  const send = await marionette(await readPort());
  await send('NewSession');
  return {
    go: (url) => send('Navigate', { url }),
    run: (script) => send('ExecuteScript', { script, args: [] }),
    find: async (value) =>
      (await send('FindElement', { using: 'xpath', value }))[ELEMENT_ID],
    click: (id) => send('ElementClick', { id }),
    type: (id, text) => send('ElementSendKeys', { id, text }),
  };
}
