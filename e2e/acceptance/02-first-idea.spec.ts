import { expect, test } from '../support/index.ts';

test('Check 2: the first idea of an empty organization appears at Relate', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const page = await open(ana);
  await expect(page.getByText('No ideas yet')).toBeVisible();

  await page.getByRole('button', { name: 'New idea' }).click();
  await page.getByLabel('Title').fill('Move the tape gun');
  await page
    .getByLabel('Problem')
    .fill('We walk to the far bench for every box.');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page).toHaveURL(/\/app\/ideas\/[0-9a-f-]{36}$/);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const card = page.getByTestId('feed-card');
  await expect(card).toContainText('Move the tape gun');
  await expect(card).toContainText('Relate');
  const { items } = await ana.api.get('/ideas');
  expect(items).toMatchObject([{ title: 'Move the tape gun', step: 'relate' }]);
});
