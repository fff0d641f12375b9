import type { QueueItem } from '@media-control/services/model/library-manager';

import { queueItemsQuery } from '@/connections/queries/library-manager-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import type { IndexedTitle } from '@/connections/title-index/indexed-title';
import type { IndexRefresh } from '@/connections/title-index/refresh-queries';
import { useIndexRefresh } from '@/connections/title-index/use-index-refresh';
import { useIndexedTitles } from '@/connections/title-index/use-indexed-titles';
import { useServices } from '@/connections/use-services';
import { useQueueEntries } from '@/features/titles/use-queue-entries';

const QUEUE_POLL_INTERVAL_MS = 5_000;

export interface Library {
  titles: IndexedTitle[];
  /** Whether more titles may still arrive, from the database or from a service's first refresh. */
  isLoading: boolean;
  queueItems: QueueItem[];
  /** The library managers whose queue could not be read. */
  failedManagerIds: string[];
  refreshResults: ServiceResult<IndexRefresh>[];
}

export function useLibrary(): Library {
  const { titles, isReading } = useIndexedTitles();
  const targets = useServices('libraryManager').map((service) => ({ service, parameters: {} }));
  const queueResults = useTargetQueries(queueItemsQuery, targets, { pollIntervalMs: QUEUE_POLL_INTERVAL_MS });
  const refreshResults = useIndexRefresh(queueResults);
  // The last progress of a manager that has stopped answering would be wrong.
  const currentResults = queueResults.filter(({ error }) => !error);
  const entries = useQueueEntries(currentResults, {
    shouldReadClients: currentResults.some(({ data = [] }) => data.length > 0),
    pollIntervalMs: QUEUE_POLL_INTERVAL_MS,
  });

  return {
    titles,
    isLoading: isReading || refreshResults.some(({ isLoading }) => isLoading),
    queueItems: entries.flatMap(({ queueItem, state, progress }) =>
      queueItem ? [{ ...queueItem, state, progress }] : [],
    ),
    failedManagerIds: queueResults.filter(({ error }) => error).map(({ service }) => service.id),
    refreshResults,
  };
}
