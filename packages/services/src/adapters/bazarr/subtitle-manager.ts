import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { MissingSubtitle, SubtitleManager, SubtitleTitleQuery } from '../../model/subtitle-manager';
import { isSameTitle } from '../../model/title';
import { mapEpisodeSubtitles, mapMovieSubtitles } from './mapping';
import { episodePageSchema, moviePageSchema, seriesPageSchema, wantedEpisodePageSchema } from './schemas';

const PAGE_SIZE = 250;

async function listMovieSubtitles(
  client: HttpClient,
  { identity, name, managerItemIds }: SubtitleTitleQuery,
): Promise<MissingSubtitle[]> {
  const page = await client.requestJson(moviePageSchema, {
    path: '/api/movies',
    query: { 'radarrid[]': managerItemIds },
  });
  // The API has no TMDB id. `title` is a copy of Radarr's.
  return page.data
    .filter(({ imdbId, title }) => (imdbId && identity.imdbId ? imdbId === identity.imdbId : title === name))
    .flatMap(mapMovieSubtitles);
}

async function listSeriesSubtitles(
  client: HttpClient,
  { identity, managerItemIds }: SubtitleTitleQuery,
): Promise<MissingSubtitle[]> {
  const page = await client.requestJson(seriesPageSchema, {
    path: '/api/series',
    query: { 'seriesid[]': managerItemIds },
  });
  const series = page.data.find(({ tvdbId, imdbId }) => isSameTitle(identity, { mediaType: 'tv', tvdbId, imdbId }));
  if (!series) {
    return [];
  }
  const query = { 'seriesid[]': series.sonarrSeriesId };
  const episodes = await client.requestJson(episodePageSchema, { path: '/api/episodes', query });
  return episodes.data.flatMap((episode) => mapEpisodeSubtitles(series, episode));
}

export function createSubtitleManager(client: HttpClient): SubtitleManager {
  return {
    async listMissingSubtitles({ cursor } = {}) {
      const query = { start: Number(cursor ?? 0), length: PAGE_SIZE };
      const end = query.start + PAGE_SIZE;
      const [movies, episodes] = await Promise.all([
        client.requestJson(moviePageSchema, { path: '/api/movies/wanted', query }),
        client.requestJson(wantedEpisodePageSchema, { path: '/api/episodes/wanted', query }),
      ]);
      return {
        subtitles: [
          ...movies.data.flatMap(mapMovieSubtitles),
          ...episodes.data.flatMap((episode) => mapEpisodeSubtitles(episode.series, episode)),
        ],
        nextCursor: end < Math.max(movies.total, episodes.total) ? String(end) : undefined,
        movieCount: movies.total,
        episodeCount: episodes.total,
      };
    },

    // Bazarr follows one Radarr and one Sonarr. Another instance's id names another title, so `identity` is compared.
    listMissingSubtitlesOfTitle: (query) =>
      query.identity.mediaType === 'movie' ? listMovieSubtitles(client, query) : listSeriesSubtitles(client, query),

    async fetchSubtitle({ titleItemId, episode, languageCode, isForced, isHearingImpaired }) {
      const target = episode
        ? { path: '/api/episodes/subtitles', query: { seriesid: titleItemId, episodeid: episode.id } }
        : { path: '/api/movies/subtitles', query: { radarrid: titleItemId } };
      const form = { language: languageCode, forced: isForced, hi: isHearingImpaired };
      await client.sendRequest({ ...target, method: 'PATCH', form, timeoutMs: LONG_TIMEOUT_MS });
    },
  };
}
