import { expect, test } from '../support/index.ts';
import { addReward, earnPoints } from '../support/rewards.ts';

test('Check 7: Redeem is disabled with too few points', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  await earnPoints(org.admin, ana, 20);
  await addReward(org.admin, { cost: 50 });

  const page = await open(ana, '/app/score');
  await expect(page.getByTestId('balance')).toHaveText('20 points');
  await expect(page.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  await expect(page.getByText('You need 30 more points')).toBeVisible();
});
