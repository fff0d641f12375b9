import { isSameTitle, type EpisodeNumber, type TitleIdentity } from '@media-control/services/model/title';
import { normaliseSearchText } from '@media-control/services/text/normalise-search-text';
import { createSearch } from '@media-control/services/text/search';
import { pick } from 'es-toolkit/object/pick';

import { requireValue } from '../errors';
import { CATALOG, type SampleTitle, type Video } from './catalog';

/** A whole title, one of its seasons, or some episodes of that season. */
export interface VideoSelector {
  slug: string;
  seasonNumber?: number;
  episodeNumbers?: number[];
}

export function getTitleBySlug(slug: string): SampleTitle {
  const title = CATALOG.find((candidate) => candidate.slug === slug);
  return requireValue(title, `Title "${slug}"`);
}

export function findTitleByIdentity(identity: TitleIdentity): SampleTitle | undefined {
  return CATALOG.find((title) => isSameTitle(title.metadata, identity));
}

export function getTitleByIdentity(identity: TitleIdentity): SampleTitle {
  const ids = pick(identity, ['mediaType', 'tmdbId', 'tvdbId']);
  return requireValue(findTitleByIdentity(identity), `Title ${JSON.stringify(ids)}`);
}

const searchTitles = createSearch(CATALOG, ({ metadata }) => metadata.name);

/** Returns the titles whose name contains every word of `query`, and none for a blank query. */
export function searchCatalog(query: string): SampleTitle[] {
  return normaliseSearchText(query) === '' ? [] : searchTitles(query);
}

export function selectVideos({ slug, seasonNumber, episodeNumbers }: VideoSelector): Video[] {
  return getTitleBySlug(slug)
    .videos.filter(({ episode }) => seasonNumber === undefined || episode?.seasonNumber === seasonNumber)
    .filter(({ episode }) => !episode || !episodeNumbers || episodeNumbers.includes(episode.episodeNumber));
}

/** Returns the episodes of `seasonNumbers`, or the film itself. */
export function selectSeasonVideos(title: SampleTitle, seasonNumbers: number[]): Video[] {
  return title.videos.filter(({ episode }) => !episode || seasonNumbers.includes(episode.seasonNumber));
}

export function listEpisodeNumbers(videos: Video[]): EpisodeNumber[] {
  return videos.flatMap(({ episode }) => (episode ? pick(episode, ['seasonNumber', 'episodeNumber']) : []));
}
