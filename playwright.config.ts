import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/web';

const TIMEOUT_MS = Number(process.env.TEST_TIMEOUT_MS ?? 20_000);

export default defineConfig({
  outputDir: '.local/playwright',
  fullyParallel: true,
  workers: '50%',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL: process.env.REGU_WEB_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'tests', testMatch: /(acceptance|journeys)\/.*\.spec\.ts/ },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 400_000 },
  ],
});
