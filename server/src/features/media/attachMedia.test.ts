import { randomUUID } from 'node:crypto';
import { MEDIA_LIMITS } from '@frontline/core';
import { expect, test, vi } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';
import {
  marked,
  markOf,
  padded,
  sampleHeic,
  samplePhoto,
  sampleVideo,
} from '../../../test/sampleMedia.ts';

const server = await startTestServer();
const { upload, sendForm, download, storedFiles, filesInProgress } =
  mediaClient(server);
const photo = await samplePhoto();

async function setUp(step: Parameters<typeof ideaAt>[0] = 'relate') {
  const org = await server.newOrganization();
  const { ana, bo, cy } = await addCrew(org);
  const idea = await ideaAt(step, ana, {
    collaborators: step === 'draft' ? [] : [bo],
  });
  const leftBehind = async () => [
    ...(await storedFiles(org.id)),
    ...(await filesInProgress()),
  ];
  return { org, ana, bo, cy, idea, leftBehind };
}

test('a photo shows on the idea, its card and its timeline, and moves only the activity time', async () => {
  const { ana, bo, idea } = await setUp();
  const events = vi.spyOn(server.services.events, 'publish');
  const { status, body } = await upload(bo, idea.id, photo, {
    caption: '  Before  ',
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    kind: 'photo',
    step: 'relate',
    caption: 'Before',
    uploadedBy: bo.id,
    width: 120,
    height: 80,
  });
  expect((await download(body.url)).bytes.length).toBe(body.sizeBytes);
  expect(events.mock.lastCall?.[0].event).toMatchObject({
    ideaId: idea.id,
    change: 'media',
  });

  const after = await ana.get(`/ideas/${idea.id}`);
  expect(after.media).toEqual([body]);
  expect(after.updatedAt).toBe(idea.updatedAt);
  expect(after.lastActivityAt > idea.lastActivityAt).toBe(true);
  expect((await ana.get('/ideas')).items[0]).toMatchObject({
    thumbnailUrl: body.thumbnailUrl,
    blurhash: body.blurhash,
  });
  expect(
    (await ana.get(`/ideas/${idea.id}/timeline`)).items.at(-1),
  ).toMatchObject({ kind: 'media_added', step: 'relate' });
});

test('content decides, not the name or the declared type', async () => {
  const { ana, idea } = await setUp();
  const heic = await upload(ana, idea.id, await sampleHeic(marked()));
  const shown = await download(heic.body.url);
  expect([shown.headers['content-type'], await markOf(shown.bytes)]).toEqual([
    'image/jpeg',
    'top left',
  ]);

  const file = new File([new Uint8Array(photo)], '../clip.mp4', {
    type: 'video/mp4',
  });
  const disguised = await sendForm(ana, 'POST', `/ideas/${idea.id}/media`, {
    step: 'relate',
    file,
  });
  expect(disguised.body.kind).toBe('photo');
});

test.each([
  [
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'SVG files',
  ],
  [
    '\uFEFF<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg"/>',
    'SVG files',
  ],
  ['<!DOCTYPE html><p>Hello', 'HTML files'],
  ['%PDF-1.7\n', 'PDF files'],
  ['Shift notes', 'not a photo or a video'],
  ['GIF89a', 'damaged'],
  ['\0\0\0\x10ftypisom\0\0\0\0', /damaged|no picture/],
  ['', 'empty'],
])(
  '%j named photo.jpg is refused and leaves nothing',
  async (content, reason) => {
    const { ana, idea, leftBehind } = await setUp();
    const { status, body } = await upload(
      ana,
      idea.id,
      new File([content], 'photo.jpg', { type: 'image/jpeg' }),
    );
    expect(status).toBe(422);
    expect(body.message).toMatch(reason);
    expect(await leftBehind()).toEqual([]);
  },
);

test.each([
  [
    'photo',
    samplePhoto,
    MEDIA_LIMITS.photoBytes,
    'at most 10 MB. This one is 10.1 MB.',
  ],
  [
    'video',
    sampleVideo,
    MEDIA_LIMITS.videoBytes,
    'at most 100 MB. This one is 100.1 MB.',
  ],
])(
  'a %s at the size limit is accepted, and one byte more is not',
  async (_, make, limit, message) => {
    const { ana, idea, org } = await setUp();
    const file = await make();
    const past = await upload(ana, idea.id, padded(file, limit + 1));
    expect(past).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining(message) },
    });
    expect(await storedFiles(org.id)).toEqual([]);
    expect((await upload(ana, idea.id, padded(file, limit))).status).toBe(201);
  },
);

test('a 63 s clip is refused, naming the limit', async () => {
  const { ana, idea, org } = await setUp();
  const { body } = await upload(
    ana,
    idea.id,
    await sampleVideo({ seconds: 63 }),
  );
  expect(body.message).toBe(
    'A video can be at most 60 s long. This one is 63 s.',
  );
  expect(await storedFiles(org.id)).toEqual([]);
});

test('of twelve uploads at once a step takes five, and the next step five more', async () => {
  const { ana, bo, idea, org } = await setUp('experiment');
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      upload(n % 2 ? ana : bo, idea.id, photo),
    ),
  );
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(5);
  expect(replies.filter(({ body }) => body.code === 'step_full')).toHaveLength(
    7,
  );
  expect(await storedFiles(org.id)).toHaveLength(10);
  expect(
    (await upload(ana, idea.id, photo, { step: 'experiment' })).status,
  ).toBe(201);
});

