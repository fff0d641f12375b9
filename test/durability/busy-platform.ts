import { enableSync } from '@/features/sync/engine/enable-sync';

import { enableAlerts } from '../alert-preferences';
import { createPairedPlatform } from '../companion-platform';
import { createServiceDraft, runEarlierLaunch, storeServices } from '../connected-platform';
import { createFakeHomeAssistant, createSwitchStates } from '../fakes/fake-home-assistant';
import { createFakeStackTransport } from '../fakes/fake-stack-transport';
import { createFakeTruenas } from '../fakes/fake-truenas';
import { createFakeWebDav } from '../fakes/fake-webdav';
import { SSH_DRAFT } from '../ssh-platform';
import { PASSPHRASE } from '../sync-devices';
import { WEBDAV_BACKEND, WEBDAV_URL } from '../webdav-network';

const HOME_ASSISTANT_URL = 'http://home-assistant.test';
const TRUENAS_URL = 'https://truenas.test';

/** A device with alerts and sync on, whose services use every kind of transport: polls, streams, WebSockets and TCP. */
export async function createBusyPlatform() {
  const { platform } = await createPairedPlatform({ savedTypes: ['jellyfin', 'seerr', 'radarr', 'qbittorrent'] });
  const homeAssistant = createFakeHomeAssistant({ states: createSwitchStates(1) });
  const truenas = createFakeTruenas();
  const extraServers = {
    [HOME_ASSISTANT_URL]: homeAssistant,
    [TRUENAS_URL]: truenas,
    [WEBDAV_URL]: createFakeWebDav(),
  };
  const extraTransport = createFakeStackTransport(extraServers).transport;
  const { httpTransport: stackTransport, tcpTransport } = platform;
  const requestedUrls: string[] = [];

  platform.httpTransport = (request) => {
    requestedUrls.push(request.url);
    return new URL(request.url).origin in extraServers ? extraTransport(request) : stackTransport(request);
  };
  platform.socketTransport = (request) => {
    requestedUrls.push(request.url);
    return (request.url.startsWith(TRUENAS_URL) ? truenas : homeAssistant).socketTransport(request);
  };
  platform.tcpTransport = (request) => {
    requestedUrls.push(`tcp://${request.host}`);
    return tcpTransport(request);
  };

  await storeServices(platform, [
    SSH_DRAFT,
    createServiceDraft('home-assistant', { secrets: { credentials: homeAssistant.credentials } }),
    createServiceDraft('truenas', {
      addresses: { local: { url: TRUENAS_URL } },
      secrets: { credentials: truenas.credentials },
    }),
  ]);
  await runEarlierLaunch(platform, (runtime) =>
    enableSync(runtime, { backend: WEBDAV_BACKEND, passphrase: PASSPHRASE }),
  );
  await enableAlerts(platform);

  return {
    platform,
    /** Returns the URLs that were requested since the last call. */
    takeRequestedUrls: () => requestedUrls.splice(0),
    countOpenSockets: () => homeAssistant.countConnections() + truenas.countOpenSockets(),
  };
}
