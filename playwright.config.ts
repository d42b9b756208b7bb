import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_PAGE } from './scripts/tooling/browser';
import { TEST_WEB_DIR } from './scripts/tooling/webServer';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${TEST_WEB_DIR}-results`,
  globalSetup: './e2e/support/serve.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_PAGE,
    baseURL: process.env.WEB_URL,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
