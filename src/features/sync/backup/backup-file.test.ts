import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { enterSampleMode } from '@/connections/profile-actions';
import { removeService, renameService } from '@/connections/service-actions';
import { nodeCryptography } from '@dev/node/node-cryptography';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { createMemorySyncStore } from '@test/fakes/memory-sync-store';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';
import {
  addService,
  connectDevice,
  listServiceNames,
  PASSPHRASE,
  readSyncedValues,
  restoreText,
  startDevice,
} from '@test/sync-devices';

import { createBackupFile } from './backup-file';

async function exportDevice(serviceNames = ['Films']) {
  const phone = await startDevice(serviceNames);
  return { phone, text: (await createBackupFile(phone, PASSPHRASE)).text };
}

async function exportThenRemoveService() {
  const { phone, text } = await exportDevice();
  const store = createMemorySyncStore();
  const syncPhone = await connectDevice(phone, store);
  await removeService(phone, getServiceAt(phone));
  await syncPhone();
  return { phone, text, store, syncPhone };
}

test('restores a file that format version 1 wrote, at the real cost of Argon2id', async () => {
  const tablet = await startDevice([], { cryptography: nodeCryptography });

  await restoreText(tablet, readFileSync(join(__dirname, 'fixtures/version-1.json'), 'utf8'));

  expect(listServiceNames(tablet)).toEqual(['Jellyfin', 'Radarr', 'Seerr', 'Sonarr']);
});

test('reverts an edit and keeps a service that was added since', async () => {
  const { phone, text } = await exportDevice();
  await renameService(phone, getServiceAt(phone).id, 'Cinema');
  await addService(phone, 'Anime');

  await restoreText(phone, text);

  expect(listServiceNames(phone)).toEqual(['Anime', 'Films']);
});

test('leaves sample mode for the restored profile', async () => {
  const tablet = await startDevice();
  await enterSampleMode(tablet);

  await restoreText(tablet, (await exportDevice()).text);

  expect(listServiceNames(tablet)).toEqual(['Films']);
});

test('a failure midway leaves no row and no secret behind', async () => {
  const { text } = await exportDevice(['Films', 'Anime']);
  const platform = createFakePlatform();
  const tablet = await startTestRuntime(platform);
  const initialSecrets = new Map(platform.secrets);
  jest
    .spyOn(platform.secretStore, 'writeSecret')
    .mockImplementationOnce(async (key, value) => void platform.secrets.set(key, value))
    .mockRejectedValueOnce(new Error('The keychain is full'));

  await expect(restoreText(tablet, text)).rejects.toThrow('The keychain is full');

  await expect(readSyncedValues(tablet)).resolves.toEqual({});
  expect(platform.secrets).toEqual(initialSecrets);
});

test('the tombstone of a restored service does not remove it again', async () => {
  const { phone, text, syncPhone } = await exportThenRemoveService();

  await restoreText(phone, text);
  await syncPhone();

  expect(listServiceNames(phone)).toEqual(['Films']);
});

test('a restore also outranks the tombstones on a server that the device joins afterwards', async () => {
  const { phone, text, store, syncPhone } = await exportThenRemoveService();
  const tablet = await startDevice();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1_000);

  await restoreText(tablet, text);
  await connectDevice(tablet, store);
  await syncPhone();

  expect([phone, tablet].map(listServiceNames)).toEqual([['Films'], ['Films']]);
});

test('exports every service after a lapse', async () => {
  const phone = await startDevice(['Anime', 'Films']);
  const tablet = await startDevice();
  phone.store.setState({ entitlement: { tier: 'free' } });

  await restoreText(tablet, (await createBackupFile(phone, PASSPHRASE)).text);

  expect(listServiceNames(tablet)).toEqual(['Anime', 'Films']);
});
