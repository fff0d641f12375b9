import type { SyncStore } from '@media-control/services/model/sync-store';
import { uniq } from 'es-toolkit/array/uniq';
import { invariant } from 'es-toolkit/util/invariant';

import { enterSampleMode, FIRST_PROFILE_ID } from '@/connections/profile-actions';
import { MEMBER_PROFILE_ID } from '@/connections/role';
import { runSecretTransaction } from '@/connections/secret-entries';
import { saveService } from '@/connections/service-actions';
import { readDeviceValue } from '@/database/repositories/device-value-repository';
import { insertFamilyMember, insertFamilySetup } from '@/database/repositories/family-repository';
import { pinHostKey } from '@/database/repositories/host-key-repository';
import { insertProfile } from '@/database/repositories/profile-repository';
import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { savedCommands } from '@/database/schema/saved-commands';
import { saveNtfyPreferences } from '@test/alert-preferences';
import { createServiceDraft } from '@test/connected-platform';
import { fastCryptography } from '@test/fakes/fast-cryptography';
import { createMemorySyncStore } from '@test/fakes/memory-sync-store';
import { getServiceAt } from '@test/start-test-runtime';
import {
  addService,
  connectDevice,
  listServiceNames,
  PASSPHRASE,
  readSyncedValues,
  restoreText,
  startDevice,
} from '@test/sync-devices';

import { createBackupFile } from '../backup/backup-file';
import { createKey, deriveKey } from '../format/encryption-key';
import { parseEnvelope } from '../format/envelope';
import { decryptDocument, encryptDocument } from '../format/sync-document';
import { RECORD_KINDS } from './record-kinds';

const profileId = FIRST_PROFILE_ID;

/** A device in sample mode whose own profile has a record of every kind, a login session and a companion. */
async function startPopulatedDevice() {
  const runtime = await startDevice(['Film shelf']);
  const { database, store } = runtime;
  const secrets = {
    credentials: { username: 'root-user' },
    sshKey: { privateKey: 'private-key' },
    session: 'login-session',
  };
  await saveService(
    runtime,
    createServiceDraft('ssh', { addresses: { local: { url: 'ssh://atlas.lan:22' } }, secrets }),
  );
  await saveService(runtime, createServiceDraft('companion', { secrets: { credentials: { token: 'device-token' } } }));
  const serviceId = getServiceAt(runtime, 1).id;
  await upsertRoutingRule(database, {
    id: 'rule',
    profileId,
    serviceId,
    name: 'Anime rule',
    mediaType: 'tv',
    genreId: 'anime',
    serverId: 1,
  });
  await database
    .insert(savedCommands)
    .values({ id: 'command', serviceId, position: 0, name: 'Disk use', command: 'df -h' });
  await pinHostKey(database, serviceId, { keyType: 'ssh-ed25519', fingerprint: 'SHA256:abc' });
  await saveNtfyPreferences(runtime);
  await runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    const pinRef = await createSecretEntry({ salt: 'pin-salt', digest: 'pin-digest' });
    await insertFamilySetup(transaction, {
      profileId,
      allowedServiceIds: [],
      requiresApproval: true,
      secretRef: pinRef,
    });
    const signIns = { [serviceId]: { authKind: 'code', credentials: { token: 'member-token' } } };
    const secretRef = await createSecretEntry({ proxy: {}, signIns });
    await insertFamilyMember(transaction, {
      id: 'robin',
      profileId,
      name: 'Robin Lee',
      accounts: { emby: { accountId: '7', instanceId: 'server-1', serviceName: 'Emby', linkedName: 'Robin' } },
      secretRef,
      createdAtMs: 1,
    });
  });
  await insertProfile(database, { id: MEMBER_PROFILE_ID, name: null, isSample: false, createdAtMs: Date.now() });
  store.setState(({ settings }) => ({ settings: { ...settings, theme: 'black' } }));
  await enterSampleMode(runtime);
  return runtime;
}

