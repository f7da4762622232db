import { defineConfig } from '@playwright/test';
import { HOST } from './dev/emulators.js';
import { launchOptions } from './test/support/chromium.js';

const PORT = 8082;

export default defineConfig({
  // Tests share one emulated kitchen and its clock, so they take turns.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screens',
      testDir: 'test/screens',
      timeout: 600_000,
      // states.spec.js loads six pages at once.
      expect: { timeout: 60_000 },
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: `http://${HOST}:${PORT}`,
    viewport: { width: 390, height: 844 },
    // Not India, to show that the phone's zone changes nothing.
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions,
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
    url: `http://${HOST}:${PORT}`,
  },
});
