import type { HttpClient } from '../../http/http-client';
import type { PlaybackPosition, ProgressReport } from '../../model/playback';
import { createPlaybackRefusal } from '../media-server/errors';
import { getItemPath } from './item-queries';
import { timelineSchema } from './schemas';
import { TRANSCODE_PATH } from './transcode-query';

const STATE_BY_EVENT = { start: 'playing', progress: 'playing', pause: 'paused', stop: 'stopped' };

/** Fails with reason `playbackRefused` when the server has ended a running playback. */
export async function sendTimeline(
  http: HttpClient,
  event: ProgressReport['event'],
  { itemId, positionSec, durationSec }: PlaybackPosition & { itemId: string },
): Promise<void> {
  const { terminationCode } = await http.requestJson(timelineSchema, {
    method: 'POST',
    path: '/:/timeline',
    query: {
      ratingKey: itemId,
      key: getItemPath(itemId),
      state: STATE_BY_EVENT[event],
      time: Math.round(positionSec * 1000),
      duration: durationSec && Math.round(durationSec * 1000),
    },
  });
  if (terminationCode !== undefined && event !== 'stop') {
    throw createPlaybackRefusal(itemId, `terminationCode is ${terminationCode}`);
  }
}

/** A paused player requests no segments, so only a ping keeps its transcode alive. */
async function updateTranscode(http: HttpClient, { event, source }: ProgressReport): Promise<void> {
  if (source.method === 'hls' && (event === 'pause' || event === 'stop')) {
    await http.sendRequest({
      path: `${TRANSCODE_PATH}/${event === 'pause' ? 'ping' : 'stop'}`,
      query: { session: source.playSessionId },
      // The transcode has not started, or has already ended.
      isExpectedResponse: ({ status }) => status === 404,
    });
  }
}

export async function reportProgress(http: HttpClient, report: ProgressReport): Promise<void> {
  const { event, positionSec } = report;
  const { itemId, durationSec, playSessionId } = report.source;
  const sessionClient = http.withDefaults({ headers: { 'X-Plex-Session-Identifier': playSessionId } });
  await Promise.all([
    sendTimeline(sessionClient, event, { itemId, positionSec, durationSec }),
    updateTranscode(sessionClient, report),
  ]);
}
