import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './chromium';

export const baseConfig = defineConfig({
  globalSetup: require.resolve('./export-preview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  // Longer than the app's 30 s poll intervals.
  expect: { timeout: 40_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 40_000 },
});
