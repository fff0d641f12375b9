import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin } from '@test/adapters/jellyfin';

test.each([
  ['an ErrorCode', { MediaSources: [], ErrorCode: 'NotAllowed' }],
  [
    'a source that the user may not transcode',
    { MediaSources: [{ Id: 'film', SupportsDirectPlay: false }], PlaySessionId: 'a' },
  ],
])('reports %s as a refusal to play', async (_description, body) => {
  const { mediaServer } = connectJellyfin({ overrides: overrideResponse('/Items/film/PlaybackInfo', body) });

  await expect(mediaServer.getPlaybackSource({ itemId: 'film', target: 'ios' })).rejects.toMatchObject({
    details: { reason: 'playbackRefused' },
  });
});

test('lists no markers on a server without media segments', async () => {
  const { mediaServer } = connectJellyfin({ overrides: overrideResponse('/MediaSegments/episode', {}, 404) });

  expect(await mediaServer.listMarkers({ itemId: 'episode' })).toEqual([]);
});
