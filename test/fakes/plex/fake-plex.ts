import { orderBy } from 'es-toolkit/array/orderBy';
import { type Context, Hono } from 'hono';

import { requireFound } from '@dev/fake-services/http/responses';
import {
  createVideoItem,
  findNextUpItem,
  getCreatedAtMs,
  getItemWatchState,
  type Item,
  listItems,
  listSeriesItems,
  listVideoItems,
} from '@dev/fake-services/jellyfin/items';
import { saveReportedPosition } from '@dev/fake-services/state/playback';
import type { StackState, User } from '@dev/fake-services/state/stack-state';
import { hasFile } from '@dev/fake-services/state/title';

import { getAccountToken, getServerToken, MACHINE_ID } from './fake-plex-tv';
import { getRatingKey, serialiseDetail, serialiseGuids, serialiseMarkers, serialiseRow } from './metadata-resources';

interface PlexEnv {
  Variables: { user: User };
}

const IDENTITY = { MediaContainer: { machineIdentifier: MACHINE_ID, version: '1.43.4' } };

/** Keyed by the section and the `type` parameter. */
const ITEM_TYPES: Record<string, Item['type']> = { '1/1': 'Movie', '2/2': 'Series', '2/4': 'Episode' };

const SECTIONS = [
  { key: '1', type: 'movie', title: 'Films' },
  { key: '2', type: 'show', title: 'Series' },
  { key: '3', type: 'artist', title: 'Music' },
];

function createRefusal(context: Context, status: 401 | 403) {
  return context.html(
    `<html><head><title>${status === 401 ? 'Unauthorized' : 'Forbidden'}</title></head></html>`,
    status,
  );
}

function createContainer(rows: object[], totalSize?: number) {
  return { MediaContainer: { size: rows.length, totalSize, Metadata: rows.length > 0 ? rows : undefined } };
}

function getItem(state: StackState, ratingKey: string | undefined) {
  return requireFound(listItems(state).find((item) => getRatingKey(item) === ratingKey));
}

function matchesMediaQuery(item: Item, user: User, query: object) {
  const { isPlayed, progress } = getItemWatchState(user, item);
  const filters = {
    [item.video ? 'unwatched' : 'show.unwatchedLeaves']: !isPlayed,
    'viewCount>>': isPlayed,
    inProgress: progress > 0,
  };
  return Object.entries(filters).every(([name, isMatch]) => isMatch || !(name in query));
}

function createLibraryRoutes(state: StackState) {
  const routes = new Hono<PlexEnv>();

  routes.get('/library/sections/all', (context) => context.json({ MediaContainer: { Directory: SECTIONS } }));

  routes.get('/library/sections/:key/all', (context) => {
    const { user } = context.var;
    const query = context.req.query();
    const type = ITEM_TYPES[`${context.req.param('key')}/${query.type ?? ''}`];
    const [sortField, direction] = query.sort?.split(':') ?? [];
    const items = orderBy(
      listItems(state).filter((item) => item.type === type && matchesMediaQuery(item, user, query)),
      [(item) => (sortField === 'audienceRating' ? item.title.rating : getCreatedAtMs(item))],
      [direction === 'desc' ? 'desc' : 'asc'],
    );
    const rows = items
      .slice(Number(query['X-Plex-Container-Start'] ?? 0))
      .slice(0, Number(query['X-Plex-Container-Size'] ?? Infinity))
      .map((item) => ({
        ...serialiseRow(item, user),
        Guid: query.includeGuids === '1' ? serialiseGuids(item) : undefined,
      }));
    return context.json(createContainer(rows, items.length));
  });

  routes.get('/library/metadata/:key/allLeaves', (context) => {
    const { videos } = getItem(state, context.req.param('key'));
    return context.json(createContainer(videos.map((video) => serialiseRow(createVideoItem(video), context.var.user))));
  });

  routes.get('/hubs/continueWatching', (context) => {
    const { user } = context.var;
    const isStarted = (item: Item) => getItemWatchState(user, item).progress > 0;
    const nextEpisodes = listSeriesItems(state).flatMap((series) => findNextUpItem(user, series) ?? []);
    const items = [...nextEpisodes.filter((item) => !isStarted(item)), ...listVideoItems(state).filter(isStarted)];
    const rows = items.slice(0, Number(context.req.query('count') ?? 6)).map((item) => serialiseRow(item, user));
    return context.json({ MediaContainer: { Hub: [{ type: 'mixed', Metadata: rows }] } });
  });

  routes.get('/status/sessions', (context) => {
    const rows = state.playbackSessions.flatMap(({ user, video, deviceName, isTranscoding }, index) =>
      hasFile(video)
        ? {
            ...serialiseRow(createVideoItem(video), user),
            sessionKey: String(index),
            User: { title: user.name },
            Player: { title: deviceName, state: 'playing' },
            TranscodeSession: isTranscoding ? { videoDecision: 'transcode' } : undefined,
          }
        : [],
    );
    return context.var.user.isAdmin ? context.json(createContainer(rows)) : createRefusal(context, 403);
  });

  routes.put('/:provider/:action{(?:un)?scrobble}', (context) => {
    const isPlayed = context.req.param('action') === 'scrobble';
    for (const { id } of getItem(state, context.req.query('key')).videos) {
      context.var.user.watchStatesByVideoId.set(id, { isPlayed, progress: 0, lastPlayedAtMs: state.nowMs });
    }
    return context.html('');
  });

  return routes;
}

