import type { ServiceType } from '@media-control/services/registry';

export interface SampleService {
  id: string;
  type: ServiceType;
  name: string;
}

export const JELLYFIN: SampleService = { id: 'sample-jellyfin', type: 'jellyfin', name: 'Jellyfin' };
export const SEERR: SampleService = { id: 'sample-seerr', type: 'seerr', name: 'Seerr' };
export const RADARR: SampleService = { id: 'sample-radarr', type: 'radarr', name: 'Radarr' };
export const RADARR_4K: SampleService = { id: 'sample-radarr-4k', type: 'radarr', name: 'Radarr 4K' };
export const SONARR: SampleService = { id: 'sample-sonarr', type: 'sonarr', name: 'Sonarr' };
export const SONARR_ANIME: SampleService = { id: 'sample-sonarr-anime', type: 'sonarr', name: 'Sonarr Anime' };
export const QBITTORRENT: SampleService = { id: 'sample-qbittorrent', type: 'qbittorrent', name: 'qBittorrent' };
export const TRANSMISSION: SampleService = { id: 'sample-transmission', type: 'transmission', name: 'Transmission' };

export const SAMPLE_SERVICES = [JELLYFIN, SEERR, RADARR, RADARR_4K, SONARR, SONARR_ANIME, QBITTORRENT, TRANSMISSION];
