import { sortBy } from 'es-toolkit/array/sortBy';
import { Hono } from 'hono';
import { z } from 'zod';

import { matchesFilter, readQuery } from '../http/query-reader';
import { readCalendarFilter } from '../servarr/calendar-filter';
import { getLibraryTitle } from '../servarr/title-settings';
import { listLibraryTitles, setVideosMonitored } from '../state/library';
import type { StackState } from '../state/stack-state';
import { hasFile } from '../state/title';
import { getEpisode } from './episodes';
import { serialiseEpisode, serialiseEpisodeFile, serialiseEpisodeWithIncludes } from './series-resources';

const monitorSchema = z.object({ episodeIds: z.array(z.int()), monitored: z.boolean() });

export function createEpisodeRoutes(state: StackState): Hono {
  const routes = new Hono();

  routes.get('/episode', (context) => {
    const query = readQuery(context);
    const seriesId = query.getNumber('seriesId');
    const episodeIds = query.getAll('episodeIds').map(Number);
    if (seriesId === undefined && episodeIds.length === 0) {
      return context.json({ message: 'seriesId or episodeIds must be provided' }, 400);
    }

    const videos =
      seriesId === undefined
        ? episodeIds.map((id) => getEpisode(state, id))
        : getLibraryTitle(state, 'tv', seriesId).videos;
    return context.json(
      videos
        .filter(({ episode }) => matchesFilter(query.getNumber('seasonNumber'), episode?.seasonNumber))
        .map((video) => serialiseEpisodeWithIncludes(state, video, query)),
    );
  });

  routes.put('/episode/monitor', async (context) => {
    const { episodeIds, monitored } = monitorSchema.parse(await context.req.json());
    const videos = episodeIds.map((id) => getEpisode(state, id));
    setVideosMonitored(videos, monitored);
    return context.json(videos.map(serialiseEpisode), 202);
  });

  routes.get('/episodefile', (context) => {
    const title = getLibraryTitle(state, 'tv', readQuery(context).getNumber('seriesId'));
    return context.json(title.videos.filter(hasFile).map(serialiseEpisodeFile));
  });

  routes.get('/calendar', (context) => {
    const query = readQuery(context);
    const isListed = readCalendarFilter(query, state.nowMs);
    const videos = listLibraryTitles(state, 'tv').flatMap((title) =>
      title.videos.filter((video) => isListed(video.releasedAtMs, title.libraryEntry.isMonitored && video.isMonitored)),
    );
    return context.json(
      sortBy(videos, ['releasedAtMs']).map((video) => serialiseEpisodeWithIncludes(state, video, query)),
    );
  });

  return routes;
}
