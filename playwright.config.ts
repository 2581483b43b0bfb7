import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  // A test that passes only on its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  forbidOnly: true,
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', fullyParallel: true },
    { name: 'install', testDir: 'e2e', testMatch: '*.check.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 20 * 60_000, workers: 1 },
  ],
});
