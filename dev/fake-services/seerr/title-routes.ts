import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { matchesFilter } from '../http/query-reader';
import { createHttpError, type Resource } from '../http/responses';
import { findTitle, listTitles } from '../state/library';
import { matchesSearchTerm } from '../state/names';
import type { StackState } from '../state/stack-state';
import { hasUnreleasedVideo, type MediaType, type Title } from '../state/title';
import { listGenres } from './genres';
import { parseQuery } from './query-validation';
import {
  serialiseMovieDetails,
  serialisePersonResult,
  serialiseSeasonDetails,
  serialiseSeriesDetails,
  serialiseTitleResult,
} from './title-resources';

const PAGE_SIZE = 20;

const DISCOVER_LISTS = [
  { mediaType: 'movie', path: '/discover/movies' },
  { mediaType: 'tv', path: '/discover/tv' },
] as const;

const languageShape = { language: z.string().optional() };
const pageShape = { ...languageShape, page: z.coerce.number().min(1).default(1) };
const searchShape = { ...pageShape, query: z.string().min(1) };
const discoverShape = { ...pageShape, genre: z.coerce.number().optional(), sortBy: z.string().optional() };
const trendingShape = {
  ...pageShape,
  mediaType: z.enum(['all', 'movie', 'tv']).default('all'),
  timeWindow: z.enum(['day', 'week']).optional(),
};

/** The routes that a real server answers from TMDB. Every list is ordered by rating. */
export function createTitleRoutes(state: StackState): Hono {
  const routes = new Hono();

  routes.get('/search', (context) => {
    const { query, page } = parseQuery(context, searchShape);
    const titles = state.titles.filter((title) => matchesSearchTerm(`${title.name} ${title.year}`, query));
    const castNames = uniq(state.titles.flatMap((title) => title.cast.map(({ name }) => name)));
    return context.json(
      serialisePage(
        state,
        page,
        titles,
        castNames.filter((name) => matchesSearchTerm(name, query)),
      ),
    );
  });

  routes.get('/discover/trending', (context) => {
    const { mediaType, page } = parseQuery(context, trendingShape);
    return context.json(serialisePage(state, page, mediaType === 'all' ? state.titles : listTitles(state, mediaType)));
  });

  for (const { mediaType, path } of DISCOVER_LISTS) {
    routes.get(path, (context) => {
      const { genre, page } = parseQuery(context, discoverShape);
      const titles = listTitles(state, mediaType).filter((title) =>
        listGenres([title]).some(({ id }) => matchesFilter(genre, id)),
      );
      return context.json(serialisePage(state, page, titles));
    });

    routes.get(`${path}/upcoming`, (context) => {
      const { page } = parseQuery(context, pageShape);
      const titles = listTitles(state, mediaType).filter((title) => hasUnreleasedVideo(title, state.nowMs));
      return context.json(serialisePage(state, page, titles));
    });

    routes.get(`/genres/${mediaType}`, (context) =>
      context.json(sortBy(listGenres(listTitles(state, mediaType)), ['name'])),
    );
  }

  routes.get('/movie/:id', (context) => context.json(serialiseMovieDetails(state, getTitle(state, 'movie', context))));
  routes.get('/tv/:id', (context) => context.json(serialiseSeriesDetails(state, getTitle(state, 'tv', context))));
  routes.get('/tv/:id/season/:seasonNumber', (context) =>
    context.json(serialiseSeasonDetails(getTitle(state, 'tv', context), Number(context.req.param('seasonNumber')))),
  );

  return routes;
}

function getTitle(state: StackState, mediaType: MediaType, context: Context): Title {
  parseQuery(context, languageShape);
  const title = findTitle(state, mediaType, Number(context.req.param('id')));
  // Seerr reports every TMDB failure as 500, including an unknown id.
  if (!title) {
    throw createHttpError(500, { message: `Unable to retrieve ${mediaType === 'movie' ? 'movie' : 'series'}.` });
  }
  return title;
}

function serialisePage(state: StackState, page: number, titles: Title[], personNames: string[] = []): Resource {
  const results = [...orderBy(titles, ['rating'], ['desc']), ...personNames];
  return {
    page,
    totalPages: Math.max(1, Math.ceil(results.length / PAGE_SIZE)),
    totalResults: results.length,
    results: results
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map((result) =>
        typeof result === 'string' ? serialisePersonResult(result) : serialiseTitleResult(state, result),
      ),
  };
}
