import { button, expectStep, field } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

const IDEA_SCREENS = /laterScreens.*\.js$/;

test('the Feed and New idea show after at most 500 kB of compressed JavaScript', async ({
  org,
  open,
}) => {
  const page = await open(org.admin);
  const html = await (await page.request.get('/app/')).text();
  // What the page does not name is fetched later, and nothing here may wait for it.
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await button(page, 'New idea').click();
  await expect(field(page, 'Title')).toBeVisible();

  const bytes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(500_000);
});

test('an idea’s screen is fetched before it is needed, and again if that failed', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const { title } = await ideaAt('relate', { author: ana });
  const page = await open(ana);
  const card = page.getByTestId('feed-card').getByText(title);
  await page.route(IDEA_SCREENS, (route) => route.abort());
  await page.reload();
  await card.click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute(IDEA_SCREENS);
  await button(page, 'Retry').click();
  await expectStep(page, 'Relate');

  await page.goto('/app/');
  await page.waitForFunction(
    (source) =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => new RegExp(source).test(name)),
    IDEA_SCREENS.source,
  );
  await page.route('**/*.js', (route) => route.abort());
  await card.click();
  await expectStep(page, 'Relate');
});
