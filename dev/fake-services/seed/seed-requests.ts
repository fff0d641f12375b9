import { millisecondsInHour } from 'date-fns/constants';

import { DEFAULT_PROFILE, ROOT_FOLDER_PATHS } from '../state/library';
import { allocateId, getTitleBySlug, type MediaRequest, type StackState, type Username } from '../state/stack-state';
import { listSeasonVideos } from '../state/title';

interface RequestSeed {
  slug: string;
  seasonNumber?: number;
  username: Username;
  status: MediaRequest['status'];
  ageHours: number;
}

const REQUEST_SEEDS: RequestSeed[] = [
  { slug: 'tinker-and-the-fallen-star', username: 'theo', status: 'approved', ageHours: 288 },
  { slug: 'letters-from-the-low-field', username: 'theo', status: 'declined', ageHours: 120 },
  { slug: 'a-thousand-small-fires', username: 'maya', status: 'completed', ageHours: 48 },
  { slug: 'redline-midnight', username: 'alex', status: 'approved', ageHours: 24 },
  { slug: 'whorl', seasonNumber: 3, username: 'maya', status: 'approved', ageHours: 22 },
  { slug: 'the-seventh-landing', username: 'theo', status: 'pending', ageHours: 19 },
  { slug: 'moth-parish', username: 'maya', status: 'pending', ageHours: 5 },
  { slug: 'la-sal-y-la-sed', username: 'maya', status: 'pending', ageHours: 2 },
];

export function seedRequests(state: StackState): void {
  state.requests = REQUEST_SEEDS.map(({ slug, seasonNumber, username, status, ageHours }) => {
    const title = getTitleBySlug(state, slug);
    const createdAtMs = state.nowMs - ageHours * millisecondsInHour;
    return {
      id: allocateId(state, 'request'),
      title,
      videos: seasonNumber === undefined ? title.videos : listSeasonVideos(title, seasonNumber),
      status,
      is4k: false,
      serverId: 0,
      qualityProfileId: DEFAULT_PROFILE.id,
      rootFolderPath: ROOT_FOLDER_PATHS[title.mediaType].standard,
      requestedBy: state.users[username],
      createdAtMs,
      updatedAtMs: createdAtMs,
    };
  });
}
