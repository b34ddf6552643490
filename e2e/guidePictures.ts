// Takes the pictures in docs/images from the demo's sample plant. Build the browser client first.
import { chromium, type Locator, type Page } from '@playwright/test';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../scripts/lib/paths.js';
import { findChromium } from '../scripts/lib/programs.js';
import { apiClient } from './support/api.ts';
import { button, ideaPath } from './support/cycle.ts';
import { startFrontline } from './support/serverProcess.ts';

const PHONE = { width: 390, height: 844 };
const SETTLE_MS = 1500;

const demo = await startFrontline(['demo']);
try {
  await using browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage({
    baseURL: demo.url,
    viewport: PHONE,
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    serviceWorkers: 'block',
  });
  const { token } = await apiClient(demo.url).post('/demo/sign-in', {
    role: 'member',
  });
  const pathOfMine = async (step: string) => {
    const { items } = await apiClient(demo.url, token).get(
      `/ideas?filter=mine&step=${step}`,
    );
    return ideaPath(items[0]);
  };
  const take = async (name: string, subject: Page | Locator = page) => {
    await page.waitForTimeout(SETTLE_MS);
    await sharp(await subject.screenshot())
      .extend({ top: 2, right: 2, bottom: 2, left: 2, background: 'lightgrey' })
      .png({ palette: true })
      .toFile(join(ROOT, 'docs/images', `${name}.png`));
  };

  await page.goto('/app/');
  await button(page, /^Sign in as member/).click();
  await page.getByTestId('feed-card').first().waitFor();
  await take('feed');

  await page.goto(await pathOfMine('experiment'));
  await page.getByTestId('current-step').waitFor();
  await take('step');

  await page.goto('/app/verify');
  await page.getByTestId('verifier-card').waitFor();
  await take('verify');

  await page.goto(await pathOfMine('done'));
  await button(page, 'Print the story').waitFor();
  await take('idea');

  await button(page, 'Print the story').click();
  await page.getByTestId('story').waitFor();
  await take('story', page.getByTestId('story').locator('..'));
} finally {
  await demo.stop();
}
