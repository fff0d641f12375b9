import { readdir } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { test as baseTest } from '@test/browser/fixtures';
import { startQbittorrent } from '@test/servers/start-qbittorrent';
import { startWebSeed } from '@test/servers/start-web-seed';
import type { TorrentFixture } from '@test/servers/torrent-fixture';
import type { TorrentServer } from '@test/servers/torrent-server';

import { fillQbittorrentForm, openTab, pressButton, saveServiceForm, selectMenuItem } from './actions';

const ROW_MENU = 'Actions for Ringfall';

const test = baseTest.extend<{ qbittorrent: TorrentServer; torrent: TorrentFixture }>({
  qbittorrent: async ({ servers }, use) => use(await servers.addServer(startQbittorrent())),
  torrent: async ({ servers, qbittorrent }, use) => {
    const { torrent } = await servers.addServer(startWebSeed({ name: 'Ringfall.2026.1080p.mkv', progress: 0.2 }));
    await qbittorrent.addTorrent(torrent);
    await use(torrent);
  },
});

async function readProgressPercent(page: Page): Promise<number> {
  return Number(await page.getByRole('progressbar', { name: 'Downloading' }).getAttribute('aria-valuenow'));
}

test.beforeEach(async ({ app, page, qbittorrent }) => {
  await app.launch({ tier: 'free' });
  await fillQbittorrentForm(page, qbittorrent.url, qbittorrent.credentials);
  await saveServiceForm(page);
  await openTab(page, 'Downloads');
});

test('follows the progress of a torrent', async ({ page, qbittorrent, torrent }) => {
  const initialPercent = await readProgressPercent(page);
  expect(initialPercent).toBeGreaterThanOrEqual(20);

  await expect.poll(() => readProgressPercent(page)).toBeGreaterThan(initialPercent);

  const displayedProgress = (await readProgressPercent(page)) / 100;
  const serverTorrent = await qbittorrent.findTorrent(torrent.infoHash);
  // The app rounds to 0.1%, and the server can only have advanced since the app's last poll.
  expect(serverTorrent?.progress).toBeGreaterThan(displayedProgress - 0.001);
});

test('pauses and resumes a torrent', async ({ page, qbittorrent, torrent }) => {
  await selectMenuItem(page, ROW_MENU, 'Pause');

  await expect.poll(() => qbittorrent.findTorrent(torrent.infoHash)).toMatchObject({ isPaused: true });
  await expect(page.getByRole('progressbar', { name: 'Paused' })).toBeVisible();

  await selectMenuItem(page, ROW_MENU, 'Resume');

  await expect.poll(() => qbittorrent.findTorrent(torrent.infoHash)).toMatchObject({ isPaused: false });
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
});

test('removes a torrent and keeps its file', async ({ page, qbittorrent, torrent }) => {
  await selectMenuItem(page, ROW_MENU, 'Remove');
  await pressButton(page, 'Remove, keep files');

  await expect.poll(() => qbittorrent.findTorrent(torrent.infoHash)).toBeUndefined();
  await expect(page.getByText('Nothing downloading')).toBeVisible();
  expect(await readdir(qbittorrent.downloadDirectory)).toContain(torrent.name);
});
