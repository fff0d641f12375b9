import type { Viewer } from '@media-control/services/model/media-server';
import type { RequestStatus } from '@media-control/services/model/request-manager';

import { ANIME_MANAGER, MOVIE_4K_MANAGER, type Manager } from './managers';
import { ALEX, ROBIN, SAM } from './viewers';

export interface SceneRequest {
  slug: string;
  seasonNumbers?: number[];
  /** Defaults to Radarr for a film and Sonarr for a series. */
  manager?: Manager;
  requester: Viewer;
  status: RequestStatus;
  ageHours: number;
}

export const SCENE_REQUESTS: SceneRequest[] = [
  { slug: 'moth-parish', seasonNumbers: [1], requester: ROBIN, status: 'pending', ageHours: 0.1 },
  { slug: 'what-the-pines-keep', requester: ROBIN, status: 'pending', ageHours: 2.5 },
  { slug: 'the-gilt', seasonNumbers: [2], requester: SAM, status: 'pending', ageHours: 29 },
  { slug: 'a-sword-for-the-mountain', manager: MOVIE_4K_MANAGER, requester: ALEX, status: 'approved', ageHours: 0.18 },
  { slug: 'the-long-burn', requester: SAM, status: 'approved', ageHours: 0.63 },
  { slug: 'the-skerry-light', requester: ALEX, status: 'approved', ageHours: 5.05 },
  { slug: 'whorl', seasonNumbers: [2], requester: ALEX, status: 'approved', ageHours: 9.05 },
  { slug: 'the-unmoored-isles', seasonNumbers: [1], requester: ROBIN, status: 'approved', ageHours: 96 },
  { slug: 'letters-from-the-low-field', requester: SAM, status: 'declined', ageHours: 150 },
  { slug: 'the-aphelion-hour', requester: ALEX, status: 'available', ageHours: 54 },
  { slug: 'tinker-and-the-fallen-star', requester: ROBIN, status: 'available', ageHours: 20 },
  { slug: 'deux-parapluies', requester: SAM, status: 'available', ageHours: 32 },
  {
    slug: 'fox-of-the-thousand-gates',
    seasonNumbers: [1],
    manager: ANIME_MANAGER,
    requester: ALEX,
    status: 'available',
    ageHours: 380.1,
  },
];

export const TRENDING_SLUGS = [
  'a-thousand-small-fires',
  'fox-of-the-thousand-gates',
  'mumblemoss',
  'iron-vesper',
  'the-aphelion-hour',
  'a-slight-delay-at-altitude',
  'nine-tenths-below',
  'the-long-burn',
  'captain-pickles-deep-sea-club',
  'ringfall',
  'moth-parish',
  'letters-from-the-low-field',
];
