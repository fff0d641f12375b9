import { uniq } from 'es-toolkit/array/uniq';

import type { Title } from '../state/title';

const TMDB_GENRE_IDS: Record<string, number> = {
  Action: 28,
  'Action & Adventure': 10_759,
  Adventure: 12,
  Animation: 16,
  Comedy: 35,
  Crime: 80,
  Documentary: 99,
  Drama: 18,
  Family: 10_751,
  Fantasy: 14,
  History: 36,
  Horror: 27,
  Kids: 10_762,
  Music: 10_402,
  Mystery: 9648,
  Romance: 10_749,
  'Sci-Fi & Fantasy': 10_765,
  'Science Fiction': 878,
  Thriller: 53,
  War: 10_752,
  Western: 37,
};

export function listGenres(titles: Title[]): { id: number; name: string }[] {
  return uniq(titles.flatMap((title) => title.genres)).map((name) => {
    const id = TMDB_GENRE_IDS[name];
    if (id === undefined) {
      throw new RangeError(`TMDB_GENRE_IDS has no entry for genre "${name}"`);
    }
    return { id, name };
  });
}
