import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { requireFound } from '../http/responses';
import { getDurationSec, listMarkers, saveReportedPosition } from '../state/playback';
import type { PlaybackReport, StackState } from '../state/stack-state';
import type { StoredVideo } from '../state/title';
import { type JellyfinEnv, readToken, requireViewer } from './auth-routes';
import { serialiseUserData } from './item-resources';
import { createVideoItem, getItem, getWatchState } from './items';
import { negotiateMediaSource, playbackInfoRequestSchema } from './stream-negotiation';

export const TICKS_PER_SECOND = 10_000_000;

const secondsSchema = z.int().transform((ticks) => ticks / TICKS_PER_SECOND);
const reportSchema = z.object({
  ItemId: z.string(),
  PositionTicks: secondsSchema.optional(),
  IsPaused: z.boolean().default(false),
});
const userDataSchema = z.object({
  PlaybackPositionTicks: secondsSchema.optional(),
  Played: z.boolean().optional(),
  LastPlayedDate: z.iso.datetime().transform(Date.parse).optional(),
});

export function createPlaybackRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();
  const getVideo = (itemId: string): StoredVideo => requireFound(getItem(state, itemId).video);

  /** Saves the position for the caller's user; an API key has none. A stop without a position means the end. */
  async function handleReport(context: Context<JellyfinEnv>, event: PlaybackReport['event']): Promise<Response> {
    const report = reportSchema.parse(await context.req.json());
    const video = getVideo(report.ItemId);
    const positionSec = report.PositionTicks ?? (event === 'stop' ? getDurationSec(video) : 0);
    state.playbackReports.push({ event: report.IsPaused ? 'pause' : event, videoId: video.id, positionSec });
    if (context.var.caller && event !== 'start') {
      saveReportedPosition(state, context.var.caller, video, positionSec);
    }
    return context.body(null, 204);
  }

  routes.post('/Items/:id/PlaybackInfo', async (context) => {
    const request = playbackInfoRequestSchema.parse(await context.req.json());
    const playSessionId = randomUUID().replaceAll('-', '');
    const sessionQuery = { PlaySessionId: playSessionId, ApiKey: readToken(context) ?? '' };
    const source = negotiateMediaSource(getVideo(context.req.param('id')), request, sessionQuery);
    if (source.TranscodingUrl !== undefined) {
      state.transcodeSessionIds.add(playSessionId);
    }
    return context.json({ MediaSources: [source], PlaySessionId: playSessionId });
  });

  routes.post('/Sessions/Playing', (context) => handleReport(context, 'start'));
  routes.post('/Sessions/Playing/Progress', (context) => handleReport(context, 'progress'));
  routes.post('/Sessions/Playing/Stopped', (context) => handleReport(context, 'stop'));
  routes.post('/Sessions/Playing/Ping', (context) => context.body(null, 204));

  routes.delete('/Videos/ActiveEncodings', (context) => {
    const query = readQuery(context);
    const playSessionId = query.getString('playSessionId');
    if (!playSessionId || !query.getString('deviceId')) {
      return context.body(null, 400);
    }
    state.transcodeSessionIds.delete(playSessionId);
    return context.body(null, 204);
  });

  // Stores the given properties as they are, without the thresholds of a report.
  routes.post('/UserItems/:id/UserData', async (context) => {
    const viewer = requireViewer(state, context);
    const video = getVideo(context.req.param('id'));
    const {
      PlaybackPositionTicks: positionSec,
      Played,
      LastPlayedDate,
    } = userDataSchema.parse(await context.req.json());
    const { isPlayed, progress, lastPlayedAtMs } = getWatchState(viewer, video);
    viewer.watchStatesByVideoId.set(video.id, {
      isPlayed: Played ?? isPlayed,
      progress: positionSec === undefined ? progress : positionSec / getDurationSec(video),
      lastPlayedAtMs: LastPlayedDate ?? lastPlayedAtMs,
    });
    return context.json(serialiseUserData(createVideoItem(video), viewer));
  });

  routes.get('/MediaSegments/:id', (context) => {
    const itemId = context.req.param('id');
    const segments = listMarkers(getVideo(itemId)).map(({ kind, startSec, endSec }) => ({
      ItemId: itemId,
      Type: kind === 'intro' ? 'Intro' : 'Outro',
      StartTicks: startSec * TICKS_PER_SECOND,
      EndTicks: endSec * TICKS_PER_SECOND,
    }));
    return context.json({ Items: segments, TotalRecordCount: segments.length, StartIndex: 0 });
  });

  return routes;
}
