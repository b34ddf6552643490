import {
  advanceTo,
  balances,
  button,
  field,
  ideaPath,
} from '../support/cycle.ts';
import { expect, ideaAt, test } from '../support/index.ts';

test('Check 3: advancing from Relate pays the author and the collaborator 5 each', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('relate', { author: ana, collaborators: [ben] });
  const page = await open(ana, ideaPath(idea));
  await expect(page.getByTestId('current-step')).toContainText(
    /You \+5.*Ben Okafor \+5/,
  );

  await button(page, 'Add the trial now').click();
  await field(page, 'Trial').fill('A shadow board at station 4.');
  await field(page, 'Date of the trial').fill('2026-03-01');
  await advanceTo(page, 'Experiment');

  await expect(page.getByText('+5 points for you')).toBeVisible();
  expect(await balances(ana, ben)).toEqual([5, 5]);
  expect(await ana.api.get(`/ideas/${idea.id}`)).toMatchObject({
    step: 'experiment',
    experimentText: 'A shadow board at station 4.',
    experimentDate: '2026-03-01',
  });
});
