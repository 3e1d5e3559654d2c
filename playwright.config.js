const { defineConfig } = require('@playwright/test');

const { findNoonTimeZone, getLaunchOptions, VIEWPORTS } = require('./e2e/support/browser.js');

// Workers inherit these variables, so the tests, the server and the browser share one zone.
process.env.E2E_TIME_ZONE ??= findNoonTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: process.env.E2E_TIME_ZONE,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
});
