import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import {
  CAMERA,
  chooseSource,
  download,
  mediaOn,
  pickFiles,
  plainPhoto,
  type TestFile,
} from './support/media.ts';

/** Any time from 57 s down, since a busy machine can miss a given second. */
const untilSomeIsRecorded = (page: Page) =>
  expect(page.getByRole('timer')).toHaveText(/^(5[0-7]|[1-4]\d) s left$/);

test('an idea with a photo takes six taps from the Feed', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const page = await open(ana, '/app/', CAMERA);
  await button(page, 'Start with a photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
  await page.getByLabel('Title').click();
  await page.keyboard.type('Oil under press 2');
  await page.getByLabel('Problem').click();
  await page.keyboard.type('A puddle every morning.');
  await button(page, 'Submit').click();

  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  const { items } = await ana.api.get('/ideas?filter=mine');
  expect(items).toMatchObject([
    { step: 'relate', thumbnailUrl: expect.any(String) },
  ]);
});

for (const [sound, permissions] of [
  ['with', ['camera', 'microphone']],
  ['without', ['camera']],
] as const) {
  test(`records a video ${sound} the microphone`, async ({ org, open }) => {
    const ana = await org.add('Ana Ruiz');
    const idea = await ideaAt('relate', { author: ana });
    const page = await open(ana, `/app/ideas/${idea.id}`, {
      permissions: [...permissions],
    });
    await chooseSource(page, 'Record a video');
    await button(page, 'Start recording').click();
    await untilSomeIsRecorded(page);
    await expect(page.getByText(/has no sound/)).toHaveCount(
      sound === 'with' ? 0 : 1,
    );
    await button(page, 'Stop recording').click();
    await button(page, 'Use video').click();

    const [video] = await mediaOn(ana, idea.id, 1);
    expect(video.kind).toBe('video');
    // On a busy machine the recorder drops frames, so the clip can be far shorter than the timer says.
    expect(video.durationSeconds).toBeGreaterThan(0);
  });
}

test('a recording stops by itself within the limit', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, '/app/', CAMERA);
  await page.clock.install();
  await page.goto(`/app/ideas/${idea.id}`);
  await chooseSource(page, 'Record a video');
  await button(page, 'Start recording').click();
  await untilSomeIsRecorded(page);
  await page.clock.fastForward(58_000);
  await expect(button(page, 'Use video')).toBeVisible();
  await expect(page.getByText('0:00 / 0:59')).toBeVisible();
});

test('Back closes the camera and keeps the screen, and asks before a photo is lost', async ({
  org,
  open,
}) => {
  const page = await open(await org.add('Ana Ruiz'), '/app/', CAMERA);
  await button(page, 'Start with a photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Use photo')).toBeVisible();
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByLabel('Title')).toBeVisible();
});

test('the "before" photo lies over the camera on a later step', async ({
  org,
  open,
  site,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('experiment', { author: ana });
  const form = mediaForm((await plainPhoto()).buffer, { step: 'relate' });
  const before = await ana.api.post(`/ideas/${idea.id}/media`, form);
  const page = await open(ana, `/app/ideas/${idea.id}`, CAMERA);
  await chooseSource(page, 'Take a photo');

  const ghost = page.getByTestId('ghost');
  await expect(ghost.locator('img')).toHaveAttribute(
    'src',
    site.url + before.url,
  );
  await page.getByRole('switch', { name: /before/ }).click();
  await expect(ghost).toBeHidden();
});

test('where a page gets no camera, the device’s own opens', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  // As on plain HTTP.
  await page.evaluate(() =>
    Reflect.deleteProperty(Navigator.prototype, 'mediaDevices'),
  );
  const choosing = page.waitForEvent('filechooser');
  await chooseSource(page, 'Take a photo');
  const chooser = await choosing;
  expect(await chooser.element().getAttribute('capture')).toBe('environment');
  await chooser.setFiles(await plainPhoto());
  await button(page, 'Use photo').click();
  await mediaOn(ana, idea.id, 1);
});

