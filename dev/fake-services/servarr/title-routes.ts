import { Hono } from 'hono';
import { z } from 'zod';

import { matchesFilter, readQuery } from '../http/query-reader';
import { deleteVideoFiles, listLibraryTitles, listTitles, removeLibraryEntry } from '../state/library';
import { matchesSearchTerm } from '../state/names';
import type { StackState } from '../state/stack-state';
import type { Title } from '../state/title';
import type { ServarrProduct } from './servarr-product';
import { editorSchema, getLibraryTitle, saveTitleSettings } from './title-settings';

/** The routes under `/movie` and `/series` that behave alike. Adding and replacing a title differ by product. */
export function createTitleRoutes(
  state: StackState,
  { mediaType, resourceName, serialiseTitle }: ServarrProduct,
): Hono {
  const routes = new Hono();

  routes.get('/', (context) => {
    const idName = mediaType === 'movie' ? 'tmdbId' : 'tvdbId';
    const externalId = readQuery(context).getNumber(idName);
    const titles = listLibraryTitles(state, mediaType).filter((title) => matchesFilter(externalId, title[idName]));
    return context.json(titles.map((title) => serialiseTitle(state, title)));
  });

  routes.get('/lookup', (context) => {
    const term = readQuery(context).getString('term') ?? '';
    const titles = listTitles(state, mediaType).filter((title) => matchesLookupTerm(title, term));
    return context.json(titles.slice(0, 20).map((title) => serialiseTitle(state, title)));
  });

  routes.put('/editor', async (context) => {
    const body = editorSchema.loose().parse(await context.req.json());
    const titleIds = z.array(z.int()).parse(body[`${resourceName}Ids`]);
    const titles = titleIds.map((id) => saveTitleSettings(state, getLibraryTitle(state, mediaType, id), body));
    return context.json(
      titles.map((title) => serialiseTitle(state, title)),
      202,
    );
  });

  routes.get('/:id', (context) => {
    const title = getLibraryTitle(state, mediaType, Number(context.req.param('id')));
    return context.json(serialiseTitle(state, title));
  });

  routes.delete('/:id', (context) => {
    const title = getLibraryTitle(state, mediaType, Number(context.req.param('id')));
    if (readQuery(context).getBoolean('deleteFiles')) {
      deleteVideoFiles(title.videos);
    }
    removeLibraryEntry(state, title);
    return context.body(null);
  });

  return routes;
}

function matchesLookupTerm(title: Title, term: string): boolean {
  const idTerms = [`tmdb:${title.tmdbId}`, `imdb:${title.imdbId}`, title.tvdbId && `tvdb:${title.tvdbId}`];
  return idTerms.includes(term) || matchesSearchTerm(`${title.name} ${title.year}`, term);
}
