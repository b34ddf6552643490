import { button } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';
import {
  attachFiles,
  keptFileCount,
  mediaOn,
  plainPhoto,
} from './support/media.ts';

const UPLOADS = '**/ideas/*/media';

test('a queued photo survives going offline, a reload and a cleared cache', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, '/app/');
  const context = page.context();
  await page.goto(`/app/ideas/${idea.id}`);
  await attachFiles(page, await plainPhoto('red'));
  await mediaOn(ana, idea.id, 1);

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await attachFiles(page, await plainPhoto());
  await expect(
    page.getByTestId('media-relate').getByText('Waiting for a connection'),
  ).toBeVisible();
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.close();

  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto(`/app/ideas/${idea.id}`);
  await expect(button(reopened, 'Photo 2 of 2')).toBeVisible();
  await expect.poll(() => keptFileCount(reopened)).toBe(0);
});

test('a photo on an empty draft is still there after a reload, and goes with the draft', async ({
  org,
  open,
}) => {
  const page = await open(await org.add('Ana Ruiz'));
  await button(page, 'New idea').first().click();
  await attachFiles(page, await plainPhoto());
  await expect(page).toHaveURL(/draftId/);
  await page.reload();
  const upload = page.getByTestId('media-relate').getByTestId('upload');
  await expect(upload).toContainText('Saved on this device');
  await expect(upload.locator('img')).toHaveJSProperty('naturalWidth', 800);

  await button(page, 'Discard draft').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Discard/ })
    .click();
  await expect.poll(() => keptFileCount(page)).toBe(0);
});

test('a failed upload stays on the card, and Retry after a lost reply makes no second copy', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana);
  let losesReplies = true;
  // The request has to reach the server with its file, which an intercepted one would not.
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/ideas/*/media', requestStage: 'Response' }],
  });
  session.on('Fetch.requestPaused', ({ requestId }) =>
    losesReplies
      ? session.send('Fetch.failRequest', {
          requestId,
          errorReason: 'ConnectionReset',
        })
      : session.send('Fetch.continueRequest', { requestId }),
  );
  await page.getByText(idea.title).last().click();
  await attachFiles(page, await plainPhoto());
  const [first] = await mediaOn(ana, idea.id, 1);
  await page.goBack();

  const card = page.getByTestId('feed-card');
  await expect(card.getByText('Upload failed')).toBeVisible();
  losesReplies = false;
  await card.getByRole('button', { name: 'Retry' }).click();
  await expect(card.getByTestId('upload')).toBeHidden();
  expect(await mediaOn(ana, idea.id, 1)).toMatchObject([{ id: first.id }]);
});

test('an upload that makes no progress for 15 s fails, and can be cancelled', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana);
  await page.clock.install();
  await page.goto(`/app/ideas/${idea.id}`);
  await page.route(UPLOADS, () => undefined);
  const sending = page.waitForRequest(UPLOADS);
  await attachFiles(page, await plainPhoto());
  await sending;
  const step = page.getByTestId('media-relate');
  await expect(step.getByRole('progressbar')).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(
    step.getByText('Nothing got through for 15 seconds.'),
  ).toBeVisible();
  await step.getByRole('button', { name: 'Cancel upload' }).click();
  await button(page, 'Discard').click();
  await expect(step.getByTestId('upload')).toBeHidden();
  await expect.poll(() => keptFileCount(page)).toBe(0);
  await mediaOn(ana, idea.id, 0);
});

test('two tabs share one queue, and no file arrives twice', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const first = await open(ana, `/app/ideas/${idea.id}`);
  const context = first.context();
  const second = await context.newPage();
  await second.goto(`/app/ideas/${idea.id}`);
  await attachFiles(second, await plainPhoto());
  await expect(button(first, 'Photo 1 of 1')).toBeVisible();

  await context.setOffline(true);
  await attachFiles(second, await plainPhoto('red'), await plainPhoto('blue'));
  await expect(
    first.getByTestId('media-relate').getByTestId('upload'),
  ).toHaveCount(2);
  await context.setOffline(false);
  for (const page of [first, second]) {
    await expect(button(page, 'Photo 3 of 3')).toBeVisible();
    await expect(page.getByTestId('upload')).toHaveCount(0);
  }
  await mediaOn(ana, idea.id, 3);
});
