import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';
import { PHONE_VIEWPORT } from './support/phone';
import { listWebServers, PREVIEW_URL } from './support/stack';

export default defineConfig({
  // The tests share one server, and some publish content.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  globalTeardown: './support/contactSheets.ts',
  webServer: listWebServers(),
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.ts' },
    {
      name: 'screenshots',
      testDir: 'screens',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
});
