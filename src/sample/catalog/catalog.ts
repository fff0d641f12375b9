import type { Credit, EpisodeNumber, Title } from '@media-control/services/model/title';

import catalogEntries from '@assets/sample/catalog.json';

import { ANIME_KEYWORD_ID, GENRE_IDS } from './tmdb-ids';

// The titles are fictional, so their ids start above those of real titles.
const FIRST_TMDB_ID = 9_000_001;
const FIRST_TVDB_ID = 9_500_001;

type CatalogEntry = (typeof catalogEntries)[number];

/** A film or one episode. A film's `id` is its `slug`. */
export interface Video {
  id: string;
  slug: string;
  durationSec: number;
  episode?: EpisodeNumber & { name: string };
}

export interface SampleTitle {
  /** Also the title's `itemId` in every sample service. */
  slug: string;
  metadata: Title & { tmdbId: number; year: number; rating: number };
  genreIds: number[];
  keywordIds: number[];
  originalLanguage: string;
  credits: Credit[];
  seasonNumbers: number[];
  /** In broadcast order. */
  videos: Video[];
}

function createVideos({ slug, seasons, runtimeMinutes }: CatalogEntry): Video[] {
  const durationSec = runtimeMinutes * 60;
  if (!seasons) {
    return [{ id: slug, slug, durationSec }];
  }
  return seasons.flatMap(({ seasonNumber, episodes }) =>
    episodes.map((name, index) => ({
      id: `${slug}-s${seasonNumber}e${index + 1}`,
      slug,
      durationSec,
      episode: { seasonNumber, episodeNumber: index + 1, name },
    })),
  );
}

function createTitle(entry: CatalogEntry, index: number): SampleTitle {
  const isSeries = entry.mediaType === 'tv';
  const isAnime = entry.genres.includes('Animation') && entry.originalLanguage === 'ja';
  return {
    slug: entry.slug,
    metadata: {
      mediaType: isSeries ? 'tv' : 'movie',
      tmdbId: FIRST_TMDB_ID + index,
      tvdbId: isSeries ? FIRST_TVDB_ID + index : undefined,
      name: entry.title,
      year: entry.year,
      overview: entry.overview,
      tagline: entry.tagline,
      genres: entry.genres,
      runtimeMinutes: entry.runtimeMinutes,
      rating: entry.rating,
      certification: entry.certification,
      poster: { kind: 'bundled', name: `posters/${entry.slug}` },
      backdrop: { kind: 'bundled', name: `backdrops/${entry.slug}` },
    },
    genreIds: entry.genres.flatMap((genre) => GENRE_IDS[genre] ?? []),
    keywordIds: isAnime ? [ANIME_KEYWORD_ID] : [],
    originalLanguage: entry.originalLanguage,
    credits: [
      { name: entry.director, role: 'director' },
      ...entry.cast.map((member): Credit => ({ ...member, role: 'actor' })),
    ],
    seasonNumbers: entry.seasons?.map((season) => season.seasonNumber) ?? [],
    videos: createVideos(entry),
  };
}

export const CATALOG = catalogEntries.map(createTitle);
