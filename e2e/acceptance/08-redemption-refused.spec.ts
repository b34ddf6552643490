import { expect, test } from '../support/index.ts';
import { addReward, earnPoints } from '../support/rewards.ts';

test('Check 8: a refused redemption restores the balance and the stock', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  await earnPoints(org.admin, ana, 100);
  await addReward(org.admin, { cost: 50, stock: 3 });

  const page = await open(ana, '/app/score');
  const balance = page.getByTestId('balance');
  await expect(balance).toHaveText('100 points');
  await page.getByRole('button', { name: 'Redeem' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Redeem' })
    .click();
  await expect(page.getByText('Pending')).toBeVisible();
  await expect(balance).toHaveText('50 points');
  expect((await ana.api.get('/rewards')).items).toMatchObject([{ stock: 2 }]);

  const admin = await open(org.admin, '/app/admin/redemptions');
  await admin.getByRole('button', { name: 'Refuse' }).click();
  await admin
    .getByRole('dialog')
    .getByRole('button', { name: 'Refuse' })
    .click();

  await expect(page.getByText('Refused', { exact: true })).toBeVisible();
  await expect(balance).toHaveText('100 points');
  await page.getByRole('tab', { name: 'Rewards', exact: true }).click();
  await expect(page.getByText('3 left')).toBeVisible();
});
