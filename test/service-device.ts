import type { ServiceDraft } from '@/connections/service-actions';
import { createDatabase } from '@/database/database';
import { listServices, updateConnectionRecord } from '@/database/repositories/service-repository';
import type { Refusal } from '@/database/schema/services';
import type { Platform } from '@/platform/platform';
import { createFakeStack } from '@dev/fake-services/fake-stack';

import { createServiceDraft, storeServices } from './connected-platform';
import { createFakePlatform } from './fakes/create-fake-platform';
import { createFakeStackTransport, type FakeServer } from './fakes/fake-stack-transport';

export const LOCAL_URL = 'http://192.168.1.20:7878';
export const REMOTE_URL = 'https://radarr.example.com';
export const SELF_SIGNED_URL = 'https://nas.local';
const QBITTORRENT_URL = 'http://192.168.1.20:8080';
export const FINGERPRINT = 'ab'.repeat(32);
const PINNED_PROXY_PORT = 50_000;
const CLOSED_PORT = 50_001;

/** A new device on the free tier, from which Radarr answers at a local, a remote and a self-signed address. */
export function createDevice(createExtraServers?: (radarr: FakeServer) => Record<string, FakeServer>) {
  const { radarr, qbittorrent } = createFakeStack().services;
  const { transport, ...network } = createFakeStackTransport({
    [LOCAL_URL]: radarr,
    [REMOTE_URL]: radarr,
    [QBITTORRENT_URL]: qbittorrent,
    [`http://127.0.0.1:${PINNED_PROXY_PORT}`]: radarr,
    ...createExtraServers?.(radarr),
  });
  const platform = createFakePlatform({ httpTransport: transport });
  platform.pinnedTls.probeCertificate = async () => ({ fingerprint: FINGERPRINT, isTrustedBySystem: false });
  platform.pinnedTls.startProxy = async (_host, _port, pin) => (pin === FINGERPRINT ? PINNED_PROXY_PORT : CLOSED_PORT);
  return { platform, ...network };
}

export function createProxy(upstream: FakeServer, headerName: string, expectedValue: string): FakeServer {
  return {
    app: {
      fetch: (request, bindings) =>
        request.headers.get(headerName) === expectedValue
          ? upstream.app.fetch(request, bindings)
          : new Response('<html>Sign in</html>', { headers: { 'content-type': 'text/html' } }),
    },
  };
}

export function listSavedServices({ executeSql }: Platform) {
  return listServices(createDatabase(executeSql));
}

/** Stores `refusal` for every service's local address, as an earlier launch would after a temporary 401. */
export async function storeRefusal(platform: Platform, refusal: Refusal) {
  const record = { refusalsByRoute: { local: refusal }, lastOkAtMs: null };
  for (const { secretRef } of await listSavedServices(platform)) {
    await updateConnectionRecord(createDatabase(platform.executeSql), secretRef, record);
  }
}

export async function createDeviceWithRadarr(addresses: ServiceDraft['addresses'] = { local: { url: LOCAL_URL } }) {
  const device = createDevice();
  const secrets = { credentials: { apiKey: 'radarr-api-key' } };
  await storeServices(device.platform, [createServiceDraft('radarr', { name: 'Radarr', addresses, secrets })]);
  return device;
}
