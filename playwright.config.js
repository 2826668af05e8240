import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/setup/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Moscow',
    viewport: { width: 390, height: 844 },
  },
});
