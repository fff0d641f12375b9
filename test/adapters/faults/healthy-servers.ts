import type { HttpTransport } from '@media-control/services/http/http-transport';
import type { SocketTransport } from '@media-control/services/http/socket-transport';
import type { Credentials } from '@media-control/services/model/service-definition';
import type { ServiceType } from '@media-control/services/registry';
import { remove } from 'es-toolkit/array/remove';
import { Hono } from 'hono';

import { createInProcessTransport } from '@dev/companion/in-process-companion';
import { createFakeStack, type FakeStack } from '@dev/fake-services/fake-stack';
import { createCompanionFixture } from '@test/companion/in-process-fixture';
import { createFakeAudiobookshelf } from '@test/fakes/books/fake-audiobookshelf';
import { createFakeCalibre } from '@test/fakes/books/fake-calibre';
import { createFakeKavita } from '@test/fakes/books/fake-kavita';
import { createFakeKomga } from '@test/fakes/books/fake-komga';
import { createFakeAdguardHome } from '@test/fakes/dns/fake-adguard-home';
import { createFakePihole } from '@test/fakes/dns/fake-pihole';
import { createFakeTechnitium } from '@test/fakes/dns/fake-technitium';
import { createFakeAria2 } from '@test/fakes/fake-aria2';
import { createFakeDeluge } from '@test/fakes/fake-deluge';
import { createFakeEmby } from '@test/fakes/fake-emby';
import { createFakeGlances } from '@test/fakes/fake-glances';
import { createFakeHomeAssistant, createSwitchStates } from '@test/fakes/fake-home-assistant';
import { createFakeImmich } from '@test/fakes/fake-immich';
import { createFakeKomodo } from '@test/fakes/fake-komodo';
import { createFakeNetdata } from '@test/fakes/fake-netdata';
import { createFakeNzbget } from '@test/fakes/fake-nzbget';
import { createFakePortainer } from '@test/fakes/fake-portainer';
import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeSabnzbd } from '@test/fakes/fake-sabnzbd';
import { createFakeScrutiny } from '@test/fakes/fake-scrutiny';
import type { FakeServer } from '@test/fakes/fake-stack-transport';
import { createFakeSynology } from '@test/fakes/fake-synology';
import { createFakeTransmission } from '@test/fakes/fake-transmission';
import { createFakeTruenas } from '@test/fakes/fake-truenas';
import { createFakeUnraid } from '@test/fakes/fake-unraid';
import { createFakeUptimeKuma } from '@test/fakes/fake-uptime-kuma';
import { createFakeBazarr } from '@test/fakes/media-tools/fake-bazarr';
import { createFakeJackett } from '@test/fakes/media-tools/fake-jackett';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';
import { createFakeTautulli } from '@test/fakes/media-tools/fake-tautulli';
import { createFakeOpnsense } from '@test/fakes/network/fake-opnsense';
import { createFakeTailscale } from '@test/fakes/network/fake-tailscale';
import { createFakeUnifi } from '@test/fakes/network/fake-unifi';
import { createFakePlex } from '@test/fakes/plex/fake-plex';
import { createFakePlexTv } from '@test/fakes/plex/fake-plex-tv';

import { getFirstItem } from './example-types';

export interface HealthyServer extends FakeServer {
  credentials: Credentials;
  socketTransport?: SocketTransport;
  /** The fakes of a vendor's hosts, by origin. */
  publicServers?: Record<string, FakeServer>;
}

export type CreateServer = () => HealthyServer | Promise<HealthyServer>;

const ALEX_ACCOUNT = { username: 'alex', password: 'alex-password' };
const ALEX_EMAIL_ACCOUNT = { ...ALEX_ACCOUNT, username: 'alex@example.com' };

/** One more than the update check takes at once. The kernel has killed "thumbnailer". */
const CONTAINER_NAMES = ['jellyfin', 'radarr', 'thumbnailer', 'toolbox'];

function createDockerStack(): FakeStack {
  const stack = createFakeStack();
  remove(stack.dockerEngine.containers, ({ name }) => !CONTAINER_NAMES.includes(name));
  return stack;
}

