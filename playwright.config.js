import { defineConfig } from '@playwright/test';

// Workers inherit the variable, so concurrent runs keep separate directories.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 90000,
  expect: { timeout: 15000 },
  use: { actionTimeout: 15000 },
});
