import type { QueueItem } from '@media-control/services/model/library-manager';
import type { StoredTitle } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Service } from '@/database/schema/services';

import { readFromService } from '../call-service';
import type { Runtime } from '../runtime';
import { indexNewTitles } from './refresh-queries';
import { updateTitleIndex } from './update-title-index';

/** A queued title that the index lacks was added after the last refresh, and this is its first download. */
const NEW_TITLE_STATE = { isMonitored: true, fileStatus: 'missing', sizeBytes: 0 } as const;

function getItemId({ itemId }: StoredTitle): string {
  return itemId;
}

function listQueuedTitles(queueItems: QueueItem[]): StoredTitle[] {
  return uniqBy(compact(queueItems.map(({ title }) => title)), getItemId);
}

/** Indexes the titles that have entered a manager's queue, and reads again each one that has left it. */
export async function indexQueueChanges(
  runtime: Runtime,
  service: Service,
  { previousItems, currentItems }: { previousItems: QueueItem[]; currentItems: QueueItem[] },
): Promise<void> {
  const previousTitles = listQueuedTitles(previousItems);
  const currentTitles = listQueuedTitles(currentItems);
  const enqueuedTitles = differenceBy(currentTitles, previousTitles, getItemId);
  await indexNewTitles(
    runtime,
    service,
    enqueuedTitles.map((title) => ({ ...title, ...NEW_TITLE_STATE })),
  );

  const target = { serviceId: service.id, capability: 'libraryManager' } as const;
  for (const dequeuedTitle of differenceBy(previousTitles, currentTitles, getItemId)) {
    const title = await readFromService(runtime, target, (manager) => manager.findTitle(dequeuedTitle));
    if (title) {
      await updateTitleIndex(runtime, service, { kind: 'upsert', title });
    }
  }
}
