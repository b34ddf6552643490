import { expect, ideaAt, test } from '../support/index.ts';

test('Check 6: the author’s own idea is not in their verification queue', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  await ideaAt('verify', {
    author: ben,
    fields: { title: 'Floor marks by Ben' },
  });
  await ideaAt('verify', {
    author: ana,
    fields: { title: 'Tape holder by Ana' },
  });

  const page = await open(ana, '/app/verify');

  await expect(page.getByTestId('verifier-card')).toContainText(
    'Floor marks by Ben',
  );
  await expect(page.getByText('1 idea awaits your vote')).toBeVisible();
  await expect(
    page.getByText('Tape holder by Ana').filter({ visible: true }),
  ).toHaveCount(0);
});
