import { once } from 'node:events';
import { connect } from 'node:net';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addCrew, ideaAt } from '../../test/ideas.ts';
import { padded, samplePhoto } from '../../test/sampleMedia.ts';
import { startTestServer } from '../../test/server.ts';
import { PERSON_PER_MINUTE } from './rateLimits.ts';

const server = await startTestServer();
const { ana } = await addCrew(await server.newOrganization());
const MINUTE = 60_000;

afterEach(() => vi.useRealTimers());

describe('an unfinished body', () => {
  /** Sends a request's head, with the server's deadlines on a clock that the test moves. */
  async function begin(path: string, headers: object) {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const arrived = once(server.app.server, 'request');
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    onTestFinished(() => void socket.destroy());
    socket.on('error', () => undefined);
    const lines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    socket.write(
      `POST ${path} HTTP/1.1\r\nhost: test\r\n${lines.join('')}\r\n`,
    );
    const [{ socket: accepted }] = await arrived;
    return {
      socket,
      /** Whether the connection is still open a minute after these bytes have arrived. */
      async survives(bytes: string | Buffer) {
        const expected = accepted.bytesRead + bytes.length;
        socket.write(bytes);
        while (accepted.bytesRead < expected) await new Promise(setImmediate);
        vi.advanceTimersByTime(MINUTE);
        return !accepted.destroyed;
      },
    };
  }

  test.each([
    ['/auth/domain-check', 'application/json'],
    ['/ideas', 'application/json'],
    ['/me/avatar', 'multipart/form-data; boundary=x'],
    ['/nowhere', 'application/json'],
  ])(
    'of a stranger to %s is closed after a minute, however it drips',
    async (path, type) => {
      const { survives } = await begin(path, {
        'content-type': type,
        'content-length': 90_000,
      });
      expect(await survives(' '.repeat(20_000))).toBe(false);
    },
  );

  const head =
    '--x\r\ncontent-disposition: form-data; name="step"\r\n\r\nrelate\r\n--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
  async function beginUpload(length: number) {
    const { id } = await ideaAt('relate', ana);
    return begin(`/ideas/${id}/media`, {
      ...ana.headers,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': length,
    });
  }

  test('of a slow upload stays open for as long as it makes progress', async () => {
    const file = padded(await samplePhoto(), 50_000);
    const form = Buffer.concat([
      Buffer.from(head),
      file,
      Buffer.from('\r\n--x--\r\n'),
    ]);
    const { socket, survives } = await beginUpload(form.length);
    for (let at = 0; at < 40_000; at += 5000)
      expect(await survives(form.subarray(at, at + 5000))).toBe(true);
    socket.write(form.subarray(40_000));
    expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 201/);
  });

  test('of an upload that only drips is closed', async () => {
    const { survives } = await beginUpload(1_000_000);
    expect(await survives(head + 'x'.repeat(5000))).toBe(true);
    expect(await survives('x')).toBe(false);
  });
});

test("a stranger's body is small, and nobody's has thousands of values", async () => {
  const email = 'a'.repeat(200_000);
  expect(
    (await server.stranger.request('POST', '/auth/domain-check', { email }))
      .status,
  ).toBe(413);
  const mentionIds = Array(100_000).fill(1);
  const { id } = await ideaAt('relate', ana);
  expect(
    (
      await ana.request('POST', `/ideas/${id}/comments`, {
        text: 'Hi',
        mentionIds,
      })
    ).status,
  ).toBe(413);
});

test.each([
  ['GET', '/teams', PERSON_PER_MINUTE.reads],
  ['POST', '/inbox/read', PERSON_PER_MINUTE.writes],
])(
  "one person's %s requests are limited for a minute, and nobody else's",
  async (method, url, limit) => {
    const { ana, bo } = await addCrew(await server.newOrganization());
    vi.useFakeTimers({ toFake: ['Date'] });
    const statusOf = async (person) =>
      (await person.request(method, url)).status;
    for (let count = 0; count < limit; count++)
      expect(await statusOf(ana)).toBe(200);
    expect(await ana.request(method, url)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
      body: {
        code: 'too_many_requests',
        message: expect.stringContaining('60 s'),
      },
    });
    expect(await statusOf(bo)).toBe(200);
    vi.setSystemTime(Date.now() + MINUTE);
    expect(await statusOf(ana)).toBe(200);
  },
);

test('no reply of the API may be kept in a cache, a refusal included', async () => {
  for (const client of [ana, server.stranger])
    expect((await client.request('GET', '/me')).headers['cache-control']).toBe(
      'no-store',
    );
});
