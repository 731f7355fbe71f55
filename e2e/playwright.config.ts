import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'results',
  globalSetup: './support/exportApp.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    // Far from Istanbul, so that a date taken from the device shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
