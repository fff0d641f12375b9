import { parseImageReference } from '../docker/image-reference';
import {
  BAZARR_FILE,
  JACKETT_FILE,
  SABNZBD_FILE,
  SEERR_FILE,
  SERVARR_FILE,
  type ServiceSettings,
  type SettingsFile,
  TAUTULLI_FILE,
} from './settings-formats';

export interface KnownService {
  type: string;
  /** The last segments of its images' repositories. Defaults to `type`. */
  imageNames?: string[];
  /** The port of its API inside the container. */
  defaultPort: number;
  usesTls?: boolean;
  settingsFile?: SettingsFile;
  /** The environment variables that override `settingsFile`. */
  variableNames?: Partial<Record<keyof ServiceSettings, string>>;
}

function defineServarr(type: string, defaultPort: number): KnownService {
  const prefix = type.toUpperCase();
  return {
    type,
    defaultPort,
    settingsFile: SERVARR_FILE,
    variableNames: {
      apiKey: `${prefix}__AUTH__APIKEY`,
      urlBase: `${prefix}__SERVER__URLBASE`,
      port: `${prefix}__SERVER__PORT`,
    },
  };
}

function defineSeerr(type: string): KnownService {
  return { type, defaultPort: 5055, settingsFile: SEERR_FILE, variableNames: { port: 'PORT' } };
}

const KNOWN_SERVICES: KnownService[] = [
  { type: 'jellyfin', defaultPort: 8096 },
  { type: 'plex', imageNames: ['plex', 'plexpass', 'pms-docker'], defaultPort: 32400 },
  { type: 'emby', imageNames: ['emby', 'embyserver'], defaultPort: 8096 },
  defineSeerr('seerr'),
  defineSeerr('overseerr'),
  defineSeerr('jellyseerr'),
  defineServarr('radarr', 7878),
  defineServarr('sonarr', 8989),
  defineServarr('lidarr', 8686),
  defineServarr('prowlarr', 9696),
  { type: 'jackett', defaultPort: 9117, settingsFile: JACKETT_FILE },
  { type: 'bazarr', defaultPort: 6767, settingsFile: BAZARR_FILE },
  { type: 'tautulli', defaultPort: 8181, settingsFile: TAUTULLI_FILE },
  { type: 'qbittorrent', defaultPort: 8080, variableNames: { port: 'WEBUI_PORT' } },
  {
    type: 'qbittorrent',
    imageNames: ['qbittorrent-nox'],
    defaultPort: 8080,
    variableNames: { port: 'QBT_WEBUI_PORT' },
  },
  { type: 'transmission', imageNames: ['transmission', 'transmission-openvpn'], defaultPort: 9091 },
  { type: 'deluge', defaultPort: 8112 },
  { type: 'sabnzbd', defaultPort: 8080, settingsFile: SABNZBD_FILE },
  { type: 'nzbget', defaultPort: 6789 },
  { type: 'aria2', imageNames: ['aria2', 'aria2-pro'], defaultPort: 6800 },
  { type: 'audiobookshelf', defaultPort: 80, variableNames: { port: 'PORT' } },
  { type: 'komga', defaultPort: 25600, variableNames: { port: 'SERVER_PORT' } },
  { type: 'kavita', defaultPort: 5000 },
  // In LinuxServer's image, port 8080 is the desktop and 8081 the Content server.
  { type: 'calibre', defaultPort: 8081 },
  { type: 'immich', imageNames: ['immich-server'], defaultPort: 2283, variableNames: { port: 'IMMICH_PORT' } },
  { type: 'portainer', imageNames: ['portainer-ce', 'portainer-ee'], defaultPort: 9443, usesTls: true },
  { type: 'komodo', imageNames: ['komodo-core'], defaultPort: 9120 },
  { type: 'scrutiny', defaultPort: 8080 },
  { type: 'home-assistant', imageNames: ['home-assistant', 'homeassistant'], defaultPort: 8123 },
  { type: 'glances', defaultPort: 61208 },
  { type: 'netdata', defaultPort: 19999 },
  { type: 'uptime-kuma', defaultPort: 3001 },
  { type: 'pihole', defaultPort: 80 },
  { type: 'adguard-home', imageNames: ['adguardhome'], defaultPort: 80 },
  { type: 'technitium', imageNames: ['technitium/dns-server'], defaultPort: 5380 },
  { type: 'unifi', imageNames: ['unifi', 'unifi-network-application'], defaultPort: 8443, usesTls: true },
];

export function findKnownService(imageReference: string): KnownService | undefined {
  // binhex names its images arch-<service> and arch-<service>vpn.
  const path = `/${parseImageReference(imageReference).repository}`.replace(/\/arch-(\w+?)(vpn)?$/, '/$1');
  return KNOWN_SERVICES.find(({ type, imageNames = [type] }) => imageNames.some((name) => path.endsWith(`/${name}`)));
}
