import { mapAsync } from 'es-toolkit/array/mapAsync';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Runtime } from '@/connections/runtime';
import { readServiceSecrets } from '@/connections/service-secrets';
import { listCachedQueries } from '@/database/repositories/cached-query-repository';
import { listServices } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';
import { readSyncConfiguration } from '@/features/sync/engine/sync-configuration';

import { runEarlierLaunch } from '../connected-platform';
import type { FakePlatform } from '../fakes/create-fake-platform';
import { readSyncedValues } from '../sync-devices';
import { createRecordedDevices, type Devices } from './recorded-devices';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface Scenario {
  prepareDevices?: (devices: Devices) => Promise<unknown>;
  /** Runs on the phone. */
  runOperation: (runtime: Runtime) => Promise<unknown>;
}

type DeviceState = Awaited<ReturnType<typeof readDeviceState>>;

async function readServiceState({ platform, database }: Runtime, service: Service) {
  return {
    ...pick(service, ['name', 'addresses']),
    secrets: await readServiceSecrets(platform.secretStore, service.secretRef),
    cachedQueryCount: (await listCachedQueries(database, [service.id])).length,
  };
}

/** Leaves out the generated ids, which differ when an operation is repeated. */
function formatRecord(value: unknown): string {
  return JSON.stringify(value).replace(UUID_PATTERN, 'uuid');
}

/** Launches the app, and reads the user's data with its secrets. */
export function readDeviceState(platform: FakePlatform) {
  return runEarlierLaunch(platform, async (runtime) => ({
    // An orphaned secret shows as a count that belongs to neither the old nor the new state.
    secretCount: platform.secrets.size,
    isOnboarding: runtime.store.getState().activeProfile === undefined,
    memberName: runtime.store.getState().familyMode?.memberName,
    syncBackend: (await readSyncConfiguration(runtime))?.backend,
    services: await mapAsync(await listServices(runtime.database), (service) => readServiceState(runtime, service)),
    records: Object.values(await readSyncedValues(runtime))
      .map(formatRecord)
      .sort(),
  }));
}

/** Runs the operation once, and records what a kill after each of its writes would leave. */
export async function recordOperation({ prepareDevices, runOperation }: Scenario) {
  const devices = await createRecordedDevices();
  await prepareDevices?.(devices);
  const oldState = await readDeviceState(devices.phone);
  const firstSnapshotIndex = devices.snapshots.length;
  await runEarlierLaunch(devices.phone, runOperation);
  const snapshots = devices.snapshots.slice(firstSnapshotIndex);
  return { oldState, snapshots, newState: await readDeviceState(devices.phone) };
}

/** Restores each snapshot on new devices. Returns the distinct results of `inspectDevices`, in order. */
export async function inspectSnapshots<Result>(
  snapshots: Devices['snapshots'],
  inspectDevices: (devices: Devices) => Promise<Result>,
): Promise<Result[]> {
  const results = await mapAsync(snapshots, async (snapshot) => inspectDevices(await createRecordedDevices(snapshot)));
  return uniqWith(results, isEqual);
}

/** Relaunches, and repeats the operation if it has not taken effect, as the user would. */
export async function resumeOperation(device: FakePlatform, { runOperation }: Scenario, oldState: DeviceState) {
  const persistedState = await readDeviceState(device);
  if (isEqual(persistedState, oldState)) {
    await runEarlierLaunch(device, runOperation);
  }
  return { persistedState, finalState: await readDeviceState(device) };
}
