import type { VideoSelector } from '../catalog/catalog-queries';
import { ANIME_MANAGER, MOVIE_4K_MANAGER, type Manager } from './managers';
import { BLURAY_1080P, HDTV_720P, REMUX_2160P, WEB_1080P, WEB_2160P, type Quality } from './releases';

/** Videos that a manager has monitored for `ageHours`. */
export interface SceneEntry extends VideoSelector {
  /** Defaults to Radarr for a film and Sonarr for a series. */
  manager?: Manager;
  ageHours: number;
}

/** Videos that were grabbed `ageHours` ago and have been imported. */
export interface SceneImport extends SceneEntry {
  quality: Quality;
  isSeeding?: boolean;
  fault?: 'missingFiles';
}

export const SCENE_IMPORTS: SceneImport[] = [
  { slug: 'the-aphelion-hour', quality: WEB_1080P, ageHours: 1.4, isSeeding: true },
  { slug: 'the-aphelion-hour', manager: MOVIE_4K_MANAGER, quality: WEB_2160P, ageHours: 1.6 },
  { slug: 'nine-miles-to-mercy', quality: BLURAY_1080P, ageHours: 6, isSeeding: true },
  { slug: 'tinker-and-the-fallen-star', quality: WEB_1080P, ageHours: 19 },
  { slug: 'deux-parapluies', quality: BLURAY_1080P, ageHours: 31, isSeeding: true, fault: 'missingFiles' },
  { slug: 'a-sword-for-the-mountain', quality: BLURAY_1080P, ageHours: 50 },
  { slug: 'the-floor-above', quality: WEB_1080P, ageHours: 64 },
  { slug: 'la-sal-y-la-sed', quality: BLURAY_1080P, ageHours: 70 },
  { slug: 'redline-midnight', quality: BLURAY_1080P, ageHours: 125 },
  { slug: 'schwarzes-eis', quality: WEB_1080P, ageHours: 220 },
  { slug: 'the-goldfish-job', quality: HDTV_720P, ageHours: 310 },
  { slug: 'last-train-to-umibe', quality: BLURAY_1080P, ageHours: 430 },
  { slug: 'fathom-song', quality: BLURAY_1080P, ageHours: 600 },
  { slug: 'fathom-song', manager: MOVIE_4K_MANAGER, quality: REMUX_2160P, ageHours: 590 },
  { slug: 'the-deep-end-of-august', quality: WEB_1080P, ageHours: 1100 },
  { slug: 'rain-on-calder-street', quality: BLURAY_1080P, ageHours: 1900 },
  { slug: 'the-quiet-band', seasonNumber: 1, episodeNumbers: [3], quality: WEB_1080P, ageHours: 73, isSeeding: true },
  { slug: 'the-quiet-band', seasonNumber: 1, episodeNumbers: [1, 2], quality: WEB_1080P, ageHours: 240 },
  { slug: 'ringfall', seasonNumber: 2, episodeNumbers: [1, 2, 3, 4, 5], quality: WEB_1080P, ageHours: 145 },
  { slug: 'ringfall', seasonNumber: 1, quality: BLURAY_1080P, ageHours: 2600 },
  { slug: 'wild-meridian', seasonNumber: 1, episodeNumbers: [1, 2, 3], quality: WEB_2160P, ageHours: 270 },
  { slug: 'fox-of-the-thousand-gates', seasonNumber: 1, manager: ANIME_MANAGER, quality: BLURAY_1080P, ageHours: 380 },
  { slug: 'the-gilt', seasonNumber: 1, quality: WEB_1080P, ageHours: 820 },
  { slug: 'whorl', seasonNumber: 1, quality: WEB_1080P, ageHours: 1400 },
  { slug: 'mildly-urgent', seasonNumber: 2, quality: WEB_1080P, ageHours: 960 },
  { slug: 'mildly-urgent', seasonNumber: 1, quality: WEB_1080P, ageHours: 2200 },
];

/** Monitored videos with neither a file nor a download: missing or not released yet. */
export const SCENE_MISSING_ENTRIES: SceneEntry[] = [
  { slug: 'the-seventh-landing', ageHours: 340 },
  { slug: 'rootcellar', ageHours: 200 },
  { slug: 'the-unmoored-isles', ageHours: 96 },
  { slug: 'the-quiet-band', ageHours: 500 },
  { slug: 'ringfall', seasonNumber: 2, ageHours: 900 },
  { slug: 'wild-meridian', ageHours: 270 },
  { slug: 'whorl', seasonNumber: 3, ageHours: 120 },
];
