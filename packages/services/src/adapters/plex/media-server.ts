import type { HttpClient } from '../../http/http-client';
import { hasErrorKind } from '../../http/service-error';
import {
  DEFAULT_ROW_LIMIT,
  type ItemScope,
  type MediaServer,
  type PlayableItem,
  type PlaybackSession,
  type Viewer,
  type ViewerScope,
} from '../../model/media-server';
import type { PlaybackMarker } from '../../model/playback';
import type { AdapterContext } from '../../model/service-definition';
import { makeRowList } from '../../parsing/tolerant-schemas';
import { findNextEpisode, selectEpisodeToPlay } from '../../rules/episode-order';
import { splitContinueWatching } from '../media-server/continue-watching';
import { OWN_VIEWER_ID } from './account';
import type { PlexApi } from './api';
import { getItemPath, listItems, readItem } from './item-queries';
import { convertMsToSeconds, mapPlayableItem, mapPlaybackSession, mapTitleDetail } from './mapping';
import { getPlaybackSource } from './playback-source';
import { reportProgress, sendTimeline } from './progress';
import {
  hubListSchema,
  markedItemSchema,
  sessionItemSchema,
  titleDetailItemSchema,
  videoItemSchema,
  videoOrShowSchema,
} from './schemas';
import { listRecentlyAdded, listTitles, listUnwatched, listWatchedTitles } from './title-lists';

const LIBRARY_PROVIDER_ID = 'com.plexapp.plugins.library';

async function listViewers({ account }: PlexApi): Promise<Viewer[]> {
  try {
    return await account.listViewers();
  } catch (error) {
    // A server's access token has no account, so its user has no known name.
    if (hasErrorKind(error, 'forbidden')) {
      return [{ id: OWN_VIEWER_ID, name: 'Plex', isDefault: true }];
    }
    throw error;
  }
}

async function listSessions(serviceId: string, http: HttpClient): Promise<PlaybackSession[]> {
  try {
    const items = await listItems(http, sessionItemSchema, { path: '/status/sessions' });
    return items.map((item) => mapPlaybackSession(serviceId, item));
  } catch (error) {
    // Only the server's owner may list sessions.
    if (hasErrorKind(error, 'unauthorised', 'forbidden')) {
      return [];
    }
    throw error;
  }
}

async function listMarkers(http: HttpClient, itemId: string): Promise<PlaybackMarker[]> {
  const { Marker } = await readItem(http, markedItemSchema, itemId, { includeMarkers: 1 });
  return Marker.map(({ type, startTimeOffset, endTimeOffset }) => ({
    kind: type,
    startSec: convertMsToSeconds(startTimeOffset),
    endSec: convertMsToSeconds(endTimeOffset),
  }));
}

export function createMediaServer(context: AdapterContext, api: PlexApi): MediaServer {
  const { serviceId } = context;
  const playableItemSchema = videoItemSchema.transform((item) => mapPlayableItem(serviceId, item));

  async function listContinueWatching(scope: ViewerScope, count: number): Promise<PlayableItem[]> {
    const request = { path: '/hubs/continueWatching', query: { count } };
    const { Hub } = await api.runAsViewer(scope, (http) => http.requestJson(hubListSchema, request));
    return makeRowList(playableItemSchema).parse(Hub.flatMap((hub) => hub.Metadata));
  }

  function listEpisodes(scope: ItemScope): Promise<PlayableItem[]> {
    const path = `${getItemPath(scope.itemId)}/allLeaves`;
    return api.runAsViewer(scope, (http) => listItems(http, playableItemSchema, { path }));
  }

  return {
    ...splitContinueWatching(listContinueWatching),
    listViewers: () => listViewers(api),
    listSessions: () => api.runAsViewer({}, (http) => listSessions(serviceId, http)),
    listTitles: (scope = {}) => api.runAsViewer(scope, (http) => listTitles(serviceId, http)),
    listWatchedTitles: (scope = {}) => api.runAsViewer(scope, (http) => listWatchedTitles(serviceId, http)),
    listEpisodes,

    listRecentlyAdded: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      api.runAsViewer(scope, (http) => listRecentlyAdded(serviceId, http, limit)),

    listUnwatched: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      api.runAsViewer(scope, (http) => listUnwatched(serviceId, http, limit)),

    async getTitle(scope) {
      const item = await api.runAsViewer(scope, (http) => readItem(http, titleDetailItemSchema, scope.itemId));
      return mapTitleDetail(serviceId, item);
    },

    async setPlayed({ itemId, isPlayed, ...scope }) {
      const path = isPlayed ? '/:/scrobble' : '/:/unscrobble';
      const query = { identifier: LIBRARY_PROVIDER_ID, key: itemId };
      await api.runAsViewer(scope, (http) => http.sendRequest({ method: 'PUT', path, query }));
    },

    async getPlayableItem(scope) {
      const item = await api.runAsViewer(scope, (http) => readItem(http, videoOrShowSchema, scope.itemId));
      return item.type === 'show' ? selectEpisodeToPlay(await listEpisodes(scope)) : mapPlayableItem(serviceId, item);
    },

    getNextEpisode: async ({ viewerId, itemId, titleItemId }) =>
      findNextEpisode(await listEpisodes({ viewerId, itemId: titleItemId }), itemId),

    getPlaybackSource: (options) => getPlaybackSource(context, api, options),
    listMarkers: (scope) => api.runAsViewer(scope, (http) => listMarkers(http, scope.itemId)),
    reportProgress: (report) => api.runAsViewer(report, (http) => reportProgress(http, report)),
    savePosition: (change) => api.runAsViewer(change, (http) => sendTimeline(http, 'stop', change)),
  };
}
