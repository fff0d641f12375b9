import { hasErrorKind, ServiceError } from '@media-control/services/http/service-error';

import type { Runtime } from '@/connections/runtime';
import { readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';

import { assertTrustedNetwork } from '../backend/backend-network';
import { runWithSyncStore } from '../backend/run-with-sync-store';
import { exchangeRecords } from './exchange-records';
import { recordLocalChanges } from './replica';
import { readSyncConfiguration } from './sync-configuration';

/** Syncs once with the configured server. Does nothing while sync is off or the app is in the background. */
export async function runSync(runtime: Runtime): Promise<void> {
  const { platform, database } = runtime;
  const configuration = await readSyncConfiguration(runtime);
  if (!configuration || !platform.foregroundMonitor.isInForeground()) {
    return;
  }
  const { backend, key } = configuration;
  await recordLocalChanges(runtime);
  const outcome = await readDeviceValue(database, 'syncOutcome');
  if (outcome?.isCredentialRefused) {
    throw new ServiceError('unauthorised', 'The WebDAV server has refused the stored credential');
  }
  await assertTrustedNetwork(runtime, backend);

  try {
    await runWithSyncStore(runtime, backend, (store) => exchangeRecords(runtime, store, key));
  } catch (error) {
    // A companion's connection records a refusal itself.
    if (backend.type === 'webdav' && hasErrorKind(error, 'unauthorised')) {
      await writeDeviceValue(database, 'syncOutcome', { ...outcome, isCredentialRefused: true });
    }
    throw error;
  }
  await writeDeviceValue(database, 'syncOutcome', { lastSyncedAtMs: Date.now() });
}
