import {
  DEFAULT_ROW_LIMIT,
  type LibraryTitle,
  type MediaServer,
  type PlayableItem,
  type RowOptions,
  type ViewerScope,
} from '@media-control/services/model/media-server';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { omit } from 'es-toolkit/object/omit';

import { CATALOG, type SampleTitle } from '../catalog/catalog';
import { createRejection, requireValue } from '../errors';
import { ALEX, VIEWERS } from '../scene/viewers';
import type { GetState, SampleState } from '../state/state';
import {
  listPlayableItems,
  listTitleFiles,
  toLibraryTitle,
  toLibraryTitleDetail,
  toPlaybackSession,
  toWatchedTitle,
  type ViewerContext,
} from './media-server-mapping';
import { createPlayback } from './playback';

function limitRow<Item>(items: Item[], options?: RowOptions): Item[] {
  return items.slice(0, options?.limit ?? DEFAULT_ROW_LIMIT);
}

function listTitlesWithFiles(state: SampleState): SampleTitle[] {
  return CATALOG.filter((title) => listTitleFiles(state, title).length > 0);
}

function getTitleWithFiles(state: SampleState, itemId: string): SampleTitle {
  const title = listTitlesWithFiles(state).find(({ slug }) => slug === itemId);
  return requireValue(title, `Item "${itemId}"`);
}

/** Newest first. */
function listLibraryTitles(context: ViewerContext): LibraryTitle[] {
  const titles = listTitlesWithFiles(context.state).map((title) => toLibraryTitle(context, title));
  return orderBy(titles, ['addedAtMs'], ['desc']);
}

/** For each series, the episode after the last played one, unless it has been started. Most recently played first. */
function listNextEpisodes(context: ViewerContext): PlayableItem[] {
  const candidates = listTitlesWithFiles(context.state).flatMap((title) => {
    const items = listPlayableItems(context, title);
    const playedItem = items.findLast((item) => item.isPlayed);
    if (!playedItem) {
      return [];
    }
    const nextItem = items[items.indexOf(playedItem) + 1];
    return nextItem?.positionSec === 0 ? { nextItem, lastPlayedAtMs: playedItem.lastPlayedAtMs } : [];
  });
  return orderBy(candidates, ['lastPlayedAtMs'], ['desc']).map(({ nextItem }) => nextItem);
}

export function createMediaServer(getState: GetState): MediaServer {
  function getContext({ viewerId = ALEX.id }: ViewerScope = {}): ViewerContext {
    const viewer = VIEWERS.find(({ id }) => id === viewerId);
    return { state: getState(), viewer: requireValue(viewer, `Viewer "${viewerId}"`) };
  }

  return {
    ...createPlayback(getContext),

    async listViewers() {
      return VIEWERS;
    },

    async listSessions() {
      const state = getState();
      return state.sessions.flatMap((session) => toPlaybackSession(state, session) ?? []);
    },

    async listResumeItems(options) {
      const context = getContext(options);
      const startedItems = listTitlesWithFiles(context.state)
        .flatMap((title) => listPlayableItems(context, title))
        .filter((item) => item.positionSec > 0);
      return limitRow(orderBy(startedItems, ['lastPlayedAtMs'], ['desc']), options);
    },

    async listNextUp(options) {
      return limitRow(listNextEpisodes(getContext(options)), options);
    },

    async listRecentlyAdded(options) {
      return limitRow(listLibraryTitles(getContext(options)), options);
    },

    async listUnwatched(options) {
      const unplayedTitles = listLibraryTitles(getContext(options)).filter((title) => !title.isPlayed);
      return limitRow(orderBy(unplayedTitles, ['rating'], ['desc']), options);
    },

    async listTitles(scope) {
      return listLibraryTitles(getContext(scope)).map((title) => omit(title, ['overview', 'tagline']));
    },

    async listWatchedTitles(scope) {
      const context = getContext(scope);
      return listTitlesWithFiles(context.state)
        .map((title) => toWatchedTitle(context, title))
        .filter((title) => title.watchedMinutes > 0);
    },

    async getTitle(scope) {
      const context = getContext(scope);
      return toLibraryTitleDetail(context, getTitleWithFiles(context.state, scope.itemId));
    },

    async listEpisodes(scope) {
      const context = getContext(scope);
      return listPlayableItems(context, getTitleWithFiles(context.state, scope.itemId)).filter((item) => item.episode);
    },

    async setPlayed({ viewerId, itemId, isPlayed }) {
      const { state, viewer } = getContext({ viewerId });
      const videos = uniq(state.files.map((file) => file.video)).filter(({ id, slug }) => [id, slug].includes(itemId));
      if (videos.length === 0) {
        throw createRejection('notFound', `Item "${itemId}" was not found`);
      }
      state.watchRecords = [
        ...state.watchRecords.filter((record) => record.viewer !== viewer || !videos.includes(record.video)),
        ...videos.map((video) => ({
          viewer,
          video,
          isPlayed,
          positionSec: 0,
          lastPlayedAtMs: isPlayed ? state.nowMs : undefined,
        })),
      ];
    },
  };
}
