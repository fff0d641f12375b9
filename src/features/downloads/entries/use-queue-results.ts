import type { DownloadItem } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { useEffect, useEffectEvent, useState } from 'react';

import { queueItemsQuery } from '@/connections/queries/library-manager-queries';
import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { type ServiceResult, useServiceQueries } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';

import { getActivitySignature, getQueuePollIntervalMs, POLL_INTERVAL_MS } from './polling';

/** A manager lists a download a few seconds after the client does, so a change is followed by two reads. */
const REFETCH_DELAYS_MS = [0, 10_000];

/** Counts the changes of the clients' activity after their first load. */
function useActivityChangeCount(downloads: DownloadItem[], isLoading: boolean): number {
  const signature = getActivitySignature(downloads);
  const [previous, setPrevious] = useState({ signature, isLoading, changeCount: 0 });

  if (signature !== previous.signature || isLoading !== previous.isLoading) {
    const isChange = signature !== previous.signature && !previous.isLoading;
    setPrevious({ signature, isLoading, changeCount: previous.changeCount + (isChange ? 1 : 0) });
  }
  return previous.changeCount;
}

/** Reads the managers' queues when the activity in `clientResults` changes, and otherwise rarely. */
export function useQueueResults(clientResults: ServiceResult<DownloadItem[]>[]): ServiceResult<QueueItem[]>[] {
  const runtime = useRuntime();
  const downloads = clientResults.flatMap(({ data = [] }) => data);
  const changeCount = useActivityChangeCount(
    downloads,
    clientResults.some(({ isLoading }) => isLoading),
  );
  const queueResults = useServiceQueries(
    queueItemsQuery,
    {},
    {
      staleTimeMs: STALE_TIME_MS.short,
      pollIntervalMs: (queueItems = []) =>
        clientResults.length > 0 ? getQueuePollIntervalMs(queueItems, downloads) : POLL_INTERVAL_MS.changingQueue,
    },
  );

  const refetchQueues = useEffectEvent(() => {
    for (const { service } of queueResults) {
      const { queryKey } = queueItemsQuery.getOptions(runtime, { service, parameters: {} });
      void runtime.queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });

  useEffect(() => {
    const timers = changeCount > 0 ? REFETCH_DELAYS_MS.map((delayMs) => setTimeout(refetchQueues, delayMs)) : [];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [changeCount]);

  return queueResults;
}
