import type { DownloadClient, DownloadItem, DownloadState } from '@media-control/services/model/download-client';

import { waitUntil } from './wait-until';

/** Polls `client` until `isExpected` accepts the item, which is undefined while it is not listed. */
export function waitForDownload(
  client: DownloadClient,
  downloadId: string,
  isExpected: (download: DownloadItem | undefined) => boolean,
): Promise<DownloadItem | undefined> {
  return waitUntil(async () => (await client.listDownloads()).find(({ id }) => id === downloadId), isExpected);
}

export function waitForState(
  client: DownloadClient,
  downloadId: string,
  state: DownloadState,
): Promise<DownloadItem | undefined> {
  return waitForDownload(client, downloadId, (download) => download?.state === state);
}
