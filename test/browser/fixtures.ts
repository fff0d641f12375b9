import { test as baseTest, type ConsoleMessage, expect } from '@playwright/test';

import {
  type FakeServicesOptions,
  type RunningFakeServices,
  startFakeServices,
} from '@dev/fake-services/start-fake-services';
import { createServerGroup, type ServerGroup } from '@test/servers/server-group';

import { createPreviewApp, type PreviewApp } from './preview-app';
import { type PreviewServer, startPreviewBridge, startPreviewServer } from './preview-server';

export interface Fixtures {
  /** The app on a new device. The test fails if the page throws or logs an error. */
  app: PreviewApp;
  /** Set with `test.use`. */
  fakeServicesOptions: Omit<FakeServicesOptions, 'getNowMs'>;
  /** A new fake stack. `advanceTime` moves its clock, but not the page's. */
  fakeServices: RunningFakeServices & { advanceTime: (durationMs: number) => void };
  /** Stops the added servers after the test. */
  servers: ServerGroup;
}

/** Chromium logs every failed request. A failed call to the bridge is a service's failure, which the app handles. */
function isAppError(message: ConsoleMessage): boolean {
  const isBridgeCall = message.location().url.includes('.localhost:') || message.text().includes('ws://tcp.localhost:');
  return message.type() === 'error' && !isBridgeCall;
}

export const test = baseTest.extend<Fixtures, { previewServer: PreviewServer }>({
  previewServer: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  servers: async ({}, use) => {
    const servers = createServerGroup();
    await use(servers);
    await servers.stopServers();
  },

  fakeServicesOptions: [{}, { option: true }],

  fakeServices: async ({ servers, fakeServicesOptions }, use) => {
    let offsetMs = 0;
    const getNowMs = () => Date.now() + offsetMs;
    await use({
      ...(await servers.addServer(startFakeServices({ ...fakeServicesOptions, getNowMs }))),
      advanceTime: (durationMs) => {
        offsetMs += durationMs;
      },
    });
  },

  app: async ({ page, previewServer, fakeServices, servers }, use) => {
    const pageErrors: string[] = [];
    const recordException = (error: Error) => pageErrors.push(error.stack ?? error.message);
    const recordMessage = (message: ConsoleMessage) => isAppError(message) && pageErrors.push(message.text());
    page.on('pageerror', recordException).on('console', recordMessage);
    await servers.addServer(startPreviewBridge(previewServer, fakeServices));

    await use(createPreviewApp(page, previewServer.url));

    page.off('pageerror', recordException).off('console', recordMessage);
    expect(pageErrors, 'Errors in the page').toEqual([]);
  },
});
