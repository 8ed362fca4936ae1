import {defineConfig} from '@playwright/test';
import {launchOptions} from './e2e/support/launchOptions.mjs';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    launchOptions,
    viewport: {width: 390, height: 844},
    actionTimeout: 15000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
});
