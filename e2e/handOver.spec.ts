import type { Page } from '@playwright/test';
import { expect, test } from './support/index.ts';
import { CAMERA } from './support/media.ts';
import { setOffline } from './support/offline.ts';
import { choosePin, enrol, press, scanBadge } from './support/sharedTablet.ts';

const PIN = '482917';
const signedInAs = (name: string) => ({
  name: new RegExp(`Signed in as.*${name}`),
});
const isLocked = (page: Page) =>
  expect(page.getByText('Who is next?')).toBeVisible();

test('a lock keeps a shot in review for its author, and leaves the next person nothing', async ({
  org,
  open,
}) => {
  const [ana, bo] = [await org.add('Ana Ruiz'), await org.add('Bo Lind')];
  for (const { api } of [ana, bo]) await api.put('/me/pin', { pin: PIN });
  const tablet = await open(org.admin, '/app/', CAMERA);
  await tablet.clock.install();
  await enrol(tablet, 'Line 2');

  await scanBadge(tablet, ana.email, PIN);
  await press(tablet, 'Search');
  await tablet.getByLabel('Search ideas').fill('overtime');
  await expect(tablet.getByText('No ideas found')).toBeVisible();
  expect(tablet.url()).not.toContain('overtime');
  await tablet.goBack();
  await press(tablet, 'Start with a photo');
  await press(tablet, 'Take photo');
  await tablet.getByLabel('Caption').fill('Oil under press 2');
  await expect(
    tablet.getByRole('dialog').getByRole('region', signedInAs('Ana Ruiz')),
  ).toBeVisible();
  await tablet.clock.setSystemTime(Date.now() + 3 * 60_000);
  await isLocked(tablet);

  await setOffline(tablet, true);
  await scanBadge(tablet, ana.email, PIN);
  await expect(tablet.getByLabel('PIN', { exact: true })).toHaveValue('');
  await setOffline(tablet, false);
  await press(tablet, 'Back');

  await tablet.goBack();
  await scanBadge(tablet, bo.email, PIN);
  await expect(tablet.getByText('No ideas yet')).toBeVisible();
  const otherTab = await tablet.context().newPage();
  await otherTab.goto('/app/');
  await press(otherTab, 'Hand over');
  await isLocked(tablet);
  await otherTab.close();

  await scanBadge(tablet, ana.email, PIN);
  await expect(tablet.getByText('before you used this')).toBeVisible();
  await expect(tablet.getByTestId('upload')).toContainText('Oil under press 2');
});

test('a card on a revoked tablet signs nobody in, and says why', async ({
  org,
  open,
}) => {
  const [ana, olga] = [
    await org.add('Ana Ruiz'),
    await org.add('Olga Berg', { role: 'admin' }),
  ];
  const cards = await olga.api.post('/admin/sign-in-cards', {
    userIds: [ana.id],
  });
  const tablet = await open(org.admin);
  await enrol(tablet, 'Line 2');
  await expect(tablet.getByText('Shared device: Line 2')).toBeVisible();
  const devices = await olga.api.get('/admin/shared-devices');
  await olga.api.delete(`/admin/shared-devices/${devices.items[0].id}`);

  await tablet.keyboard.type(`${cards.items[0].url}\n`);
  await choosePin(tablet, PIN);
  await expect(tablet.getByText('Make your shift better')).toBeVisible();
  await expect(tablet.getByText(/no longer|not .*shared/)).toBeVisible();
  await expect(tablet.getByRole('dialog')).toHaveCount(0);
});
