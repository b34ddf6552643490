import type { Locator, Page, Route } from '@playwright/test';
import sharp from 'sharp';
import { button, ideaPath } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';
import { attachFiles, mediaOn, plainPhoto } from './support/media.ts';

test('the bare address opens the client, under its content security policy', async ({
  page,
}) => {
  const reply = await page.goto('/');
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  expect(reply!.headers()['content-security-policy']).not.toContain(
    'unsafe-eval',
  );
});

test('a start that fails says so, and Reload starts again at the same address', async ({
  browser,
  site,
}) => {
  // A page of its own, since the fixture's fails the test on an uncaught error.
  const page = await browser.newPage();
  const address = `${site.url}/app/request-access`;
  const script = (body: string) => (route: Route) =>
    route.fulfill({ contentType: 'text/javascript', body });
  for (const fault of [
    (route: Route) => route.abort(),
    script('throw new Error()'),
    script('too new ('),
    script('Promise.reject(new Error())'),
  ]) {
    await page.route('**/index-*.js', fault, { times: 1 });
    await page.goto(address);
    await expect(page.getByRole('alert')).toContainText('could not start');
  }
  await page.getByRole('link', { name: 'Reload' }).click();
  await expect(page.getByLabel('Organization name')).toBeVisible();
  await expect(page.locator('#not-started')).toBeHidden();

  // With no script at all, the page offers the same once its wait is over.
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(address);
  await page.evaluate(() => document.getAnimations()[0]!.finish());
  await expect(page.getByRole('link', { name: 'Reload' })).toBeVisible();
  await page.close();
});

test('the client can be installed, and asks to keep the storage of someone who is signed in', async ({
  org,
  open,
}) => {
  const page = await open(org.admin);
  const devTools = await page.context().newCDPSession(page);
  const { errors, url, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data!);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/' });
  const apple = await page
    .locator('[rel=apple-touch-icon]')
    .getAttribute('href');
  for (const { src, sizes } of [...icons, { src: apple, sizes: '180x180' }]) {
    const reply = await page.request.get(new URL(src, url).href);
    const { width, height } = await sharp(await reply.body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((window.name = 'asked'));
  });
  await page.reload();
  await page.waitForFunction(() => window.name === 'asked');
});

/** As on iOS: the page keeps its size, and only the part of it that can be seen shrinks and moves. */
function showOnly(page: Page, part: { pageTop: number; height: number }) {
  return page.evaluate((part) => {
    for (const [name, value] of Object.entries(part))
      Object.defineProperty(visualViewport, name, {
        value,
        configurable: true,
      });
    visualViewport!.dispatchEvent(new Event('resize'));
  }, part);
}

test('the footers of a screen and of a sheet stay above a keyboard that covers the page', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('verify', { author: await org.add('Ana Ruiz') });
  const page = await open(org.admin, '/app/new');

  async function expectAboveKeyboard(field: Locator, action: Locator) {
    const bottomOf = async (control: Locator) => {
      const { y, height } = (await control.boundingBox())!;
      return y + height;
    };
    await field.focus();
    await showOnly(page, { pageTop: 60, height: 400 });
    await expect.poll(() => bottomOf(action)).toBeLessThanOrEqual(460);
    expect(await bottomOf(action)).toBeGreaterThan(400);
    expect(await bottomOf(field)).toBeLessThan((await action.boundingBox())!.y);
    await showOnly(page, { pageTop: 0, height: 844 });
    await expect.poll(() => bottomOf(action)).toBeGreaterThan(800);
  }

  await expectAboveKeyboard(page.getByLabel('Problem'), button(page, 'Submit'));
  await page.goto(ideaPath(idea));
  await button(page, 'Confirm').click();
  await expectAboveKeyboard(
    page.getByRole('dialog').getByRole('textbox'),
    button(page, 'I saw it'),
  );
});

test('a private tab, whose database refuses Blobs, attaches a file', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('relate', { author: org.admin });
  const page = await open(org.admin, ideaPath(idea));
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      if (value instanceof Blob) this.transaction.abort();
      return request;
    };
  });
  await attachFiles(page, await plainPhoto());
  expect(await mediaOn(org.admin, idea.id, 1)).toMatchObject([{ width: 800 }]);
});

test('the client starts in a browser whose language is "C"', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['C'] }),
  );
  await page.goto('/');
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});
