import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
});