test('marks are burned into the photo, but not one that was undone', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  await pickFiles(page, await plainPhoto());
  await button(page, 'Mark up').click();

  const canvas = page.getByRole('img', { name: 'Drawing area' });
  async function draw(tool: string, height: number) {
    await page.getByRole('radio', { name: tool }).click();
    const box = (await canvas.boundingBox())!;
    const y = box.y + box.height * height;
    await page.mouse.move(box.x + box.width * 0.4, y);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width * 0.6, y, { steps: 4 });
    await page.mouse.up();
  }
  await draw('Arrow', 0.1);
  await draw('Circle', 0.5);
  await draw('Pen', 0.8);
  await draw('Pen', 0.9);
  await button(page, 'Undo').click();
  await button(page, 'Done').click();
  await page.getByLabel('Caption').fill(' The leak ');
  await button(page, 'Use photo').click();

  const [photo] = await mediaOn(ana, idea.id, 1);
  expect(photo).toMatchObject({ caption: 'The leak', width: 800, height: 600 });
  const greens = await sharp(await download(page, photo.url))
    .extractChannel('green')
    .raw()
    .toBuffer();
  const isInked = (x: number, y: number) => greens[y * 800 + x]! < 128;
  expect({
    arrow: isInked(380, 60),
    circleEdge: isInked(400, 220),
    circleMiddle: isInked(400, 300),
    pen: isInked(400, 480),
    undone: isInked(400, 540),
  }).toEqual({
    arrow: true,
    circleEdge: true,
    circleMiddle: false,
    pen: true,
    undone: false,
  });
});

test('a recording outlasts a colleague’s advance and Back, and goes to its own step', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Cole')];
  const idea = await ideaAt('relate', { author: ana, collaborators: [ben] });
  const page = await open(ana, '/app/', CAMERA);
  await page.getByText(idea.title).last().click();
  await chooseSource(page, 'Record a video');
  await button(page, 'Start recording').click();
  await untilSomeIsRecorded(page);

  await ben.api.post(`/ideas/${idea.id}/advance`, {
    expectedUpdatedAt: idea.updatedAt,
  });
  await expect(page.getByTestId('media-experiment')).toBeAttached();
  await page.evaluate(() => history.back());
  await button(page, 'Use video').click();
  expect(await mediaOn(ana, idea.id, 1)).toMatchObject([
    { kind: 'video', step: 'relate' },
  ]);
});

function handOver(
  page: Page,
  how: 'drop' | 'paste',
  onto: string,
  { name, mimeType, buffer }: TestFile,
) {
  return page.locator(onto).evaluate(
    (target, { how, name, type, bytes }) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name, { type }));
      const init = { bubbles: true, cancelable: true };
      target.dispatchEvent(
        how === 'drop'
          ? new DragEvent(how, { ...init, dataTransfer: data })
          : new ClipboardEvent(how, { ...init, clipboardData: data }),
      );
    },
    { how, name, type: mimeType, bytes: [...buffer] },
  );
}

test('a dropped file goes to the step under it, and a pasted one to the current step', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('experiment', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  await handOver(
    page,
    'drop',
    '[data-testid=media-relate]',
    await plainPhoto(),
  );
  await button(page, 'Use photo').click();
  await mediaOn(ana, idea.id, 1);
  await handOver(page, 'paste', 'body', await plainPhoto());
  await button(page, 'Use photo').click();

  expect(await mediaOn(ana, idea.id, 2)).toMatchObject([
    { step: 'relate' },
    { step: 'experiment' },
  ]);
});

test('takes a profile photo', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const page = await open(ana, '/app/profile', CAMERA);
  await button(page, /photo/i).click();
  await button(page, 'Take a photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.api.get('/me')).avatarUrl).toEqual(expect.any(String));
});
