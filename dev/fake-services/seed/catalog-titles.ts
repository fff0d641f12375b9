import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import catalog from '@assets/sample/catalog.json';

import { getMovieReleaseDates, type Title, type TitleMetadata } from '../state/title';

const FIRST_TMDB_ID = 900_001;
const TVDB_ID_OFFSET = -500_000;

// 02:00 UTC is the previous evening in New York, so `airDate` and `airDateUtc` fall on different days.
const BROADCAST_TIME_MS = 2 * millisecondsInHour;

/** Days from today to a film's cinema release, or to the first episode of a series' latest season. */
const PREMIERE_OFFSET_DAYS: Record<string, number> = {
  'tinker-and-the-fallen-star': -16,
  rootcellar: 3,
  'fox-of-the-thousand-gates': -24,
  ringfall: -15,
  'the-quiet-band': -40,
};

interface CatalogSeason {
  seasonNumber: number;
  episodes: string[];
}

/** TMDB ids count up from `FIRST_TMDB_ID` in catalogue order. */
export const CATALOG_ENTRIES: (TitleMetadata & { seasons?: CatalogSeason[] })[] = catalog.map(
  ({ title: name, ...entry }, index) => ({
    ...entry,
    name,
    mediaType: entry.seasons ? 'tv' : 'movie',
    tmdbId: FIRST_TMDB_ID + index,
    artworkSlug: entry.slug,
  }),
);

export function createCatalogTitles(nowMs: number): Title[] {
  const todayMs = nowMs - (nowMs % millisecondsInDay);

  return CATALOG_ENTRIES.map(({ seasons, ...metadata }) => {
    const offsetDays = PREMIERE_OFFSET_DAYS[metadata.slug];
    const premieredAtMs = offsetDays === undefined ? undefined : todayMs + offsetDays * millisecondsInDay;
    return seasons ? createSeries(metadata, seasons, premieredAtMs) : createMovie(metadata, premieredAtMs);
  });
}

export function createMovie(metadata: TitleMetadata, premieredAtMs = getPastPremiereMs(metadata, 0)): Title {
  const title = createTitle(metadata, premieredAtMs);
  const releasedAtMs = getMovieReleaseDates(title).digitalAtMs;
  title.videos.push({ id: getNextVideoId(title), title, releasedAtMs, isMonitored: false });
  return title;
}

function createSeries(metadata: TitleMetadata, seasons: CatalogSeason[], latestPremiereMs?: number): Title {
  const getSeasonPremiereMs = (seasonNumber: number): number =>
    (seasonNumber === seasons.length ? latestPremiereMs : undefined) ?? getPastPremiereMs(metadata, seasonNumber - 1);
  const title = { ...createTitle(metadata, getSeasonPremiereMs(1)), tvdbId: metadata.tmdbId + TVDB_ID_OFFSET };

  for (const { seasonNumber, episodes } of seasons) {
    for (const [index, name] of episodes.entries()) {
      title.videos.push({
        id: getNextVideoId(title),
        title,
        episode: { seasonNumber, episodeNumber: index + 1, name },
        releasedAtMs: getSeasonPremiereMs(seasonNumber) + index * millisecondsInWeek + BROADCAST_TIME_MS,
        isMonitored: false,
      });
    }
  }
  return title;
}

function createTitle(metadata: TitleMetadata, premieredAtMs: number): Title {
  const year = new Date(premieredAtMs).getUTCFullYear();
  return { ...metadata, year, imdbId: `tt${90_000_000 + metadata.tmdbId}`, premieredAtMs, videos: [] };
}

function getPastPremiereMs({ year, tmdbId }: TitleMetadata, yearOffset: number): number {
  return Date.UTC(year + yearOffset, tmdbId % 6, 2 + (tmdbId % 27));
}

function getNextVideoId(title: Title): number {
  return title.tmdbId * 100 + title.videos.length + 1;
}
