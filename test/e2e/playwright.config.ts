import { defineConfig } from '@playwright/test';

import { baseConfig } from '../browser/base-config';
import { PHONE_VIEWPORT } from '../browser/chromium';

export default defineConfig(baseConfig, {
  outputDir: '../../test-results/e2e',
  // Playwright reports a test that needed the retry as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
