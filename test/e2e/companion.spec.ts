import { formatPairingCode } from '@media-control/companion-protocol/pairing-code';
import { expect, type Page } from '@playwright/test';
import { attemptAsync, invariant } from 'es-toolkit';

import type { CompanionControls } from '@dev/companion/companion-controls';
import { startDevCompanion, startLocalCompanion } from '@dev/companion/start-dev-companion';
import { test as baseTest } from '@test/browser/fixtures';
import { BUSYBOX_IMAGE, type Dockerd, startDockerd } from '@test/servers/start-dockerd';

import { fillField, openTab, pressButton } from './actions';

const RADARR_IMAGE = 'linuxserver/radarr:latest';

const test = baseTest.extend<{ companion: CompanionControls; dockerd: Dockerd }>({
  companion: async ({ servers, fakeServices }, use) =>
    use(await servers.addServer(startDevCompanion({ fakeServices }))),
  dockerd: async ({ servers }, use, testInfo) => {
    const [error, dockerd] = await attemptAsync(() => servers.addServer(startDockerd()));
    testInfo.skip(dockerd === null, `dockerd does not start: ${String(error)}`);
    invariant(dockerd, 'Expected testInfo.skip to throw');
    await use(dockerd);
  },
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

  await expect(page.getByRole('button', { name: /^Ringfall/ })).toBeVisible();
});

test('imports a service that the companion discovers on a real Engine', async ({
  page,
  servers,
  fakeServices,
  dockerd,
}) => {
  // The container shares the host's network, so the port in its configuration is that of the fake Radarr.
  const { url, credentials } = fakeServices.services.radarr;
  const configXml = `<Config><Port>${new URL(url).port}</Port><ApiKey>${String(credentials.apiKey)}</ApiKey></Config>`;
  const script = `mkdir /config && echo '${configXml}' > /config/config.xml && sleep 600`;
  await dockerd.runDocker('tag', BUSYBOX_IMAGE, RADARR_IMAGE);
  await dockerd.runDocker('run', '--detach', '--network=host', '--stop-timeout=0', RADARR_IMAGE, 'sh', '-c', script);
  const companion = await servers.addServer(startLocalCompanion(`unix://${dockerd.socketPath}`));

  await importRadarr(page, companion);

  await expect(page.getByRole('button', { name: /^Ringfall/ })).toBeVisible();
});

test('refuses a companion whose certificate differs from the one in the code', async ({ page, companion }) => {
  await pasteCode(page, formatPairingCode({ url: companion.url, fingerprint: 'ab'.repeat(32), token: 't'.repeat(43) }));

  await expect(page.getByRole('heading', { name: 'This server can’t be verified' })).toBeVisible();
});
