const { defineConfig } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./scripts/chromium');

// PREVIEW_PORT names a preview that is already running.
const port = process.env.PREVIEW_PORT ?? 8091;
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    url: `${baseURL}/status`,
    // CI turns off file watching. The tests expect the sample catalog, whatever dev/.env sets.
    env: { CI: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_CATALOG_URL: '' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
