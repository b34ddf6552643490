import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';
import { expect, ideaAt, test } from './support/index.ts';
import { plainPhoto } from './support/media.ts';
import { commentsPath, setOffline } from './support/offline.ts';

const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('a request to another team goes from asking to done, and no points move', async ({
  org,
  open,
}) => {
  const team = await org.admin.api.post('/admin/teams', {
    name: 'Maintenance',
  });
  const ana = await org.add('Ana Ruiz');
  const max = await org.add('Max Weber', { teamIds: [team.id] });
  const idea = await ideaAt('relate', { author: ana });
  const anas = await open(ana, `/app/ideas/${idea.id}?focus=tasks`);
  const maxs = await open(max);

  await button(anas, 'Add task').click();
  await anas
    .getByRole('textbox', { name: 'What needs doing' })
    .fill('Fit a shelf');
  await button(anas, 'Ask another team or person').click();
  await button(anas, /Maintenance.*The whole team/).click();
  await expect(anas.getByRole('radio', { name: 'Maintenance' })).toBeChecked();
  await button(anas, 'Save').click();
  const task = anas.getByRole('checkbox', { name: /Fit a shelf/ });
  await expect(task).toContainText('Waiting on Maintenance');

  await button(maxs, /Fit a shelf.*Asked of Maintenance/).click();
  await button(maxs, 'Take it: Fit a shelf').click();
  await button(maxs, 'Promise a date').click();
  await maxs.getByLabel('Done by').fill('2099-03-04');
  await button(maxs, 'Save').click();
  await expect(task).toContainText(
    'Max Weber, for Maintenance · Promised for Mar 4, 2099',
  );
  await expect(maxs.getByRole('dialog')).toBeHidden();
  await expectAccessible(maxs);

  await button(maxs, 'Mark done: Fit a shelf').click();
  await expect(task).toBeChecked();
  expect(await ana.api.get(`/ideas/${idea.id}`)).toMatchObject({
    collaboratorIds: [],
    waitingOn: null,
    nextPayout: [{ userId: ana.id, amount: 10 }],
  });
  for (const { api } of [ana, max])
    expect((await api.get('/points')).balance).toBe(0);
});

test('a photo sent offline without a word arrives as a comment, is reported and removed', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Öztürk')];
  const idea = await ideaAt('relate', { author: ana });
  const bens = await open(ben, commentsPath(idea));
  const anas = await open(ana, commentsPath(idea));

  await button(bens, 'Add a photo, video or voice note').click();
  const chooser = bens.waitForEvent('filechooser');
  await button(bens, /Choose/).click();
  await (await chooser).setFiles(await plainPhoto());
  await button(bens, /^Use/).click();
  await setOffline(bens, true);
  await button(bens, 'Send').click();
  await expect(bens.getByRole('article')).toContainText('Shared a photo');
  await setOffline(bens, false);

  await button(anas, /^Photo 1 of 1/).click();
  await button(anas, 'Report').click();
  await anas
    .getByRole('textbox', { name: /What is wrong/ })
    .fill('Shows a badge');
  await button(
    anas.getByRole('dialog', { name: /^Report this/ }),
    'Report',
  ).click();

  const admins = await open(org.admin, '/app/inbox');
  await admins
    .getByRole('main')
    .getByRole('button', { name: /reported/ })
    .click();
  await expect(admins.getByTestId('report')).toContainText('Shows a badge');
  await expectAccessible(admins);
  await button(admins, 'Remove').click();
  await admins.getByRole('textbox', { name: 'Reason' }).fill('Personal data');
  await button(admins.getByRole('dialog'), 'Remove').click();
  await expect(admins.getByText('Nothing is reported')).toBeVisible();
  await expect(button(bens, /^Photo 1 of 1/)).toBeHidden();
});
