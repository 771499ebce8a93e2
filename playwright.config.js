import { defineConfig } from '@playwright/test';
import { ACTION_TIMEOUT_MS, CONTEXT_OPTIONS, createLaunchOptions } from './tests/e2e/support/browser.js';

// tests/run.js starts the backend and serves the web build: run these tests with `npm run test:e2e`.
export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '**/*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: ACTION_TIMEOUT_MS },
  use: {
    ...CONTEXT_OPTIONS,
    contextOptions: { reducedMotion: CONTEXT_OPTIONS.reducedMotion },
    launchOptions: createLaunchOptions(),
    actionTimeout: ACTION_TIMEOUT_MS,
    navigationTimeout: 2 * ACTION_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
