import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.capture.js',
  outputDir: `../../${testConfig.outputDir}`,
  globalSetup: '../support/servePreview.js',
  workers: 2,
  timeout: 600000,
});
