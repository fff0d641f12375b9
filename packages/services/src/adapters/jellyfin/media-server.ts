import type { QueryParameters } from '../../http/query-string';
import type { MediaServer, PlayableItem, ViewerScope } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import type { JellyfinApi } from './api';
import { createLibraryRequest, listAllItems, listItems, TITLE_FIELDS, TITLE_SUMMARY_FIELDS } from './item-queries';
import { mapPlayableItem, mapPlaybackSession, mapTitle, mapTitleDetail, mapTitleSummary } from './mapping';
import { listRecentlyAdded } from './recently-added';
import { playingSessionListSchema, titleDetailItemSchema, titleItemSchema, videoItemSchema } from './schemas';
import { listViewers } from './viewers';
import { listWatchedTitles } from './watched-titles';

const DEFAULT_ROW_LIMIT = 20;

export function createMediaServer({ serviceId, credentials }: AdapterContext, api: JellyfinApi): MediaServer {
  function listPlayableItems(scope: ViewerScope, path: string, query: QueryParameters): Promise<PlayableItem[]> {
    const rowSchema = videoItemSchema.transform((item) => mapPlayableItem(serviceId, item));
    return listItems(api.createViewerClient(scope), rowSchema, { path, query: { ...query, fields: 'Overview' } });
  }

  return {
    listViewers: () => listViewers(api, credentials),

    async listSessions() {
      const sessions = await api.requestJson(playingSessionListSchema, { path: '/Sessions' });
      return sessions.map((session) => mapPlaybackSession(serviceId, session));
    },

    listResumeItems: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      listPlayableItems(scope, '/UserItems/Resume', {
        limit,
        includeItemTypes: 'Movie,Episode',
        enableTotalRecordCount: false,
      }),

    listNextUp: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      listPlayableItems(scope, '/Shows/NextUp', { limit, enableResumable: false, enableTotalRecordCount: false }),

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

    async getTitle({ itemId, ...scope }) {
      const path = `/Items/${encodeURIComponent(itemId)}`;
      const item = await api.createViewerClient(scope).requestJson(titleDetailItemSchema, { path });
      return mapTitleDetail(serviceId, item);
    },

    listEpisodes: ({ itemId, ...scope }) =>
      listPlayableItems(scope, `/Shows/${encodeURIComponent(itemId)}/Episodes`, { isMissing: false }),

    async setPlayed({ itemId, isPlayed, ...scope }) {
      const path = `/UserPlayedItems/${encodeURIComponent(itemId)}`;
      await api.createViewerClient(scope).sendRequest({ method: isPlayed ? 'POST' : 'DELETE', path });
    },
  };
}
