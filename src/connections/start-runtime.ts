import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { createStore } from 'zustand/vanilla';

import { applyMigrations } from '@/database/apply-migrations';
import { createDatabase } from '@/database/database';
import { readDeviceValue } from '@/database/repositories/device-value-repository';
import { DEFAULT_SETTINGS } from '@/database/settings';
import type { Platform } from '@/platform/platform';

import { createConnectionPool } from './connection-pool';
import { startCrashReporting } from './crash-reporting';
import { startDeviceMonitoring } from './device-monitoring';
import { loadCachedEntitlement, refreshEntitlement, startPurchaseMonitoring } from './entitlement';
import { activateInitialProfile } from './profile-actions';
import { createQueryClient, refetchFailedQueries } from './queries/query-cache';
import { createRequestGate } from './request-gate';
import { createNetworkTrust } from './routing/network-trust';
import type { Runtime, RuntimeState } from './runtime';
import { deleteOrphanedSecrets } from './secret-entries';
import { sendStoredPositions } from './watch-progress';

const DEVICE_ID_KEY = 'device-id';

// The id is in the secure store so that no backup copies it: Jellyfin signs one of two devices with the same id out.
async function getOrCreateDeviceId({ secretStore, generateUuid }: Platform): Promise<string> {
  const storedId = await secretStore.readSecret(DEVICE_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = generateUuid();
  await secretStore.writeSecret(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function publishConnectionChange(runtime: Runtime, serviceId: string): void {
  const { connections, store } = runtime;
  const { connectionSnapshots } = store.getState();
  const previousSummary = connectionSnapshots[serviceId]?.summary;
  const snapshot = connections.getConnection(serviceId).getSnapshot();
  store.setState({ connectionSnapshots: { ...connectionSnapshots, [serviceId]: snapshot } });

  const { activeRoute, lastOkAtMs } = snapshot.summary;
  if (activeRoute !== 'none' && activeRoute !== previousSummary?.activeRoute) {
    void refetchFailedQueries(runtime, serviceId);
  }
  if (previousSummary && lastOkAtMs !== previousSummary.lastOkAtMs) {
    void sendStoredPositions(runtime, serviceId);
  }
}

/** Resolves as soon as the stored state is loaded. It waits for no service and not for the app store. */
export async function startRuntime(platform: Platform): Promise<Runtime> {
  const database = createDatabase(platform.executeSql);
  await applyMigrations(database);
  const settings = { ...DEFAULT_SETTINGS, ...(await readDeviceValue(database, 'settings')) };
  const device = {
    id: await getOrCreateDeviceId(platform),
    name: platform.deviceName,
    appVersion: platform.appVersion,
  };
  const networkTrust = createNetworkTrust(database, platform.networkMonitor);
  const requestGate = createRequestGate(platform.foregroundMonitor);
  const getMemberName = (): string | undefined => runtime.store.getState().familyMode?.memberName;

  const runtime: Runtime = {
    platform,
    device,
    database,
    networkTrust,
    requestGate,
    runProfileLoad: limitAsync((load: () => Promise<void>) => load(), 1),
    queryClient: createQueryClient(),
    store: createStore<RuntimeState>(() => ({
      settings,
      services: [],
      ownServiceIds: [],
      connectionSnapshots: {},
      entitlement: { tier: 'free' },
      isInForeground: platform.foregroundMonitor.isInForeground(),
      openedAtMs: Date.now(),
    })),
    connections: createConnectionPool(
      { platform, device, database, networkTrust, requestGate, getMemberName },
      (serviceId) => publishConnectionChange(runtime, serviceId),
    ),
    stop() {
      stopDeviceMonitoring();
      stopCrashReporting();
      stopPurchaseMonitoring();
      runtime.connections.stopConnections();
      runtime.queryClient.clear();
    },
  };

  await loadCachedEntitlement(runtime);
  await deleteOrphanedSecrets(runtime);
  await activateInitialProfile(runtime);
  const stopDeviceMonitoring = startDeviceMonitoring(runtime);
  const stopCrashReporting = startCrashReporting(runtime);
  const stopPurchaseMonitoring = startPurchaseMonitoring(runtime);
  void refreshEntitlement(runtime);
  return runtime;
}
