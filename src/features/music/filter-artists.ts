import type { Artist } from '@media-control/services/model/music-manager';
import { createSearch, type Search } from '@media-control/services/text/search';
import { sortByName } from '@media-control/services/text/sort';

export function hasMissingTracks({ trackCount, fileCount }: Artist): boolean {
  return fileCount < trackCount;
}

/** The search returns the matching artists by name. */
export function createArtistSearch(artists: Artist[]): Search<Artist> {
  const getName = ({ name }: Artist): string => name;
  return createSearch(sortByName(artists, getName), getName);
}
