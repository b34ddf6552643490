import { balances, button } from '../support/cycle.ts';
import { expect, ideaAt, test } from '../support/index.ts';

test('Check 5: a reject returns the idea to Experiment, clears the votes and pays the verifier 5', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const idea = await ideaAt('verify', { author: ana, verifiers: [ben] });
  const page = await open(caro, '/app/verify');

  await button(page, 'Reject').click();
  await button(page, 'Yes, reject').click();

  await expect(
    page.getByText('Sent back to Experiment. +5 points for you'),
  ).toBeVisible();
  await expect(page.getByText('Nothing to verify')).toBeVisible();
  expect(await ana.api.get(`/ideas/${idea.id}`)).toMatchObject({
    step: 'experiment',
    voting: { votes: [], confirmCount: 0 },
  });
  expect(await balances(caro)).toEqual([5]);
});
