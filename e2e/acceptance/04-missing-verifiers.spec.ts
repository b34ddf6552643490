import { button, expectStep, ideaPath } from '../support/cycle.ts';
import { expect, ideaAt, test } from '../support/index.ts';

test('Check 4: with one confirm, advancing is blocked and 2 confirmations are asked for', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('verify', { author: ana, verifiers: [ben] });
  const page = await open(ana, ideaPath(idea));
  await expect(page.getByText('1 of 2 confirmed')).toBeVisible();

  await button(page, 'Advance to Expand').click();

  await expect(page.getByRole('alert')).toContainText(
    '2 confirmations are needed',
  );
  await expectStep(page, 'Verify');
  expect((await ana.api.get(`/ideas/${idea.id}`)).step).toBe('verify');
});
