import { expect, ideaAt, test } from './support/index.ts';
import { commentsPath, thread, untilStored } from './support/offline.ts';

test('a 401 leads to Welcome, and signing in again sends what was queued', async ({
  org,
  open,
  site,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, commentsPath(idea));
  await page.route(
    /\/comments$/,
    (route) => ana.api.post('/auth/signout').then(() => route.continue()),
    { times: 1 },
  );
  // Welcome may replace the screen before its field has emptied.
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Not lost');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ana.token);
  await page.getByLabel('Work e-mail').fill(ana.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await site.mail.nextCode(ana.email));
  await expect.poll(() => thread(idea, org.admin)).toEqual(['Ana: Not lost']);
});

test('deactivation signs every tab out, with the reason', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const page = await open(ana);
  const other = await page.context().newPage();
  await other.goto('/app/score');
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await expect(other.getByTestId('balance')).toBeVisible();

  await org.admin.api.patch(`/admin/people/${ana.id}`, { active: false });
  for (const tab of [page, other]) {
    await expect(tab.getByLabel('Work e-mail')).toBeVisible();
  }
  const notices = () =>
    Promise.all(
      [page, other].map((tab) => tab.getByText(/deactivated/i).count()),
    );
  await expect.poll(notices).toContain(1);
});

test('a request that hangs gives up after 15 seconds, with Retry', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, 'about:blank');
  const ideaRequest = (url: URL) => url.pathname === `/ideas/${idea.id}`;
  await page.route(ideaRequest, () => {});
  await page.goto(`/app/ideas/${idea.id}`);

  await expect(page.getByText('The server took too long')).toBeVisible({
    timeout: 45_000,
  });
  await page.unroute(ideaRequest);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: /^Advance/ })).toBeVisible();
});

test('a start shows the saved Feed before any reply', async ({ org, open }) => {
  const ana = await org.add('Ana');
  const { title } = await ideaAt('relate', { author: ana });
  const page = await open(ana);
  await untilStored(page, 'getFeed');

  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    () => {},
  );
  await page.reload();
  await expect(page.getByTestId('feed-card')).toContainText(title);
});
