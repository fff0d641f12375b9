import type { ConnectionOptions } from '@test/adapters/connect-fake-server';
import { connectMediaServer, FILM_SLUG, type MediaServerType } from '@test/adapters/media-servers';

const ADMIN = { credentials: { username: 'alex', password: 'alex-password' } };

async function startFilm(type: MediaServerType, options: ConnectionOptions) {
  const connection = connectMediaServer(type, options);
  const { mediaServer, getVideoId, getViewerId } = connection;
  const itemId = getVideoId(FILM_SLUG);
  const source = await mediaServer.getPlaybackSource({ itemId, target: 'ios' });
  return { ...connection, itemId, source, mayaId: getViewerId('maya') };
}

describe.each([
  ['jellyfin', 'an API key', {}],
  ['jellyfin', 'a password', ADMIN],
  ['emby', 'an API key', {}],
  ['emby', 'a password', ADMIN],
  ['plex', 'an account token', {}],
] as const)('%s with %s', (type, _description, options) => {
  test.each(['progress', 'pause', 'stop'] as const)('saves the position of a %s report', async (event) => {
    const { mediaServer, itemId, source } = await startFilm(type, options);

    await mediaServer.reportProgress({ source, event, positionSec: 1200.4 });

    expect(await mediaServer.getPlayableItem({ itemId })).toMatchObject({ positionSec: 1200, isPlayed: false });
  });

  test('saves the position for the chosen viewer only', async () => {
    const { mediaServer, itemId, source, mayaId } = await startFilm(type, options);

    await mediaServer.reportProgress({ viewerId: mayaId, source, event: 'stop', positionSec: 1200.4 });

    expect(await mediaServer.getPlayableItem({ itemId, viewerId: mayaId })).toMatchObject({ positionSec: 1200 });
    expect(await mediaServer.getPlayableItem({ itemId })).toMatchObject({ positionSec: 0, isPlayed: false });
  });

  test('marks an item as played when it stops at its end', async () => {
    const { mediaServer, itemId, source } = await startFilm(type, options);

    await mediaServer.reportProgress({ source, event: 'stop', positionSec: Number(source.durationSec) });

    expect(await mediaServer.getPlayableItem({ itemId })).toMatchObject({ positionSec: 0, isPlayed: true });
  });

  test.each([
    ['start', 1],
    ['pause', 1],
    ['stop', 0],
  ] as const)('after a %s report the server has %i transcodes', async (event, expectedCount) => {
    const { mediaServer, source, state } = await startFilm(type, options);

    await mediaServer.reportProgress({ source, event, positionSec: 1200 });

    expect(state.transcodeSessionIds.size).toBe(expectedCount);
  });

  test('saves a position outside playback', async () => {
    const { mediaServer, itemId, source, mayaId } = await startFilm(type, options);

    await mediaServer.savePosition({ itemId, viewerId: mayaId, positionSec: 900.5, durationSec: source.durationSec });

    expect(await mediaServer.getPlayableItem({ itemId, viewerId: mayaId })).toMatchObject({ positionSec: 900 });
  });
});

test.each(['start', 'progress', 'pause', 'stop'] as const)(
  'jellyfin receives a %s report for its dashboard with an API key',
  async (event) => {
    const { mediaServer, source, state } = await startFilm('jellyfin', {});

    await mediaServer.reportProgress({ source, event, positionSec: 12 });

    expect(state.playbackReports).toMatchObject([{ event, positionSec: 12 }]);
  },
);
