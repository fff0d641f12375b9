import type { QueueItem } from '@media-control/services/model/library-manager';
import { noop } from 'es-toolkit/function/noop';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';

import type { DownloadEntry } from '../entries/download-entry';

function removeQueueItem(runtime: Runtime, { id, serviceId }: QueueItem, shouldDeleteFiles: boolean): Promise<void> {
  return writeToService(runtime, { serviceId, capability: 'downloadTracker' }, (manager) =>
    manager.removeQueueItem({ queueItemId: id, shouldDeleteFiles }),
  );
}

/** A removal by the manager always deletes the data, so a connected client does the removal itself. */
export async function removeEntry(
  runtime: Runtime,
  { service, download, queueItem }: DownloadEntry,
  { shouldDeleteFiles }: { shouldDeleteFiles: boolean },
): Promise<void> {
  if (!download) {
    return queueItem && removeQueueItem(runtime, queueItem, shouldDeleteFiles);
  }
  await writeToService(runtime, { serviceId: service.id, capability: 'downloadClient' }, (client) =>
    client.removeDownload({ downloadId: download.id, shouldDeleteFiles }),
  );
  // The manager is told last, so that a failed removal leaves the download tracked. If the manager cannot be told, it
  // drops the item when it next polls the client.
  if (queueItem) {
    await removeQueueItem(runtime, queueItem, false).catch(noop);
  }
}
