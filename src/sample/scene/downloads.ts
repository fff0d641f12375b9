import type { DownloadFault, DownloadStatus } from '../state/state';
import type { SceneEntry } from './library';
import { MOVIE_4K_MANAGER } from './managers';
import { BLURAY_1080P, REMUX_2160P, WEB_1080P, WEB_2160P, type Quality } from './releases';

export const DOWNLOAD_CATEGORIES = { movie: 'films', tv: 'series' };
export const DOWNLOAD_FREE_BYTES = 1.8e12;

/** A release that was grabbed `ageHours` ago and has not been imported. */
export interface SceneDownload extends SceneEntry {
  quality: Quality;
  progress: number;
  averageSpeedBps: number;
  /** Defaults to `active`. */
  status?: DownloadStatus;
  /** The time since the last progress. Defaults to 0. */
  idleHours?: number;
  fault?: DownloadFault;
}

export const SCENE_DOWNLOADS: SceneDownload[] = [
  { slug: 'the-long-burn', quality: BLURAY_1080P, ageHours: 0.6, progress: 0.64, averageSpeedBps: 4.1e6 },
  {
    slug: 'the-skerry-light',
    quality: BLURAY_1080P,
    ageHours: 5,
    progress: 0.4,
    averageSpeedBps: 2e6,
    idleHours: 3,
    fault: 'noSeeders',
  },
  {
    slug: 'a-sword-for-the-mountain',
    manager: MOVIE_4K_MANAGER,
    quality: REMUX_2160P,
    ageHours: 0.15,
    progress: 0.18,
    averageSpeedBps: 21e6,
  },
  {
    slug: 'five-after-midnight',
    quality: BLURAY_1080P,
    ageHours: 27,
    progress: 0.72,
    averageSpeedBps: 18e6,
    status: 'paused',
    idleHours: 26,
  },
  {
    slug: 'wild-meridian',
    seasonNumber: 1,
    episodeNumbers: [4],
    quality: WEB_2160P,
    ageHours: 0.13,
    progress: 0.22,
    averageSpeedBps: 3.4e6,
  },
  {
    slug: 'whorl',
    seasonNumber: 2,
    quality: WEB_1080P,
    ageHours: 9,
    progress: 1,
    averageSpeedBps: 4e6,
    idleHours: 8,
    fault: 'unmatchedTitle',
  },
  {
    slug: 'mildly-urgent',
    seasonNumber: 3,
    quality: WEB_1080P,
    ageHours: 0.1,
    progress: 0,
    averageSpeedBps: 4.6e6,
    status: 'queued',
  },
];
