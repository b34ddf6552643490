import type { Page } from '@playwright/test';
import { button } from './support/cycle.ts';
import {
  expect,
  ideaAt,
  mediaForm,
  test,
  type Account,
} from './support/index.ts';
import { mediaOn, plainPhoto } from './support/media.ts';

async function addPhoto({ api }: Account, ideaId: string, step: string) {
  const form = mediaForm((await plainPhoto()).buffer, { step });
  return api.post(`/ideas/${ideaId}/media`, form);
}

/** Moves each finger along a line across the middle of the screen. */
async function touch(page: Page, ...fingers: [from: number, to: number][]) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from + (to - from) * share,
      y: 400,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: at(0),
  });
  for (let step = 1; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / 10),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('the viewer pages and zooms by gesture, button and key, and Back closes it', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  for (let count = 0; count < 3; count++)
    await addPhoto(ana, idea.id, 'relate');
  const page = await open(ana, '/app/', { hasTouch: true });
  await page.getByText(idea.title).last().click();
  await button(page, 'Photo 1 of 3').click();
  const viewer = page.getByRole('dialog');
  const scale = () =>
    page
      .getByTestId('zoomed')
      .evaluate((view) => new DOMMatrix(getComputedStyle(view).transform).a);

  await button(page, 'Next').click();
  await expect(viewer).toContainText('2 of 3');
  await touch(page, [320, 60]);
  await expect(viewer).toContainText('3 of 3');
  await page.keyboard.press('ArrowLeft');
  await expect(viewer).toContainText('2 of 3');

  await button(page, 'Zoom in').click();
  await expect.poll(scale).toBe(2);
  await touch(page, [320, 60]);
  await button(page, 'Zoom out').click();
  await expect.poll(scale).toBe(1);
  await touch(page, [170, 40], [220, 350]);
  await expect.poll(scale).toBeGreaterThan(1.5);
  await expect(viewer).toContainText('2 of 3');

  await page.evaluate(() => history.back());
  await expect(viewer).toBeHidden();
  await expect(button(page, 'Photo 1 of 3')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(idea.id));
});

test('the author captions and removes a photo, and a colleague can do neither', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Cole')];
  const idea = await ideaAt('relate', { author: ana });
  await addPhoto(ana, idea.id, 'relate');
  const page = await open(ana, `/app/ideas/${idea.id}`);
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Edit caption').click();
  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeFocused();
  await page.keyboard.type('Loose guard');
  await page.keyboard.press('Enter');

  const bens = await open(ben, `/app/ideas/${idea.id}`);
  await button(bens, 'Photo 1 of 1: Loose guard').click();
  await expect(button(bens, 'Zoom in')).toBeVisible();
  await expect(button(bens, /Remove|Edit caption|^Add photo/)).toHaveCount(0);

  await button(page, 'Remove').click();
  await button(page, 'Remove').last().click();
  await mediaOn(ana, idea.id, 0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(bens.getByRole('dialog')).toBeHidden();
});

test('a caption does not overwrite one that was written meanwhile', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const { id } = await addPhoto(ana, idea.id, 'relate');
  const page = await open(ana, `/app/ideas/${idea.id}`);
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Edit caption').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Loose guard');
  await ana.api.patch(`/ideas/${idea.id}/media/${id}`, { caption: 'Saw 2' });
  await expect(button(page, 'Photo 1 of 1: Saw 2')).toBeAttached();

  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Keep both' }).click();
  await button(page, 'Save choice').click();
  await expect(page.getByRole('dialog', { name: 'Viewer' })).toContainText(
    'Saw 2 / Loose guard',
  );
});

test('an admin removes a photo only with a reason', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  await addPhoto(ana, idea.id, 'relate');
  const page = await open(org.admin, `/app/ideas/${idea.id}`);
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Remove').click();
  await button(page, 'Remove').last().click();
  await expect(page.getByRole('alert')).toContainText(/reason/i);
  await page
    .getByRole('dialog', { name: 'Remove this photo?' })
    .getByLabel('Reason')
    .fill('Shows a customer’s drawing');
  await button(page, 'Remove').last().click();
  await mediaOn(ana, idea.id, 0);
});

test('a verifier compares before and after by dragging, by key and by button', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Cole')];
  const idea = await ideaAt('verify', { author: ana });
  await addPhoto(ana, idea.id, 'relate');
  await addPhoto(ana, idea.id, 'verify');
  const page = await open(ben, '/app/verify');
  await button(page, 'Overlay').click();
  const slider = page.getByRole('slider', { name: /before and after/ });
  const share = async () => Number(await slider.getAttribute('aria-valuenow'));

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(100, (await slider.boundingBox())!.y, { steps: 4 });
  await page.mouse.up();
  await expect.poll(share).toBeLessThan(30);
  await page.getByRole('tab', { name: 'Before' }).click();
  await expect.poll(share).toBe(100);
  await slider.press('ArrowLeft');
  await expect.poll(share).toBe(90);
  await slider.press('Home');
  await expect.poll(share).toBe(0);
});

test('the viewer opens by Retry after a lost connection, and Escape closes one layer at a time', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  await addPhoto(ana, idea.id, 'relate');
  const page = await open(ana, `/app/ideas/${idea.id}`);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Photo 1 of 1').click();
  await expect(page.getByText(/could not be opened/)).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();

  await button(page, 'Remove').click();
  await expect(
    page.getByRole('dialog', { name: 'Remove this photo?' }),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Viewer' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
