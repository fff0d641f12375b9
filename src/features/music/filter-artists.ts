import type { Artist } from '@media-control/services/model/music-manager';
import { sortBy } from 'es-toolkit/array/sortBy';

import { normaliseSearchText } from '@/connections/title-index/search-text';

export function hasMissingTracks({ trackCount, fileCount }: Artist): boolean {
  return fileCount < trackCount;
}

/** The matching artists, by name. */
export function filterArtists(
  artists: Artist[],
  { query, isMissingOnly }: { query: string; isMissingOnly: boolean },
): Artist[] {
  const searchText = normaliseSearchText(query);
  const matches = artists
    .filter((artist) => !isMissingOnly || hasMissingTracks(artist))
    .map((artist) => ({ artist, name: normaliseSearchText(artist.name) }))
    .filter(({ name }) => name.includes(searchText));
  return sortBy(matches, ['name']).map(({ artist }) => artist);
}
