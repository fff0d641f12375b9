import type { ManagedEpisode, ManagedSeason } from '@media-control/services/model/library-manager';
import type { PlayableItem } from '@media-control/services/model/media-server';
import type { CatalogSeason } from '@media-control/services/model/request-manager';
import { SPECIALS_SEASON_NUMBER } from '@media-control/services/model/title';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { TitleDownload } from '../records/title-downloads';

export interface Episode {
  key: string;
  seasonNumber: number;
  episodeNumber?: number;
  name: string;
  overview?: string;
  managedEpisode?: ManagedEpisode;
  playableItem?: PlayableItem;
  download?: TitleDownload;
}

export interface Season {
  seasonNumber: number;
  /** Empty for a season that only the catalogue knows. */
  episodes: Episode[];
  managedSeason?: ManagedSeason;
  catalogSeason?: CatalogSeason;
}

export interface SeasonSources {
  catalogSeasons?: CatalogSeason[];
  managedSeasons?: ManagedSeason[];
  managedEpisodes?: ManagedEpisode[];
  playableItems?: PlayableItem[];
  downloads?: TitleDownload[];
}

function getEpisodeKey(episode: { seasonNumber: number; episodeNumber: number }): string {
  return `${episode.seasonNumber}x${episode.episodeNumber}`;
}

function mapPlayableItem(playableItem: PlayableItem): Episode {
  const { itemId, titleName, overview, episode } = playableItem;
  const seasonNumber = episode?.seasonNumber ?? SPECIALS_SEASON_NUMBER;
  const episodeNumber = episode?.episodeNumber;
  const key = episodeNumber === undefined ? itemId : getEpisodeKey({ seasonNumber, episodeNumber });
  return { key, seasonNumber, episodeNumber, name: episode?.name ?? titleName, overview, playableItem };
}

function mergeEpisodes({ managedEpisodes = [], playableItems = [], downloads = [] }: SeasonSources): Episode[] {
  const libraryEpisodes = uniqBy(playableItems.map(mapPlayableItem), ({ key }) => key);
  const episodesByKey = new Map(libraryEpisodes.map((episode) => [episode.key, episode]));
  const downloadsByKey = new Map(
    downloads.flatMap((download) => download.episodes.map((episode) => [getEpisodeKey(episode), download])),
  );

  for (const managedEpisode of managedEpisodes) {
    const key = getEpisodeKey(managedEpisode);
    const libraryEpisode = episodesByKey.get(key);
    episodesByKey.set(key, {
      key,
      seasonNumber: managedEpisode.seasonNumber,
      episodeNumber: managedEpisode.episodeNumber,
      // A media server's metadata is in the owner's language, and a manager's is in English.
      name: libraryEpisode?.name ?? managedEpisode.name,
      overview: libraryEpisode?.overview ?? managedEpisode.overview,
      managedEpisode,
      playableItem: libraryEpisode?.playableItem,
      download: downloadsByKey.get(key),
    });
  }
  return sortBy([...episodesByKey.values()], [({ episodeNumber }) => episodeNumber ?? Infinity]);
}

/** Every season that any service knows, in order, with specials last. */
export function mergeSeasons(sources: SeasonSources): Season[] {
  const { catalogSeasons = [], managedSeasons = [] } = sources;
  const episodes = mergeEpisodes(sources);
  const episodesBySeason = groupBy(episodes, ({ seasonNumber }) => seasonNumber);
  const seasonNumbers = uniq(
    [...catalogSeasons, ...managedSeasons, ...episodes].map(({ seasonNumber }) => seasonNumber),
  );

  const seasons = seasonNumbers.map((seasonNumber) => ({
    seasonNumber,
    episodes: episodesBySeason[seasonNumber] ?? [],
    managedSeason: managedSeasons.find((season) => season.seasonNumber === seasonNumber),
    catalogSeason: catalogSeasons.find((season) => season.seasonNumber === seasonNumber),
  }));
  return sortBy(seasons, [({ seasonNumber }) => (seasonNumber === SPECIALS_SEASON_NUMBER ? Infinity : seasonNumber)]);
}

/** The season with a download, else the one with the next episode to watch. */
export function findActiveSeason(seasons: Season[]): Season | undefined {
  const regularSeasons = seasons.filter(({ seasonNumber }) => seasonNumber !== SPECIALS_SEASON_NUMBER);
  return (
    regularSeasons.find(({ episodes }) => episodes.some(({ download }) => download)) ??
    regularSeasons.find(({ episodes }) => episodes.some(({ playableItem }) => playableItem?.isPlayed === false))
  );
}

export function hasEpisodeFile({ playableItem, managedEpisode }: Episode): boolean {
  return playableItem !== undefined || managedEpisode?.file !== undefined;
}

/** Undefined when the episode has a file, or has aired and is not monitored. */
export function getAbsenceReason(episode: Episode, nowMs: number): 'unaired' | 'missing' | undefined {
  const { managedEpisode } = episode;
  if (!managedEpisode || hasEpisodeFile(episode)) {
    return undefined;
  }
  if ((managedEpisode.airsAtMs ?? Infinity) > nowMs) {
    return 'unaired';
  }
  return managedEpisode.isMonitored ? 'missing' : undefined;
}
