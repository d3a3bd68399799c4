import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  // The setup starts a server and sets E2E_BASE_URL, unless that already names a running one.
  globalSetup: process.env.E2E_BASE_URL ? undefined : './test/e2e/globalSetup.ts',
  // Software WebGL uses every core, so parallel workers would only slow each other.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
});