async function uploadPopulatedDevice() {
  const store = createMemorySyncStore();
  const phone = await startPopulatedDevice();
  await connectDevice(phone, store);
  return { store, phone };
}

async function readBlob(store: SyncStore) {
  const blob = await store.getBlob();
  invariant(blob, 'The store has no blob');
  const envelope = parseEnvelope(blob.text);
  const { records } = decryptDocument(envelope, await deriveKey(fastCryptography, PASSPHRASE, envelope.kdf));
  return { text: blob.text, ciphertext: atob(envelope.ciphertext), records };
}

const PRIVATE_TEXT_PATTERN =
  /Film shelf|radarr|atlas\.lan|root-user|private-key|Anime rule|df -h|my-topic|ntfy-token|Robin Lee|pin-digest|member-token|orbit maple/;

test('sync carries a record of every kind to another device', async () => {
  const { store, phone } = await uploadPopulatedDevice();
  const tablet = await startDevice();

  await connectDevice(tablet, store);

  const values = await readSyncedValues(tablet);
  expect(uniq(Object.keys(values).map((key) => key.split('/')[0]))).toEqual(RECORD_KINDS.map(({ name }) => name));
  expect(values).toEqual(await readSyncedValues(phone));
});

test('a backup carries the same records', async () => {
  const phone = await startPopulatedDevice();
  const tablet = await startDevice();

  await restoreText(tablet, (await createBackupFile(phone, PASSPHRASE)).text);

  expect(await readSyncedValues(tablet)).toEqual(await readSyncedValues(phone));
});

test('received records are not taken for edits', async () => {
  const { store } = await uploadPopulatedDevice();
  const putBlob = jest.spyOn(store, 'putBlob');
  const syncTablet = await connectDevice(await startDevice(), store);

  await syncTablet();

  expect(putBlob).not.toHaveBeenCalled();
});

test('the uploaded bytes contain no secret, URL or name', async () => {
  const { text, ciphertext, records } = await readBlob((await uploadPopulatedDevice()).store);

  expect(JSON.stringify(records)).toMatch(PRIVATE_TEXT_PATTERN);
  expect(text + ciphertext).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('the journal in SQLite contains no record value', async () => {
  const { phone } = await uploadPopulatedDevice();

  expect(JSON.stringify(await readDeviceValue(phone.database, 'syncJournal'))).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('what belongs to one device is absent even after decryption', async () => {
  const { store, phone } = await uploadPopulatedDevice();

  const plaintext = JSON.stringify((await readBlob(store)).records);

  expect(plaintext).not.toMatch(
    /login-session|device-token|sample|family-member|lifetime|activeProfileId|secretRef|refusalsByRoute|lastOkAtMs|viewerId/,
  );
  expect(plaintext).not.toContain(phone.device.id);
});

describe('records from a newer app', () => {
  const version = { createdAtMs: 1, modifiedAtMs: 1, editId: 'edit' };
  const newerRecords = {
    'playlist/1': { ...version, value: { name: 'Sunday' } },
    'service/2': { ...version, value: { id: '2', profileId, type: 'future-product' } },
  };
  const createText = async () =>
    encryptDocument(fastCryptography, newerRecords, await createKey(fastCryptography, PASSPHRASE));

  test('stay on the server through the writes of this app', async () => {
    const store = createMemorySyncStore();
    await store.putBlob({ text: await createText() });
    const phone = await startDevice(['Films']);
    const syncPhone = await connectDevice(phone, store);

    await addService(phone, 'Anime');
    await syncPhone();

    expect((await readBlob(store)).records).toMatchObject(newerRecords);
    expect(listServiceNames(phone)).toEqual(['Anime', 'Films']);
  });

  test('make a backup unrestorable', async () => {
    await expect(restoreText(await startDevice(), await createText())).rejects.toMatchObject({ kind: 'newerFormat' });
  });
});
