import type { Locator } from '@playwright/test';
import { faultsIn } from './support/clipping.ts';
import { ideaPath } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

test('at 200% text the stepper, the tabs and Impact neither collide nor break words', async ({
  org,
  open,
}) => {
  const author = org.admin;
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  await ideaAt('done', { author, verifiers });
  const idea = await ideaAt('experiment', { author });

  const page = await open(author, ideaPath(idea), { isMobile: true });
  const stepper = page.getByRole('img', { name: 'Step 2 of 5' });
  await expect(stepper.getByText('Step 2 of 5')).toHaveCount(0);

  async function expectWhole(name: string, areas: Locator[]) {
    // This is how a phone's browser enlarges text, and nothing else with it.
    await page.addStyleTag({
      content: 'html { text-size-adjust: 200% !important }',
    });
    await expect(page.getByRole('heading').first()).toHaveCSS(
      'font-size',
      '40px',
    );
    for (const width of [320, 390, 1280]) {
      await page.setViewportSize({ width, height: 2400 });
      for (const area of areas) {
        await expect
          .configure({ soft: true })
          .poll(() => faultsIn(area), { message: `${area} at ${width}` })
          .toEqual([]);
      }
      await page.screenshot({
        path: test.info().outputPath(`${name}-${width}.png`),
      });
    }
  }

  await expectWhole('idea', [
    stepper,
    page.getByRole('tablist', { name: 'Parts of this idea' }),
  ]);
  await page.goto('/app/impact');
  await expect(page.getByText('Return on investment')).toBeVisible();
  await expectWhole('impact', [
    page.getByRole('main'),
    page.getByRole('navigation'),
  ]);
});
