import { Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { requireFound } from '../http/responses';
import { readCalendarFilter } from '../servarr/calendar-filter';
import { createServarrApp } from '../servarr/servarr-app';
import {
  addSchema,
  getLibraryTitle,
  requireAddableTitle,
  saveTitleSettings,
  updateSchema,
} from '../servarr/title-settings';
import { findTitle, listLibraryTitles } from '../state/library';
import { startSearch } from '../state/pipeline';
import type { StackState } from '../state/stack-state';
import { getMovieReleaseDates, hasFile } from '../state/title';
import { serialiseCredits, serialiseMovie, serialiseMovieFile } from './movie-resources';
import { RADARR } from './radarr-product';

const addMovieSchema = addSchema.extend({
  tmdbId: z.int(),
  addOptions: z.object({ searchForMovie: z.boolean().optional() }).optional(),
});

export function createRadarrApp(state: StackState): Hono {
  const routes = new Hono();

  routes.post('/movie', async (context) => {
    const body = addMovieSchema.parse(await context.req.json());
    const title = saveTitleSettings(state, requireAddableTitle(findTitle(state, 'movie', body.tmdbId), 'TmdbId'), body);
    if (body.addOptions?.searchForMovie) {
      startSearch(state, title, title.videos);
    }
    return context.json(serialiseMovie(state, title), 201);
  });

  routes.put('/movie/:id', async (context) => {
    const title = getLibraryTitle(state, 'movie', Number(context.req.param('id')));
    saveTitleSettings(state, title, updateSchema.parse(await context.req.json()));
    return context.json(serialiseMovie(state, title), 202);
  });

  routes.get('/movie/lookup/tmdb', (context) => {
    const title = requireFound(findTitle(state, 'movie', readQuery(context).getNumber('tmdbId')));
    return context.json(serialiseMovie(state, title));
  });

  routes.get('/credit', (context) => {
    const title = getLibraryTitle(state, 'movie', readQuery(context).getNumber('movieId'));
    return context.json(serialiseCredits(title));
  });

  routes.get('/moviefile', (context) => {
    const title = getLibraryTitle(state, 'movie', readQuery(context).getNumber('movieId'));
    return context.json(title.videos.filter(hasFile).map(serialiseMovieFile));
  });

  routes.get('/calendar', (context) => {
    const isListed = readCalendarFilter(readQuery(context), state.nowMs);
    const titles = listLibraryTitles(state, 'movie').filter((title) =>
      Object.values(getMovieReleaseDates(title)).some((dateMs) => isListed(dateMs, title.libraryEntry.isMonitored)),
    );
    return context.json(titles.map((title) => serialiseMovie(state, title)));
  });

  return createServarrApp(state, RADARR, routes);
}
