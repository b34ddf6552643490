import sharp from 'sharp';
import { expectAccessible } from './support/axe.ts';
import { button } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';
import {
  CAMERA,
  chooseSource,
  download,
  mediaOn,
  pickFiles,
} from './support/media.ts';

test('a blur leaves no detail of what it covers, and the rest as it was', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  // Black and white stripes, each as wide as a large letter.
  const raw = { width: 800, height: 600, channels: 1 } as const;
  const stripes = Uint8Array.from({ length: 800 * 600 }, (_, dot) =>
    dot % 40 < 20 ? 0 : 255,
  );
  const buffer = await sharp(stripes, { raw }).png().toBuffer();
  await pickFiles(page, { name: 'payslip.png', mimeType: 'image/png', buffer });
  await button(page, 'Mark up').click();
  await page.getByRole('radio', { name: 'Blur' }).click();
  const canvas = page.getByRole('img', { name: 'Drawing area' });
  const { width, height } = (await canvas.boundingBox())!;
  await canvas.dragTo(canvas, {
    sourcePosition: { x: width * 0.25, y: height * 0.25 },
    targetPosition: { x: width * 0.75, y: height * 0.5 },
  });
  await button(page, 'Done').click();
  await button(page, 'Use photo').click();

  const [photo] = await mediaOn(ana, idea.id, 1);
  expect(photo).toMatchObject({ width: 800, height: 600 });
  const greys = await sharp(await download(page, photo.url))
    .greyscale()
    .raw()
    .toBuffer();
  function contrastAt(y: number) {
    const row = greys.subarray(y * 800 + 220, y * 800 + 580);
    return Math.max(...row) - Math.min(...row);
  }
  expect(contrastAt(225)).toBeLessThan(60);
  expect(contrastAt(450)).toBeGreaterThan(240);
});

test('a voice note is recorded and heard offline, and a colleague plays it later', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const path = `/app/ideas/${idea.id}`;
  const page = await open(ana, path, CAMERA);
  await chooseSource(page, /Record a voice note/);
  await expect(button(page, 'Start recording')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(/5[0-7] s left/);
  await button(page, 'Stop recording').click();
  await button(page, 'Use voice note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Play: Voice note').click();
  await expect(button(page, 'Pause: Voice note')).toBeVisible();

  await page.context().setOffline(false);
  expect(await mediaOn(ana, idea.id, 1)).toMatchObject([{ kind: 'audio' }]);
  const peer = await open(await org.add('Ben Cole'), path);
  await button(peer, 'Play: Voice note 1 of 1').click();
  await expect(
    peer.getByRole('slider', { name: 'Position in the voice note' }),
  ).not.toHaveAttribute('aria-valuenow', '0');
  await expectAccessible(peer);
});
