import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';

const server = await startTestServer();
const { upload, download, storedFiles } = mediaClient(server);
const photo = await samplePhoto();

async function setUp() {
  const org = await server.newOrganization();
  const { ana, bo, cy, di } = await addCrew(org);
  const admin = await org.addPerson('Olga', { role: 'admin' });
  const idea = await ideaAt('verify', ana, { collaborators: [bo] });
  const media = (await upload(ana, idea.id, photo)).body;
  const ideaPath = `/ideas/${idea.id}`;
  return {
    org,
    ana,
    bo,
    cy,
    di,
    admin,
    idea,
    media,
    ideaPath,
    path: `${ideaPath}/media/${media.id}`,
  };
}

test('the people on an idea write and clear captions', async () => {
  const { bo, cy, path, ideaPath } = await setUp();
  expect((await bo.patch(path, { caption: 'Station 4' })).caption).toBe(
    'Station 4',
  );
  expect((await cy.request('PATCH', path, { caption: 'Mine' })).status).toBe(
    403,
  );
  expect((await cy.get(ideaPath)).media[0].caption).toBe('Station 4');
  expect((await bo.patch(path, { caption: ' ' })).caption).toBeNull();
});

test('removing deletes the files and passes the cover on', async () => {
  const { org, ana, bo, cy, idea, media, path, ideaPath } = await setUp();
  const second = (await upload(ana, idea.id, photo)).body;
  expect((await cy.request('DELETE', path)).status).toBe(403);

  await bo.delete(path);
  expect(await ana.get(ideaPath)).toMatchObject({
    media: [second],
    thumbnailUrl: second.thumbnailUrl,
  });
  expect((await download(media.url)).status).toBe(404);
  expect((await bo.request('DELETE', path)).status).toBe(404);

  await bo.delete(`${ideaPath}/media/${second.id}`);
  expect(await ana.get(ideaPath)).toMatchObject({
    thumbnailUrl: null,
    blurhash: null,
  });
  expect(await storedFiles(org.id)).toEqual([]);
});

test('what a verifier confirmed is removed only by an admin with a reason', async () => {
  const { ana, cy, di, admin, idea, path, ideaPath } = await setUp();
  await cy.post(`${ideaPath}/votes`, { vote: 'confirm' });
  await di.post(`${ideaPath}/votes`, { vote: 'confirm' });
  await ana.post(`${ideaPath}/advance`, {
    expectedUpdatedAt: (await ana.get(ideaPath)).updatedAt,
  });
  await upload(ana, idea.id, photo);
  expect((await ana.get(ideaPath)).media).toMatchObject([
    { removable: 'no' },
    { removable: 'yes' },
  ]);
  expect((await admin.get(ideaPath)).media[0].removable).toBe('with_reason');

  expect(
    (await ana.request('DELETE', path, { reason: 'Blurred' })).body.code,
  ).toBe('media_confirmed');
  expect(
    (await ana.request('PATCH', path, { caption: 'After' })).body.code,
  ).toBe('media_confirmed');
  expect((await admin.request('DELETE', path, { reason: ' ' })).body.code).toBe(
    'reason_required',
  );
  await admin.delete(path, { reason: 'Shows a badge number' });
  expect((await ana.get(`${ideaPath}/timeline`)).items.at(-1)).toMatchObject({
    kind: 'media_removed',
    actor: { id: admin.id },
    note: 'Shows a badge number',
  });
});

test('a reject clears the confirms, and so frees the media', async () => {
  const { ana, cy, di, ideaPath } = await setUp();
  await cy.post(`${ideaPath}/votes`, { vote: 'confirm' });
  expect((await ana.get(ideaPath)).media[0].removable).toBe('no');
  await di.post(`${ideaPath}/votes`, {
    vote: 'reject',
    comment: 'Measure again',
  });
  expect((await ana.get(ideaPath)).media[0].removable).toBe('yes');
});

test("an archived idea's media does not change", async () => {
  const { ana, path, ideaPath } = await setUp();
  await ana.post(`${ideaPath}/archive`);
  expect((await ana.request('DELETE', path)).body.code).toBe('archived');
  expect(
    (await ana.request('PATCH', path, { caption: 'Late' })).body.code,
  ).toBe('archived');
});

test("media is not reached through one's own idea, or from another organization", async () => {
  const { cy, media, path } = await setUp();
  const own = await ideaAt('relate', cy);
  const stranger = await (
    await server.newOrganization()
  ).addPerson('Zed', { role: 'admin' });
  expect(
    (await cy.request('DELETE', `/ideas/${own.id}/media/${media.id}`)).status,
  ).toBe(404);
  expect(
    (await stranger.request('DELETE', path, { reason: 'Spam' })).status,
  ).toBe(404);
  expect((await download(media.url)).status).toBe(200);
});

test('archiving does not hide a picture from an admin, whose removal is recorded', async () => {
  const { ana, admin, path, ideaPath } = await setUp();
  await ana.post(`${ideaPath}/archive`);
  await admin.delete(path, { reason: 'Shows a face' });
  expect((await ana.get(ideaPath)).media).toEqual([]);
  expect((await admin.get('/admin/actions')).items[0].summary).toContain(
    'Shows a face',
  );
});
