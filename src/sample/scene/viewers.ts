import type { Viewer } from '@media-control/services/model/media-server';

import type { VideoSelector } from '../catalog/catalog-queries';

export const ALEX: Viewer = { id: 'alex', name: 'Alex', isDefault: true };
export const SAM: Viewer = { id: 'sam', name: 'Sam', isDefault: false };
/** Has no watch history, so that the empty states can be seen. */
export const ROBIN: Viewer = { id: 'robin', name: 'Robin', isDefault: false };

export const VIEWERS = [ALEX, SAM, ROBIN];

export interface SceneWatchState extends VideoSelector {
  viewer: Viewer;
  ageHours: number;
  /** Absent when the videos were played to the end. */
  positionMinutes?: number;
}

export const SCENE_WATCH_STATES: SceneWatchState[] = [
  { viewer: ALEX, slug: 'ringfall', seasonNumber: 2, episodeNumbers: [3], ageHours: 2, positionMinutes: 33 },
  { viewer: ALEX, slug: 'last-train-to-umibe', ageHours: 22, positionMinutes: 40 },
  { viewer: ALEX, slug: 'fathom-song', ageHours: 47, positionMinutes: 71 },
  { viewer: ALEX, slug: 'redline-midnight', ageHours: 95, positionMinutes: 54 },
  { viewer: ALEX, slug: 'fox-of-the-thousand-gates', seasonNumber: 1, episodeNumbers: [1, 2, 3, 4], ageHours: 26 },
  { viewer: ALEX, slug: 'wild-meridian', seasonNumber: 1, episodeNumbers: [1, 2], ageHours: 52 },
  { viewer: ALEX, slug: 'ringfall', seasonNumber: 2, episodeNumbers: [1, 2], ageHours: 70 },
  { viewer: ALEX, slug: 'the-quiet-band', seasonNumber: 1, episodeNumbers: [1, 2], ageHours: 120 },
  { viewer: ALEX, slug: 'the-gilt', seasonNumber: 1, episodeNumbers: [1, 2, 3], ageHours: 300 },
  { viewer: ALEX, slug: 'whorl', seasonNumber: 1, ageHours: 410 },
  { viewer: ALEX, slug: 'ringfall', seasonNumber: 1, ageHours: 1500 },
  { viewer: ALEX, slug: 'schwarzes-eis', ageHours: 170 },
  { viewer: ALEX, slug: 'la-sal-y-la-sed', ageHours: 44 },
  { viewer: ALEX, slug: 'rain-on-calder-street', ageHours: 980 },
  { viewer: SAM, slug: 'the-goldfish-job', ageHours: 0, positionMinutes: 24 },
  { viewer: SAM, slug: 'deux-parapluies', ageHours: 20, positionMinutes: 58 },
  { viewer: SAM, slug: 'mildly-urgent', seasonNumber: 2, episodeNumbers: [1, 2, 3, 4], ageHours: 25 },
  { viewer: SAM, slug: 'wild-meridian', seasonNumber: 1, episodeNumbers: [1], ageHours: 140 },
  { viewer: SAM, slug: 'the-gilt', seasonNumber: 1, ageHours: 30 },
  { viewer: SAM, slug: 'mildly-urgent', seasonNumber: 1, ageHours: 700 },
  { viewer: SAM, slug: 'tinker-and-the-fallen-star', ageHours: 5 },
  { viewer: SAM, slug: 'the-deep-end-of-august', ageHours: 520 },
];
