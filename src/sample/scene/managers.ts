import type { QualityProfile, RootFolder } from '@media-control/services/model/library-manager';
import type { MediaType } from '@media-control/services/model/title';

import {
  QBITTORRENT,
  RADARR,
  RADARR_4K,
  SONARR,
  SONARR_ANIME,
  TRANSMISSION,
  type SampleService,
} from '../sample-services';
import { BLURAY_1080P, HDTV_720P, REMUX_2160P, WEB_1080P, WEB_2160P, type Quality } from './releases';

export interface Profile extends QualityProfile {
  qualities: Quality[];
}

/** The settings of one library manager. The first profile and the first root folder are its defaults. */
export interface Manager {
  service: SampleService;
  mediaType: MediaType;
  /** The request manager's number for this server. */
  serverId: number;
  is4k: boolean;
  isDefault: boolean;
  downloadClient: SampleService;
  profiles: [Profile, ...Profile[]];
  rootFolders: [RootFolder, ...RootFolder[]];
}

const HD_720P_PROFILE: Profile = { id: 3, name: 'HD-720p', qualities: [HDTV_720P] };
const HD_1080P_PROFILE: Profile = { id: 4, name: 'HD-1080p', qualities: [WEB_1080P, BLURAY_1080P] };
const ULTRA_HD_PROFILE: Profile = { id: 5, name: 'Ultra-HD', qualities: [WEB_2160P, REMUX_2160P] };
const BLURAY_PROFILE: Profile = { id: 7, name: 'Blu-ray 1080p', qualities: [BLURAY_1080P] };
const REMUX_PROFILE: Profile = { id: 8, name: 'Remux 2160p', qualities: [REMUX_2160P] };

export const MOVIE_MANAGER: Manager = {
  service: RADARR,
  mediaType: 'movie',
  serverId: 0,
  is4k: false,
  isDefault: true,
  downloadClient: QBITTORRENT,
  profiles: [HD_1080P_PROFILE, HD_720P_PROFILE, BLURAY_PROFILE, ULTRA_HD_PROFILE],
  rootFolders: [
    { path: '/media/films', freeBytes: 5.8e12 },
    { path: '/media/family-films', freeBytes: 5.8e12 },
  ],
};

export const MOVIE_4K_MANAGER: Manager = {
  service: RADARR_4K,
  mediaType: 'movie',
  serverId: 1,
  is4k: true,
  isDefault: true,
  downloadClient: QBITTORRENT,
  profiles: [ULTRA_HD_PROFILE, REMUX_PROFILE],
  rootFolders: [{ path: '/media/films-4k', freeBytes: 3.1e12 }],
};

export const SERIES_MANAGER: Manager = {
  service: SONARR,
  mediaType: 'tv',
  serverId: 0,
  is4k: false,
  isDefault: true,
  downloadClient: TRANSMISSION,
  profiles: [HD_1080P_PROFILE, HD_720P_PROFILE, ULTRA_HD_PROFILE],
  rootFolders: [
    { path: '/media/series', freeBytes: 5.8e12 },
    { path: '/media/family-series', freeBytes: 5.8e12 },
  ],
};

export const ANIME_MANAGER: Manager = {
  service: SONARR_ANIME,
  mediaType: 'tv',
  serverId: 1,
  is4k: false,
  isDefault: false,
  downloadClient: QBITTORRENT,
  profiles: [HD_1080P_PROFILE, HD_720P_PROFILE, BLURAY_PROFILE],
  rootFolders: [{ path: '/media/anime', freeBytes: 5.8e12 }],
};

export const MANAGERS = [MOVIE_MANAGER, MOVIE_4K_MANAGER, SERIES_MANAGER, ANIME_MANAGER];
