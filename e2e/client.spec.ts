import { expect, test } from './support/index.ts';

test('the bare address opens the client, under its content security policy', async ({
  page,
}) => {
  const reply = await page.goto('/');
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  expect(reply!.headers()['content-security-policy']).not.toContain(
    'unsafe-eval',
  );
});
