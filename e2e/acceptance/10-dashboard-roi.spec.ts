import { expect, ideaAt, test } from '../support/index.ts';

test('Check 10: savings of 1000 for 10 hours at 25 read as an ROI of 300%', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('done', {
    author: await org.add('Ana Ruiz'),
    verifiers: [await org.add('Ben Okafor'), await org.add('Caro Lind')],
    fields: { savingsEstimate: 1000, hoursInvested: 10 },
  });

  const page = await open(
    await org.add('Mia Chen', { role: 'manager' }),
    '/app/impact',
  );
  await page.getByRole('tab', { name: '30 days' }).click();
  const roi = page.getByRole('button', { name: 'Return on investment' });
  await expect(roi.getByText('300%', { exact: true })).toBeVisible();

  await roi.click();
  await expect(page.getByRole('button', { name: idea.title })).toBeVisible();
});