test('the same id gives one copy: at once, on a full step, and after archiving', async () => {
  const { ana, idea, org } = await setUp();
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => upload(ana, idea.id, photo, { id })),
  );
  expect(replies).toEqual(Array(4).fill(replies[0]));
  expect(await storedFiles(org.id)).toHaveLength(2);

  for (let n = 0; n < 4; n++) await upload(ana, idea.id, photo);
  expect(await upload(ana, idea.id, photo, { id })).toEqual(replies[0]);
  await ana.post(`/ideas/${idea.id}/archive`);
  expect(await upload(ana, idea.id, photo, { id })).toMatchObject({
    status: 201,
    body: { id },
  });
  expect((await upload(ana, idea.id, photo)).body.code).toBe('archived');
});

test("an id that is another upload's is refused", async () => {
  const { ana, bo, idea, org } = await setUp();
  const { id } = (await upload(ana, idea.id, photo)).body;
  const other = await ideaAt('draft', ana);
  expect((await upload(bo, idea.id, photo, { id })).status).toBe(409);
  expect((await upload(ana, other.id, photo, { id })).status).toBe(409);
  expect(await storedFiles(org.id)).toHaveLength(2);
});

test('only the people on an idea attach, and only up to its step', async () => {
  const { ana, cy, idea, leftBehind } = await setUp('experiment');
  const stranger = await (await server.newOrganization()).addPerson('Zed');
  expect((await upload(cy, idea.id, photo)).status).toBe(403);
  expect((await upload(stranger, idea.id, photo)).status).toBe(404);
  expect((await upload({ headers: {} }, idea.id, photo)).status).toBe(401);
  expect(
    (await upload(ana, idea.id, photo, { step: 'verify' })).body.code,
  ).toBe('step_not_reached');
  expect(await leftBehind()).toEqual([]);
});

test("a draft's media is its author's alone, and goes with the draft", async () => {
  const { ana, cy, idea, org } = await setUp('draft');
  const { body } = await upload(ana, idea.id, photo, { step: 'draft' });
  expect(body.step).toBe('relate');
  expect((await upload(cy, idea.id, photo)).status).toBe(404);
  expect(
    (await cy.request('DELETE', `/ideas/${idea.id}/media/${body.id}`)).status,
  ).toBe(404);

  await ana.delete(`/ideas/${idea.id}`);
  await expect.poll(() => storedFiles(org.id), { timeout: 30_000 }).toEqual([]);
});

test('a form that is not as asked gets a 400 that says why', async () => {
  const { ana, idea, leftBehind } = await setUp();
  const path = `/ideas/${idea.id}/media`;
  const twoFiles = new FormData();
  for (const name of ['a', 'b'])
    twoFiles.append('file', new Blob([new Uint8Array(photo)]), name);
  const raw = async (body: FormData | string, type?: string) => {
    const headers = { ...ana.headers, ...(type && { 'content-type': type }) };
    const reply = await fetch(server.url + path, {
      method: 'POST',
      headers,
      body,
    });
    return { status: reply.status, body: await reply.json() };
  };

  for (const [reply, reason] of [
    [
      await sendForm(ana, 'POST', path, { step: 'relate', photo }),
      'no field named file',
    ],
    [await sendForm(ana, 'POST', path, { file: photo }), 'step'],
    [await upload(ana, idea.id, photo, { id: '7' }), 'id'],
    [
      await upload(ana, idea.id, photo, { caption: 'a'.repeat(201) }),
      'at most 200',
    ],
    [await upload(ana, idea.id, photo, { caption: 'a\0' }), 'cannot be stored'],
    [await raw(twoFiles), 'one file'],
    [
      await raw(
        '--x\r\nContent-Disposition: form-data; name="file"\r\n\r\nabc',
        'multipart/form-data; boundary=x',
      ),
      'broken off',
    ],
    [await raw('abc', 'multipart/form-data'), 'not a form'],
    [await raw('{}', 'application/json'), 'multipart'],
  ] as const) {
    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(reason) },
    });
  }
  expect(await leftBehind()).toEqual([]);
});

test('an upload that is broken off leaves nothing', async () => {
  const { ana, idea, leftBehind } = await setUp();
  const cable = new AbortController();
  const start = Buffer.concat([
    Buffer.from(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    ),
    photo,
  ]);
  const sending = fetch(`${server.url}/ideas/${idea.id}/media`, {
    method: 'POST',
    headers: {
      ...ana.headers,
      'content-type': 'multipart/form-data; boundary=x',
    },
    body: new ReadableStream({ start: (stream) => stream.enqueue(start) }),
    duplex: 'half',
    signal: cable.signal,
  });
  await expect.poll(filesInProgress, { timeout: 30_000 }).toHaveLength(1);
  cable.abort();
  await expect(sending).rejects.toThrow('aborted');
  await expect.poll(leftBehind, { timeout: 30_000 }).toEqual([]);
});

test.each([
  ['ENOSPC: no space left on device', 'no room'],
  ['connect ECONNREFUSED', 'cannot reach'],
])(
  'a store that fails halfway with %j gives a 503, and a retry succeeds',
  async (fault, message) => {
    const { ana, idea, leftBehind } = await setUp();
    const { storage } = server.services;
    const put = storage.put.bind(storage);
    vi.spyOn(storage, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValueOnce(new Error(fault));
    const id = randomUUID();

    const failed = await upload(ana, idea.id, photo, { id });
    expect(failed).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining(message) },
    });
    expect(await leftBehind()).toEqual([]);
    expect((await upload(ana, idea.id, photo, { id })).status).toBe(201);
    vi.restoreAllMocks();
  },
);
