import { ALERT_EVENTS } from '@media-control/companion-protocol/alerts';
import { range } from 'es-toolkit/math/range';

import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { connectSeerr, UNREQUESTED_MOVIE } from '@test/adapters/seerr';
import { connectManager, NOW_MS } from '@test/adapters/servarr';
import { THRESHOLDS } from '@test/factories/alerts';
import { createMediaRequest } from '@test/factories/title-records';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';

import { lidarrDefinition } from '../adapters/lidarr/definition';
import { type CheckOptions, checkService, INITIAL_WATCH_STATE } from './check-service';

const OPTIONS: CheckOptions = {
  serviceId: 'service-1',
  events: [...ALERT_EVENTS],
  thresholds: THRESHOLDS,
  observer: 'app',
  state: INITIAL_WATCH_STATE,
  nowMs: NOW_MS,
};

test('does not report the problems that exist at the first check', async () => {
  const results = await Promise.all([
    checkService(connectManager('radarr').adapter, OPTIONS),
    checkService(connectManager('sonarr').adapter, OPTIONS),
  ]);

  expect(results.flatMap(({ alerts }) => alerts)).toEqual([]);
  expect(results.flatMap(({ state }) => state.seenAlertIds)).toContainEqual(expect.stringMatching(/^importBlocked/));
});

test('lists the imports of all series with their episodes', async () => {
  const outcomes = await connectManager('sonarr').manager.listDownloadOutcomes?.({ sinceMs: 0 });

  expect(outcomes?.[0]).toMatchObject({
    kind: 'imported',
    media: { mediaType: 'tv', tvdbId: expect.any(Number) },
    episodes: [{ seasonNumber: expect.any(Number) }],
  });
});

test.each(['import', 'failure'] as const)("reports a music manager's %s under the album's name", async (event) => {
  const lidarr = createFakeLidarr({ queueRecord: { trackedDownloadState: 'downloadFailed' } });
  const { adapter } = connectFakeServer(lidarrDefinition, lidarr);
  const state = { ...INITIAL_WATCH_STATE, checkedAtMs: NOW_MS };

  const { alerts } = await checkService(adapter, { ...OPTIONS, events: [event], state });

  expect(alerts).toMatchObject([{ event, title: 'Slack Water' }]);
});

test('reports a request that was made since the last check', async () => {
  const { adapter, requestManager } = connectSeerr();
  const options = { ...OPTIONS, nowMs: Date.now() };
  const { state } = await checkService(adapter, options);

  await requestManager.createRequest(UNREQUESTED_MOVIE);
  const { alerts } = await checkService(adapter, { ...options, state });

  expect(alerts).toMatchObject([{ event: 'request', media: UNREQUESTED_MOVIE }]);
});

test.each([
  { droppedIds: [], expectedCount: 25 },
  { droppedIds: ['3'], expectedCount: 24 },
])(
  'reports $expectedCount of 25 new requests when the adapter drops $droppedIds',
  async ({ droppedIds, expectedCount }) => {
    const { adapter, requestManager } = connectSeerr();
    const requests = range(25).map((index) =>
      createMediaRequest({ ...UNREQUESTED_MOVIE, id: String(index), createdAtMs: NOW_MS }),
    );
    jest
      .spyOn(requestManager, 'listRequests')
      .mockImplementation(async (options) =>
        requests.slice(0, options?.limit).filter(({ id }) => !droppedIds.includes(id)),
      );

    const { alerts } = await checkService(adapter, {
      ...OPTIONS,
      state: { ...INITIAL_WATCH_STATE, checkedAtMs: NOW_MS },
    });

    expect(alerts).toHaveLength(expectedCount);
  },
);

test('reports a threshold at the first check', async () => {
  const listHosts = async () => [{ id: 'a', name: 'atlas', sample: { sampledAtMs: 0, temperatureCelsius: 85 } }];

  const { alerts } = await checkService({ hostMonitor: { listHosts } }, OPTIONS);

  expect(alerts).toMatchObject([{ event: 'threshold', metric: 'temperature', title: 'atlas', value: 85 }]);
});

test('makes no request for events that are switched off', async () => {
  const { adapter, requests } = connectManager('radarr');

  await checkService(adapter, { ...OPTIONS, events: ['request'] });

  expect(requests).toEqual([]);
});
