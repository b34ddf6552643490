import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { DAY_MS, MEDIA_LIMITS } from '@frontline/core';
import { Upload } from 'tus-js-client';
import { expect, test, vi } from 'vitest';
import { addCrew, ideaAt } from '../../../../test/ideas.ts';
import {
  padded,
  samplePhoto,
  sampleVideo,
} from '../../../../test/sampleMedia.ts';
import { onPostgres, startTestServer } from '../../../../test/server.ts';
import { mediaClient } from '../../../../test/uploads.ts';
import { diskStorage } from '../../../platform/storage/disk.ts';
import { sweepOrphans } from '../sweep.ts';

const MB = 2 ** 20;
const server = await startTestServer();
const second = onPostgres
  ? await startTestServer({ databaseUrl: server.services.config.databaseUrl })
  : undefined;
const { upload, storedFiles } = mediaClient(server);
const photo = await samplePhoto();
const large = padded(photo, 3 * MB);

type Texts = Record<string, string>;

async function setUp(step: 'draft' | 'relate' = 'relate') {
  const org = await server.newOrganization();
  const { ana, cy } = await addCrew(org);
  const idea = await ideaAt(step, ana);
  const id = randomUUID();

  function tus(person = ana, url = server.url) {
    const headers = { ...person.headers, 'tus-resumable': '1.0.0' };
    const pieceHeaders = (offset: number) => ({
      ...headers,
      'content-type': 'application/offset+octet-stream',
      'upload-offset': String(offset),
    });
    async function send(
      method: string,
      path: string,
      more: Texts,
      body?: Buffer,
    ) {
      const reply = await fetch(url + path, {
        method,
        headers: { ...headers, ...more },
        body: body && new Uint8Array(body),
      });
      const text = await reply.text();
      return {
        status: reply.status,
        offset: Number(reply.headers.get('upload-offset') ?? NaN),
        location: reply.headers.get('location'),
        body: text && JSON.parse(text),
      };
    }
    return {
      create: (size: number, more: Texts = {}) =>
        send('POST', '/uploads', {
          'upload-length': String(size),
          'upload-metadata': Object.entries({
            id,
            ideaId: idea.id,
            step: 'relate',
            ...more,
          })
            .map(([name, value]) => `${name} ${btoa(value)}`.trim())
            .join(),
        }),
      head: () => send('HEAD', `/uploads/${id}`, {}),
      end: () => send('DELETE', `/uploads/${id}`, {}),
      patch: (offset: number, bytes: Buffer) =>
        send(
          'PATCH',
          `/uploads/${id}`,
          { ...pieceHeaders(offset), prefer: 'return=representation' },
          bytes,
        ),
      /** Promises all of `large`, and stops after a part and a half. Resolves once the server has stored the first. */
      async stall() {
        const request = httpRequest(`${url}/uploads/${id}`, {
          method: 'PATCH',
          headers: { ...pieceHeaders(0), 'content-length': large.length },
          agent: false,
        }).on('error', () => undefined);
        await new Promise((sent) =>
          request.write(large.subarray(0, 1.5 * MB), sent),
        );
        await expect.poll(parts, { timeout: 30_000 }).toHaveLength(1);
        return request;
      },
    };
  }
  const parts = async () =>
    (await storedFiles(org.id)).filter((key) => key.endsWith('.part'));
  const media = async () => (await ana.get(`/ideas/${idea.id}`)).media;
  return { org, ana, cy, idea, id, tus, parts, media };
}

test('a stock tus client attaches a trimmed video, and no part is left', async () => {
  const { ana, idea, id, parts, media } = await setUp();
  const file = await sampleVideo({ seconds: 3 });
  await new Promise((onSuccess, onError) =>
    new Upload(file, {
      endpoint: `${server.url}/uploads`,
      headers: ana.headers as Texts,
      chunkSize: 4000,
      retryDelays: [],
      metadata: {
        id,
        ideaId: idea.id,
        step: 'relate',
        trimEnd: '2',
        caption: 'Größe',
        filename: 'a.mp4',
      },
      onSuccess,
      onError,
    }).start(),
  );
  expect(await media()).toMatchObject([
    { id, durationSeconds: 2, caption: 'Größe' },
  ]);
  expect(await parts()).toEqual([]);
});

