import type { Page } from '@playwright/test';
import { expect, ideaAt, test } from './support/index.ts';
import { attachFiles, plainPhoto } from './support/media.ts';
import {
  commentsPath,
  offlineBanner,
  setOffline,
  thread,
  untilStored,
  writeComment,
  writeDraft,
} from './support/offline.ts';

const isPosted = /\/comments$/;

test('a comment whose reply is lost is saved once', async ({ org, open }) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, commentsPath(idea));
  await page.route(
    isPosted,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  const repeated = page.waitForResponse(isPosted);
  await writeComment(page, 'Once only');
  await repeated;
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(page.getByText('Once only')).toHaveCount(1);
  expect(await thread(idea, ana)).toEqual(['Ana: Once only']);
});

test('a comment written just after reconnecting comes after the queued ones', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, commentsPath(idea));
  await expect(page.getByText('No comments yet')).toBeVisible();
  await setOffline(page, true);
  for (const text of ['A', 'B', 'C']) await writeComment(page, text);
  await expect(page.getByText('Waiting to send')).toHaveCount(3);

  const written = Promise.withResolvers<void>();
  await page.route(
    isPosted,
    (route) => written.promise.then(() => route.continue()),
    { times: 1 },
  );
  await setOffline(page, false);
  await writeComment(page, 'D');
  written.resolve();
  await expect
    .poll(() => thread(idea, ana))
    .toEqual(['Ana: A', 'Ana: B', 'Ana: C', 'Ana: D']);
});

test('two tabs neither lose nor reorder what is queued', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const first = await open(ana, commentsPath(idea));
  const second = await first.context().newPage();
  await second.goto(commentsPath(idea));
  await expect(second.getByText('No comments yet')).toBeVisible();
  await setOffline(first, true);

  const texts = ['1', '2', '3', '4', '5', '6'];
  for (const [index, text] of texts.entries()) {
    const tab = index % 2 ? second : first;
    await expect(tab.getByText('Waiting to send')).toHaveCount(index);
    await writeComment(tab, text);
  }
  await setOffline(first, false);
  await expect
    .poll(() => thread(idea, ana))
    .toEqual(texts.map((text) => `Ana: ${text}`));
  for (const tab of [first, second]) {
    await expect(tab.getByText(/^(Waiting to send|Sent)$/)).toHaveCount(0);
  }
});

test("one person's queued comment is neither shown nor sent for the next", async ({
  org,
  open,
  site,
}) => {
  const [ana, ben] = [await org.add('Ana'), await org.add('Ben')];
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, commentsPath(idea));
  async function signIn(email: string) {
    await page.getByLabel('Work e-mail').fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page
      .getByRole('textbox', { name: 'Code' })
      .fill(await site.mail.nextCode(email));
    await expect(page.getByLabel('Work e-mail')).toHaveCount(0);
  }
  async function signOut() {
    await page.goto('/app/profile');
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  }

  await page.route(isPosted, (route) => route.abort());
  await writeComment(page, 'For my eyes');
  await signOut();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await signIn(ben.email);
  await page.unroute(isPosted);
  await page.goto(commentsPath(idea));
  await writeComment(page, 'Mine');
  await expect.poll(() => thread(idea, org.admin)).toEqual(['Ben: Mine']);
  await expect(page.getByRole('article').getByText('Mine')).toBeVisible();
  await expect(page.getByText('For my eyes')).toHaveCount(0);

  await signOut();
  await signIn(ana.email);
  await expect
    .poll(() => thread(idea, org.admin))
    .toEqual(['Ben: Mine', 'Ana: For my eyes']);
});

test('without a service worker, a photo and Sign out work offline', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const page = await open(ana);
  await page.waitForFunction(() => {
    const fetched = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join();
    return fetched.includes('/ProfileScreen-') && fetched.includes('/Studio-');
  });
  await setOffline(page, true);
  await writeDraft(page, 'Written in a dead spot');
  await attachFiles(page, await plainPhoto());
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.api.send('GET', '/me')).status)
    .toBe(401);
});

test('a draft survives when the cache has filled the storage', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const page = await open(ana);
  await untilStored(page, 'getFeed');
  await setOffline(page, true);
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`frontline:cache:${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

  await writeDraft(page, 'Written on a full device');
  await untilStored(page, 'every shift');
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue(
    'Written on a full device',
  );
});

test('a refused comment waits with its reason until Retry', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, commentsPath(idea));
  await expect(page.getByText('No comments yet')).toBeVisible();
  await setOffline(page, true);
  await writeComment(page, 'Too late');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await ana.api.post(`/ideas/${idea.id}/archive`, {});
  await setOffline(page, false);
  await page.getByRole('alert').getByRole('button', { name: 'Open' }).click();
  await expect(page.getByText('Needs attention')).toBeVisible();

  await ana.api.post(`/ideas/${idea.id}/restore`);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => thread(idea, ana)).toEqual(['Ana: Too late']);
});

test('a draft that is rewritten on a second phone is submitted only once its author has chosen', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const { id, updatedAt } = await ideaAt('draft', {
    author: ana,
    fields: { title: 'Move the bin', relateText: 'It is far.' },
  });
  const page = await open(ana);
  await page.getByTestId('feed-card').getByText('Move the bin').click();
  await expect(page.getByLabel('Problem')).toHaveValue('It is far.');
  await setOffline(page, true);
  await page.getByLabel('Problem').fill('It is far. We spill.');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Waiting to submit')).toBeVisible();
  await ana.api.patch(`/ideas/${id}`, {
    relateText: 'It is far. It is full.',
    expectedUpdatedAt: updatedAt,
  });

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByText('Keep both').click();
  await page.getByRole('button', { name: 'Save choice' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect
    .poll(() => ana.api.get(`/ideas/${id}`))
    .toMatchObject({
      step: 'relate',
      relateText: 'It is far. It is full. We spill.',
    });
});

const untilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('the client starts offline, with the Feed, an opened idea and its comments', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  await org.admin.api.post(`/ideas/${idea.id}/comments`, {
    text: 'Seen on nights too',
  });
  const online = await open(ana, '/app/', { serviceWorkers: 'allow' });
  await online.getByTestId('feed-card').getByText(idea.title).click();
  await untilStored(online, 'Seen on nights too');
  await untilStored(online, idea.relateText);
  await untilInstalled(online);
  const context = online.context();
  await online.close();

  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto('/');
  await expect(offlineBanner(page)).toBeVisible();
  await writeDraft(page, 'Written in a dead spot');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Waiting to submit')).toBeVisible();

  await page.reload();
  await page.getByTestId('feed-card').getByText(idea.title).click();
  await page.getByRole('tab', { name: /^Comments/ }).click();
  await expect(page.getByText('Seen on nights too')).toBeVisible();

  await setOffline(page, false);
  await expect
    .poll(async () => (await ana.api.get('/ideas')).items[0])
    .toMatchObject({ title: 'Written in a dead spot', step: 'relate' });
});
