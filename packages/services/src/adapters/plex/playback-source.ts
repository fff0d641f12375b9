import type { HttpClient } from '../../http/http-client';
import { appendQuery, type QueryParameters } from '../../http/query-string';
import type { ItemScope } from '../../model/media-server';
import type { PlaybackOptions, PlaybackSource, TrackSelection } from '../../model/playback';
import type { AdapterContext } from '../../model/service-definition';
import { createPlaybackRefusal } from '../media-server/errors';
import type { PlexApi } from './api';
import { getClientParameters } from './client-identity';
import { getItemPath, readItem } from './item-queries';
import { convertMsToSeconds } from './mapping';
import { decisionSchema, mediaItemSchema, type Part } from './schemas';
import { planStream } from './stream-plan';
import { createOutputQuery, TRANSCODE_PATH } from './transcode-query';

const FIRST_REFUSAL_CODE = 2000;
const NO_SUBTITLE_ID = 0;
const JOINED_PARTS_INDEX = -1;

/** The client names its sessions. The id is no secret; it only has to differ from the others on the server. */
function generateSessionId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2);
}

/** The transcoder takes no stream ids: it uses the viewer's stored selection. */
async function storeSelection(http: HttpClient, part: Part, selection: TrackSelection): Promise<void> {
  await http.sendRequest({
    method: 'PUT',
    path: `/library/parts/${encodeURIComponent(part.id)}`,
    query: {
      audioStreamID: selection.audioTrackId,
      subtitleStreamID: selection.subtitleTrackId ?? NO_SUBTITLE_ID,
      allParts: 1,
    },
  });
}

/** The server starts a transcode only after a decision with the same parameters. */
async function negotiateHlsPath(
  http: HttpClient,
  itemId: string,
  query: QueryParameters,
  token: string,
): Promise<string> {
  const { generalDecisionCode = 0 } = await http.requestJson(decisionSchema, {
    path: `${TRANSCODE_PATH}/decision`,
    query,
  });
  if (generalDecisionCode >= FIRST_REFUSAL_CODE) {
    throw createPlaybackRefusal(itemId, `generalDecisionCode is ${generalDecisionCode}`);
  }
  return appendQuery(`${TRANSCODE_PATH}/start.m3u8`, { ...query, 'X-Plex-Token': token });
}

export function getPlaybackSource(
  { serviceId, device }: AdapterContext,
  api: PlexApi,
  options: ItemScope & PlaybackOptions,
): Promise<PlaybackSource> {
  const { itemId, selection } = options;

  return api.runAsViewer(options, async (http, token) => {
    const { Media, duration } = await readItem(http, mediaItemSchema, itemId);
    const media = Media.find(({ id }) => id === selection?.mediaSourceId) ?? Media[0];
    const part = media?.Part[0];
    if (!media || !part) {
      throw createPlaybackRefusal(itemId, 'it has no media part');
    }
    if (selection) {
      await storeSelection(http, part, selection);
    }

    const { subtitleMode, ...plan } = planStream(media, part, options);
    const playSessionId = generateSessionId();
    const sessionQuery = { ...getClientParameters(device), 'X-Plex-Session-Identifier': playSessionId };
    const transcodeQuery = {
      path: getItemPath(itemId),
      mediaIndex: Media.indexOf(media),
      partIndex: media.Part.length > 1 ? JOINED_PARTS_INDEX : 0,
      subtitles: subtitleMode,
      session: playSessionId,
      ...createOutputQuery(options),
      ...sessionQuery,
    };
    const path =
      plan.method === 'directPlay'
        ? appendQuery(part.key, { ...sessionQuery, 'X-Plex-Token': token })
        : await negotiateHlsPath(http, itemId, transcodeQuery, token);

    return {
      ...plan,
      itemId,
      playSessionId,
      stream: { kind: 'service', serviceId, path },
      imageQuery: { 'X-Plex-Token': token },
      durationSec: duration && convertMsToSeconds(duration),
    };
  });
}
