import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  forbidOnly: true,
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', fullyParallel: true },
    { name: 'install', testDir: 'e2e', testMatch: '*.check.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 20 * 60_000, workers: 1 },
  ],
});
