import { memoize } from 'es-toolkit/function/memoize';

import { FIRST_PROFILE_ID, reloadActiveProfile } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { removeService, saveService } from '@/connections/service-actions';
import { upsertCachedQuery } from '@/database/repositories/cached-query-repository';
import { joinFamily, leaveFamily } from '@/features/family/member/membership';
import { hashPin } from '@/features/family/pin/pin-hash';
import { addMember, removeMember, setFamilyPin } from '@/features/family/setup/family-actions';
import { removeProfile } from '@/features/profiles/profile-management';
import { importCandidate } from '@/features/scanner/import/import-candidate';
import { createBackupFile } from '@/features/sync/backup/backup-file';
import { enableSync } from '@/features/sync/engine/enable-sync';
import { runSync } from '@/features/sync/engine/run-sync';
import { deleteSyncConfiguration } from '@/features/sync/engine/sync-configuration';
import type { Platform } from '@/platform/platform';
import { RADARR } from '@dev/fake-services/radarr/radarr-product';

import { saveNtfyPreferences } from '../alert-preferences';
import { createServiceDraft, runEarlierLaunch } from '../connected-platform';
import { createCandidate } from '../factories/discovery';
import { createFakePlatform } from '../fakes/create-fake-platform';
import { FAMILY_PIN, loadFirstMember } from '../family';
import { getServiceAt } from '../start-test-runtime';
import { addService, PASSPHRASE, restoreText } from '../sync-devices';
import { WEBDAV_BACKEND } from '../webdav-network';
import type { Scenario } from './kill-trials';
import { type Devices, RADARR_URL } from './recorded-devices';

const MOVED_SERVICE = createServiceDraft('radarr', {
  addresses: { local: { url: 'http://new-host.test' } },
  secrets: { credentials: { apiKey: 'new-key' } },
});

/** Stores a record of each kind that has a secret. */
async function storeRecords(runtime: Runtime) {
  await addService(runtime, 'Films');
  await addService(runtime, 'Anime');
  const serviceId = getServiceAt(runtime).id;
  await upsertCachedQuery(runtime.database, { serviceId, name: 'titles', parameters: {}, data: [], fetchedAtMs: 1 });
  await saveNtfyPreferences(runtime);
  await setFamilyPin(runtime, FAMILY_PIN);
  await addMember(runtime, { name: 'Nora', proxy: { customHeaders: { 'x-access': 'nora-key' } } });
}

function editService(runtime: Runtime) {
  return saveService(runtime, MOVED_SERVICE, getServiceAt(runtime));
}

function editNtfyServer(runtime: Runtime) {
  return saveNtfyPreferences(runtime, { ntfyUrl: 'https://new-ntfy.test', ntfyToken: 'new-token' });
}

async function removeFirstMember(runtime: Runtime) {
  await removeMember(runtime, (await loadFirstMember(runtime)).member.id);
}

/** Edits or deletes each record of `storeRecords`, and changes a setting. */
async function changeRecords(runtime: Runtime) {
  await editService(runtime);
  await removeService(runtime, getServiceAt(runtime, 1));
  await editNtfyServer(runtime);
  await setFamilyPin(runtime, '1379');
  await removeFirstMember(runtime);
  runtime.store.setState(({ settings }) => ({ settings: { ...settings, theme: 'black' } }));
  await reloadActiveProfile(runtime);
}

async function acceptInvite(runtime: Runtime) {
  const pinHash = await hashPin(runtime.platform.cryptography, FAMILY_PIN);
  const services = (['seerr', 'jellyfin'] as const).map((type) => ({
    ...createServiceDraft(type, { secrets: { credentials: { token: `${type}-token` } } }),
    rules: [],
  }));
  await joinFamily(runtime, { memberName: 'Nora', isSample: false, pinHash, services });
}

function setUpSync(runtime: Runtime) {
  return enableSync(runtime, { backend: WEBDAV_BACKEND, passphrase: PASSPHRASE });
}

const getBackupText = memoize(() =>
  runEarlierLaunch(createFakePlatform(), async (runtime) => {
    await storeRecords(runtime);
    return (await createBackupFile(runtime, PASSPHRASE)).text;
  }),
);

async function restoreRecords(runtime: Runtime) {
  await restoreText(runtime, await getBackupText());
}

function runSteps(platform: Platform, ...steps: Scenario['runOperation'][]) {
  return runEarlierLaunch(platform, async (runtime) => {
    for (const runStep of steps) {
      await runStep(runtime);
    }
  });
}

function prepareOwner({ phone }: Devices) {
  return runSteps(phone, storeRecords);
}

/** The phone has a service of its own, and the tablet has uploaded `storeRecords`. */
export const SYNC_SETUP_SCENARIO: Scenario = {
  async prepareDevices({ phone, tablet }) {
    await runSteps(tablet, storeRecords, setUpSync);
    await runSteps(phone, (runtime) => addService(runtime, 'Concerts'));
  },
  runOperation: setUpSync,
};

/** The phone has a service to upload, and the tablet's `changeRecords` to download. */
export const SYNC_SCENARIO: Scenario = {
  async prepareDevices({ phone, tablet }) {
    await runSteps(tablet, storeRecords, setUpSync);
    await runSteps(phone, setUpSync, (runtime) => addService(runtime, 'Concerts'));
    await runSteps(tablet, changeRecords, runSync);
  },
  runOperation: runSync,
};

/** The operations that take effect in one step. */
export const ATOMIC_SCENARIOS: Record<string, Scenario> = {
  'adding the first service': { runOperation: (runtime) => addService(runtime, 'Films') },
  'editing a service': { prepareDevices: prepareOwner, runOperation: editService },
  'deleting a service': {
    prepareDevices: prepareOwner,
    runOperation: (runtime) => removeService(runtime, getServiceAt(runtime)),
  },
  'deleting a profile': {
    prepareDevices: prepareOwner,
    runOperation: (runtime) => removeProfile(runtime, FIRST_PROFILE_ID),
  },
  'importing a discovered service': {
    runOperation: (runtime) => importCandidate(runtime, createCandidate({ url: RADARR_URL, apiKey: RADARR.apiKey })),
  },
  'changing the ntfy server': { prepareDevices: prepareOwner, runOperation: editNtfyServer },
  'removing a family member': { prepareDevices: prepareOwner, runOperation: removeFirstMember },
  'joining a family': { runOperation: acceptInvite },
  'leaving a family': {
    prepareDevices: ({ phone }) => runSteps(phone, acceptInvite),
    runOperation: (runtime) => leaveFamily(runtime, FAMILY_PIN),
  },
  'restoring on a new device': { runOperation: restoreRecords },
  'restoring over changed records': {
    prepareDevices: ({ phone }) => runSteps(phone, restoreRecords, changeRecords),
    runOperation: restoreRecords,
  },
  syncing: SYNC_SCENARIO,
  'turning sync off': {
    prepareDevices: ({ phone }) => runSteps(phone, setUpSync),
    runOperation: deleteSyncConfiguration,
  },
};
