import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  marked,
  markOf,
  padded,
  sampleHeic,
  sampleVideo,
} from '../server/test/sampleMedia.ts';
import { button } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';
import {
  attachFiles,
  download,
  mediaOn,
  pickFiles,
  plainPhoto,
} from './support/media.ts';

const MB = 1_048_576;

/** The sizes of the files that the page goes on to upload. */
async function watchUploadSizes(page: Page) {
  const sizes: number[] = [];
  await page.exposeFunction('noteSize', (size: number) => sizes.push(size));
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData)
        (window as any).noteSize((body.get('file') as Blob).size);
      send.call(this, body);
    };
  });
  return sizes;
}

test('a photo with EXIF orientation 6 and a location arrives upright and without it', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const buffer = await marked(120, 80)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .jpeg()
    .toBuffer();
  await attachFiles(page, {
    name: 'turned.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  const [photo] = await mediaOn(ana, idea.id, 1);
  expect(photo).toMatchObject({ width: 80, height: 120 });
  const upright = await markOf(await sharp(buffer).autoOrient().toBuffer());
  for (const path of [photo.url, photo.thumbnailUrl]) {
    const served = await download(page, path);
    expect(await markOf(served)).toBe(upright);
    expect((await sharp(served).metadata()).exif).toBeUndefined();
  }
});

test('a HEIC with an empty type is accepted and shown', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const bytes = [...(await sampleHeic(marked(128, 96)))];
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Add photo/).click();
  await button(page, 'Choose from library').click();
  // Playwright's own way would guess a type from the name.
  await (
    await choosing
  )
    .element()
    .evaluate((input: HTMLInputElement, bytes) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'IMG_0001.HEIC'));
      input.files = data.files;
      input.dispatchEvent(new Event('change'));
    }, bytes);
  await expect(page.getByText(/no preview of this format/)).toBeVisible();
  await button(page, 'Use photo').click();

  await button(page, 'Photo 1 of 1').click();
  const shown = page.getByRole('dialog').getByAltText('Photo').last();
  await expect
    .poll(() => shown.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(0);
});

test('files that cannot work are refused before any upload, and the others go on', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const sizes = await watchUploadSizes(page);
  const gif = await marked().gif().toBuffer();
  await pickFiles(
    page,
    {
      name: 'cut.mp4',
      mimeType: 'video/mp4',
      buffer: (await sampleVideo()).subarray(0, 2000),
    },
    {
      name: 'large.gif',
      mimeType: 'image/gif',
      buffer: padded(gif, 10 * MB + 1),
    },
    {
      name: 'plan.svg',
      mimeType: 'image/svg+xml',
      buffer: Buffer.from('<svg/>'),
    },
  );
  const alert = page.getByRole('alert');
  await expect(alert).toContainText(
    'cut.mp4: This file is damaged or incomplete, and cannot be read.',
  );
  await expect(alert).toContainText(
    'large.gif: A photo can be at most 10 MB. This one is 10.1 MB.',
  );
  await expect(alert).toContainText(
    'plan.svg: This file is not a photo or a video.',
  );
  expect(sizes).toEqual([]);

  await attachFiles(page, ...Array(6).fill(await plainPhoto()));
  await expect(alert).toContainText('so 1 file was left out');
  await mediaOn(ana, idea.id, 5);
  await expect(button(page, /^Add photo/)).toBeHidden();
});

test('a video from the library plays in the viewer, with pause, seek and mute', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const buffer = await sampleVideo({ seconds: 40 });
  await attachFiles(page, { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
  await button(page, 'Video 1 of 1').click();

  const video = page.getByRole('dialog').locator('video');
  const time = () =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(time).toBeGreaterThan(0);
  await button(page, 'Pause').click();
  await expect(video).toHaveJSProperty('paused', true);
  await page.getByRole('slider', { name: 'Position in the video' }).click();
  await expect.poll(async () => Math.round(await time())).toBe(20);
  await button(page, 'Mute').click();
  await expect(video).toHaveJSProperty('muted', true);
  await expect(button(page, 'Unmute')).toBeVisible();
});

test('a 12 MP photo travels as about 500 kB', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const sizes = await watchUploadSizes(page);
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const create = {
    width: 4032,
    height: 3024,
    channels: 3,
    background: 'grey',
    noise,
  } as const;
  const buffer = await sharp({ create }).jpeg({ quality: 98 }).toBuffer();
  expect(buffer.length).toBeGreaterThan(10 * MB);
  await attachFiles(page, {
    name: 'large.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  const [photo] = await mediaOn(ana, idea.id, 1);
  expect(photo.width).toBeGreaterThanOrEqual(1600);
  expect(sizes[0]).toBeLessThan(600_000);
});

test('files from real phones arrive through the app in their own shape', async ({
  org,
  open,
}) => {
  const folder = new URL('../../shared/media/', import.meta.url);
  const manifest = new URL('manifest.json', folder);
  test.skip(
    !existsSync(manifest),
    'The sample files are not beside this checkout',
  );
  test.slow();
  const ana = await org.add('Ana Ruiz');
  const page = await open(ana);

  const samples = JSON.parse(readFileSync(manifest, 'utf8')).filter(
    ({ durationSeconds = 0 }) => durationSeconds < 60.5,
  );
  while (samples.length > 0) {
    const picked = samples.splice(0, 5);
    const idea = await ideaAt('relate', { author: ana });
    await page.goto(`/app/ideas/${idea.id}`);
    await attachFiles(
      page,
      ...picked.map(({ file }) => ({
        name: file,
        mimeType: '',
        buffer: readFileSync(new URL(file, folder)),
      })),
    );
    const arrived = await mediaOn(ana, idea.id, picked.length);
    for (const [place, sample] of picked.entries()) {
      const { kind, width, height } = arrived[place];
      expect(kind, sample.file).toBe(sample.kind);
      expect(width / height, sample.file).toBeCloseTo(
        sample.displayWidth / sample.displayHeight,
        1,
      );
    }
  }
});
