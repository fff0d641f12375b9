import type { Release, TitlePart } from '../../model/library-manager';
import type { ServarrApi } from '../servarr/api';
import { searchReleases, startCommand } from '../servarr/library-manager';

export function startPartSearch(api: ServarrApi, part: TitlePart): Promise<void> {
  const seriesId = Number(part.itemId);
  switch (part.kind) {
    case 'title':
      return startCommand(api, { name: 'SeriesSearch', seriesId });
    case 'season':
      return startCommand(api, { name: 'SeasonSearch', seriesId, seasonNumber: part.seasonNumber });
    case 'episode':
      return startCommand(api, { name: 'EpisodeSearch', episodeIds: [Number(part.episodeId)] });
  }
}

export async function listPartReleases(api: ServarrApi, part: TitlePart): Promise<Release[]> {
  switch (part.kind) {
    case 'title':
      // Given only `seriesId`, Sonarr returns the indexers' RSS feed, which lists releases of any series.
      throw new RangeError(`part.kind must be season or episode; got ${part.kind}`);
    case 'season':
      return searchReleases(api, { seriesId: part.itemId, seasonNumber: part.seasonNumber });
    case 'episode':
      return searchReleases(api, { episodeId: part.episodeId });
  }
}