function createPlaybackRoutes(state: StackState) {
  const routes = new Hono<PlexEnv>();
  /** Keyed by user id and part id. */
  const selectedStreamIds = new Map<string, number[]>();

  routes.get('/library/metadata/:keys', (context) => {
    const { user } = context.var;
    const items = context.req
      .param('keys')
      .split(',')
      .map((key) => getItem(state, key));
    const rows = items.map((item) => ({
      ...serialiseDetail(item, user, item.video && selectedStreamIds.get(`${user.id}/${item.video.id}`)),
      Marker: context.req.query('includeMarkers') === '1' ? serialiseMarkers(item) : undefined,
    }));
    return context.json(createContainer(rows));
  });

  routes.put('/library/parts/:id', (context) => {
    const { audioStreamID, subtitleStreamID } = context.req.query();
    selectedStreamIds.set(
      `${context.var.user.id}/${context.req.param('id')}`,
      [audioStreamID, subtitleStreamID].map(Number),
    );
    return context.html('');
  });

  routes.get('/video/:provider/transcode/universal/decision', (context) => {
    const { session, 'X-Plex-Platform': platform, 'X-Plex-Client-Profile-Extra': profile = '' } = context.req.query();
    if (!session || platform !== 'Generic') {
      return context.body(null, 400);
    }
    if (!/add-transcode-target\(type=videoProfile[^)]*protocol=hls/.test(profile)) {
      return context.json({ MediaContainer: { generalDecisionCode: 2000 } });
    }
    state.transcodeSessionIds.add(session);
    return context.json({ MediaContainer: { generalDecisionCode: 1001 } });
  });

  routes.get('/video/:provider/transcode/universal/ping', (context) =>
    context.body(null, state.transcodeSessionIds.has(context.req.query('session') ?? '') ? 200 : 404),
  );

  routes.get('/video/:provider/transcode/universal/stop', (context) =>
    context.body(null, state.transcodeSessionIds.delete(context.req.query('session') ?? '') ? 200 : 404),
  );

  routes.post('/:provider/timeline', (context) => {
    const video = requireFound(getItem(state, context.req.query('ratingKey')).video);
    saveReportedPosition(state, context.var.user, video, Number(context.req.query('time')) / 1000);
    return context.json({ MediaContainer: { size: 0 } });
  });

  return routes;
}

/** Plex Media Server 1.43. A route's `:provider` stands for Plex's ":" segment, which Hono cannot match literally. */
export function createFakePlex(state: StackState) {
  const app = new Hono();
  const routes = new Hono<PlexEnv>();

  // Of the account tokens, a server accepts only its owner's.
  routes.use(async (context, next) => {
    const token = context.req.header('X-Plex-Token') ?? context.req.query('X-Plex-Token');
    const user = Object.values(state.users).find(
      (candidate) => token === getServerToken(candidate) || (candidate.isAdmin && token === getAccountToken(candidate)),
    );
    if (!user) {
      return createRefusal(context, 401);
    }
    context.set('user', user);
    return next();
  });
  routes.route('/', createLibraryRoutes(state));
  routes.route('/', createPlaybackRoutes(state));

  app.get('/identity', (context) => context.json(IDENTITY));
  app.route('/', routes);

  return { type: 'plex', app, credentials: { token: getAccountToken(state.users.alex) } };
}
