import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  marked,
  markOf,
  samplePhoto,
  sampleVideo,
} from '../../../../test/sampleMedia.ts';
import { startTestServer } from '../../../../test/server.ts';
import { mediaClient } from '../../../../test/uploads.ts';

const server = await startTestServer();
const { sendForm, download, storedFiles } = mediaClient(server);

test('a profile photo is square, upright and bare, and replaces the one before', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana');
  await sendForm(ana, 'PUT', '/me/avatar', { file: await samplePhoto() });
  const file = await marked()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { avatarUrl } = (await sendForm(ana, 'PUT', '/me/avatar', { file }))
    .body;

  const { bytes } = await download(avatarUrl);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([width, height, exif, await markOf(bytes)]).toEqual([
    320,
    320,
    undefined,
    'top right',
  ]);
  expect((await ana.get('/me')).avatarUrl).toBe(avatarUrl);
  expect(await storedFiles(org.id)).toHaveLength(1);

  expect(await ana.delete('/me/avatar')).toEqual({ avatarUrl: null });
  expect((await ana.get('/me')).avatarUrl).toBeNull();
  expect(await storedFiles(org.id)).toEqual([]);
});

test('a video is no profile photo', async () => {
  const ana = await (await server.newOrganization()).addPerson('Ana');
  const { status, body } = await sendForm(ana, 'PUT', '/me/avatar', {
    file: await sampleVideo(),
  });
  expect([status, body.message]).toEqual([
    422,
    'A profile photo cannot be a video.',
  ]);
});
