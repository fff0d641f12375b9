import type { SyncStore } from '@media-control/services/model/sync-store';

import { readNtfyToken } from '@/connections/ntfy-token';
import { FIRST_PROFILE_ID } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { removeService, renameService, saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import { readAlertPreferences } from '@/database/repositories/alert-settings-repository';
import { writeDeviceValue } from '@/database/repositories/device-value-repository';
import { deleteProfile } from '@/database/repositories/profile-repository';
import type { Settings } from '@/database/settings';
import { saveNtfyPreferences } from '@test/alert-preferences';
import { createServiceDraft } from '@test/connected-platform';
import { createMemorySyncStore } from '@test/fakes/memory-sync-store';
import { getServiceAt } from '@test/start-test-runtime';
import { addService, connectDevice, listServiceNames, readSyncedValues, startDevice } from '@test/sync-devices';

async function createSyncedPair(store = createMemorySyncStore()) {
  const phone = await startDevice(['Films']);
  const tablet = await startDevice();
  return {
    store,
    phone,
    tablet,
    syncPhone: await connectDevice(phone, store),
    syncTablet: await connectDevice(tablet, store),
  };
}

function readSecrets(runtime: Runtime, { secretRef } = getServiceAt(runtime)) {
  return readServiceSecrets(runtime.platform.secretStore, secretRef);
}

function updateSettings({ store, database }: Runtime, changes: Partial<Settings>) {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  return writeDeviceValue(database, 'settings', store.getState().settings);
}

test('an empty new device receives the services and writes nothing', async () => {
  const store = createMemorySyncStore();
  await connectDevice(await startDevice(['Films']), store);
  const blob = await store.getBlob();
  const tablet = await startDevice();

  await connectDevice(tablet, store);

  expect(listServiceNames(tablet)).toEqual(['Films']);
  await expect(store.getBlob()).resolves.toBe(blob);
});

test('the services of two devices that were set up separately end in one profile', async () => {
  const store = createMemorySyncStore();
  await connectDevice(await startDevice(['Films']), store);
  const tablet = await startDevice(['Anime']);

  await connectDevice(tablet, store);

  expect(listServiceNames(tablet)).toEqual(['Anime', 'Films']);
});

test('a joining device adopts the settings on the server and keeps its other ones', async () => {
  const { store, phone, syncPhone } = await createSyncedPair();
  await updateSettings(phone, { theme: 'dark' });
  await syncPhone();
  const laptop = await startDevice();
  await updateSettings(laptop, { theme: 'light', locale: 'fr' });

  await connectDevice(laptop, store);

  expect(laptop.store.getState().settings).toMatchObject({ theme: 'dark', locale: 'fr' });
});

test('a setting that returns to its default does so on the other device', async () => {
  const { phone, tablet, syncPhone, syncTablet } = await createSyncedPair();
  await updateSettings(phone, { theme: 'dark' });
  await syncPhone().then(syncTablet);

  await updateSettings(phone, { theme: 'system' });
  await syncPhone().then(syncTablet);

  expect(tablet.store.getState().settings.theme).toBe('system');
});

test('a new credential replaces the old one on the other device', async () => {
  const { phone, tablet, syncPhone, syncTablet } = await createSyncedPair();
  const previousService = getServiceAt(tablet);
  const secrets = { credentials: { apiKey: 'new-key' } };

  await saveService(phone, createServiceDraft('radarr', { secrets }), getServiceAt(phone));
  await syncPhone().then(syncTablet);

  await expect(readSecrets(tablet)).resolves.toEqual(secrets);
  await expect(readSecrets(tablet, previousService)).resolves.toBeUndefined();
});

test('a removal deletes the service and its secrets on a device that renamed it later', async () => {
  const { phone, tablet, syncPhone, syncTablet } = await createSyncedPair();
  const service = getServiceAt(tablet);
  await removeService(phone, getServiceAt(phone));
  await syncPhone();

  await renameService(tablet, service.id, 'Cinema');
  await syncTablet().then(syncPhone);

  expect([phone, tablet].map(listServiceNames)).toEqual([[], []]);
  await expect(readSecrets(tablet, service)).resolves.toBeUndefined();
});

test('a removal made while sync was off erases nothing', async () => {
  const { store, tablet } = await createSyncedPair();
  await removeService(tablet, getServiceAt(tablet));

  await connectDevice(tablet, store);

  expect(listServiceNames(tablet)).toEqual(['Films']);
});

test('a service added to a profile that another device deleted is kept', async () => {
  const { phone, tablet, syncPhone, syncTablet } = await createSyncedPair();
  await deleteProfile(phone.database, FIRST_PROFILE_ID);
  await addService(tablet, 'Anime');

  await syncPhone().then(syncTablet).then(syncPhone);

  expect([phone, tablet].map(listServiceNames)).toEqual([['Anime'], ['Anime']]);
});

test('a joining device keeps its companion when another device has deleted its own first profile', async () => {
  const { store, phone, syncPhone } = await createSyncedPair();
  await deleteProfile(phone.database, FIRST_PROFILE_ID);
  await syncPhone();
  const laptop = await startDevice();
  await saveService(laptop, createServiceDraft('companion'));

  await connectDevice(laptop, store);

  expect(listServiceNames(laptop)).toEqual(['companion']);
});

test('secrets that the device has lost come back from the server', async () => {
  const { tablet, syncTablet } = await createSyncedPair();
  await tablet.platform.secretStore.deleteSecret(`secret.${getServiceAt(tablet).secretRef}`);

  await syncTablet();

  await expect(readSecrets(tablet)).resolves.toEqual({ credentials: { apiKey: 'key-of-Films' } });
});

describe('an ntfy token', () => {
  async function createPairWithToken() {
    const pair = await createSyncedPair();
    await saveNtfyPreferences(pair.phone, { ntfyToken: 'tk_shared' });
    await pair.syncPhone().then(pair.syncTablet);
    return pair;
  }

  async function readToken({ platform, database }: Runtime) {
    return readNtfyToken(platform.secretStore, await readAlertPreferences(database, FIRST_PROFILE_ID));
  }

  test('that one device cannot read is restored there, and kept on the other', async () => {
    const { phone, tablet, syncPhone, syncTablet } = await createPairWithToken();
    const { secretRef } = await readAlertPreferences(tablet.database, FIRST_PROFILE_ID);
    await tablet.platform.secretStore.deleteSecret(`secret.${String(secretRef)}`);

    await syncTablet().then(syncPhone);

    expect([await readToken(phone), await readToken(tablet)]).toEqual(['tk_shared', 'tk_shared']);
  });

  test('that the user clears is deleted on the other device', async () => {
    const { phone, tablet, syncPhone, syncTablet } = await createPairWithToken();
    await saveNtfyPreferences(tablet, { ntfyToken: '' });

    await syncTablet().then(syncPhone);

    expect(await readToken(phone)).toBeUndefined();
  });
});

test('two devices that sync at once lose no edit', async () => {
  const { store, phone, tablet, syncPhone, syncTablet } = await createSyncedPair();
  await addService(phone, 'Anime');
  await addService(tablet, 'Kids');
  const putBlob = jest.spyOn(store, 'putBlob');

  await Promise.all([syncPhone(), syncTablet()]);
  await Promise.all([syncPhone(), syncTablet()]);

  expect(putBlob).toHaveBeenCalledTimes(3);
  expect(listServiceNames(phone)).toEqual(['Anime', 'Films', 'Kids']);
  expect(await readSyncedValues(tablet)).toEqual(await readSyncedValues(phone));
});

test('an outdated blob does not bring a removed service back', async () => {
  const { store, phone, syncPhone } = await createSyncedPair();
  const outdatedBlob = await store.getBlob();
  await removeService(phone, getServiceAt(phone));
  await syncPhone();
  jest.spyOn(store, 'getBlob').mockResolvedValueOnce(outdatedBlob);

  await syncPhone();

  expect(listServiceNames(phone)).toEqual([]);
});

test('stops when every write conflicts', async () => {
  const store: SyncStore = { ...createMemorySyncStore(), putBlob: async () => 'conflict' };

  await expect(connectDevice(await startDevice(['Films']), store)).rejects.toMatchObject({ kind: 'writeConflict' });
});
