import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { samplePhoto, sampleVideo } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { upload, sendForm, download, storedFiles } = mediaClient(server);
const photo = await samplePhoto();

async function setUp(step: Parameters<typeof ideaAt>[0] = 'relate') {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt(step, crew.ana);
  const path = `/ideas/${idea.id}`;
  const mediaIds = async () =>
    (await crew.ana.get(path)).media.map(({ id }: { id: string }) => id);
  return { ...crew, org, idea, path, mediaIds };
}

test('files keep the order in which they were picked, and can be moved', async () => {
  const { ana, cy, idea, path, mediaIds } = await setUp();
  const picked = async (position?: string) =>
    (
      await upload(ana, idea.id, photo, {
        caption: 'Rack',
        ...(position && { position }),
      })
    ).body;
  const [third, second, first] = [
    await picked(),
    await picked('2000'),
    await picked('1000'),
  ];
  expect(await mediaIds()).toEqual([first.id, second.id, third.id]);

  const move = { position: 999.5 };
  expect(
    (await cy.request('PATCH', `${path}/media/${third.id}`, move)).status,
  ).toBe(403);
  expect(await ana.patch(`${path}/media/${third.id}`, move)).toEqual({
    ...third,
    ...move,
  });
  expect(await mediaIds()).toEqual([third.id, first.id, second.id]);
  expect((await ana.get(path)).thumbnailUrl).toBe(third.thumbnailUrl);
});

test('a file that was taken before a reject and arrives after it stays with its attempt', async () => {
  const { ana, cy, idea, path } = await setUp('verify');
  await cy.post(`${path}/votes`, { vote: 'reject', comment: 'It still jams' });
  const send = async (fields: Record<string, string>) =>
    (await upload(ana, idea.id, photo, fields)).body;

  expect(await send({ step: 'verify', round: '1' })).toMatchObject({
    step: 'verify',
    round: 1,
  });
  expect((await ana.get(path)).afterMediaId).toBeNull();
  expect((await send({ step: 'verify' })).code).toBe('step_not_reached');
  expect((await send({ step: 'experiment', round: '7' })).round).toBe(2);
});

test('a voice note counts toward the five, and is no cover', async () => {
  const { ana, idea, path } = await setUp();
  const { body } = await upload(
    ana,
    idea.id,
    await sampleVideo({ picture: '-vn' }),
  );
  expect(body).toMatchObject({
    kind: 'audio',
    playsEverywhere: true,
    processing: false,
  });
  expect((await download(body.url)).headers['content-type']).toBe('audio/mp4');
  expect((await ana.get(path)).thumbnailUrl).toBeNull();
  for (let n = 0; n < 4; n++) await upload(ana, idea.id, photo);
  expect((await upload(ana, idea.id, photo)).body.code).toBe('step_full');
});

test('a comment’s files are its author’s, take no place on a step, and go with it', async () => {
  const { org, ana, cy, path, mediaIds } = await setUp();
  const comment = await cy.post(`${path}/comments`, { text: 'Like this?' });
  const attach = (sender = cy, id: string = randomUUID()) =>
    sendForm(sender, 'POST', `/comments/${comment.id}/media`, {
      id,
      file: photo,
    });

  expect((await attach(ana)).status).toBe(403);
  const { body } = await attach();
  expect(body).toMatchObject({
    parent: { type: 'comment', id: comment.id },
    removable: 'yes',
  });
  for (let n = 0; n < 4; n++) await attach();
  expect((await attach()).body.code).toBe('step_full');
  expect((await attach(cy, body.id)).body).toEqual(body);
  expect(await mediaIds()).toEqual([]);

  const file = `${path}/media/${body.id}`;
  expect(await ana.get(file)).toEqual({ ...body, removable: 'no' });
  expect((await ana.request('DELETE', file)).status).toBe(403);
  await cy.delete(file);
  await cy.delete(`/comments/${comment.id}`);
  expect((await attach()).status).toBe(410);
  await expect.poll(() => storedFiles(org.id), { timeout: 30_000 }).toEqual([]);
});
