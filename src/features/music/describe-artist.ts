import type { LookupArtist } from '@media-control/services/model/music-manager';

import { joinDetails } from '@/i18n/join-details';

const MAX_GENRE_COUNT = 2;

/** "Cornish trio · Folk · Americana" */
export function describeArtist({ disambiguation, genres }: LookupArtist): string | undefined {
  const description = joinDetails([disambiguation, ...genres.slice(0, MAX_GENRE_COUNT)]);
  return description === '' ? undefined : description;
}
