import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/web';

export default defineConfig({
  outputDir: '.local/playwright',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.REGU_WEB_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'tests', testMatch: /(acceptance|journeys)\/.*\.spec\.ts/ },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 400_000 },
  ],
});
