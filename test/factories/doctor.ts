import type { DownloadFailureCause, DownloadItem, TorrentDetails } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import type { ClientSnapshot, ManagerSnapshot, StackSnapshot } from '@media-control/services/rules/doctor/snapshot';

import { createDownload, createQueueItem } from './downloads';

export const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

export function getPastTimeMs(ageMinutes: number): number {
  return NOW_MS - ageMinutes * 60_000;
}

/** A public torrent at 40% that has had no peer for 15 minutes. */
export function createStalledTorrent(
  overrides: Partial<DownloadItem> = {},
  details: Partial<TorrentDetails> = {},
): DownloadItem {
  const torrent = { seedCount: 0, peerCount: 0, availability: 0.4, uploadSpeedBps: 0, isPrivate: false, ...details };
  return createDownload({ category: 'radarr', lastProgressAtMs: getPastTimeMs(15), torrent, ...overrides });
}

export function createFinishedTorrent(overrides: Partial<DownloadItem> = {}): DownloadItem {
  return createStalledTorrent({ state: 'seeding', progress: 1, completedAtMs: getPastTimeMs(15), ...overrides });
}

export function createFailedDownload(cause: DownloadFailureCause, overrides: Partial<DownloadItem> = {}): DownloadItem {
  return createDownload({ state: 'failed', failure: { cause }, ...overrides });
}

export function createMatchedQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
  return createQueueItem({
    title: { serviceId: 'manager-1', itemId: '7', mediaType: 'movie', name: 'Ringfall', genres: [] },
    ...overrides,
  });
}

export function createClientSnapshot(
  downloads: DownloadItem[],
  overrides: Partial<ClientSnapshot> = {},
): ClientSnapshot {
  return {
    serviceId: 'client-1',
    serviceType: 'qbittorrent',
    features: ['categories', 'reannounce', 'recheck', 'retry'],
    downloads,
    readAtMs: NOW_MS,
    status: { isPaused: false, freeBytes: 1e12 },
    ...overrides,
  };
}

export function createManagerSnapshot(
  queueItems: QueueItem[],
  overrides: Partial<ManagerSnapshot> = {},
): ManagerSnapshot {
  return {
    serviceId: 'manager-1',
    mediaType: 'movie',
    queueItems,
    readAtMs: NOW_MS,
    healthIssues: [],
    configuredClients: [{ serviceType: 'qbittorrent', category: 'radarr' }],
    ...overrides,
  };
}

export function createStackSnapshot(downloads: DownloadItem[], queueItems: QueueItem[] = []): StackSnapshot {
  return { clients: [createClientSnapshot(downloads)], managers: [createManagerSnapshot(queueItems)] };
}
