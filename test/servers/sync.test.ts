import type { Runtime } from '@/connections/runtime';
import { removeService, renameService, saveService } from '@/connections/service-actions';
import type { ServiceAddress } from '@/database/schema/services';
import { enableSync } from '@/features/sync/engine/enable-sync';
import { runSync } from '@/features/sync/engine/run-sync';
import type { SyncBackend, WebDavBackend } from '@/features/sync/engine/sync-configuration';
import { startDevCompanion } from '@dev/companion/start-dev-companion';
import { startFakeServices } from '@dev/fake-services/start-fake-services';
import { nodeHttpTransport } from '@dev/node/node-http-transport';
import { createNodePinnedTls } from '@dev/node/node-pinned-tls';
import { pairDevice } from '@test/companion/companion-client';
import { decodePairingCode } from '@test/companion/decode-pairing-code';
import { createServiceDraft } from '@test/connected-platform';
import { WEBDAV_CREDENTIALS } from '@test/fakes/fake-webdav';
import { getServiceAt } from '@test/start-test-runtime';
import { addService, listServiceNames, PASSPHRASE, readSyncedValues, startDevice } from '@test/sync-devices';

import { createSelfSignedCertificate } from './certificate';
import { createServerGroup } from './server-group';
import { startApache } from './start-apache';
import { startNginx } from './start-nginx';

/** Gives one device access to a running server. */
type ConnectBackend = (runtime: Runtime) => Promise<SyncBackend>;

const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

function startNetworkDevice(serviceNames: string[] = []) {
  return startDevice(serviceNames, { httpTransport: nodeHttpTransport, pinnedTls: createNodePinnedTls() });
}

function createWebDavBackend(address: ServiceAddress): WebDavBackend {
  return { type: 'webdav', address, ...WEBDAV_CREDENTIALS };
}

async function startPlainApache(): Promise<ConnectBackend> {
  const { url } = await addServer(startApache(WEBDAV_CREDENTIALS));
  return async () => createWebDavBackend({ url });
}

async function startPinnedApache(): Promise<ConnectBackend> {
  const certificate = createSelfSignedCertificate();
  const apache = await addServer(startApache(WEBDAV_CREDENTIALS));
  const { url } = await addServer(startNginx(apache.url, { certificate, basePath: '/dav' }));
  return async () => createWebDavBackend({ url, fingerprint: certificate.fingerprint });
}

async function startCompanion(): Promise<ConnectBackend> {
  const companion = await addServer(startDevCompanion({ fakeServices: await addServer(startFakeServices()) }));
  return async (runtime) => {
    const code = await companion.createPairingCode({ permissions: ['sync'] });
    const { url, fingerprint } = decodePairingCode(code);
    const secrets = { credentials: { token: (await pairDevice(code)).deviceToken } };
    await saveService(
      runtime,
      createServiceDraft('companion', { addresses: { local: { url, fingerprint } }, secrets }),
    );
    return { type: 'companion', serviceId: getServiceAt(runtime, runtime.store.getState().services.length - 1).id };
  };
}

test.each([
  { server: 'Apache', startServer: startPlainApache },
  { server: 'Apache behind a pinned certificate', startServer: startPinnedApache },
  { server: 'the companion', startServer: startCompanion },
])('two devices converge through $server', async ({ startServer }) => {
  const connectBackend = await startServer();
  const phone = await startNetworkDevice(['Films', 'Anime']);
  const tablet = await startNetworkDevice();
  await enableSync(phone, { backend: await connectBackend(phone), passphrase: PASSPHRASE });
  await enableSync(tablet, { backend: await connectBackend(tablet), passphrase: PASSPHRASE });

  await renameService(tablet, getServiceAt(phone, 0).id, 'Cinema');
  await addService(tablet, 'Kids');
  await removeService(phone, getServiceAt(phone, 1));
  await Promise.all([runSync(phone), runSync(tablet)]);
  await runSync(phone);
  await runSync(tablet);
  await runSync(phone);

  expect(listServiceNames(tablet).filter((name) => name !== 'companion')).toEqual(['Cinema', 'Kids']);
  expect(await readSyncedValues(phone)).toEqual(await readSyncedValues(tablet));
});

test.each([
  { fault: 'a wrong password', path: '', password: 'wrong', expected: { kind: 'unauthorised' } },
  {
    fault: 'a missing directory',
    path: '/missing',
    password: WEBDAV_CREDENTIALS.password,
    expected: { details: { reason: 'directoryNotWritable' } },
  },
])('setup on Apache reports $fault', async ({ path, password, expected }) => {
  const { url } = await addServer(startApache(WEBDAV_CREDENTIALS));
  const backend = { ...createWebDavBackend({ url: url + path }), password };

  await expect(enableSync(await startNetworkDevice(), { backend, passphrase: PASSPHRASE })).rejects.toMatchObject(
    expected,
  );
});
