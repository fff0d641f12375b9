import { isEqual } from 'es-toolkit';

import type { DownloadItem } from '../../model/download-client';

/** Returns `previousDownload` when nothing changed, so that its row does not render again. */
export function reuseEqualDownload(previousDownload: DownloadItem | undefined, download: DownloadItem): DownloadItem {
  return previousDownload && isEqual(previousDownload, download) ? previousDownload : download;
}
