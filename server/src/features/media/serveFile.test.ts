import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';
import { sampleVideo } from '../../../test/sampleMedia.ts';
import { FileLinks } from '../../platform/fileLinks.ts';
import { loadSecret } from '../../platform/secrets.ts';

const server = await startTestServer();
const { upload, download } = mediaClient(server);
const ana = await (await server.newOrganization()).addPerson('Ana');
const idea = await ideaAt('relate', ana);
const { url, sizeBytes: size } = (
  await upload(ana, idea.id, await sampleVideo())
).body;
const whole = await download(url);

test('a link needs no header, and its file may be cached', () => {
  expect(whole.headers).toMatchObject({
    'content-type': 'video/mp4',
    'content-length': String(size),
    'accept-ranges': 'bytes',
    'cache-control': expect.stringMatching(
      /^private, max-age=\d{5,6}, immutable$/,
    ),
  });
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=100-', 100, size - 1],
  ['bytes=-10', size - 10, size - 1],
  ['bytes=-99999999', 0, size - 1],
  [`bytes=5-${'9'.repeat(30)}`, 5, size - 1],
])('Range %s gives 206 with those bytes', async (range, start, end) => {
  const { status, headers, bytes } = await download(url, { range });
  expect([status, headers['content-range']]).toEqual([
    206,
    `bytes ${start}-${end}/${size}`,
  ]);
  expect(bytes.equals(whole.bytes.subarray(start, end + 1))).toBe(true);
});

test.each([`bytes=${size}-`, 'bytes=-0', 'bytes=9-3'])(
  'Range %s gives 416',
  async (range) => {
    const { status, headers } = await download(url, { range });
    expect([status, headers['content-range']]).toEqual([
      416,
      `bytes */${size}`,
    ]);
  },
);

test.each(['bytes=0-1,5-6', 'bytes=-', 'lines=1-2'])(
  'Range %s gives the whole file',
  async (range) => {
    const { status, bytes } = await download(url, { range });
    expect([status, bytes.length]).toEqual([200, size]);
  },
);

test('HEAD gives the size', async () => {
  const reply = await fetch(server.url + url, { method: 'HEAD' });
  expect([reply.status, reply.headers.get('content-length')]).toEqual([
    200,
    String(size),
  ]);
});

test('a link that was changed is refused', async () => {
  for (const changed of [
    url.split('?')[0],
    url.slice(0, -1),
    url.replace('.mp4', '.mov'),
    url.replace('expires=', 'expires=9'),
  ]) {
    expect((await download(changed)).status).toBe(403);
  }
});

test('another instance on the same database signs the same link', async () => {
  const { database, links } = server.services;
  const now = server.clock.now();
  const other = new FileLinks(await loadSecret(database.system, 'file links'), {
    now: () => now,
  });
  expect(other.urlFor('a/b.jpg')).toBe(links.urlFor('a/b.jpg'));
});

test('a link lasts at least a day and at most two, and the idea then gives a new one', async () => {
  server.clock.advance(DAY_MS - 600_000);
  expect((await download(url)).status).toBe(200);
  server.clock.advance(DAY_MS + 600_000);
  expect((await download(url)).status).toBe(403);
  expect(
    (await download((await ana.get(`/ideas/${idea.id}`)).media[0].url)).status,
  ).toBe(200);
});
