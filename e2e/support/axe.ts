import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Legacy mode runs in the page itself. The default opens another for each check, to cover frames, and the app has none. */
async function violationsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

export async function expectAccessible(page: Page) {
  await expect(
    page.getByRole('heading').or(page.getByRole('dialog')).first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  // Polled, because a sheet that is still fading in has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(() => violationsOn(page), { message: page.url() })
    .toEqual([]);
}
