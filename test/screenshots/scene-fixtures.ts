import type { Page, Request, ViewportSize } from '@playwright/test';
import { invariant } from 'es-toolkit/util/invariant';

import type { FormatMessage } from '@/i18n/catalog';
import { test as baseTest } from '@test/browser/fixtures';
import { createTestI18n } from '@test/create-test-i18n';

import { openScene, type Scene } from './scene';
import type { StepContext } from './steps';

const LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE' };

export interface Device {
  viewport: ViewportSize;
  deviceScaleFactor: number;
  locale: keyof typeof LANGUAGE_TAGS;
  /** A scene is set up once and captured in each. */
  colorSchemes: ('dark' | 'light')[];
}

interface TestFixtures {
  pendingRequests: Set<Request>;
  openScene: (scene: Scene) => Promise<StepContext>;
}

interface WorkerFixtures {
  device: Device;
  formatMessage: FormatMessage;
  sharedPage: Page;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  device: [({}) => invariant(false, 'The project must set the device option'), { scope: 'worker', option: true }],

  formatMessage: [
    ({ device: { locale } }, use) => use(createTestI18n({ locale, languageTag: LANGUAGE_TAGS[locale] }).formatMessage),
    { scope: 'worker' },
  ],

  // A worker's scenes share one page, which keeps the compiled bundle, the fonts and the artwork in memory.
  sharedPage: [
    async ({ browser, device: { viewport, deviceScaleFactor, locale } }, use) => {
      const page = await browser.newPage({
        viewport,
        deviceScaleFactor,
        locale: LANGUAGE_TAGS[locale],
        reducedMotion: 'reduce',
      });
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  page: async ({ sharedPage: page, previewServer, device }, use) => {
    // The previous scene saves its database as it unloads. A document of the same origin keeps the renderer process.
    await page.goto(`${previewServer.url}/metadata.json`);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin: previewServer.url, storageTypes: 'all' });
    await session.detach();
    await page.emulateMedia({ colorScheme: device.colorSchemes[0] });
    await page.setViewportSize(device.viewport);

    await use(page);
  },

  pendingRequests: async ({ page }, use) => {
    const requests = new Set<Request>();
    const deleteRequest = (request: Request) => requests.delete(request);
    const addRequest = (request: Request) => {
      // The requests of an unloaded document report no end.
      if (request.isNavigationRequest()) {
        requests.clear();
      }
      requests.add(request);
    };
    page.on('request', addRequest).on('requestfinished', deleteRequest).on('requestfailed', deleteRequest);
    await use(requests);
    page.off('request', addRequest).off('requestfinished', deleteRequest).off('requestfailed', deleteRequest);
  },

  openScene: ({ app, page, fakeServices, servers, formatMessage, pendingRequests }, use) =>
    use((scene) => openScene(scene, { app, page, fakeServices, servers, formatMessage, pendingRequests })),
});
