import { button } from '../support/cycle.ts';
import { expect, test } from '../support/index.ts';
import { chooseSource, NO_CAMERA } from '../support/media.ts';

test('Check 11: with the camera denied, the app explains, offers Settings and saves without media', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const page = await open(ana, '/app/', NO_CAMERA);
  await button(page, 'New idea').first().click();
  await page.getByLabel('Title').fill('Guard on the band saw');
  await page.getByLabel('Problem').fill('It rattles loose every shift.');

  await chooseSource(page, 'Take a photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByText(/Allow the camera in Settings/)).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByText(/Set Camera to Allow/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Submit').click();
  await expect(page.getByRole('img', { name: /Step 1 of 5/ })).toBeVisible();
  const { items } = await ana.api.get('/ideas?filter=mine');
  expect(await ana.api.get(`/ideas/${items[0].id}`)).toMatchObject({
    title: 'Guard on the band saw',
    step: 'relate',
    media: [],
  });
});
