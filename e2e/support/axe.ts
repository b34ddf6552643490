import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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
    .poll(
      async () => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        return violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        );
      },
      { message: page.url(), timeout: 10_000 },
    )
    .toEqual([]);
}
