import { defineConfig } from '@playwright/test';

import { baseConfig } from '../browser/base-config';
import { PHONE_VIEWPORT } from '../browser/chromium';
import type { Device } from './scene-fixtures';

const DEVICES: Record<string, Device> = {
  phone: { viewport: PHONE_VIEWPORT, deviceScaleFactor: 2, locale: 'en', colorSchemes: ['dark', 'light'] },
  tablet: { viewport: { width: 1194, height: 834 }, deviceScaleFactor: 1, locale: 'en', colorSchemes: ['dark'] },
  german: { viewport: { width: 320, height: 693 }, deviceScaleFactor: 2, locale: 'de', colorSchemes: ['dark'] },
};

export default defineConfig<object, { device: Device }>(baseConfig, {
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  projects: Object.entries(DEVICES).map(([name, device]) => ({ name, use: { device } })),
});
