import { omit } from 'es-toolkit/object/omit';
import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '@dev/fake-services/http/query-reader';
import { createHttpError, requireFound } from '@dev/fake-services/http/responses';
import { JELLYFIN_API_KEY } from '@dev/fake-services/jellyfin/auth-routes';
import { formatId } from '@dev/fake-services/jellyfin/ids';
import { getItem } from '@dev/fake-services/jellyfin/items';
import { createJellyfinApp } from '@dev/fake-services/jellyfin/jellyfin-app';
import { TICKS_PER_SECOND } from '@dev/fake-services/jellyfin/playback-routes';
import { serialiseUser } from '@dev/fake-services/jellyfin/session-resources';
import { listMarkers } from '@dev/fake-services/state/playback';
import type { StackState } from '@dev/fake-services/state/stack-state';
import type { Video } from '@dev/fake-services/state/title';

const EMBY_API_KEY = 'emby-api-key';
const SYSTEM_INFO = { Id: 'emby-server-id', ServerName: 'Emby', Version: '4.10.2.0', RemoteAddresses: [] };
const FIELDS_ON_REQUEST = ['CommunityRating', 'OfficialRating', 'ProductionYear'];

const resourceSchema = z.record(z.string(), z.unknown());
const pageSchema = z.looseObject({ Items: z.array(resourceSchema) });

function readToken(context: Context) {
  return context.req.header('X-Emby-Token') ?? context.req.query('api_key');
}

function serialiseChapters(video: Video) {
  return listMarkers(video).flatMap(({ kind, startSec, endSec }) =>
    Object.entries(kind === 'intro' ? { IntroStart: startSec, IntroEnd: endSec } : { CreditsStart: startSec }).map(
      ([MarkerType, positionSec]) => ({
        MarkerType,
        StartPositionTicks: positionSec * TICKS_PER_SECOND,
      }),
    ),
  );
}

/** Emby 4.10. It has only Emby's routes and headers, and the fake Jellyfin supplies the resources that the two share. */
export function createFakeEmby(state: StackState) {
  const jellyfin = createJellyfinApp(state);
  const app = new Hono().basePath('/emby');
  const users = Object.values(state.users);
  const findCaller = (context: Context) => state.jellyfinLogins.find(({ token }) => token === readToken(context))?.user;
  const getUser = (userId: string) => requireFound(users.find(({ id }) => formatId('user', id) === userId));

  async function forwardRequest(context: Context, path = context.req.path.replace('/emby', ''), extraQuery = {}) {
    const token = readToken(context) === EMBY_API_KEY ? JELLYFIN_API_KEY : readToken(context);
    const device = context.req.header('X-Emby-Authorization') ?? '';
    const query = new URLSearchParams({ ...context.req.query(), ...context.req.param(), ...extraQuery });
    const body = (await context.req.text()).replaceAll('"ManifestSubtitles":"vtt"', '"EnableSubtitlesInManifest":true');
    const response = await jellyfin.request(`${path}?${query.toString()}`, {
      method: context.req.method,
      headers: { Authorization: `MediaBrowser ${device}, Token="${token ?? ''}"` },
      body: body === '' ? undefined : body,
    });
    if (response.status === 403 || response.status === 404) {
      throw createHttpError(response.status, {});
    }
    return response;
  }

  async function readPage(context: Context, path?: string, extraQuery = {}) {
    const page = pageSchema.parse(await (await forwardRequest(context, path, extraQuery)).json());
    const withheldFields = FIELDS_ON_REQUEST.filter((name) => !readQuery(context).getString('fields')?.includes(name));
    return { ...page, Items: page.Items.map((item) => omit(item, withheldFields)) };
  }

  app.get('/System/Info/Public', (context) => context.json(SYSTEM_INFO));
  app.post('/Users/AuthenticateByName', (context) => forwardRequest(context));

  app.use(async (context, next) =>
    readToken(context) === EMBY_API_KEY || findCaller(context)
      ? next()
      : context.text('Access token is invalid or expired.', 401),
  );

  app.get('/System/Info', (context) => context.json(SYSTEM_INFO));
  app.get('/Sessions', (context) => forwardRequest(context));
  app.get('/Users/Query', (context) =>
    findCaller(context)?.isAdmin === false
      ? context.text('Forbidden', 403)
      : context.json({ Items: users.map(serialiseUser) }),
  );
  app.get('/Users/:id', (context) => context.json(serialiseUser(getUser(context.req.param('id')))));

  app.post('/Users/:id/Policy', async (context) => {
    if (findCaller(context)?.isAdmin === false) {
      return context.text('Forbidden', 403);
    }
    const user = getUser(context.req.param('id'));
    const policy = resourceSchema.parse(await context.req.json());
    if (policy.IsDisabled === true) {
      if (user.isAdmin) {
        return context.text('Administrators cannot be disabled.', 400);
      }
      state.jellyfinLogins = state.jellyfinLogins.filter((login) => login.user !== user);
    }
    user.jellyfinPolicy = policy;
    return context.body(null, 204);
  });

  app.on('GET', ['/Items', '/Shows/:id/Episodes'], async (context) => context.json(await readPage(context)));

  app.get('/Users/:userId/Items/Resume', async (context) => {
    const unfinishedPage = await readPage(context, '/UserItems/Resume');
    const nextUpPage = await readPage(context, '/Shows/NextUp', { enableResumable: 'false' });
    return context.json({
      Items: [...nextUpPage.Items, ...unfinishedPage.Items].slice(0, readQuery(context).getNumber('limit')),
    });
  });

  app.get('/Users/:userId/Items/:id', async (context) => {
    const { id, video } = getItem(state, context.req.param('id'));
    const item = resourceSchema.parse(await (await forwardRequest(context, `/Items/${id}`)).json());
    return context.json({ ...item, Chapters: video && serialiseChapters(video) });
  });

  app.post('/Users/:userId/Items/:id/UserData', (context) =>
    forwardRequest(context, `/UserItems/${context.req.param('id')}/UserData`),
  );
  app.on(['POST', 'DELETE'], '/Users/:userId/PlayedItems/:id', (context) =>
    forwardRequest(context, `/UserPlayedItems/${context.req.param('id')}`),
  );

  app.post('/Items/:id/PlaybackInfo', async (context) => {
    const body = (await (await forwardRequest(context)).text())
      .replace(JELLYFIN_API_KEY, EMBY_API_KEY)
      .replace('ApiKey=', 'api_key=')
      .replace('EnableSubtitlesInManifest=True', 'ManifestSubtitles=vtt');
    return context.body(body, 200, { 'Content-Type': 'application/json' });
  });

  app.on('POST', ['/Sessions/Playing', '/Sessions/Playing/Progress'], async (context) =>
    (await context.req.text()).includes('"PlaySessionId"') ? forwardRequest(context) : context.body(null, 400),
  );
  app.on('POST', ['/Sessions/Playing/Stopped', '/Sessions/Playing/Ping'], (context) => forwardRequest(context));
  app.delete('/Videos/ActiveEncodings', (context) => forwardRequest(context));

  return { type: 'emby', app, credentials: { apiKey: EMBY_API_KEY } };
}
