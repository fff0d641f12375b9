import { compact } from 'es-toolkit/array/compact';

import type { HttpRequest } from '../../http/http-request';
import type { ItemScope, ViewerScope } from '../../model/media-server';
import type { PlaybackPosition, ProgressReport } from '../../model/playback';
import type { AdapterContext } from '../../model/service-definition';
import { getWatchProgress } from '../../rules/watch-progress';
import type { MediaBrowserApi } from './api';
import type { Dialect } from './dialect';
import { convertSecondsToTicks } from './ticks';

function createSessionRequest({ event, source, positionSec }: ProgressReport): HttpRequest {
  const position = {
    ItemId: source.itemId,
    MediaSourceId: source.selection.mediaSourceId,
    PlaySessionId: source.playSessionId,
    // A stop report without PositionTicks marks the item as played.
    PositionTicks: convertSecondsToTicks(positionSec),
  };
  if (event === 'stop') {
    return { method: 'POST', path: '/Sessions/Playing/Stopped', json: position };
  }
  return {
    method: 'POST',
    path: event === 'start' ? '/Sessions/Playing' : '/Sessions/Playing/Progress',
    json: {
      ...position,
      CanSeek: true,
      IsPaused: event === 'pause',
      PlayMethod: source.method === 'hls' ? 'Transcode' : 'DirectPlay',
    },
  };
}

function createUserDataRequest(dialect: Dialect, itemId: string, position: PlaybackPosition): HttpRequest {
  const { positionSec, isPlayed } = getWatchProgress(position);
  return {
    method: 'POST',
    path: `${dialect.viewerPaths.userItems}/${encodeURIComponent(itemId)}/UserData`,
    json: {
      PlaybackPositionTicks: convertSecondsToTicks(positionSec),
      // Omitting the flag keeps an item played while it is watched again.
      Played: isPlayed ? true : undefined,
      LastPlayedDate: new Date().toISOString(),
    },
    requiresResponseBody: dialect.returnsSavedUserData,
  };
}

/** The server ends a transcode after 60 s without a segment request, a report or a ping. */
function createPingRequest(playSessionId: string): HttpRequest {
  return { method: 'POST', path: '/Sessions/Playing/Ping', query: { playSessionId } };
}

function createEndTranscodeRequest(playSessionId: string, deviceId: string): HttpRequest {
  return { method: 'DELETE', path: '/Videos/ActiveEncodings', query: { deviceId, playSessionId } };
}

export async function savePosition(api: MediaBrowserApi, change: ItemScope & PlaybackPosition): Promise<void> {
  await api.createViewerClient(change).sendRequest(createUserDataRequest(api.dialect, change.itemId, change));
}

/**
 * A session report saves the position for the token's own user, and for no user with an API key. So the position of
 * any other viewer is written as user data, and a user's token sends no session report on behalf of another viewer.
 */
export function reportProgress(
  { credentials, device }: AdapterContext,
  api: MediaBrowserApi,
  report: ViewerScope & ProgressReport,
): Promise<void> {
  const { dialect } = api;
  const { event, positionSec } = report;
  const { itemId, playSessionId, method, durationSec } = report.source;

  return api.runAuthenticated(async (http, { defaultViewerId }) => {
    const viewerId = report.viewerId ?? defaultViewerId;
    const isApiKey = credentials.apiKey !== undefined;
    const isOwnUser = !isApiKey && viewerId === defaultViewerId;
    const userDataRequest = createUserDataRequest(dialect, itemId, { positionSec, durationSec });
    const requests = compact([
      isOwnUser || isApiKey ? createSessionRequest(report) : createPingRequest(playSessionId),
      !isOwnUser && dialect.createViewerRequest(userDataRequest, viewerId),
      event === 'stop' && method === 'hls' && createEndTranscodeRequest(playSessionId, device.id),
    ]);
    await Promise.all(requests.map((request) => http.sendRequest(request)));
  });
}
