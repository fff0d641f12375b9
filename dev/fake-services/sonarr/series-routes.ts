import { Hono } from 'hono';
import { z } from 'zod';

import {
  addSchema,
  getLibraryTitle,
  requireAddableTitle,
  saveTitleSettings,
  updateSchema,
} from '../servarr/title-settings';
import { setVideosMonitored } from '../state/library';
import { startSearch } from '../state/pipeline';
import type { StackState } from '../state/stack-state';
import { hasFile, listSeasonNumbers, listSeasonVideos, type Title, type Video } from '../state/title';
import { serialiseSeries } from './series-resources';

const seasonsSchema = z.array(z.object({ seasonNumber: z.int(), monitored: z.boolean() })).default([]);

const addSeriesSchema = addSchema.extend({
  tvdbId: z.int(),
  title: z.string().min(1),
  seasons: seasonsSchema,
  addOptions: z
    .object({ monitor: z.string().default('unknown'), searchForMissingEpisodes: z.boolean().optional() })
    .prefault({}),
});

const updateSeriesSchema = updateSchema.extend({ seasons: seasonsSchema });

const seasonPassSchema = z.object({
  series: z.array(z.object({ id: z.int(), monitored: z.boolean().optional(), seasons: seasonsSchema })),
});

/** The episodes that each `addOptions.monitor` value selects. With any other value, `seasons` decides. */
const MONITOR_RULES: Record<string, (video: Video, nowMs: number) => boolean> = {
  all: () => true,
  none: () => false,
  future: (video, nowMs) => video.releasedAtMs > nowMs,
  missing: (video) => !hasFile(video),
  pilot: (video) => video === video.title.videos[0],
  firstSeason: ({ episode }) => episode?.seasonNumber === 1,
  lastSeason: ({ episode, title }) => episode?.seasonNumber === listSeasonNumbers(title.videos).at(-1),
};

export function createSeriesRoutes(state: StackState): Hono {
  const routes = new Hono();

  routes.post('/series', async (context) => {
    const body = addSeriesSchema.parse(await context.req.json());
    const series = state.titles.find(({ tvdbId }) => tvdbId === body.tvdbId);
    const title = saveTitleSettings(state, requireAddableTitle(series, 'TvdbId'), body);
    const monitorRule = MONITOR_RULES[body.addOptions.monitor];
    if (monitorRule) {
      for (const video of title.videos) {
        video.isMonitored = monitorRule(video, state.nowMs);
      }
    } else {
      updateSeasons(title, body.seasons);
    }

    const monitoredVideos = title.videos.filter((video) => video.isMonitored);
    if (body.addOptions.searchForMissingEpisodes) {
      startSearch(state, title, monitoredVideos);
    }
    return context.json(serialiseSeries(state, title), 201);
  });

  routes.put('/series/:id', async (context) => {
    const title = getLibraryTitle(state, 'tv', Number(context.req.param('id')));
    const body = updateSeriesSchema.parse(await context.req.json());
    updateSeasons(saveTitleSettings(state, title, body), body.seasons);
    return context.json(serialiseSeries(state, title), 202);
  });

  routes.post('/seasonpass', async (context) => {
    for (const { id, monitored, seasons } of seasonPassSchema.parse(await context.req.json()).series) {
      updateSeasons(saveTitleSettings(state, getLibraryTitle(state, 'tv', id), { monitored }), seasons);
    }
    return context.json({}, 202);
  });

  return routes;
}

/** Episodes keep their own flags unless their season's flag changes. */
function updateSeasons(title: Title, seasons: z.infer<typeof seasonsSchema>): void {
  for (const { seasonNumber, monitored } of seasons) {
    const videos = listSeasonVideos(title, seasonNumber);
    if (monitored !== videos.some((video) => video.isMonitored)) {
      setVideosMonitored(videos, monitored);
    }
  }
}