test.each(['is cut', 'goes silent'])(
  'when a link %s, every byte that arrived is kept',
  async (fate) => {
    const { tus, id } = await setUp();
    expect(await tus().create(large.length)).toMatchObject({
      status: 201,
      location: `/uploads/${id}`,
    });
    const request = await tus().stall();
    if (fate === 'is cut') request.socket!.end();

    const { offset } = await tus().head();
    expect(offset).toBe(1.5 * MB);
    expect((await tus().patch(0, large)).status).toBe(409);
    expect(await tus().patch(offset, large.subarray(offset))).toMatchObject({
      status: 200,
      body: { id, kind: 'photo' },
    });
    request.destroy();
  },
);

test.skipIf(!second)(
  'another instance takes over from a silent request',
  async () => {
    const { ana, tus, media } = await setUp();
    const store = diskStorage(join(server.services.config.dataDir, 'media'));
    Object.assign(second!.services.storage, store);
    await tus().create(large.length);
    const request = await tus().stall();

    const there = tus(ana, second!.url);
    const { offset } = await there.head();
    expect(offset).toBe(1.5 * MB);
    expect((await there.patch(offset, large.subarray(offset))).status).toBe(
      200,
    );
    expect(await media()).toHaveLength(1);
    request.destroy();
  },
);

test('the lock of a killed server runs out', async () => {
  const { tus, id } = await setUp();
  await tus().create(photo.length);
  await server.services.database.system
    .updateTable('uploads')
    .set({
      lockedBy: randomUUID(),
      lockedUntil: new Date(Date.now() + 300).toISOString(),
    })
    .where('id', '=', id)
    .execute();
  expect((await tus().patch(0, photo)).status).toBe(200);
});

test('a lost last reply is harmless, however the client goes on', async () => {
  const { tus, media } = await setUp();
  await tus().create(photo.length);
  const { body } = await tus().patch(0, photo);

  expect((await tus().head()).offset).toBe(photo.length);
  expect((await tus().create(photo.length)).status).toBe(201);
  expect((await tus().head()).offset).toBe(photo.length);
  expect((await tus().patch(photo.length, Buffer.of())).body).toEqual(body);
  expect(await media()).toEqual([body]);
});

test('after a failure while attaching, asking for the offset finishes the work', async () => {
  const { tus, media } = await setUp();
  await tus().create(photo.length);
  const read = vi
    .spyOn(server.services.storage, 'read')
    .mockRejectedValue(new Error('down'));
  expect((await tus().patch(0, photo)).status).toBe(503);
  expect((await tus().head()).status).toBe(503);
  read.mockRestore();
  expect((await tus().head()).offset).toBe(photo.length);
  expect(await media()).toHaveLength(1);
});

test('an upload whose part the store has lost starts again', async () => {
  const { tus, parts } = await setUp();
  await tus().create(photo.length);
  await tus().patch(0, photo.subarray(0, 100));
  await server.services.storage.delete((await parts())[0]!);
  expect((await tus().patch(100, photo.subarray(100))).status).toBe(404);
  await tus().create(photo.length);
  expect((await tus().patch(0, photo)).status).toBe(200);
});

test('a refusal of the content also reaches a client that missed it', async () => {
  const { tus, parts } = await setUp();
  const pdf = Buffer.from('%PDF-1.7\n');
  const refused = { status: 422, body: { code: 'unsupported_media' } };
  await tus().create(pdf.length);
  expect(await tus().patch(0, pdf)).toMatchObject(refused);
  expect((await tus().head()).status).toBe(404);
  expect(await tus().create(pdf.length)).toMatchObject(refused);
  expect(await parts()).toEqual([]);
});

