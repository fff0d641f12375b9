import { expect, type Locator, type Page } from '@playwright/test';

import { test as baseTest } from '@test/browser/fixtures';
import { createSelfSignedCertificate, type TestCertificate } from '@test/servers/certificate';
import { type Nginx, startNginx } from '@test/servers/start-nginx';
import { startQbittorrent } from '@test/servers/start-qbittorrent';
import { createTorrentFixture } from '@test/servers/torrent-fixture';
import { TORRENT_SERVER_CREDENTIALS } from '@test/servers/torrent-server';

import { fillQbittorrentForm, openTab, pressButton, saveServiceForm } from './actions';

const certificate = createSelfSignedCertificate();

const test = baseTest.extend<{ nginx: Nginx }>({
  nginx: async ({ servers }, use) => {
    const qbittorrent = await servers.addServer(startQbittorrent());
    await qbittorrent.addTorrent(createTorrentFixture({ name: 'Ringfall.2026.1080p.mkv' }));
    await use(await servers.addServer(startNginx(qbittorrent.url, { basePath: '/torrents', certificate })));
  },
});

/** The app puts a colon or a line break between a fingerprint's bytes. */
function getFingerprint(page: Page, { fingerprint }: TestCertificate): Locator {
  return page.getByText(new RegExp(fingerprint.replaceAll(/../g, '$&\\W*'), 'i'));
}

function getTorrentRow(page: Page): Locator {
  return page.getByRole('button', { name: /^Ringfall/ });
}

async function trustCertificateAndOpenDownloads(page: Page): Promise<void> {
  await pressButton(page, 'Trust this certificate');
  await page.getByLabel('Sign-in, Passed').waitFor();
  await saveServiceForm(page);
  await openTab(page, 'Downloads');
}

test.beforeEach(async ({ app, page, nginx }) => {
  await app.launch();
  await fillQbittorrentForm(page, nginx.url, TORRENT_SERVER_CREDENTIALS);
  await pressButton(page, 'Test');
  await pressButton(page, 'Review certificate');
});

test('connects only after the fingerprint is approved', async ({ page, nginx }) => {
  await expect(getFingerprint(page, certificate)).toBeVisible();
  expect(await nginx.readAccessLog()).toEqual([]);

  await trustCertificateAndOpenDownloads(page);

  await expect(getTorrentRow(page)).toBeVisible();
  expect(await nginx.readAccessLog()).toContain('POST /torrents/api/v2/auth/login HTTP/1.1');
});

test('reports a replaced certificate and sends it no request', async ({ page, nginx }) => {
  const replacement = createSelfSignedCertificate();
  await trustCertificateAndOpenDownloads(page);
  await getTorrentRow(page).waitFor();

  await nginx.replaceCertificate(replacement);
  const earlierRequests = await nginx.readAccessLog();
  await pressButton(page, /^The certificate has changed/);

  await expect(getFingerprint(page, certificate)).toBeVisible();
  await expect(getFingerprint(page, replacement)).toBeVisible();
  expect(await nginx.readAccessLog()).toEqual(earlierRequests);
});
