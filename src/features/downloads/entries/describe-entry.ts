import type { DownloadState } from '@media-control/services/model/download-client';
import { type ParsedReleaseName, parseReleaseName } from '@media-control/services/rules/release-name';
import { secondsInHour } from 'date-fns/constants';

import { formatEpisodes } from '@/features/titles/format-episodes';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import type { Tone } from '@/ui/theme/themes';

import type { DownloadEntry, EntryContent } from './download-entry';

export const STATE_TONES: Record<DownloadState, Tone> = {
  queued: 'neutral',
  downloading: 'accent',
  stalled: 'warning',
  paused: 'neutral',
  checking: 'accent',
  seeding: 'success',
  completed: 'success',
  importing: 'accent',
  importBlocked: 'warning',
  failed: 'danger',
};

function formatReleasePart({ year, seasonNumber, episodeNumber }: ParsedReleaseName, i18n: I18n): string | undefined {
  if (seasonNumber === undefined) {
    return year?.toString();
  }
  return episodeNumber === undefined
    ? i18n.formatMessage('title.season', { seasonNumber })
    : i18n.formatEpisodeNumber(seasonNumber, episodeNumber);
}

/** The title's name, and its episodes and quality. Without a manager's title, they come from the release name. */
export function describeContent(
  { queueItem, download, releaseName }: EntryContent,
  i18n: I18n,
): { name: string; details: string } {
  if (queueItem?.album) {
    const { album, quality } = queueItem;
    return { name: album.name, details: joinDetails([album.artistName, quality]) };
  }
  if (queueItem?.title) {
    const { title, episodes, quality } = queueItem;
    const episodeCount =
      episodes.length > 1 ? i18n.formatMessage('title.episodeCount', { count: episodes.length }) : undefined;
    return { name: title.name, details: joinDetails([formatEpisodes(episodes, i18n), episodeCount, quality]) };
  }
  const release = parseReleaseName(releaseName);
  return {
    name: release.name,
    details: joinDetails([formatReleasePart(release, i18n), release.resolution ?? download?.category]),
  };
}

/** "9.1 of 14.2 GB" */
export function describeSize({ sizeBytes, progress }: DownloadEntry, i18n: I18n): string | undefined {
  const isPartial = progress > 0 && progress < 1;
  const size = isPartial ? i18n.formatByteProgress(sizeBytes * progress, sizeBytes) : i18n.formatBytes(sizeBytes);
  return sizeBytes > 0 ? size : undefined;
}

/** "21 MB/s" */
export function describeSpeed({ state, download }: DownloadEntry, { formatSpeed }: I18n): string | undefined {
  const { speedBps = 0, torrent } = download ?? {};
  const uploadSpeedBps = torrent?.uploadSpeedBps ?? 0;
  if (state === 'seeding' && uploadSpeedBps > 0) {
    return `↑ ${formatSpeed(uploadSpeedBps)}`;
  }
  return state === 'downloading' && speedBps > 0 ? formatSpeed(speedBps) : undefined;
}

/** "9.1 of 14.2 GB · 21 MB/s" */
export function describeTransfer(entry: DownloadEntry, i18n: I18n): string {
  return joinDetails([describeSize(entry, i18n), describeSpeed(entry, i18n)]);
}

/** "40 min", "3 h" */
export function formatIdleDuration(idleDurationMs: number, { formatDuration }: I18n): string {
  const idleSec = idleDurationMs / 1000;
  const roundedSec = idleSec < secondsInHour ? idleSec : idleSec - (idleSec % secondsInHour);
  return formatDuration(roundedSec);
}

/** The most telling fact about the entry's state: "4 min left", "No progress for 3 h", "Paused". */
export function describeStatus({ state, etaSec, download }: DownloadEntry, nowMs: number, i18n: I18n): string {
  const { formatMessage } = i18n;
  const { phase, failure, lastProgressAtMs = nowMs, completedAtMs, torrent } = download ?? {};

  if (phase && (state === 'downloading' || state === 'checking')) {
    return formatMessage(`downloads.phase.${phase}`);
  }
  if (state === 'downloading' && etaSec !== undefined) {
    return i18n.formatTimeLeft(etaSec);
  }
  if (state === 'seeding' && torrent?.ratio !== undefined) {
    return formatMessage('downloads.status.ratio', { ratio: formatRatio(torrent.ratio, i18n) });
  }
  if (state === 'completed' && completedAtMs !== undefined) {
    return formatMessage('downloads.status.finished', { age: i18n.formatAge(completedAtMs, nowMs) });
  }
  switch (state) {
    case 'stalled':
      return formatMessage('downloads.status.noProgress', {
        duration: formatIdleDuration(nowMs - lastProgressAtMs, i18n),
      });
    case 'importBlocked':
      return formatMessage('downloads.status.waitingToImport');
    case 'failed':
      return formatMessage(`downloads.failure.${failure?.cause ?? 'unknown'}`);
    default:
      return formatMessage(`downloads.state.${state}`);
  }
}

export function formatRatio(ratio: number, { formatNumber }: I18n): string {
  return formatNumber(ratio, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}
