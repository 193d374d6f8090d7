import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE_OPTIONS} from './test/browser/support/chromium';

/** All workers share one server process. */
const MAX_WORKERS = 6;

export default defineConfig({
  globalSetup: './test/browser/support/start-site.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKERS),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    ...PHONE_OPTIONS,
    // Workers read this file after the site has started.
    baseURL: process.env.LEADLINE_SITE_URL,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
});
