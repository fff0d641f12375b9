import { sumBy } from 'es-toolkit/math/sumBy';

import type { DownloadItem } from '../../model/download-client';
import { isDownloadStalled } from '../download-stall';
import type { SharedRuleResult } from './diagnosis';
import { collectMessages } from './evidence';
import { getFailureCause } from './failure-rules';
import { planClientAction } from './fix-plans';
import type { ClientSnapshot } from './snapshot';

// SABnzbd and NZBGet pause their whole queue while a few hundred megabytes are still free.
const LOW_SPACE_BYTES = 600e6;
const MIN_MISSING_TORRENT_COUNT = 5;
const MIN_IDLE_TORRENT_COUNT = 3;
const SIMULTANEOUS_STALL_WINDOW_MS = 5 * 60_000;

/** Sorted, so that a fix's steps do not depend on the order of the client's reply. */
function listIds(downloads: DownloadItem[]): string[] {
  return downloads.map(({ id }) => id).sort();
}

function collectClientMessages(downloads: DownloadItem[]): string[] {
  return collectMessages(downloads.map((download) => ({ download }))).messages;
}

function hasLowSpace({ status }: ClientSnapshot): boolean {
  return (status?.freeBytes ?? Infinity) < LOW_SPACE_BYTES;
}

export function detectDiskFull(client: ClientSnapshot): SharedRuleResult | undefined {
  const { freeBytes, isPaused = false } = client.status ?? {};
  const isSpaceLow = hasLowSpace(client);
  const downloads = client.downloads.filter((download) => {
    const cause = download.failure && getFailureCause({ client, download });
    // On a full disk, Deluge can leave a torrent running without an error.
    const isStopped =
      cause === 'unknown' || (isPaused && download.state === 'paused') || isDownloadStalled(download, client.readAtMs);
    return cause === 'diskFull' || (isSpaceLow && isStopped);
  });
  if (downloads.length === 0) {
    return undefined;
  }
  // Transmission and Deluge report a progress of 1 after a failed write.
  const requiredBytes = sumBy(downloads, ({ sizeBytes, progress }) => sizeBytes * (progress < 1 ? 1 - progress : 1));
  const downloadIds = listIds(downloads);
  return {
    cause: 'diskFull',
    downloadIds,
    evidence: { freeBytes, requiredBytes, messages: collectClientMessages(downloads) },
    steps: isSpaceLow ? [] : planClientAction(client, 'retry', downloadIds),
  };
}

/** There is no fix, because a recheck while the drive is disconnected would download everything again. */
export function detectStorageOffline(client: ClientSnapshot): SharedRuleResult | undefined {
  const downloads = client.downloads.filter(({ failure }) => failure?.cause === 'missingFiles');
  if (downloads.length < MIN_MISSING_TORRENT_COUNT) {
    return undefined;
  }
  const evidence = { messages: collectClientMessages(downloads) };
  return { cause: 'storageOffline', downloadIds: listIds(downloads), evidence, steps: [] };
}

/** qBittorrent keeps the last speed of a torrent that has failed, so only running torrents count. */
function isConnected({ state, speedBps, torrent }: DownloadItem): boolean {
  const { uploadSpeedBps = 0, seedCount = 0, peerCount = 0 } = torrent ?? {};
  const isRunning = state === 'downloading' || state === 'seeding';
  return isRunning && (speedBps > 0 || uploadSpeedBps > 0 || seedCount > 0 || peerCount > 0);
}

/** Covers every running torrent from the first stall on, so that none is reported alone while the others catch up. */
export function detectAllTorrentsStalled(client: ClientSnapshot): SharedRuleResult | undefined {
  const torrents = client.downloads.filter(({ protocol }) => protocol === 'torrent');
  const downloads = torrents.filter(({ state }) => state === 'downloading');
  const hasStall = downloads.some((download) => isDownloadStalled(download, client.readAtMs));
  if (!hasStall || hasLowSpace(client) || torrents.some(isConnected)) {
    return undefined;
  }
  const progressTimesMs = downloads.map(({ lastProgressAtMs = client.readAtMs }) => lastProgressAtMs);
  const lastProgressAtMs = Math.max(...progressTimesMs);
  const isSimultaneous =
    downloads.length > 1 && lastProgressAtMs - Math.min(...progressTimesMs) <= SIMULTANEOUS_STALL_WINDOW_MS;
  if (!isSimultaneous && downloads.length < MIN_IDLE_TORRENT_COUNT) {
    return undefined;
  }
  const downloadIds = listIds(downloads);
  return {
    cause: 'allTorrentsStalled',
    downloadIds,
    evidence: { seedCount: 0, lastProgressAtMs, messages: collectClientMessages(downloads) },
    steps: planClientAction(client, 'reannounce', downloadIds),
  };
}
