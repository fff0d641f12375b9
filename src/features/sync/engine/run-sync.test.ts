import { WEBDAV_BLOB_PATH } from '@media-control/services/sync/webdav';
import { noop } from 'es-toolkit/function/noop';

import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { startTestRuntime } from '@test/start-test-runtime';
import { addService, listServiceNames, PASSPHRASE, startDevice } from '@test/sync-devices';
import { createWebDavNetwork, WEBDAV_BACKEND } from '@test/webdav-network';

import { enableSync } from './enable-sync';
import { runSync } from './run-sync';
import { readSyncConfiguration } from './sync-configuration';

const SETUP = { backend: WEBDAV_BACKEND, passphrase: PASSPHRASE };
const OTHER_SETUP = { ...SETUP, passphrase: 'another passphrase' };

async function startSyncedPhone() {
  const network = createWebDavNetwork();
  const platform = createFakePlatform({ httpTransport: network.httpTransport });
  const phone = await startTestRuntime(platform);
  await addService(phone, 'Films');
  await enableSync(phone, SETUP);
  network.takeRequestMethods();
  return { ...network, platform, phone };
}

test('setup leaves only the blob on the server', async () => {
  const { server } = await startSyncedPhone();

  expect([...server.files.keys()]).toEqual([WEBDAV_BLOB_PATH]);
});

test('the passphrase is not stored', async () => {
  const { platform } = await startSyncedPhone();

  expect([...platform.secrets.values()].join()).not.toContain(PASSPHRASE);
});

test('a reinstalled app receives nothing with the key that the secure store has kept', async () => {
  const { platform, httpTransport } = await startSyncedPhone();
  const reinstalledPhone = await startDevice(['Anime'], { httpTransport, secretStore: platform.secretStore });

  await runSync(reinstalledPhone);

  expect(listServiceNames(reinstalledPhone)).toEqual(['Anime']);
});

test.each([
  ['ignores preconditions', { honoursPreconditions: false }],
  ['sends no ETag', { sendsEtags: false }],
])('setup refuses a server that %s', async (_title, serverOptions) => {
  const { httpTransport } = createWebDavNetwork(serverOptions);
  const phone = await startDevice(['Films'], { httpTransport });

  await expect(enableSync(phone, SETUP)).rejects.toMatchObject({ details: { reason: 'noConditionalWrites' } });
});

test('a refused setup leaves no file on the server', async () => {
  const { httpTransport, server } = createWebDavNetwork({ sendsEtags: false });
  const phone = await startDevice(['Films'], { httpTransport });

  await expect(enableSync(phone, SETUP)).rejects.toThrow();

  expect(server.files.size).toBe(0);
});

test('a wrong passphrase leaves sync off and the blob as it was', async () => {
  const { httpTransport, server } = await startSyncedPhone();
  const blob = server.files.get(WEBDAV_BLOB_PATH);
  const tablet = await startDevice(['Anime'], { httpTransport });

  await expect(enableSync(tablet, OTHER_SETUP)).rejects.toMatchObject({ kind: 'wrongPassphrase' });

  expect(server.files.get(WEBDAV_BLOB_PATH)).toBe(blob);
  await expect(readSyncConfiguration(tablet)).resolves.toBeUndefined();
});

test('after the blob is replaced, another device rejoins with its own services', async () => {
  const { httpTransport, phone } = await startSyncedPhone();
  await enableSync(await startDevice(['Anime'], { httpTransport }), { ...OTHER_SETUP, replacesBlob: true });
  await expect(runSync(phone)).rejects.toMatchObject({ kind: 'wrongPassphrase' });

  await enableSync(phone, OTHER_SETUP);

  expect(listServiceNames(phone)).toEqual(['Anime', 'Films']);
});

describe.each([
  { name: 'an empty blob', text: '', expectedKind: 'foreignFile' },
  { name: 'a truncated blob', text: '{"format":"media-control-backup"', expectedKind: 'damaged' },
])('$name', ({ text, expectedKind }) => {
  const blob = { text, etag: '"1"' };

  test('is not overwritten by a sync', async () => {
    const { server, phone, takeRequestMethods } = await startSyncedPhone();
    server.files.set(WEBDAV_BLOB_PATH, blob);

    await expect(runSync(phone)).rejects.toMatchObject({ kind: expectedKind });

    expect(takeRequestMethods()).toEqual(['GET']);
  });

  test('is not overwritten by setup', async () => {
    const { httpTransport, server } = createWebDavNetwork();
    server.files.set(WEBDAV_BLOB_PATH, blob);
    const phone = await startDevice(['Films'], { httpTransport });

    await expect(enableSync(phone, SETUP)).rejects.toMatchObject({ kind: expectedKind });

    expect(server.files.get(WEBDAV_BLOB_PATH)).toBe(blob);
  });

  test('is replaced when the user chooses that', async () => {
    const { httpTransport, server } = createWebDavNetwork();
    server.files.set(WEBDAV_BLOB_PATH, blob);
    const phone = await startDevice(['Films'], { httpTransport });

    await enableSync(phone, { ...SETUP, replacesBlob: true });

    expect(server.files.get(WEBDAV_BLOB_PATH)?.text).toContain('ciphertext');
  });
});

test('a refused password is sent only once', async () => {
  const { server, phone, takeRequestMethods } = await startSyncedPhone();
  server.credentials.password = 'changed';
  await runSync(phone).catch(noop);

  await expect(runSync(phone)).rejects.toMatchObject({ kind: 'unauthorised' });

  expect(takeRequestMethods()).toEqual(['GET']);
});

test('a plain-HTTP server gets no request on an unknown Wi-Fi network', async () => {
  const { platform, phone, takeRequestMethods } = await startSyncedPhone();
  platform.setNetwork({ type: 'lan', name: 'Café' });

  await expect(runSync(phone)).rejects.toMatchObject({ details: { reason: 'unconfirmedNetwork' } });

  expect(takeRequestMethods()).toEqual([]);
});
