import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { debounce } from 'es-toolkit/function/debounce';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { useEffect } from 'react';

import type { Runtime } from '@/connections/runtime';
import { useRuntime, useRuntimeState } from '@/connections/runtime-context';

import { recordLocalChanges } from './engine/replica';
import { getSyncRunOptions, requestSync, useSyncStatus } from './queries';
import { RECORD_KINDS } from './records/record-kinds';

const CHANGE_DELAY_MS = 2_000;
const SYNC_INTERVAL_MS = 5 * 60_000;
const SYNCED_TABLE_NAMES = RECORD_KINDS.map(({ table }) => getTableName(table));

/** Syncs after a change of a synced record or of the network. Returns the function that ends this. */
function watchForChanges(runtime: Runtime): () => void {
  // Most writes to these tables are of columns that are not synced, and cost no request.
  async function syncIfChanged(): Promise<void> {
    const [error, hasChanges] = await attemptAsync(() => recordLocalChanges(runtime));
    if (error !== null || hasChanges) {
      requestSync(runtime);
    }
  }

  const scheduleCheck = debounce(() => void syncIfChanged(), CHANGE_DELAY_MS);
  const unsubscribeFromNetwork = runtime.platform.networkMonitor.subscribeToNetwork(() => requestSync(runtime));
  const unsubscribeFromWrites = runtime.database.subscribeToWrites((tableName) => {
    if (SYNCED_TABLE_NAMES.includes(tableName)) {
      scheduleCheck();
    }
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromWrites();
    scheduleCheck.cancel();
  };
}

/** While sync is on, syncs on coming to the foreground, shortly after a change and every few minutes. */
export function useSyncMonitor(): void {
  const runtime = useRuntime();
  const isInForeground = useRuntimeState((state) => state.isInForeground);
  const isActive = useSyncStatus()?.backend !== undefined && isInForeground;

  useQuery({
    ...getSyncRunOptions(runtime),
    enabled: isActive,
    refetchInterval: SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
  useEffect(() => (isActive ? watchForChanges(runtime) : undefined), [runtime, isActive]);
}
