import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config.mjs';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.scenario.js',
  timeout: 300000,
});
