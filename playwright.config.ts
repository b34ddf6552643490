import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from './scripts/lib/programs.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only sometimes has found a race, in itself or in the product.
  retries: 0,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // It would copy the whole client into every test's browser. Its own tests allow it.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findHeadlessShell() ?? findChromium(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
});
