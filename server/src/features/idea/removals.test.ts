import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCrew, edit, ideaAt } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { ana } = await addCrew(await server.newOrganization());
const photo = await samplePhoto();
const { id: ideaId } = await ideaAt('relate', ana);
const post = (path: string, body: object) => (id: string) =>
  ana.request('POST', path, { ...body, id });

const KINDS = {
  draft: {
    create: post('/ideas', { title: 'Labels', relateText: 'Too far' }),
    path: '/ideas',
  },
  comment: {
    create: post(`/ideas/${ideaId}/comments`, { text: 'Hello' }),
    path: '/comments',
  },
  photo: {
    create: (id: string) =>
      mediaClient(server).upload(ana, ideaId, photo, { id }),
    path: `/ideas/${ideaId}/media`,
  },
  task: {
    create: post(`/ideas/${ideaId}/tasks`, { text: 'Count them' }),
    path: '/tasks',
  },
};

async function isAnywhere(id: string) {
  const lists = [
    '/ideas',
    ...['', '/comments', '/tasks'].map((part) => `/ideas/${ideaId}${part}`),
  ];
  return JSON.stringify(
    await Promise.all(lists.map((url) => ana.get(url))),
  ).includes(id);
}

describe.each(Object.entries(KINDS))('a removed %s', (_, { create, path }) => {
  test('does not come back when its request is sent again', async () => {
    const id = randomUUID();
    await create(id);
    expect(await isAnywhere(id)).toBe(true);
    await ana.delete(`${path}/${id}`);
    await create(id);
    expect(await isAnywhere(id)).toBe(false);
  });

  test('is refused when its request arrives after the removal', async () => {
    const id = randomUUID();
    expect((await ana.request('DELETE', `${path}/${id}`)).status).toBe(404);
    expect(await create(id)).toMatchObject({
      status: 410,
      body: { code: 'removed' },
    });
  });

  test('stays removed when both arrive together', async () => {
    for (let round = 0; round < 5; round++) {
      const id = randomUUID();
      await Promise.all([create(id), ana.request('DELETE', `${path}/${id}`)]);
      expect(await isAnywhere(id)).toBe(false);
    }
  });
});

test('a Submit that names an older version publishes nothing', async () => {
  const { id, updatedAt } = await ideaAt('draft', ana);
  await edit(ana, id, { relateText: 'Rewritten' });
  const reply = await ana.request('POST', `/ideas/${id}/submit`, {
    expectedUpdatedAt: updatedAt,
  });
  expect([reply.body.code, (await ana.get(`/ideas/${id}`)).step]).toEqual([
    'idea_updated',
    'draft',
  ]);
});
