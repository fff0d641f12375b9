import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeTautulli, SESSION } from '@test/fakes/media-tools/fake-tautulli';

import { tautulliDefinition } from './definition';

function connectTautulli(options?: ConnectionOptions) {
  return connectFakeServer(tautulliDefinition, createFakeTautulli(), options);
}

test('is recognised without a key', async () => {
  expect(await tautulliDefinition.probeIdentity(connectTautulli().http)).toEqual({});
});

test('reports the version', async () => {
  expect(await connectTautulli().adapter.testConnection()).toEqual({ version: '2.19.2' });
});

test.each([
  [401, { credentials: { apiKey: 'wrong' } }],
  [200, { overrides: overrideResponse('/api/v2', { response: { result: 'error', message: 'Invalid apikey' } }) }],
])('reports a key that is refused with status %i', async (_, options) => {
  await expect(connectTautulli(options).adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test("lists the video sessions under Plex's ids", async () => {
  expect(await connectTautulli().adapter.watchTracker?.listSessions()).toMatchObject([
    {
      id: '27',
      isPaused: true,
      playMethod: 'directStream',
      item: { itemId: '153', titleName: 'Ringfall', episode: { episodeNumber: 3 }, positionSec: 600 },
    },
  ]);
});

test('lists a stream from outside the library', async () => {
  const data = { sessions: [{ ...SESSION, rating_key: '5d776b59ad5437001f79c6f8' }] };
  const overrides = overrideResponse('/api/v2', { response: { result: 'success', data } });

  expect(await connectTautulli({ overrides }).adapter.watchTracker?.listSessions()).toHaveLength(1);
});

test('lists no session while Plex is unreachable', async () => {
  const overrides = overrideResponse('/api/v2', { response: { result: 'success', data: {} } });

  expect(await connectTautulli({ overrides }).adapter.watchTracker?.listSessions()).toEqual([]);
});

test('lists the recent plays', async () => {
  const page = await connectTautulli().adapter.watchTracker?.listRecentPlays({});

  expect(page?.items).toMatchObject([
    { viewerName: 'Alex', progress: 0.96, endedAtMs: 1_799_400_000_000, item: { titleItemId: '44', isPlayed: true } },
  ]);
});

test.each([
  [undefined, '200'],
  ['200', undefined],
])('in a history of 201 plays, follows the cursor %s with %s', async (cursor, nextCursor) => {
  const overrides = overrideResponse('/api/v2', {
    response: { result: 'success', data: { recordsFiltered: 201, data: [] } },
  });

  expect(await connectTautulli({ overrides }).adapter.watchTracker?.listRecentPlays({ cursor })).toEqual({
    items: [],
    nextCursor,
  });
});

test('requests a history without running sessions and with resumed plays merged', async () => {
  const { adapter, requests } = connectTautulli();

  await adapter.watchTracker?.listRecentPlays({});

  expect(requests[0]?.url).toContain('grouping=1&include_activity=0');
});

test('keeps the key out of the plays, which are cached', async () => {
  const plays = await connectTautulli().adapter.watchTracker?.listRecentPlays({});

  expect(JSON.stringify(plays)).not.toContain(createFakeTautulli().credentials.apiKey);
});

test("lists each viewer's total", async () => {
  expect(await connectTautulli().adapter.watchTracker?.listViewerTotals({ dayCount: 30 })).toEqual([
    { viewerName: 'Alex', durationSec: 7200 },
  ]);
});
