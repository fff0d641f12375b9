import type { Page } from '@playwright/test';

import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import type { FakeServiceType } from '@dev/fake-services/fake-stack';

export interface AppLaunchOptions {
  /** A route with its query. Defaults to Home. */
  url?: string;
  /** The profile of a new device: sample mode, or saved fake services. Without one, the app opens Onboarding. */
  seed?: 'sample' | 'all' | FakeServiceType[] | null;
  tier?: Entitlement['tier'];
}

export interface PreviewApp {
  /** Loads the app. A later call relaunches it with the device's database and secrets. */
  launch: (options?: AppLaunchOptions) => Promise<void>;
}

export function createPreviewApp(page: Page, previewUrl: string): PreviewApp {
  return {
    async launch({ url = '/', seed, tier } = {}) {
      const launchUrl = new URL(url, previewUrl);
      if (seed) {
        launchUrl.searchParams.set('seed', String(seed));
      }
      if (tier) {
        launchUrl.searchParams.set('tier', tier);
      }
      await page.goto(launchUrl.href);
    },
  };
}