function createPlex(): HealthyServer {
  const { state } = createFakeStack();
  return { ...createFakePlex(state), publicServers: { 'https://plex.tv': createFakePlexTv(state) } };
}

/** Adds the blocked import that the seed gives only to Radarr. */
function createSonarr(): HealthyServer {
  const { services, state } = createFakeStack();
  const download = getFirstItem(state.queue, ({ release }) => release.title.mediaType === 'tv');
  download.torrent.completedAtMs = state.nowMs;
  download.importError = 'Unable to determine if file is a sample';
  return services.sonarr;
}

function createTransmission(): HealthyServer {
  const { app, putTorrent } = createFakeTransmission();
  putTorrent('active');
  putTorrent('paused', { status: 0 });
  return { app, credentials: {} };
}

async function createCompanion(): Promise<HealthyServer> {
  const { companion, addDevice } = await createCompanionFixture();
  return { app: companion, credentials: { token: (await addDevice()).deviceToken } };
}

/** Where a service has a sign-in with a session, its fake's credentials use that one. */
export const SERVER_FACTORIES: Record<ServiceType, CreateServer> = {
  jellyfin: () => ({ ...createFakeStack().services.jellyfin, credentials: ALEX_ACCOUNT }),
  plex: createPlex,
  emby: () => ({ ...createFakeEmby(createFakeStack().state), credentials: ALEX_ACCOUNT }),
  seerr: () => ({ ...createFakeStack().services.seerr, credentials: ALEX_EMAIL_ACCOUNT }),
  // These two share Seerr's adapter, and cover its API key.
  overseerr: () => createFakeStack().services.seerr,
  jellyseerr: () => createFakeStack().services.seerr,
  radarr: () => createFakeStack().services.radarr,
  sonarr: createSonarr,
  lidarr: createFakeLidarr,
  qbittorrent: () => createFakeStack().services.qbittorrent,
  transmission: createTransmission,
  deluge: () => createFakeDeluge({ torrents: [{}, { state: 'Paused' }], labels: [] }),
  sabnzbd: () => createFakeSabnzbd({ queueSlots: [{}, { status: 'Paused' }] }),
  nzbget: () => createFakeNzbget({ groups: [{}, { Status: 'PAUSED' }], history: [{ Status: 'FAILURE/PAR' }] }),
  aria2: () => createFakeAria2({ tasks: [{}, { status: 'paused' }] }),
  prowlarr: createFakeProwlarr,
  jackett: createFakeJackett,
  bazarr: createFakeBazarr,
  tautulli: createFakeTautulli,
  audiobookshelf: createFakeAudiobookshelf,
  komga: createFakeKomga,
  kavita: createFakeKavita,
  calibre: createFakeCalibre,
  immich: createFakeImmich,
  companion: createCompanion,
  docker: () => createDockerStack().services.docker,
  podman: () => createDockerStack().services.docker,
  portainer: () => createFakePortainer(createDockerStack().dockerEngine),
  komodo: createFakeKomodo,
  proxmox: createFakeProxmox,
  truenas: createFakeTruenas,
  unraid: createFakeUnraid,
  synology: createFakeSynology,
  scrutiny: createFakeScrutiny,
  ssh: () => ({ app: new Hono(), credentials: {} }),
  'home-assistant': () => createFakeHomeAssistant({ states: createSwitchStates(1) }),
  glances: () => createFakeGlances(4),
  netdata: () => createFakeNetdata(3),
  'uptime-kuma': createFakeUptimeKuma,
  pihole: createFakePihole,
  'adguard-home': createFakeAdguardHome,
  technitium: createFakeTechnitium,
  unifi: () => createFakeUnifi({ isStandalone: true }),
  opnsense: createFakeOpnsense,
  tailscale: createFakeTailscale,
};

/** `server` answers at every origin that is not one of its `publicServers`. */
export function createHealthyTransport(server: HealthyServer): HttpTransport {
  return (request) => {
    const { app } = server.publicServers?.[new URL(request.url).origin] ?? server;
    const fetch = (fetchRequest: Request) => app.fetch(fetchRequest, { rawUrl: request.url });
    return createInProcessTransport({ fetch })(request);
  };
}
