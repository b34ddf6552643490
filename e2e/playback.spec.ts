import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sampleVideo } from '../server/test/sampleMedia.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import type { Account } from './support/organization.ts';

test.setTimeout(300_000);

/** Uploads a video, waits for its conversion, and plays its last half second in a bare player. */
async function uploadAndPlay(
  page: Page,
  origin: string,
  author: Account,
  file: Buffer,
) {
  const path = `/ideas/${(await ideaAt('draft', { author })).id}`;
  await author.api.post(`${path}/media`, mediaForm(file, { step: 'relate' }));
  const media = async () => (await author.api.get(path)).media[0];
  await expect
    .poll(media, { timeout: 120_000 })
    .toMatchObject({ processing: false });

  await page.goto(`${origin}/health`);
  return page.evaluate(
    (src) =>
      new Promise((resolve) => {
        const video = Object.assign(document.createElement('video'), {
          muted: true,
          src,
        });
        video.onerror = () => resolve({ error: video.error?.message });
        video.onloadedmetadata = () => {
          video.currentTime = Math.max(0, video.duration - 0.5);
          void video.play();
        };
        video.onended = () =>
          resolve({
            width: video.videoWidth,
            height: video.videoHeight,
            seconds: video.duration,
            hasFrames: video.getVideoPlaybackQuality().totalVideoFrames > 0,
          });
        document.body.append(video);
      }),
    (await media()).url,
  );
}

const played = (width: number, height: number, seconds: number) => ({
  width,
  height,
  seconds: expect.closeTo(seconds, 0),
  hasFrames: true,
});

const KINDS = {
  'H.264': {},
  'HEVC with PCM sound': {
    picture: '-c:v libx265 -x265-params log-level=none -tag:v hvc1',
    sound: '-c:a pcm_s16le',
    container: 'mov',
  },
  VP8: { picture: '-c:v libvpx', sound: '-c:a libopus', container: 'webm' },
  'H.263': { picture: '-c:v h263', container: '3gp' },
};

test('every kind of video plays and seeks', async ({ org, page, site }) => {
  for (const [kind, options] of Object.entries(KINDS)) {
    const file = await sampleVideo({ seconds: 2, ...options });
    expect(await uploadAndPlay(page, site.url, org.admin, file), kind).toEqual(
      played(176, 144, 2),
    );
  }
});

test('videos from real phones play upright', async ({ org, page, site }) => {
  const folder = new URL('../../shared/media/', import.meta.url);
  const manifest = new URL('manifest.json', folder);
  test.skip(
    !existsSync(manifest),
    'The sample files are not beside this checkout',
  );

  for (const sample of JSON.parse(readFileSync(manifest, 'utf8'))) {
    if (sample.kind !== 'video' || sample.durationSeconds >= 60.5) continue;
    const file = readFileSync(new URL(sample.file, folder));
    expect(
      await uploadAndPlay(page, site.url, org.admin, file),
      sample.file,
    ).toEqual(
      played(sample.displayWidth, sample.displayHeight, sample.durationSeconds),
    );
  }
});
