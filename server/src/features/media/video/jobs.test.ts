import { Readable } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { ideaAt } from '../../../../test/ideas.ts';
import { startTestServer } from '../../../../test/server.ts';
import { mediaClient } from '../../../../test/uploads.ts';
import { FFMPEG, markOf, sampleVideo } from '../../../../test/sampleMedia.ts';
import { startJobs } from '../../../jobs.ts';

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
  expect(media.processing).toBe(true);
  const [video] = (await until(isFinished)).media;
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
  const file = await sampleVideo({
    picture: '-c:v h263',
    sound: '-an',
    container: '3gp',
  });
  const read = vi
    .spyOn(server.services.storage, 'read')
    .mockImplementation(async () => ({
      body: Readable.from(['not a video']),
      length: 11,
    }));
  const { media, until } = await attach(server, file);
  expect((await until((idea) => !idea.media[0].processing)).media[0].url).toBe(
    media.url,
  );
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
