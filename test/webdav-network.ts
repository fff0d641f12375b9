import type { SyncBackend } from '@/features/sync/engine/sync-configuration';

import { createFakeStackTransport } from './fakes/fake-stack-transport';
import { createFakeWebDav, WEBDAV_CREDENTIALS } from './fakes/fake-webdav';

export const WEBDAV_URL = 'http://nas.local';
export const WEBDAV_BACKEND = {
  type: 'webdav',
  address: { url: WEBDAV_URL },
  ...WEBDAV_CREDENTIALS,
} satisfies SyncBackend;

/** A network on which only a fake WebDAV server answers, at `WEBDAV_URL`. */
export function createWebDavNetwork(options?: Parameters<typeof createFakeWebDav>[0]) {
  const server = createFakeWebDav(options);
  const { transport, requests, setReachable } = createFakeStackTransport({ [WEBDAV_URL]: server });
  return {
    server,
    httpTransport: transport,
    setReachable: (isReachable: boolean) => setReachable(WEBDAV_URL, isReachable),
    /** Returns the methods of the server's requests since the last call. */
    takeRequestMethods: () =>
      requests
        .splice(0)
        .filter(({ url }) => url.startsWith(WEBDAV_URL))
        .map(({ method }) => method),
  };
}
