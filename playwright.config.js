import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/setup/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  failOnFlakyTests: true,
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
