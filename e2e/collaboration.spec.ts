import type { Page } from '@playwright/test';
import { expect, ideaAt, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const comment = (page: Page, text: string) =>
  page.getByRole('article').filter({ hasText: text });
const field = (page: Page) =>
  page.getByRole('textbox', { name: 'Write a comment' });
const openActions = (page: Page, text: string) =>
  comment(page, text)
    .getByRole('button', { name: /^Actions for/ })
    .click();

test('a mention leads from the inbox to the comment, and the two talk live', async ({
  org,
  open,
}) => {
  const [ana, jose] = [await org.add('Ana Ruiz'), await org.add('José Núñez')];
  const idea = await ideaAt('relate', { author: ana });
  const anas = await open(ana, `/app/ideas/${idea.id}?focus=comments`);
  const joses = await open(jose, '/app/inbox');
  await expect(joses.getByText('Nothing here yet')).toBeVisible();

  await field(anas).pressSequentially('Hello @jose');
  await button(anas, /José Núñez/).click();
  await anas.keyboard.type('can you look?');
  await expect(field(anas)).toHaveValue('Hello @José Núñez can you look?');
  await button(anas, 'Send').click();
  await expect(field(anas)).toHaveValue('');

  await joses
    .getByRole('main')
    .getByRole('button', { name: /Ana Ruiz mentioned you/ })
    .click();
  await expect(comment(joses, 'can you look?')).toContainText('New');
  await openActions(joses, 'can you look?');
  await joses.getByRole('checkbox', { name: 'React with 👍' }).click();
  await expect(anas.getByRole('checkbox', { name: '👍 1' })).not.toBeChecked();

  await openActions(joses, 'can you look?');
  await button(joses, 'Reply').click();
  await joses.keyboard.type('on Monday');
  await button(joses, 'Send').click();
  await expect(comment(anas, '@Ana Ruiz on Monday')).toBeVisible();

  await openActions(joses, 'on Monday');
  await button(joses, 'Edit').click();
  await joses
    .getByRole('textbox', { name: 'Edit your comment' })
    .fill('On Tuesday');
  await button(joses, 'Save').click();
  await expect(comment(anas, 'On Tuesday')).toContainText('edited');

  await openActions(joses, 'On Tuesday');
  await button(joses, 'Delete').click();
  await joses
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(anas.getByRole('article')).toHaveCount(1);
});

test('an invited colleague gets a task, finishes it and leaves', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Öztürk')];
  const idea = await ideaAt('relate', { author: ana });
  const anas = await open(ana, `/app/ideas/${idea.id}?focus=people`);
  const bens = await open(ben, '/app/inbox');

  await button(anas, 'Invite').click();
  await anas.getByRole('textbox', { name: 'Search by name' }).fill('OZT');
  await button(anas, /Ben Öztürk/).click();
  await expect(
    anas.getByText('5 points a step, and 15 more when done'),
  ).toHaveCount(2);
  await button(anas, 'Add to idea').click();

  await button(anas, 'Add task').click();
  await anas
    .getByRole('textbox', { name: 'What needs doing' })
    .fill('Order the labels');
  await anas.getByRole('radio', { name: 'Ben Öztürk' }).click();
  await button(anas, 'Save').click();

  const entry = bens
    .getByRole('main')
    .getByRole('button', { name: /gave you a task/ });
  await expect(entry).toContainText('You were added');
  await entry.click();
  await bens.getByRole('checkbox', { name: /Order the labels/ }).click();
  await expect(
    anas.getByRole('checkbox', { name: /Order the labels/ }),
  ).toBeChecked();

  await button(bens, 'Leave').click();
  await bens.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(button(bens, 'Ask to join')).toBeVisible();
  await expect(button(anas, 'Remove Ben Öztürk')).toBeHidden();
});

test('help is wanted, someone asks to join, and is declined, then accepted', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Cole')];
  const path = `/app/ideas/${(await ideaAt('relate', { author: ana })).id}?focus=people`;
  const [anas, bens] = [await open(ana, path), await open(ben, path)];

  await anas.getByRole('switch', { name: 'Help wanted' }).click();
  await expect(
    bens.getByText('They would welcome another pair of hands.'),
  ).toBeVisible();
  await button(bens, 'Ask to join').click();
  await expect(button(bens, 'Withdraw')).toBeVisible();
  await button(anas, 'Decline Ben Cole').click();
  await button(anas, 'Decline').click();
  await button(bens, 'Ask to join').click();
  await button(anas, 'Accept Ben Cole').click();
  await button(anas, 'Add to idea').click();
  await expect(button(bens, 'Leave')).toBeVisible();

  await button(anas, 'Remove Ben Cole').click();
  await button(anas, 'Remove').click();
  await expect(button(bens, 'Ask to join')).toBeVisible();
});

test('a long thread opens at its newest, an admin removes a comment, and typed text outlives a reload', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  for (let note = 1; note <= 25; note++)
    await ana.api.post(`/ideas/${idea.id}/comments`, { text: `Note ${note}.` });
  const page = await open(org.admin, `/app/ideas/${idea.id}?focus=comments`);

  await field(page).fill('Half a thought');
  await expect(page.getByRole('article')).toHaveCount(20);
  await expect(page.getByRole('article').first()).toContainText('Note 25.');
  await button(page, 'Show earlier comments').click();
  await openActions(page, 'Note 1.');
  await button(page, 'Remove').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Off topic');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByRole('article').last()).toContainText(
    'Removed by an admin: Off topic',
  );

  await page.reload();
  await expect(field(page)).toHaveValue('Half a thought');
});

test('someone who types an idea that exists asks to join it instead', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ben, '/app/new');
  await page.getByLabel('Title').fill('A shadow board for our tools');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect
    .poll(async () => (await ana.api.get(`/ideas/${idea.id}`)).joinRequests)
    .toMatchObject([{ id: ben.id }]);
});
