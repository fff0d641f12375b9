import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { DownloadItem } from '../../model/download-client';

/** Returns `previousDownload` when nothing changed, so that its row does not render again. */
export function reuseEqualDownload(previousDownload: DownloadItem | undefined, download: DownloadItem): DownloadItem {
  return previousDownload && isEqual(previousDownload, download) ? previousDownload : download;
}

/**
 * Returns a function that applies `reuseEqualDownload` to each full list, against the list before it.
 * Of the items that share an id, such as a job read from both the queue and the history, the first is kept.
 */
export function createListReconciler(): (downloads: DownloadItem[]) => DownloadItem[] {
  let previousDownloads = new Map<string, DownloadItem>();

  return (downloads) => {
    const reconciledDownloads = uniqBy(downloads, ({ id }) => id).map((download) =>
      reuseEqualDownload(previousDownloads.get(download.id), download),
    );
    previousDownloads = new Map(reconciledDownloads.map((download) => [download.id, download]));
    return reconciledDownloads;
  };
}
