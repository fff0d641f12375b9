import type { SyncStore } from '@media-control/services/model/sync-store';

import type { Runtime } from '@/connections/runtime';
import { saveService } from '@/connections/service-actions';
import { openBackup, restoreBackup } from '@/features/sync/backup/backup-file';
import { joinStore } from '@/features/sync/engine/enable-sync';
import { exchangeRecords } from '@/features/sync/engine/exchange-records';
import { runRecordTransaction } from '@/features/sync/engine/record-transaction';
import { parseEnvelope } from '@/features/sync/format/envelope';
import { listDeviceRecords } from '@/features/sync/records/device-records';
import type { Platform } from '@/platform/platform';

import { createServiceDraft } from './connected-platform';
import { createFakeEntitlementProvider, createFakePlatform, PRO_ENTITLEMENT } from './fakes/create-fake-platform';
import { startTestRuntime } from './start-test-runtime';

export const PASSPHRASE = 'orbit maple lantern crème';

export function addService(runtime: Runtime, name: string) {
  runtime.store.setState({ entitlement: PRO_ENTITLEMENT });
  return saveService(
    runtime,
    createServiceDraft('radarr', { name, secrets: { credentials: { apiKey: `key-of-${name}` } } }),
  );
}

/** Starts the app on a new device that has one service for each of `serviceNames`. */
export async function startDevice(serviceNames: string[] = [], overrides: Partial<Platform> = {}) {
  const entitlementProvider = createFakeEntitlementProvider(PRO_ENTITLEMENT);
  const runtime = await startTestRuntime(createFakePlatform({ entitlementProvider, ...overrides }));
  for (const name of serviceNames) {
    await addService(runtime, name);
  }
  return runtime;
}

/** Runs the first sync of `runtime` with `store`, and returns the function that runs another. */
export async function connectDevice(runtime: Runtime, store: SyncStore) {
  const key = await joinStore(runtime, store, PASSPHRASE);
  return () => exchangeRecords(runtime, store, key);
}

export async function restoreText(runtime: Runtime, text: string) {
  await restoreBackup(runtime, await openBackup(runtime.platform.cryptography, parseEnvelope(text), PASSPHRASE));
}

/** The names that the active profile shows, in alphabetical order. */
export function listServiceNames({ store }: Runtime) {
  return store
    .getState()
    .services.map(({ name }) => name)
    .sort();
}

/** Every synced value of the device, by record key. */
export async function readSyncedValues(runtime: Runtime) {
  const records = await runRecordTransaction(runtime, listDeviceRecords);
  return Object.fromEntries(records.map(({ key, value }) => [key, value]));
}
