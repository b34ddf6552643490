import { expect, test } from './support/index.ts';

test('the Feed shows after at most 500 kB of compressed JavaScript', async ({
  org,
  open,
}) => {
  const page = await open(org.admin);
  await expect(page.getByText('No ideas yet')).toBeVisible();

  const bytes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(500_000);
});
