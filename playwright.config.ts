import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium';
import { WORKERS } from './scripts/workers';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/seed-once.ts',
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  workers: WORKERS,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: [['list']],
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
