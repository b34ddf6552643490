import { afterAll, expect, test } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { FFMPEG, samplePhoto, sampleVideo } from '../../../test/sampleMedia.ts';
import { startSeaweed } from '../../../test/seaweed.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const seaweed = await startSeaweed();
afterAll(() => seaweed.close());
const server = await startTestServer({
  s3: seaweed.s3,
  ffmpeg: FFMPEG,
  logLevel: 'silent',
});
const { upload, download, storedFiles } = mediaClient(server);

test('on an S3 store a video is converted and served by range, and an outage gives 503', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana');
  const { id } = await ideaAt('relate', ana);
  const media = async () => (await ana.get(`/ideas/${id}`)).media;

  await upload(
    ana,
    id,
    await sampleVideo({ picture: '-c:v libx264 -pix_fmt yuv444p' }),
  );
  await expect
    .poll(media, { timeout: 90_000 })
    .toMatchObject([{ processing: false, thumbnailUrl: expect.any(String) }]);
  const [{ url }] = await media();
  const part = await download(url, { range: 'bytes=4-7' });
  expect([part.status, String(part.bytes)]).toEqual([206, 'ftyp']);
  expect(await storedFiles(org.id)).toHaveLength(3);

  await seaweed.stop();
  const unavailable = { status: 503, body: { code: 'storage_unavailable' } };
  expect(await upload(ana, id, await samplePhoto())).toMatchObject(unavailable);
  expect((await download(url)).status).toBe(503);
  expect(await media()).toHaveLength(1);
});
