const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  },
});
