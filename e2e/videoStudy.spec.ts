import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { ffmpeg } from '../server/test/sampleMedia.ts';
import { expectAccessible } from './support/axe.ts';
import { button, edit, field, ideaPath } from './support/cycle.ts';
import {
  expect,
  ideaAt,
  mediaForm,
  test,
  type Account,
} from './support/index.ts';
import { download, mediaOn } from './support/media.ts';

const GREY_STEP = 8;

/** Three seconds at ten frames a second. Each frame is a lighter grey, which says which one it is. */
async function addVideo({ api }: Account, ideaId: string, step: string) {
  const file = await ffmpeg(
    `-f lavfi -i color=s=160x90:r=10:d=3,format=rgb24,geq=r=N*${GREY_STEP}:g=N*${GREY_STEP}:b=N*${GREY_STEP} -c:v libx264 -preset ultrafast -pix_fmt yuv420p`,
    'out.mp4',
  );
  return api.post(`/ideas/${ideaId}/media`, mediaForm(file, { step }));
}

const timeOf = (within: Locator) =>
  within.locator('video').evaluate((video: HTMLVideoElement) => ({
    time: Math.round(video.currentTime * 100) / 100,
    paused: video.paused,
  }));

async function stepOn(page: Page, frames: number) {
  for (let count = 0; count < frames; count++)
    await button(page, 'One frame on').click();
}

async function timeCycle(page: Page, tile: Locator, from: number, to: number) {
  await tile.click();
  await button(page, 'Time this video').click();
  await stepOn(page, from);
  await button(page, /^Mark start/).click();
  await stepOn(page, to - from);
  await button(page, /^Mark end/).click();
}

test('a before and an after video are timed, and a verifier sees those stretches', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Cole')];
  const idea = await ideaAt('verify', { author: ana });
  const path = `/ideas/${idea.id}`;
  await addVideo(ana, idea.id, 'relate');
  await addVideo(ana, idea.id, 'verify');
  const page = await open(ana, ideaPath(idea));
  const study = page.getByRole('dialog', { name: 'Video study' });

  await timeCycle(page, page.getByTestId('pair-before'), 3, 15);
  await expect(
    study.getByRole('radio', { name: 'Cycle 1: 1.2 s' }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(study, 'Close').click();
  await timeCycle(page, page.getByTestId('pair-after'), 5, 11);

  await button(page, 'Save this frame as a photo').click();
  await button(page, /As the After/).click();
  await button(page, /^Use /).click();
  const frame = (await mediaOn(ana, idea.id, 3)).find(
    ({ kind }) => kind === 'photo',
  );
  const { channels } = await sharp(await download(page, frame.url)).stats();
  expect(Math.round(channels[0]!.mean / GREY_STEP)).toBe(11);
  await expect
    .poll(async () => (await ana.api.get(path)).afterMediaId)
    .toBe(frame.id);
  await button(study, 'Close').click();

  await button(page, /^Edit/).first().click();
  await button(page, 'Use these numbers').click();
  await field(page, 'What you measured').fill('One pick');
  await button(page, /^(Save|Send to peers)$/).click();
  await expect
    .poll(async () => (await ana.api.get(path)).measurement)
    .toMatchObject({ before: 1.2, after: 0.6, unit: 's' });

  const bens = await open(ben, '/app/verify');
  await button(bens, /2 readings stand behind this.*1 day · 1 person/).click();
  await expectAccessible(bens);
  await button(bens, /Before: 1.2 s/).click();
  const cycle = bens.getByRole('dialog', { name: 'Watch this cycle' });
  await expect(cycle).toContainText('From 0:00.30 to 0:01.50');
  await expect.poll(() => timeOf(cycle)).toEqual({ time: 1.5, paused: true });
  await expect(cycle.getByRole('timer')).toHaveText('0:01.20');
  const firstPlayed = await cycle
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.played.start(0));
  expect(firstPlayed).toBeCloseTo(0.3, 1);
  await button(cycle, 'Close').click();
  await button(bens.getByRole('dialog'), 'Close').click();

  await button(bens, 'Play side by side').click();
  const [before, after] = [
    bens.getByTestId('lane-before'),
    bens.getByTestId('lane-after'),
  ];
  await expect.poll(() => timeOf(before)).toEqual({ time: 0.3, paused: true });
  await expect.poll(() => timeOf(after)).toEqual({ time: 0.5, paused: true });
  await button(bens, 'Play').click();
  await expect(before.getByRole('timer')).toHaveText('0:01.20');
  await expect(after.getByRole('timer')).toHaveText('0:00.60');
  await expectAccessible(bens);
});

test('a slow link gets the small rendition, and a video without a picture says so', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const { url } = await addVideo(ana, idea.id, 'relate');
  const page = await open(ana, '/app/');
  const soundOnly = await ffmpeg('-f lavfi -i sine -t 1 -c:a aac', 'out.mp4');
  let video: object = { url: '/stalls.mp4', smallUrl: url };
  await page.route('**/stalls.mp4', () => undefined);
  await page.route('**/sound.mp4', (route) =>
    route.fulfill({ body: soundOnly, contentType: 'video/mp4' }),
  );
  await page.route(
    ({ pathname }) => pathname === `/ideas/${idea.id}`,
    async (route) => {
      const json = await (await route.fetch()).json();
      Object.assign(json.media[0], video);
      await route.fulfill({ json });
    },
  );

  await page.goto(ideaPath(idea));
  await button(page, /^Video 1 of 1/).click();
  await expect(button(page, 'Show in full quality')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('0:03 / 0:03');
  await expect(page.getByRole('dialog')).toContainText(/Ana Ruiz.*Relate/);

  video = {
    url: '/sound.mp4',
    smallUrl: null,
    playsEverywhere: false,
    processing: true,
  };
  await page.reload();
  await button(page, /^Video 1 of 1/).click();
  await expect(
    page.getByText(/copy that plays here is being made/),
  ).toBeVisible();
});

test('a study keeps its place and its open mark when the served copy replaces the upload', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  await addVideo(ana, idea.id, 'relate');
  const other = await ideaAt('relate', { author: ana });
  const copy = await addVideo(ana, other.id, 'relate');
  const page = await open(ana, ideaPath(idea));
  const study = page.getByRole('dialog', { name: 'Video study' });
  await button(page, /^Video 1 of 1/).click();
  await button(page, 'Time this video').click();
  await stepOn(page, 3);
  await button(page, /^Mark start/).click();
  await stepOn(page, 2);

  await page.route(
    ({ pathname }) => pathname === `/ideas/${idea.id}`,
    async (route) => {
      const json = await (await route.fetch()).json();
      json.media[0].url = copy.url;
      await route.fulfill({ json });
    },
  );
  await edit(ana, idea, { title: 'Makes the screen fetch the idea again' });
  await expect(study.locator('video')).toHaveAttribute(
    'src',
    new URL(copy.url, page.url()).href,
  );
  await expect(study.getByRole('timer')).toHaveText('0:00.50');
  await expect.poll(async () => (await timeOf(study)).time).toBeCloseTo(0.5, 0);
  await stepOn(page, 4);
  await button(page, /^Mark end/).click();
  await expect(
    study.getByRole('radio', { name: 'Cycle 1: 0.6 s' }),
  ).toBeVisible();
});
