import type { DownloadItem } from '@media-control/services/model/download-client';

import { listProgressRecords } from '@/database/repositories/download-progress-repository';
import { createConnectedPlatform, runEarlierLaunch } from '@test/connected-platform';
import { createDownload } from '@test/factories/downloads';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import type { Runtime } from '../runtime';
import { trackDownloadProgress } from './track-download-progress';

function trackDownload(runtime: Runtime, download: DownloadItem) {
  return trackDownloadProgress(runtime.database, getServiceAt(runtime).id, [download]);
}

afterEach(() => jest.restoreAllMocks());

test('dates unchanged progress from an earlier launch', async () => {
  const { platform } = await createConnectedPlatform(['qbittorrent']);
  const download = createDownload({ lastProgressAtMs: undefined });
  jest.spyOn(Date, 'now').mockReturnValue(1_000);
  await runEarlierLaunch(platform, (runtime) => trackDownload(runtime, download));

  jest.spyOn(Date, 'now').mockReturnValue(901_000);
  const runtime = await startTestRuntime(platform);

  expect(await trackDownload(runtime, download)).toMatchObject([{ lastProgressAtMs: 1_000 }]);
});

test('deletes the record of a finished download', async () => {
  const { platform } = await createConnectedPlatform(['qbittorrent']);
  const runtime = await startTestRuntime(platform);
  await trackDownload(runtime, createDownload());

  await trackDownload(runtime, createDownload({ state: 'seeding' }));

  expect(await listProgressRecords(runtime.database, getServiceAt(runtime).id)).toEqual([]);
});

test('returns the downloads of a service that was just removed', async () => {
  const { database } = await startTestRuntime(createFakePlatform());

  expect(await trackDownloadProgress(database, 'removed', [createDownload()])).toEqual([createDownload()]);
});
