import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';

import { formatTimeSpan, formatTimestamp } from '../http/date-formats';
import type { Resource } from '../http/responses';
import { getQualityProfile } from '../state/library';
import { RELEASE_GROUP } from '../state/releases';
import type { HistoryEvent, QueuedDownload, Release, StackState, Torrent } from '../state/stack-state';
import type { Resolution } from '../state/title';
import { getContentPath, getRemainingBytes, getRemainingMs, isComplete, isTransferring } from '../state/torrents';
import { INDEXER, serialiseQualityFields } from './common-resources';

export const DOWNLOAD_CLIENT_NAME = 'qBittorrent';
const SEEDER_COUNTS: Record<Resolution, number> = { 720: 12, 1080: 84, 2160: 31 };

/** Every record of a season pack repeats these fields, including the size of the whole pack. */
export function serialiseQueueFields(download: QueuedDownload, nowMs: number): Resource {
  const { release, torrent, importError } = download;
  const status = getQueueStatus(torrent);
  return {
    ...serialiseQualityFields(release.title, release.resolution),
    ...(isTransferring(torrent) && {
      timeleft: formatTimeSpan(getRemainingMs(torrent)),
      estimatedCompletionTime: formatTimestamp(nowMs + getRemainingMs(torrent)),
    }),
    title: release.name,
    size: torrent.sizeBytes,
    sizeleft: getRemainingBytes(torrent),
    added: formatTimestamp(torrent.addedAtMs),
    status,
    errorMessage: status === 'warning' ? 'The download is stalled with no connections' : undefined,
    trackedDownloadState: getTrackedState(download),
    trackedDownloadStatus: importError ? 'warning' : 'ok',
    statusMessages: importError ? [{ title: release.name, messages: [importError] }] : [],
    downloadId: getDownloadId(torrent),
    protocol: 'torrent',
    downloadClient: DOWNLOAD_CLIENT_NAME,
    downloadClientHasPostImportCategory: false,
    indexer: INDEXER.name,
    outputPath: getContentPath(torrent),
  };
}

export function serialiseHistoryFields({ id, type, download, occurredAtMs }: HistoryEvent): Resource {
  const { release, torrent } = download;
  return {
    ...serialiseQualityFields(release.title, release.resolution),
    id,
    eventType: type,
    date: formatTimestamp(occurredAtMs),
    sourceTitle: release.name,
    downloadId: getDownloadId(torrent),
    qualityCutoffNotMet: false,
    data: {
      downloadClient: DOWNLOAD_CLIENT_NAME,
      downloadClientName: DOWNLOAD_CLIENT_NAME,
      releaseGroup: RELEASE_GROUP,
      size: String(release.sizeBytes),
      ...(type === 'grabbed' && { indexer: INDEXER.name }),
      ...(type === 'downloadFailed' && { message: 'Manually marked as failed' }),
    },
  };
}

export function serialiseReleaseFields(state: StackState, release: Release): Resource {
  const rejections = listRejections(state, release);
  const publishedAtMs = Math.max(...release.videos.map((video) => video.releasedAtMs));
  const ageMs = state.nowMs - publishedAtMs;
  return {
    ...serialiseQualityFields(release.title, release.resolution),
    guid: getReleaseGuid(release),
    title: release.name,
    size: release.sizeBytes,
    indexerId: INDEXER.id,
    indexer: INDEXER.name,
    releaseGroup: RELEASE_GROUP,
    protocol: 'torrent',
    seeders: SEEDER_COUNTS[release.resolution],
    leechers: 3,
    publishDate: formatTimestamp(publishedAtMs),
    age: Math.floor(ageMs / millisecondsInDay),
    ageHours: ageMs / millisecondsInHour,
    ageMinutes: ageMs / millisecondsInMinute,
    approved: rejections.length === 0,
    rejected: rejections.length > 0,
    temporarilyRejected: false,
    rejections,
    downloadAllowed: true,
  };
}

export function getReleaseGuid(release: Release): string {
  return `https://indexer.example.org/releases/${release.name}`;
}

export function getDownloadId(torrent: Torrent): string {
  return torrent.hash.toUpperCase();
}

export function getQueueStatus(torrent: Torrent): 'completed' | 'paused' | 'downloading' | 'warning' {
  if (isComplete(torrent)) {
    return 'completed';
  }
  if (torrent.isStopped) {
    return 'paused';
  }
  return isTransferring(torrent) ? 'downloading' : 'warning';
}

function getTrackedState({ torrent, importError }: QueuedDownload): string {
  if (!isComplete(torrent)) {
    return 'downloading';
  }
  return importError ? 'importBlocked' : 'importing';
}

function listRejections(state: StackState, { title, videos, resolution }: Release): string[] {
  const cutoff = getQualityProfile(title.libraryEntry?.qualityProfileId).resolution;
  const meetsCutoff = videos.some(({ file }) => file !== undefined && file.resolution >= cutoff);
  const isQueued = state.queue.some(({ release }) => release.videos.some((video) => videos.includes(video)));
  return compact([
    resolution !== cutoff && `WEBDL-${resolution}p is not wanted in profile`,
    meetsCutoff && `Existing file meets cutoff: WEBDL-${cutoff}p`,
    isQueued && `Release in queue already meets cutoff: WEBDL-${cutoff}p`,
  ]);
}
