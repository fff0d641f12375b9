import { SERVICE_DEFINITIONS } from '@media-control/services/registry';
import { difference } from 'es-toolkit/array/difference';

import {
  createSampleStack,
  getDownload,
  getLatestRequest,
  getQueueItem,
  getReference,
  SAMPLE_START_MS,
} from '@test/sample-stack';

import { createSampleAdapters } from './sample-adapters';
import { SAMPLE_SERVICES } from './sample-services';

async function requestFilm({ elapsedSec }: { elapsedSec: number }) {
  const stack = createSampleStack();
  await stack.seerr.createRequest(getReference('mumblemoss'));
  stack.advanceClock({ seconds: elapsedSec });
  return stack;
}

test('creates an adapter for each sample service', () => {
  const adapters = createSampleAdapters({ getNowMs: () => SAMPLE_START_MS });

  expect([...adapters.keys()]).toEqual(SAMPLE_SERVICES.map((service) => service.id));
});

test('implements every capability except syncStore, because sample data is never synced', () => {
  const adapters = createSampleAdapters({ getNowMs: () => SAMPLE_START_MS });
  const allCapabilities = SERVICE_DEFINITIONS.flatMap(({ capabilities }) => capabilities);

  const sampleCapabilities = [...adapters.values()].flatMap((adapter) => Object.keys(adapter));

  expect(difference<string>(allCapabilities, sampleCapabilities)).toEqual(['syncStore']);
});

test('shares no state with adapters that were created earlier', async () => {
  await requestFilm({ elapsedSec: 45 });

  expect(await createSampleStack().radarr.findTitle(getReference('mumblemoss'))).toBeNull();
});

describe('a requested film', () => {
  test('is added to its manager at once', async () => {
    const { radarr } = await requestFilm({ elapsedSec: 0 });

    expect(await radarr.findTitle(getReference('mumblemoss'))).toMatchObject({
      isMonitored: true,
      fileStatus: 'missing',
    });
  });

  test.each([
    { elapsedSec: 4, state: 'downloading', progress: 0 },
    { elapsedSec: 21, state: 'downloading', progress: 0.5 },
    { elapsedSec: 40, state: 'importing', progress: 1 },
  ])('is $state at progress $progress after $elapsedSec s', async ({ elapsedSec, state, progress }) => {
    const { radarr } = await requestFilm({ elapsedSec });

    expect(await getQueueItem(radarr, 'mumblemoss')).toMatchObject({ state, progress: expect.closeTo(progress) });
  });

  test('has the same download id in its manager and its client', async () => {
    const { radarr, qbittorrent } = await requestFilm({ elapsedSec: 21 });

    const download = await getDownload(qbittorrent, 'Mumblemoss');

    expect(await getQueueItem(radarr, 'mumblemoss')).toMatchObject({ downloadId: download.id });
  });

  test.each([
    { elapsedSec: 44, status: 'approved' },
    { elapsedSec: 45, status: 'available' },
  ])('has an $status request after $elapsedSec s', async ({ elapsedSec, status }) => {
    const { seerr } = await requestFilm({ elapsedSec });

    expect(await getLatestRequest(seerr, 'mumblemoss')).toMatchObject({ status });
  });

  test('leads Recently Added after 45 s', async () => {
    const { jellyfin } = await requestFilm({ elapsedSec: 45 });

    expect(await jellyfin.listRecentlyAdded({ limit: 1 })).toMatchObject([{ name: 'Mumblemoss' }]);
  });

  test('has each step in its history at the due time, however late it is read', async () => {
    const { radarr } = await requestFilm({ elapsedSec: 3600 });

    expect(await radarr.listHistory({ itemId: 'mumblemoss' })).toMatchObject([
      { kind: 'imported', occurredAtMs: SAMPLE_START_MS + 45_000 },
      { kind: 'grabbed', occurredAtMs: SAMPLE_START_MS + 4_000 },
    ]);
  });

  test('keeps its progress when the clock moves backwards', async () => {
    const { qbittorrent, advanceClock } = await requestFilm({ elapsedSec: 21 });
    const { progress } = await getDownload(qbittorrent, 'Mumblemoss');

    advanceClock({ minutes: -5 });

    expect(await getDownload(qbittorrent, 'Mumblemoss')).toMatchObject({ progress });
  });
});
