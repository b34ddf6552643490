import { expect, ideaAt, test } from '../support/index.ts';
import { setOffline, writeDraft } from '../support/offline.ts';

test('Check 9: a draft written offline syncs, and Advance is disabled while offline', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `/app/ideas/${idea.id}`);
  const advance = page.getByRole('button', { name: /^Advance/ });
  await expect(advance).toBeEnabled();

  await setOffline(page, true);
  await expect(advance).toBeDisabled();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await writeDraft(page, 'Mirror at the blind corner');
  await page.getByRole('button', { name: 'Save draft' }).click();
  const card = page
    .getByTestId('feed-card')
    .filter({ hasText: 'Mirror at the blind corner' });
  await expect(card).toContainText('Waiting to send');

  await setOffline(page, false);
  await expect(card).toContainText('Saved');
  const { items } = await ana.api.get('/ideas?filter=mine');
  expect(items).toMatchObject([
    { title: 'Mirror at the blind corner', step: 'draft' },
    { id: idea.id },
  ]);

  await page.getByTestId('feed-card').getByText(idea.title).click();
  await expect(advance).toBeEnabled();
});
