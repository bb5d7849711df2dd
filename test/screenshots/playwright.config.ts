import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
});
