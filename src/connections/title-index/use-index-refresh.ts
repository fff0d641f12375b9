import type { QueueItem } from '@media-control/services/model/library-manager';
import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { type ServiceResult, useServiceQueries } from '../queries/use-service-query';
import { useRuntime } from '../runtime-context';
import { indexQueueChanges } from './index-queue-changes';
import {
  type IndexRefresh,
  managerRefreshQuery,
  mediaServerRefreshQuery,
  newTitlesRefreshQuery,
} from './refresh-queries';

const NEW_TITLES_POLL_INTERVAL_MS = 30_000;

function useQueueIndexing(queueResults: ServiceResult<QueueItem[]>[]): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const itemsByServiceIdRef = useRef(new Map<string, QueueItem[]>());

  useEffect(() => {
    for (const { service, data: currentItems } of queueResults) {
      const previousItems = itemsByServiceIdRef.current.get(service.id) ?? [];
      if (isFocused && currentItems && currentItems !== previousItems) {
        itemsByServiceIdRef.current.set(service.id, currentItems);
        // After a failure the change arrives with the next full refresh.
        indexQueueChanges(runtime, service, { previousItems, currentItems }).catch(noop);
      }
    }
  }, [runtime, isFocused, queueResults]);
}

/** Keeps every service's entries current while the screen has focus. Returns each service's last full refresh. */
export function useIndexRefresh(queueResults: ServiceResult<QueueItem[]>[]): ServiceResult<IndexRefresh>[] {
  useQueueIndexing(queueResults);
  useServiceQueries(newTitlesRefreshQuery, {}, { pollIntervalMs: NEW_TITLES_POLL_INTERVAL_MS });
  return [...useServiceQueries(mediaServerRefreshQuery, {}), ...useServiceQueries(managerRefreshQuery, {})];
}
