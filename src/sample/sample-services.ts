import type { ServiceType } from '@media-control/services/registry';

export interface SampleService {
  id: string;
  type: ServiceType;
  name: string;
}

export const JELLYFIN: SampleService = { id: 'sample-jellyfin', type: 'jellyfin', name: 'Jellyfin' };
export const EMBY: SampleService = { id: 'sample-emby', type: 'emby', name: 'Emby' };
export const SEERR: SampleService = { id: 'sample-seerr', type: 'seerr', name: 'Seerr' };
export const RADARR: SampleService = { id: 'sample-radarr', type: 'radarr', name: 'Radarr' };
export const RADARR_4K: SampleService = { id: 'sample-radarr-4k', type: 'radarr', name: 'Radarr 4K' };
export const SONARR: SampleService = { id: 'sample-sonarr', type: 'sonarr', name: 'Sonarr' };
export const SONARR_ANIME: SampleService = { id: 'sample-sonarr-anime', type: 'sonarr', name: 'Sonarr Anime' };
export const QBITTORRENT: SampleService = { id: 'sample-qbittorrent', type: 'qbittorrent', name: 'qBittorrent' };
export const TRANSMISSION: SampleService = { id: 'sample-transmission', type: 'transmission', name: 'Transmission' };
export const COMPANION: SampleService = { id: 'sample-companion', type: 'companion', name: 'Companion' };
export const NETDATA: SampleService = { id: 'sample-netdata', type: 'netdata', name: 'Netdata' };
export const HOME_ASSISTANT: SampleService = {
  id: 'sample-home-assistant',
  type: 'home-assistant',
  name: 'Home Assistant',
};
export const UPTIME_KUMA: SampleService = { id: 'sample-uptime-kuma', type: 'uptime-kuma', name: 'Uptime Kuma' };
export const PROXMOX: SampleService = { id: 'sample-proxmox', type: 'proxmox', name: 'Proxmox' };
export const TRUENAS: SampleService = { id: 'sample-truenas', type: 'truenas', name: 'TrueNAS' };
export const PIHOLE: SampleService = { id: 'sample-pihole', type: 'pihole', name: 'Pi-hole' };
export const ADGUARD_HOME: SampleService = { id: 'sample-adguard-home', type: 'adguard-home', name: 'AdGuard' };
export const UNIFI: SampleService = { id: 'sample-unifi', type: 'unifi', name: 'UniFi' };
export const LIDARR: SampleService = { id: 'sample-lidarr', type: 'lidarr', name: 'Lidarr' };
export const PROWLARR: SampleService = { id: 'sample-prowlarr', type: 'prowlarr', name: 'Prowlarr' };
export const BAZARR: SampleService = { id: 'sample-bazarr', type: 'bazarr', name: 'Bazarr' };
export const TAUTULLI: SampleService = { id: 'sample-tautulli', type: 'tautulli', name: 'Tautulli' };
export const SSH: SampleService = { id: 'sample-ssh', type: 'ssh', name: 'atlas' };
export const AUDIOBOOKSHELF: SampleService = {
  id: 'sample-audiobookshelf',
  type: 'audiobookshelf',
  name: 'Audiobookshelf',
};
export const KOMGA: SampleService = { id: 'sample-komga', type: 'komga', name: 'Komga' };
export const IMMICH: SampleService = { id: 'sample-immich', type: 'immich', name: 'Immich' };

export const SAMPLE_SERVICES = [
  JELLYFIN,
  EMBY,
  SEERR,
  RADARR,
  RADARR_4K,
  SONARR,
  SONARR_ANIME,
  QBITTORRENT,
  TRANSMISSION,
  COMPANION,
  NETDATA,
  HOME_ASSISTANT,
  UPTIME_KUMA,
  PROXMOX,
  TRUENAS,
  PIHOLE,
  ADGUARD_HOME,
  UNIFI,
  LIDARR,
  PROWLARR,
  BAZARR,
  TAUTULLI,
  SSH,
  AUDIOBOOKSHELF,
  KOMGA,
  IMMICH,
];