test('permission, step, size and room are refused before the bytes', async () => {
  const { ana, cy, idea, tus } = await setUp();
  const codeOf = async (reply: Promise<{ body: { code: string } }>) =>
    (await reply).body.code;
  expect(await codeOf(tus(cy).create(9))).toBe('forbidden');
  expect(await codeOf(tus().create(9, { step: 'verify' }))).toBe(
    'step_not_reached',
  );
  expect(await codeOf(tus().create(9, { step: '' }))).toBe('invalid_input');
  expect(await codeOf(tus().create(9, { id: '../7' }))).toBe('invalid_input');
  expect(await codeOf(tus().create(0))).toBe('empty_file');
  expect(await codeOf(tus().create(MEDIA_LIMITS.videoBytes + 1))).toBe(
    'media_limit',
  );
  expect(await codeOf(tus().create(11 * MB, { kind: 'photo' }))).toBe(
    'media_limit',
  );
  await tus().create(11 * MB);
  expect(await codeOf(tus().patch(0, photo))).toBe('media_limit');

  await tus().create(photo.length);
  await tus().patch(0, photo.subarray(0, 100));
  const others = [];
  for (let n = 0; n < 5; n++) others.push(await upload(ana, idea.id, photo));
  expect(await codeOf(tus().create(9, { id: randomUUID() }))).toBe('step_full');
  expect(await codeOf(tus().patch(100, photo.subarray(100)))).toBe('step_full');
  await ana.delete(`/ideas/${idea.id}/media/${others[0]!.body.id}`);
  expect((await tus().patch(100, photo.subarray(100))).status).toBe(200);
});

test('an upload is its sender’s alone', async () => {
  const { cy, tus } = await setUp();
  const stranger = await (await server.newOrganization()).addPerson('Zed');
  await tus().create(photo.length);
  for (const other of [tus(cy), tus(stranger)]) {
    for (const reply of [
      await other.head(),
      await other.patch(0, photo),
      await other.end(),
    ])
      expect(reply.status).toBe(404);
  }
  expect((await tus(cy).create(photo.length)).status).toBe(409);
  expect((await tus().head()).offset).toBe(0);
});

test.each(['it is ended', 'it is withdrawn', 'its draft is deleted'])(
  'the parts go when %s',
  async (reason) => {
    const { ana, idea, id, tus, parts } = await setUp('draft');
    await tus().create(large.length);
    await tus().patch(0, large.subarray(0, 100));
    if (reason === 'it is ended') await tus().end();
    else if (reason === 'it is withdrawn')
      await ana.request('DELETE', `/ideas/${idea.id}/media/${id}`);
    else await ana.delete(`/ideas/${idea.id}`);
    expect((await tus().head()).status).toBe(404);
    await expect.poll(parts, { timeout: 30_000 }).toEqual([]);
  },
);

test.each([
  ['permission', 'cy', 5, 'forbidden'],
  ['room', 'ana', 5, 'step_full'],
  ['size', 'ana', 0, 'media_limit'],
] as const)(
  'a form is refused for %s while it is still being sent',
  async (_, who, attached, code) => {
    const { idea, ...people } = await setUp();
    for (let n = 0; n < attached; n++) await upload(people.ana, idea.id, photo);
    const request = httpRequest(`${server.url}/ideas/${idea.id}/media`, {
      method: 'POST',
      agent: false,
      headers: {
        ...people[who].headers,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 20 * MB,
      },
    });
    const part = (name: string) =>
      `--x\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`;
    request.write(
      `${part('id')}${randomUUID()}\r\n${part('step')}relate\r\n${part('file')}`,
    );
    request.write(photo);
    const [response] = await once(request, 'response');
    const [body] = await once(response, 'data');
    expect(JSON.parse(body).code).toBe(code);
    request.destroy();
  },
);

test('unfinished uploads count toward a person’s limit, until the sweep takes them', async () => {
  const { ana, idea, tus, parts } = await setUp();
  await tus().create(100 * MB);
  await tus().patch(0, Buffer.alloc(100));
  const another = () => tus().create(100 * MB, { id: randomUUID() });
  for (let n = 1; n < 30; n++) expect((await another()).status).toBe(201);
  expect((await another()).body.code).toBe('uploads_exceeded');
  expect((await upload(ana, idea.id, photo)).body.code).toBe(
    'uploads_exceeded',
  );

  server.clock.advance(2 * DAY_MS);
  await sweepOrphans(server.services);
  expect(await parts()).toHaveLength(1);
  server.clock.advance(2 * DAY_MS);
  await sweepOrphans(server.services);
  await expect.poll(parts, { timeout: 30_000 }).toEqual([]);
  expect((await another()).status).toBe(201);
});
