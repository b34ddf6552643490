import { expect, test } from '../support/index.ts';

test('Check 1: an unknown organization can request access', async ({
  page,
  site,
}) => {
  const email = `ana@not-set-up-${Date.now()}.test`;
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(
    page.getByText('Your organization is not set up yet'),
  ).toBeVisible();
  await page.getByLabel('Organization name').fill('Harbour Cannery');
  await page.getByLabel('Contact').fill('Ana Ruiz, 555 0100');
  await page.getByRole('button', { name: 'Request access' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();

  const { items } = await site.operator.get('/operator/access-requests');
  expect(items).toContainEqual(
    expect.objectContaining({
      email,
      orgName: 'Harbour Cannery',
      contact: 'Ana Ruiz, 555 0100',
    }),
  );
});
