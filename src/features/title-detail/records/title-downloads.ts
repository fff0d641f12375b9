import type { QueueItem } from '@media-control/services/model/library-manager';
import type { StoredTitle } from '@media-control/services/model/title';

import type { DownloadEntry } from '@/features/downloads/entries/download-entry';

/** A manager's queue item, with the more recent figures of its download client where that is connected. */
export interface TitleDownload extends QueueItem {
  /** The `DownloadEntry.key` of the same download. */
  entryKey: string;
  speedBps?: number;
}

/** The `entries` that belong to `title` on the manager that holds it. */
export function selectTitleDownloads(entries: DownloadEntry[], title: StoredTitle): TitleDownload[] {
  return entries.flatMap(({ key, service, queueItem, download, state, sizeBytes, progress, etaSec }) => {
    if (queueItem?.serviceId !== title.serviceId || queueItem.title?.itemId !== title.itemId) {
      return [];
    }
    const clientDetails = download && { downloadClientName: service.name, speedBps: download.speedBps };
    return [{ ...queueItem, ...clientDetails, entryKey: key, state, sizeBytes, progress, etaSec }];
  });
}
