import type { DownloadItem } from '../../model/download-client';
import type { FixStep } from './diagnosis';
import type { ClientSnapshot, DownloadContext } from './snapshot';

/** Empty when the client lacks the feature. */
export function planClientAction(
  client: ClientSnapshot | undefined,
  action: 'reannounce' | 'recheck' | 'retry',
  downloadIds: string[],
): FixStep[] {
  return client?.features.includes(action) ? [{ action, serviceId: client.serviceId, downloadIds }] : [];
}

/**
 * Only partial data is deleted. A private tracker penalises a removal, so a torrent is deleted only when its client
 * reports that it is public.
 */
function canDeleteDownload(download: DownloadItem | undefined): boolean {
  if (download === undefined || download.progress >= 1) {
    return false;
  }
  // During a check, and while the files are on a disconnected drive, `progress` understates the data.
  if (download.state === 'checking' || download.failure?.cause === 'missingFiles') {
    return false;
  }
  return download.protocol !== 'torrent' || download.torrent?.isPrivate === false;
}

export function planRemoval(
  { manager, queueItem, download }: DownloadContext,
  { shouldBlocklist }: { shouldBlocklist: boolean },
): FixStep[] {
  if (!manager || !queueItem) {
    return [];
  }
  const { serviceId } = manager;
  const shouldDeleteFiles = canDeleteDownload(download);
  return [{ action: 'removeFromQueue', serviceId, queueItemId: queueItem.id, shouldDeleteFiles, shouldBlocklist }];
}

/** Blocklists the release and searches for another. Undefined when no manager has matched it to a title. */
export function planReplacement(context: DownloadContext): FixStep[] | undefined {
  const { manager, queueItem } = context;
  const { title, album, episodes = [] } = queueItem ?? {};
  const target = album ? { itemId: album.id, isAlbum: true } : title && { itemId: title.itemId };
  if (!manager || !target) {
    return undefined;
  }
  return [
    ...planRemoval(context, { shouldBlocklist: true }),
    { action: 'searchAgain', serviceId: manager.serviceId, ...target, episodes },
  ];
}

/** Empty unless the manager holds films or series, to which the app can match files. */
export function planManualImport({ manager, downloadId }: DownloadContext): FixStep[] {
  return manager?.mediaType ? [{ action: 'importManually', serviceId: manager.serviceId, downloadId }] : [];
}
