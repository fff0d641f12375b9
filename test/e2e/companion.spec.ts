import { formatPairingCode } from '@media-control/companion-protocol/pairing-code';
import { expect, type Page } from '@playwright/test';

import type { CompanionControls } from '@dev/companion/companion-controls';
import { startDevCompanion } from '@dev/companion/start-dev-companion';
import { test as baseTest } from '@test/browser/fixtures';
import { findDockerdFailure } from '@test/servers/describe-with-dockerd';
import { startDockerCompanion } from '@test/servers/start-docker-companion';

import { fillField, openTab, pressButton } from './actions';

const test = baseTest.extend<{ companion: CompanionControls }>({
  companion: async ({ servers, fakeServices }, use) =>
    use(await servers.addServer(startDevCompanion({ fakeServices }))),
});

async function pasteCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Scan a code');
  await fillField(page, 'Code', code);
  await pressButton(page, 'Continue');
}

/** Goes from Onboarding, on the free tier, to the Library of the discovered Radarr. */
async function importRadarr(page: Page, companion: CompanionControls): Promise<void> {
  await pasteCode(page, await companion.createPairingCode());
  await pressButton(page, 'Approve and pair');
  await page.getByRole('checkbox', { name: /^Radarr/ }).click();
  await pressButton(page, 'Import 1 service');
  await expect(page.getByText('1 service added')).toBeVisible();
  await pressButton(page, 'Done');
  await openTab(page, 'Library');
}

test.beforeEach(({ app }) => app.launch({ tier: 'free' }));

test('imports a service that the companion discovers on the fake Engine', async ({ page, companion }) => {
  await importRadarr(page, companion);

  await expect(page.getByRole('button', { name: /^The Aphelion Hour/ })).toBeVisible();
});

test('imports a service that the companion discovers on a real Engine', async ({
  page,
  servers,
  fakeServices,
}, testInfo) => {
  const failureReason = findDockerdFailure();
  testInfo.skip(failureReason !== '', `dockerd does not start: ${failureReason}`);
  const companion = await servers.addServer(startDockerCompanion(fakeServices.services.radarr));

  await importRadarr(page, companion);

  await expect(page.getByRole('button', { name: /^The Aphelion Hour/ })).toBeVisible();
});

test('refuses a companion whose certificate differs from the one in the code', async ({ page, companion }) => {
  await pasteCode(page, formatPairingCode({ url: companion.url, fingerprint: 'ab'.repeat(32), token: 't'.repeat(43) }));

  await expect(page.getByRole('heading', { name: 'This server can’t be verified' })).toBeVisible();
});
