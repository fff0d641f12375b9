import { countBy } from 'es-toolkit/array/countBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { Hono } from 'hono';

import { matchesFilter, readQuery, type QueryReader } from '../http/query-reader';
import type { Resource } from '../http/responses';
import type { StackState, User } from '../state/stack-state';
import { findViewer, requireViewer, type JellyfinEnv } from './auth-routes';
import { filterItems, readList, sortItems } from './item-query';
import { ALL_FIELDS, serialiseItem, serialiseUserData } from './item-resources';
import {
  createSeriesItem,
  createVideoItem,
  findNextUpItem,
  getCreatedAtMs,
  getItem,
  getItemWatchState,
  listItems,
  listSeriesItems,
  listVideoItems,
  type Item,
} from './items';

export function createItemRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  routes.get('/Items', (context) => {
    const query = readQuery(context);
    const viewer = findViewer(state, context);
    // The root's direct children are library folders, so titles need `recursive` or `ids`.
    const items = query.getBoolean('recursive') || query.getString('ids') ? listItems(state) : [];
    return context.json(serialisePage(sortItems(filterItems(items, query, viewer), query, viewer), query, viewer));
  });

  routes.get('/Items/Latest', (context) => {
    const query = readQuery(context);
    const viewer = requireViewer(state, context);
    const items = listLatestItems(state, query, viewer).slice(0, query.getNumber('limit') ?? 20);
    return context.json(items.map((item) => serialiseItem(item, readList(query, 'fields'), viewer)));
  });

  routes.get('/Items/:id', (context) =>
    context.json(serialiseItem(getItem(state, context.req.param('id')), ALL_FIELDS, requireViewer(state, context))),
  );

  routes.get('/UserItems/Resume', (context) => {
    const query = readQuery(context);
    const viewer = requireViewer(state, context);
    const items = filterItems(listVideoItems(state), query, viewer).filter((item) => isResumable(item, viewer));
    return context.json(serialisePage(sortByLastPlayed(items, viewer), query, viewer));
  });

  routes.get('/Shows/NextUp', (context) => {
    const query = readQuery(context);
    const viewer = requireViewer(state, context);
    const items = sortByLastPlayed(listSeriesItems(state), viewer)
      .filter((series) => matchesFilter(query.getString('seriesId'), series.id))
      .flatMap((series) => findNextUpItem(viewer, series) ?? [])
      .filter((item) => query.getBoolean('enableResumable') !== false || !isResumable(item, viewer));
    return context.json(serialisePage(items, query, viewer));
  });

  routes.get('/Shows/:id/Episodes', (context) => {
    const query = readQuery(context);
    const { videos } = getItem(state, context.req.param('id'));
    const items = videos
      .filter(({ episode }) => matchesFilter(query.getNumber('season'), episode?.seasonNumber))
      .map(createVideoItem);
    return context.json(serialisePage(items, query, findViewer(state, context)));
  });

  routes.on(['POST', 'DELETE'], '/UserPlayedItems/:id', (context) => {
    const viewer = requireViewer(state, context);
    const item = getItem(state, context.req.param('id'));
    const playedState = { isPlayed: true, progress: 0, lastPlayedAtMs: state.nowMs };
    for (const { id } of item.videos) {
      if (context.req.method === 'POST') {
        viewer.watchStatesByVideoId.set(id, playedState);
      } else {
        viewer.watchStatesByVideoId.delete(id);
      }
    }
    return context.json(serialiseUserData(item, viewer));
  });

  return routes;
}

/** Played items are hidden by default. Several episodes of one series appear as that series. */
function listLatestItems(state: StackState, query: QueryReader, viewer: User): Item[] {
  const isPlayed = query.getBoolean('isPlayed') ?? false;
  const items = orderBy(filterItems(listVideoItems(state), query, viewer), [getCreatedAtMs], ['desc']).filter(
    (item) => getItemWatchState(viewer, item).isPlayed === isPlayed,
  );
  if (query.getBoolean('groupItems') === false) {
    return items;
  }

  const countsByTmdbId = countBy(items, ({ title }) => title.tmdbId);
  return uniqBy(items, ({ title }) => title).map((item) =>
    countsByTmdbId[item.title.tmdbId] === 1 ? item : createSeriesItem(item.title),
  );
}

function isResumable(item: Item, viewer: User): boolean {
  return getItemWatchState(viewer, item).progress > 0;
}

function sortByLastPlayed(items: Item[], viewer: User): Item[] {
  return orderBy(items, [(item) => getItemWatchState(viewer, item).lastPlayedAtMs], ['desc']);
}

function serialisePage(items: Item[], query: QueryReader, viewer?: User): Resource {
  const fields = readList(query, 'fields');
  const startIndex = query.getNumber('startIndex') ?? 0;
  const pageItems = items.slice(startIndex, startIndex + (query.getNumber('limit') ?? Infinity));
  const user = query.getBoolean('enableUserData') === false ? undefined : viewer;
  return {
    Items: pageItems.map((item) => serialiseItem(item, fields, user)),
    TotalRecordCount: items.length,
    StartIndex: startIndex,
  };
}
