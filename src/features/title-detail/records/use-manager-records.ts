import type { ManagedTitleDetail } from '@media-control/services/model/library-manager';
import type { TitleIdentity } from '@media-control/services/model/title';

import { historyQuery, managedTitleQuery, queueItemsQuery } from '@/connections/queries/library-manager-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useLibraryManagers } from '@/connections/use-services';
import type { IndexEntry } from '@/database/schema/index-entries';
import { getManagerIdentity } from '@/features/title-management/managed-title-link';
import { useSearchStartTimesMs } from '@/features/title-management/use-automatic-search';
import { useQueueEntries } from '@/features/titles/use-queue-entries';

import type { PollIntervalsMs } from '../timeline/poll-intervals';
import { selectTitleDownloads } from './title-downloads';
import type { ManagerRecord, TitleRecords } from './title-records';

type ManagerTitle = Pick<ManagerRecord, 'service' | 'title'>;

interface ManagerState extends Pick<TitleRecords, 'managers' | 'managerRecords'> {
  results: ServiceResult<unknown>[];
}

function getQueueStatus(result: ServiceResult<unknown> | undefined): ManagerRecord['queueStatus'] {
  if (result?.data !== undefined) {
    return 'loaded';
  }
  return result?.error ? 'failed' : 'loading';
}

function mapIndexEntry(entry: IndexEntry): ManagedTitleDetail {
  return { isMonitored: false, fileStatus: 'missing', sizeBytes: 0, ...entry, seasons: [] };
}

/** Adds its downloads to each of `managerTitles`. Clients are read only while a manager has the title in its queue. */
function useTitleDownloads(
  managerTitles: ManagerTitle[],
  pollIntervalsMs: PollIntervalsMs,
): Omit<ManagerRecord, 'history'>[] {
  const queueResults = useTargetQueries(
    queueItemsQuery,
    managerTitles.map(({ service }) => ({ service, parameters: {} })),
    { pollIntervalMs: pollIntervalsMs.libraryManager },
  );
  const isQueued = managerTitles.some(({ title }, index) =>
    queueResults[index]?.data?.some((item) => item.title?.itemId === title.itemId),
  );
  const entries = useQueueEntries(queueResults, {
    shouldReadClients: isQueued,
    pollIntervalMs: pollIntervalsMs.downloadClient,
  });
  return managerTitles.map((managerTitle, index) => ({
    ...managerTitle,
    downloads: selectTitleDownloads(entries, managerTitle.title),
    queueStatus: getQueueStatus(queueResults[index]),
  }));
}

/** A manager's entry in `indexEntries` is used until that manager has answered. */
export function useManagerRecords(
  identity: TitleIdentity,
  indexEntries: IndexEntry[],
  pollIntervalsMs: PollIntervalsMs,
): ManagerState {
  const queryOptions = { pollIntervalMs: pollIntervalsMs.libraryManager };
  const managers = useLibraryManagers(identity.mediaType);
  const parameters = getManagerIdentity(identity);
  const results = useTargetQueries(
    managedTitleQuery,
    parameters ? managers.map((service) => ({ service, parameters })) : [],
    queryOptions,
  );
  const managerTitles = results.flatMap(({ service, data }) => {
    const indexEntry = indexEntries.find(({ serviceId }) => serviceId === service.id);
    const title = data === undefined && indexEntry ? mapIndexEntry(indexEntry) : data;
    return title ? [{ service, title }] : [];
  });

  const historyResults = useTargetQueries(
    historyQuery,
    managerTitles.map(({ service, title }) => ({ service, parameters: { itemId: title.itemId } })),
    queryOptions,
  );
  const titlesWithDownloads = useTitleDownloads(managerTitles, pollIntervalsMs);
  const searchStartTimesMs = useSearchStartTimesMs(managerTitles.map(({ title }) => title));

  const managerRecords = titlesWithDownloads.map((managerTitle, index) => ({
    ...managerTitle,
    history: historyResults[index]?.data ?? [],
    searchStartedAtMs: searchStartTimesMs[index],
  }));
  return { managers, managerRecords, results };
}
