import { keyBy } from 'es-toolkit/array/keyBy';

import { adguardHomeDefinition } from './adapters/adguard-home/definition';
import { aria2Definition } from './adapters/aria2/definition';
import { audiobookshelfDefinition } from './adapters/audiobookshelf/definition';
import { bazarrDefinition } from './adapters/bazarr/definition';
import { calibreDefinition } from './adapters/calibre/definition';
import { companionDefinition } from './adapters/companion/definition';
import { delugeDefinition } from './adapters/deluge/definition';
import { dockerDefinition, podmanDefinition } from './adapters/docker/definition';
import { embyDefinition } from './adapters/emby/definition';
import { glancesDefinition } from './adapters/glances/definition';
import { homeAssistantDefinition } from './adapters/home-assistant/definition';
import { immichDefinition } from './adapters/immich/definition';
import { jackettDefinition } from './adapters/jackett/definition';
import { jellyfinDefinition } from './adapters/jellyfin/definition';
import { kavitaDefinition } from './adapters/kavita/definition';
import { komgaDefinition } from './adapters/komga/definition';
import { komodoDefinition } from './adapters/komodo/definition';
import { lidarrDefinition } from './adapters/lidarr/definition';
import { netdataDefinition } from './adapters/netdata/definition';
import { nzbgetDefinition } from './adapters/nzbget/definition';
import { opnsenseDefinition } from './adapters/opnsense/definition';
import { piholeDefinition } from './adapters/pihole/definition';
import { plexDefinition } from './adapters/plex/definition';
import { portainerDefinition } from './adapters/portainer/definition';
import { prowlarrDefinition } from './adapters/prowlarr/definition';
import { proxmoxDefinition } from './adapters/proxmox/definition';
import { qbittorrentDefinition } from './adapters/qbittorrent/definition';
import { radarrDefinition } from './adapters/radarr/definition';
import { sabnzbdDefinition } from './adapters/sabnzbd/definition';
import { scrutinyDefinition } from './adapters/scrutiny/definition';
import { jellyseerrDefinition, overseerrDefinition, seerrDefinition } from './adapters/seerr/definition';
import { sonarrDefinition } from './adapters/sonarr/definition';
import { sshDefinition } from './adapters/ssh/definition';
import { synologyDefinition } from './adapters/synology/definition';
import { tailscaleDefinition } from './adapters/tailscale/definition';
import { tautulliDefinition } from './adapters/tautulli/definition';
import { technitiumDefinition } from './adapters/technitium/definition';
import { transmissionDefinition } from './adapters/transmission/definition';
import { truenasDefinition } from './adapters/truenas/definition';
import { unifiDefinition } from './adapters/unifi/definition';
import { unraidDefinition } from './adapters/unraid/definition';
import { uptimeKumaDefinition } from './adapters/uptime-kuma/definition';
import type { ServiceDefinition } from './model/service-definition';

/** Every supported service, in the order of the service picker. */
export const SERVICE_DEFINITIONS = [
  jellyfinDefinition,
  plexDefinition,
  embyDefinition,
  seerrDefinition,
  overseerrDefinition,
  jellyseerrDefinition,
  radarrDefinition,
  sonarrDefinition,
  lidarrDefinition,
  qbittorrentDefinition,
  transmissionDefinition,
  delugeDefinition,
  sabnzbdDefinition,
  nzbgetDefinition,
  aria2Definition,
  prowlarrDefinition,
  jackettDefinition,
  bazarrDefinition,
  tautulliDefinition,
  audiobookshelfDefinition,
  komgaDefinition,
  kavitaDefinition,
  calibreDefinition,
  immichDefinition,
  companionDefinition,
  dockerDefinition,
  podmanDefinition,
  portainerDefinition,
  komodoDefinition,
  proxmoxDefinition,
  truenasDefinition,
  unraidDefinition,
  synologyDefinition,
  scrutinyDefinition,
  sshDefinition,
  homeAssistantDefinition,
  glancesDefinition,
  netdataDefinition,
  uptimeKumaDefinition,
  piholeDefinition,
  adguardHomeDefinition,
  technitiumDefinition,
  unifiDefinition,
  opnsenseDefinition,
  tailscaleDefinition,
];

export type ServiceType = (typeof SERVICE_DEFINITIONS)[number]['type'];

const DEFINITIONS_BY_TYPE = keyBy(SERVICE_DEFINITIONS, (definition) => definition.type);

export function isServiceType(value: string): value is ServiceType {
  return Object.hasOwn(DEFINITIONS_BY_TYPE, value);
}

export function getServiceDefinition(type: ServiceType): ServiceDefinition<ServiceType> {
  return DEFINITIONS_BY_TYPE[type];
}
