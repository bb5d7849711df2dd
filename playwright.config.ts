import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/artifacts',
  // Parallel runs would compete for the cores whose speed the tests measure.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './test/e2e/support/globalSetup.ts',
  use: {
    baseURL: process.env.PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    },
  },
});
