import { readFile } from 'node:fs/promises';
import { button, field } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';
import { addReward } from './support/rewards.ts';

test('at month end an admin adjusts a balance, exports the orders and prints Impact on one page', async ({
  org,
  open,
}) => {
  const [ana, bo, cy] = [
    await org.add('Añá Lima'),
    await org.add('Bo'),
    await org.add('Cy'),
  ];
  await ideaAt('done', { author: ana, verifiers: [bo, cy] });
  for (let count = 0; count < 22; count++) {
    const { id } = await org.admin.api.post('/admin/teams', {
      name: `Line ${count}`,
    });
    await org.admin.api.put(`/admin/teams/${id}/members/${bo.id}`);
  }
  const reward = await addReward(org.admin, { cost: 50, cashValue: 12.5 });
  const order = await ana.api.post('/redemptions', { rewardId: reward.id });
  const page = await open(org.admin, '/app/admin/redemptions', {
    viewport: { width: 1280, height: 800 },
  });

  await button(page, /Añá Lima/).click();
  await button(page, 'Adjust').click();
  await page.getByRole('tab', { name: 'Take' }).click();
  await page
    .getByRole('dialog')
    .getByLabel('Points', { exact: true })
    .fill('31');
  await field(page, 'Reason').fill('Counted twice');
  await button(page, 'Take points').click();
  await expect(page.getByText('is 30, and cannot go below zero')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByLabel('Points', { exact: true })
    .fill('10');
  await button(page, 'Take points').click();
  await expect(page.getByText('−10')).toBeVisible();
  expect((await ana.api.get('/points')).balance).toBe(20);

  await org.admin.api.patch(`/admin/redemptions/${order.id}`, {
    status: 'fulfilled',
  });
  await page.goto('/app/admin/exports');
  await field(page, 'Last day').fill('2999-12-31');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffOrdered,.*\r\n.*,fulfilled,,Añá Lima,.*,50,12\.5,/,
  );

  await page.goto('/app/impact');
  await expect(page.getByRole('row', { name: /^Line 21/ })).toContainText(
    '100%',
  );
  await button(page, 'Print').click();
  const lastLine = page
    .getByTestId('story')
    .getByText('3 smaller teams are left out');
  const [line, sheet] = [
    await lastLine.boundingBox(),
    await page.getByTestId('story').boundingBox(),
  ];
  expect(line.y + line.height).toBeLessThanOrEqual(sheet.y + sheet.height);
  expect(
    (await page.pdf()).toString('latin1').match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
});
