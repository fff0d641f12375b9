import { DEFAULT_ROW_LIMIT, type MediaServer } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import { findNextEpisode } from '../../rules/episode-order';
import type { MediaBrowserApi } from './api';
import { createLibraryRequest, listAllItems, listItems, TITLE_FIELDS, TITLE_SUMMARY_FIELDS } from './item-queries';
import { mapPlaybackSession, mapTitle, mapTitleDetail, mapTitleSummary } from './mapping';
import { getPlayableItem, listEpisodes } from './playable-items';
import { getPlaybackSource } from './playback-source';
import { reportProgress, savePosition } from './progress';
import { listRecentlyAdded } from './recently-added';
import { playingSessionListSchema, titleDetailItemSchema, titleItemSchema } from './schemas';
import { listViewers } from './viewers';
import { listWatchedTitles } from './watched-titles';

type SharedMediaServer = Omit<MediaServer, 'listResumeItems' | 'listNextUp' | 'listMarkers'>;

/** The methods that Jellyfin and Emby implement alike. */
export function createSharedMediaServer(context: AdapterContext, api: MediaBrowserApi): SharedMediaServer {
  const { serviceId, credentials } = context;

  return {
    listViewers: () => listViewers(api, credentials),

    async listSessions() {
      const sessions = await api.requestJson(playingSessionListSchema, { path: '/Sessions' });
      return sessions.map((session) => mapPlaybackSession(serviceId, session));
    },

    listRecentlyAdded: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      listRecentlyAdded(serviceId, api.createViewerClient(scope), limit),

    async listUnwatched({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) {
      const request = createLibraryRequest({
        includeItemTypes: 'Movie,Series',
        isPlayed: false,
        sortBy: 'CommunityRating,DateCreated',
        sortOrder: 'Descending',
        fields: TITLE_FIELDS,
        enableTotalRecordCount: false,
        limit,
      });
      const items = await listItems(api.createViewerClient(scope), titleItemSchema, request);
      return items.map((item) => mapTitle(serviceId, item));
    },

    listTitles(scope) {
      const rowSchema = titleItemSchema.transform((item) => mapTitleSummary(serviceId, item));
      const query = { includeItemTypes: 'Movie,Series', fields: TITLE_SUMMARY_FIELDS };
      return listAllItems(api.createViewerClient(scope), rowSchema, query);
    },

    listWatchedTitles: (scope) => listWatchedTitles(serviceId, api.createViewerClient(scope)),

    getTitle: async (scope) => mapTitleDetail(serviceId, await api.readItem(titleDetailItemSchema, scope)),

    listEpisodes: (scope) => listEpisodes(serviceId, api, scope),

    async setPlayed({ itemId, isPlayed, ...scope }) {
      const path = `${api.dialect.viewerPaths.playedItems}/${encodeURIComponent(itemId)}`;
      const method = isPlayed ? 'POST' : 'DELETE';
      await api.createViewerClient(scope).sendRequest({ method, path, requiresResponseBody: true });
    },

    getPlayableItem: (scope) => getPlayableItem(serviceId, api, scope),

    getNextEpisode: async ({ viewerId, itemId, titleItemId }) =>
      findNextEpisode(await listEpisodes(serviceId, api, { viewerId, itemId: titleItemId }), itemId),

    getPlaybackSource: (options) => getPlaybackSource(serviceId, api, options),
    reportProgress: (report) => reportProgress(context, api, report),
    savePosition: (change) => savePosition(api, change),
  };
}
