import type { Page } from '@playwright/test';
import { expect, test } from './support/index.ts';
import { samplePhoto } from './support/samplePhoto.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const confirmRemoval = (page: Page) =>
  page.getByRole('button', { name: 'Remove', exact: true }).click();

test('A member changes their name and what is mailed to them, and signs out', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Lima');
  const page = await open(ana, '/app/profile');
  await expect(page.getByText('General')).toBeVisible();

  await button(page, 'Change name').click();
  await page.getByLabel('Name', { exact: true }).fill(' Ana Lima Souza ');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: 'Ana Lima Souza' }),
  ).toBeVisible();

  await button(page, /Notification settings/).click();
  await page.getByRole('switch', { name: 'Someone mentions me' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await ana.api.get('/me')).notificationSettings)
    .toEqual({ mentioned: false });

  await button(page, /^Sign out$/).click();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await expect
    .poll(async () => (await ana.api.send('GET', '/me')).status)
    .toBe(401);
});

test('A photo is added and removed', async ({ org, open }) => {
  const page = await open(await org.add('Ana Lima'), '/app/profile');
  const photo = page.locator('img[src*="/files/"]');
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /library|file/i).click();
  await (
    await chooser
  ).setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePhoto(),
  });
  await button(page, 'Use photo').click();
  await expect(photo).toBeVisible();
  await button(page, 'Remove photo').click();
  await confirmRemoval(page);
  await expect(photo).toBeHidden();
});

test('A passkey is added, signs in, and stops working once removed', async ({
  org,
  open,
}) => {
  const page = await open(await org.add('Ana Lima'), '/app/profile');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signInAgain() {
    await button(page, 'Close').click();
    await button(page, /^Sign out$/).click();
    await button(page, 'Use a passkey').click();
  }

  await button(page, /Passkeys/).click();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(
    page.getByText('This device already has your passkey.'),
  ).toBeVisible();

  await signInAgain();
  await page.getByLabel('Profile').click();
  await expect(page.getByRole('heading', { name: 'Ana Lima' })).toBeVisible();

  await button(page, /Passkeys/).click();
  await expect(page.getByText(/Last used/)).toBeVisible();
  await button(page, /Remove the passkey/).click();
  await confirmRemoval(page);
  await expect(page.getByText(/Last used/)).toBeHidden();
  await signInAgain();
  await expect(page.getByText('This passkey is not known here')).toBeVisible();
});

test('At a bare IP address, where passkeys cannot work, only the code is offered', async ({
  page,
  site,
}) => {
  await page.goto(`${site.url.replace('localhost', '127.0.0.1')}/app/`);
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(button(page, 'Use a passkey')).toBeHidden();
});
