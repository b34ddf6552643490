import type { Page } from '@playwright/test';
import { expect, ideaAt, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
// Screens below the top one stay in the page.
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

test('An admin invites a pasted list, and corrects the line that was wrong', async ({
  org,
  open,
  site,
}) => {
  const page = await open(org.admin, '/app/admin');
  await button(page, /^People/).click();
  await button(page, 'Invite people').click();
  const list = `Name\tE-mail\nJosé Ruiz\tjose@${org.domain}\nBo Berg\tbo@plant\nJosé\tJOSE@${org.domain}`;
  await page.getByLabel('E-mail addresses').fill(list);
  await page.reload();
  await expect(page.getByLabel('E-mail addresses')).toHaveValue(list);
  await button(page, 'Send invitations').click();

  for (const words of [
    '1 person invited',
    'Line 2: invited as José Ruiz',
    'Line 3: not a valid address',
    'Line 4: listed twice',
  ])
    await expect(text(page, words)).toBeVisible();
  await expect
    .poll(() => site.mail.mailsTo(`jose@${org.domain}`))
    .toHaveLength(1);

  await button(page, 'Correct').click();
  await expect(page.getByLabel('E-mail addresses')).toHaveValue('bo@plant');
  await page.getByLabel('E-mail addresses').fill(`bo@${org.domain}`);
  await button(page, 'Send invitations').click();
  await button(page, 'Done').click();

  await page.goto('/app/admin/people');
  await expect(button(page, /Olga Admin/)).toBeVisible();
  await page.getByLabel('Search by name, number or e-mail').fill('jose');
  await expect(button(page, /Olga Admin/)).toBeHidden();
  await expect(button(page, /José Ruiz.*Invited/)).toBeVisible();
});

test('A new role and a deactivation reach that person at once, and are recorded', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Lima');
  const anasPage = await open(ana);
  await expect(anasPage.getByText('No ideas yet')).toBeVisible();
  const page = await open(org.admin, '/app/admin/people');

  await button(page, /Ana Lima/).click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Save').click();
  await expect(anasPage.getByLabel('Impact')).toBeVisible();

  await button(page, /Ana Lima.*Manager/).click();
  await button(page, /^Deactivate$/).click();
  await inSheet(page, 'Deactivate').click();
  await expect(anasPage.getByText('Your account is deactivated')).toBeVisible();
  await expect(button(page, 'Reactivate')).toBeVisible();

  await page.goto('/app/admin/actions');
  await expect(text(page, `Deactivated Ana Lima (${ana.email})`)).toBeVisible();
  await expect(text(page, 'from member to manager')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Point rules/)).toBeVisible();
});

test('The last admin is told why they cannot step down', async ({
  org,
  open,
}) => {
  const page = await open(org.admin, `/app/admin/people/${org.admin.id}`);
  await page.getByRole('radio', { name: 'Member' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'This is the last active admin')).toBeVisible();
});

test('An admin creates a team, fills it and renames it', async ({
  org,
  open,
}) => {
  const mia = await org.add('Mia Chen', { role: 'manager' });
  const page = await open(org.admin, '/app/admin/teams');
  await button(page, 'New team').click();
  await page.getByLabel('Name', { exact: true }).fill('Packing');
  await inSheet(page, 'Save').click();
  await button(page, /Packing/).click();
  await button(page, 'Add people').click();
  await button(page, 'Add Mia Chen').click();
  await expect(text(page, 'In team')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Remove Mia Chen from the team').click();
  await expect(text(page, 'Nobody is in this team yet')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Dispatch');
  await inSheet(page, 'Save').click();
  await button(page, 'Back').click();

  await expect(button(page, /Dispatch.*1 member · 1 manager/)).toBeVisible();
  expect((await mia.api.get('/me')).teams[0].name).toBe('Dispatch');
});

test('A reward is created, ordered, edited, fulfilled and retired', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Lima');
  await ideaAt('verify', { author: ana });
  const page = await open(org.admin, '/app/admin/rewards');
  await button(page, 'New reward').click();
  await page.getByLabel('Name', { exact: true }).fill('Cinema ticket');
  await page.getByLabel('Cost in points').fill('1.5');
  await page.getByLabel('Stock').fill('3');
  await inSheet(page, 'Save').click();
  await expect(
    text(page, 'The cost is a whole number of points'),
  ).toBeVisible();
  await page.getByLabel('Cost in points').fill('15');
  await inSheet(page, 'Save').click();

  // An order that arrives while the form is open must still come off the stock.
  await button(page, 'Edit Cinema ticket').click();
  const [reward] = (await ana.api.get('/rewards')).items;
  await ana.api.post('/redemptions', { rewardId: reward.id });
  await page.getByLabel('Description').fill('Any film');
  await inSheet(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'Any film')).toBeVisible();
  await expect(text(page, '15 points · Gift card · 2 left')).toBeVisible();
  await button(page, 'Retire Cinema ticket').click();
  await expect(text(page, 'Retired')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Redemptions.*1 waiting/).click();
  await expect(
    text(page, 'Unverified or archived ideas').locator('..'),
  ).toContainText('20');
  await button(page, 'Mark fulfilled').click();
  await page.getByLabel('Note').fill('Code ABC-123');
  await inSheet(page, 'Mark fulfilled').click();
  await expect(text(page, 'No orders are waiting')).toBeVisible();
  expect((await ana.api.get('/redemptions')).items).toMatchObject([
    { status: 'fulfilled', note: 'Code ABC-123' },
  ]);
});

test('Point rules and the hourly cost are saved as they were typed', async ({
  org,
  open,
}) => {
  const page = await open(org.admin, '/app/admin/point-rules');
  await page.getByLabel('Each vote').fill('');
  await button(page, 'Save').click();
  await expect(text(page, 'Points are whole numbers')).toBeVisible();
  await page.getByLabel('Each vote').fill(' 7 ');
  await button(page, 'Save').click();
  await expect
    .poll(() => org.admin.api.get('/admin/point-rules'))
    .toEqual({ step_advanced: 10, verified_peer: 7, completed: 30 });

  await page.goto('/app/admin/organization');
  await page.getByLabel('Currency').fill('eur');
  await page.getByLabel('Hourly cost').fill('31,50');
  await button(page, 'Save').click();
  await expect(text(page, 'Read as €31.50')).toBeVisible();
  expect((await org.admin.api.get('/me')).organization).toMatchObject({
    currency: 'EUR',
    hourlyCost: 31.5,
  });
});

test("A member who follows an admin's link gets the Feed", async ({
  org,
  open,
}) => {
  const page = await open(await org.add('Ana Lima'), '/app/admin/people');
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await expect(page.getByLabel('Admin')).toBeHidden();
});
