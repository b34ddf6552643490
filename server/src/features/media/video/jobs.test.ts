import { Readable } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { ideaAt } from '../../../../test/ideas.ts';
import { startTestServer } from '../../../../test/server.ts';
import { mediaClient } from '../../../../test/uploads.ts';
import {
  FFMPEG,
  ffmpeg,
  fixture,
  markOf,
  sampleVideo,
} from '../../../../test/sampleMedia.ts';
import { startJobs } from '../../../jobs.ts';
import { queueEarlierVideos } from './jobs.ts';

const server = await startTestServer({ ffmpeg: FFMPEG });
const bare = await startTestServer({ ffmpeg: 'no-such-ffmpeg' });
const webm = await sampleVideo({
  picture: '-c:v libvpx',
  sound: '-c:a libopus',
  container: 'webm',
});

async function attach(to: typeof server, file: Buffer) {
  const client = mediaClient(to);
  const org = await to.newOrganization();
  const ana = await org.addPerson('Ana');
  const { id } = await ideaAt('relate', ana);
  const { body: media } = await client.upload(ana, id, file);
  const read = () => ana.get(`/ideas/${id}`);
  const until = (isDone: (idea: Awaited<ReturnType<typeof read>>) => unknown) =>
    vi.waitFor(
      async () => {
        const idea = await read();
        expect(isDone(idea)).toBeTruthy();
        return idea;
      },
      { timeout: 90_000, interval: 200 },
    );
  return { ...client, org, ana, media, read, until };
}

const isFinished = ({
  media: [video],
}: {
  media: { thumbnailUrl: string; processing: boolean }[];
}) => video?.thumbnailUrl && !video.processing;

test('H.264 gets a poster, which becomes the cover, and no copy', async () => {
  const { media, until, download } = await attach(server, await sampleVideo());
  expect(media).toMatchObject({
    kind: 'video',
    processing: false,
    thumbnailUrl: null,
  });
  const idea = await until((idea) => isFinished(idea) && idea.thumbnailUrl);
  expect(idea.media[0]).toMatchObject({
    url: media.url,
    thumbnailUrl: idea.thumbnailUrl,
    blurhash: expect.any(String),
  });
  expect(idea.lastActivityAt).toBe(media.createdAt);
  expect(await markOf((await download(idea.thumbnailUrl)).bytes)).toBe(
    'top left',
  );
});

test('WebM is served as MP4 once converted, and removing it removes all three files', async () => {
  const { org, ana, media, until, download, storedFiles } = await attach(
    server,
    webm,
  );
  expect(media).toMatchObject({
    processing: true,
    playsEverywhere: false,
    mimeType: 'video/webm; codecs="vp8"',
  });
  const [video] = (await until(isFinished)).media;
  expect(video).toMatchObject({ playsEverywhere: true, mimeType: null });
  const copy = await download(video.url);
  expect([copy.headers['content-type'], copy.bytes.length]).toEqual([
    'video/mp4',
    video.sizeBytes,
  ]);
  expect((await download(media.url)).status).toBe(200);

  await ana.delete(`/ideas/${media.ideaId}/media/${media.id}`);
  expect(await storedFiles(org.id)).toEqual([]);
});

test('a job outlasts a store that is down', async () => {
  const read = vi
    .spyOn(server.services.storage, 'read')
    .mockRejectedValueOnce(new Error('down'));
  await (await attach(server, webm)).until(isFinished);
  expect(read).toHaveBeenCalledTimes(3);
  read.mockRestore();
});

test('a video that ffmpeg cannot read stops saying that it is being processed', async () => {
  const read = vi
    .spyOn(server.services.storage, 'read')
    .mockImplementation(async () => ({
      body: Readable.from(['not a video']),
      length: 11,
    }));
  const { media, until } = await attach(server, webm);
  const [video] = (await until((idea) => !idea.media[0].processing)).media;
  expect(video).toMatchObject({ url: media.url, playsEverywhere: false });
  read.mockRestore();
});

test('without ffmpeg a video is served as it came, the operator is told, and it is caught up later', async () => {
  const { media, until, download } = await attach(bare, webm);
  expect(media).toMatchObject({ processing: false, thumbnailUrl: null });
  expect((await download(media.url)).headers['content-type']).toBe(
    'video/webm',
  );

  const { services } = bare;
  const { signal } = new AbortController();
  const warn = vi.spyOn(services.log, 'warn');
  await startJobs(services, signal);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('Install ffmpeg'));

  services.config.ffmpeg = FFMPEG;
  await startJobs(services, signal);
  expect((await until(isFinished)).media[0].url).toContain('.mp4');
});

test('a heavy video gets a small rendition of the same length', async () => {
  const file = await ffmpeg(
    '-f lavfi -i testsrc2=s=960x540:r=30:d=1 -c:v libx264 -preset ultrafast -pix_fmt yuv420p',
    'out.mp4',
  );
  const { until, download } = await attach(server, file);
  const [video] = (await until((idea) => idea.media[0].smallUrl)).media;
  const { bytes } = await download(video.smallUrl);
  expect(bytes.length).toBeLessThan(video.sizeBytes / 3);
  const frames = await ffmpeg(
    '-i in -s 1x1 -pix_fmt gray -f rawvideo',
    'frames',
    bytes,
  );
  expect([frames.length, video.frameRate]).toEqual([30, 30]);
});

test('a clip that an earlier release stored with its hidden frames is served without them', async () => {
  const { org, media, until, download } = await attach(
    server,
    await sampleVideo(),
  );
  await until(isFinished);
  const { storage, database } = server.services;
  const fileKey = `${org.id}/earlier.mp4`;
  await storage.put(
    fileKey,
    Readable.from([await fixture('trimmed-start.mp4')]),
  );
  await database.system
    .updateTable('media')
    .set({ fileKey, needsSmall: true, frameRate: null })
    .where('id', '=', media.id)
    .execute();

  await queueEarlierVideos(server.services);
  const [video] = (await until((idea) => idea.media[0].frameRate)).media;
  const frames = await ffmpeg(
    '-ignore_editlist 1 -i in -s 1x1 -pix_fmt gray -f rawvideo',
    'frames',
    (await download(video.url)).bytes,
  );
  expect(frames).toHaveLength(25);
});

test('one person’s jobs do not hold up a colleague’s', async () => {
  const { storage } = server.services;
  const read = storage.read.bind(storage);
  const { org, ana, media, upload, until } = await attach(
    server,
    await sampleVideo(),
  );
  await until(isFinished);
  const stall = Promise.withResolvers<void>();
  const spy = vi.spyOn(storage, 'read').mockImplementation(async (key) => {
    if (key.startsWith(org.id)) await stall.promise;
    return read(key);
  });
  for (let n = 0; n < 4; n++) await upload(ana, media.ideaId, webm);

  await (await attach(server, webm)).until(isFinished);
  stall.resolve();
  await until((idea) => idea.media.every(({ processing }: any) => !processing));
  spy.mockRestore();
});
