import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Runtime } from '@/connections/runtime';
import { useRuntime } from '@/connections/runtime-context';
import { isSampleService } from '@/connections/sample-profile';
import { hasCapability } from '@/connections/use-services';
import { readDeviceValue } from '@/database/repositories/device-value-repository';
import { listServices } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';

import { SYNC_QUERY_SCOPE } from './engine/reload-app-state';
import { runSync } from './engine/run-sync';
import { readSyncConfiguration, type SyncBackend } from './engine/sync-configuration';

const STATUS_QUERY_KEY = [SYNC_QUERY_SCOPE, 'status'];
const RUN_QUERY_KEY = [SYNC_QUERY_SCOPE, 'run'];

export interface SyncStatus {
  /** Undefined while sync is off. */
  backend?: SyncBackend;
  lastSyncedAtMs?: number;
  /** The paired companions of every profile. */
  companions: Service[];
}

async function readSyncStatus(runtime: Runtime): Promise<SyncStatus> {
  const { database } = runtime;
  const services = await listServices(database);
  return {
    backend: (await readSyncConfiguration(runtime))?.backend,
    lastSyncedAtMs: (await readDeviceValue(database, 'syncOutcome'))?.lastSyncedAtMs,
    companions: services.filter((service) => hasCapability(service, 'syncStore') && !isSampleService(service)),
  };
}

/** Undefined until it has been read. */
export function useSyncStatus(): SyncStatus | undefined {
  const runtime = useRuntime();
  return useQuery({ queryKey: STATUS_QUERY_KEY, queryFn: () => readSyncStatus(runtime) }).data;
}

/** Each fetch of this query is one sync, so its state says whether a sync is running and why the last one failed. */
export function getSyncRunOptions(runtime: Runtime): UseQueryOptions<null> {
  return {
    queryKey: RUN_QUERY_KEY,
    initialData: null,
    refetchOnWindowFocus: false,
    async queryFn() {
      await runSync(runtime);
      await runtime.queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
      return null;
    },
  };
}

/** Observes the syncs that `useSyncMonitor` runs. */
export function useSyncRun(): UseQueryResult<null> {
  return useQuery({ ...getSyncRunOptions(useRuntime()), enabled: false });
}

/** Starts a sync if sync is on. */
export function requestSync({ queryClient }: Runtime): void {
  void queryClient.invalidateQueries({ queryKey: RUN_QUERY_KEY });
}

/** Shows a new or deleted configuration, and forgets the failure of the previous one. */
export function reloadSyncStatus({ queryClient }: Runtime): Promise<void> {
  queryClient.setQueryData(RUN_QUERY_KEY, null);
  return queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
}
