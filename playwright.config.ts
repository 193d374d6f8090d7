import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE_OPTIONS} from './test/browser/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/start-site.ts',
  fullyParallel: true,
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
