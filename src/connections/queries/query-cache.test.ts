import { range } from 'es-toolkit/math/range';
import { delay } from 'es-toolkit/promise/delay';

import { upsertCachedQuery } from '@/database/repositories/cached-query-repository';
import { createConnectedPlatform, runEarlierLaunch } from '@test/connected-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import type { Runtime } from '../runtime';
import { restoreOlderQuery } from './query-cache';
import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const QUERY_NAME = 'details';

/** The result with index 0 is the oldest of 12. */
async function startWithStoredResults() {
  const { platform } = await createConnectedPlatform(['radarr']);
  await runEarlierLaunch(platform, async (runtime) => {
    const row = { serviceId: getServiceAt(runtime).id, name: QUERY_NAME, data: 'stored' };
    await Promise.all(
      range(12).map((index) =>
        upsertCachedQuery(runtime.database, { ...row, parameters: { index }, fetchedAtMs: 1_000 + index }),
      ),
    );
  });
  return startTestRuntime(platform);
}

function getOptions(runtime: Runtime, index: number, read = async () => 'fetched') {
  const query = defineServiceQuery({
    name: QUERY_NAME,
    capability: 'libraryManager',
    staleTimeMs: STALE_TIME_MS.short,
    isPersisted: true,
    read,
  });
  return query.getOptions(runtime, { service: getServiceAt(runtime), parameters: { index } });
}

test.each([
  [2, 'stored'],
  [1, undefined],
])('a launch restores the ten newest results, so the data of index %i is %s', async (index, expectedData) => {
  const runtime = await startWithStoredResults();

  expect(runtime.queryClient.getQueryData(getOptions(runtime, index).queryKey)).toBe(expectedData);
});

test('an older result is shown with its age when its request fails', async () => {
  const runtime = await startWithStoredResults();
  const options = getOptions(runtime, 0, () => Promise.reject(new Error('The read failed')));

  await Promise.allSettled([runtime.queryClient.query(options)]);

  expect(runtime.queryClient.getQueryState(options.queryKey)).toMatchObject({
    status: 'error',
    data: 'stored',
    dataUpdatedAt: 1_000,
  });
});

test('the answer to its request replaces an older result', async () => {
  const runtime = await startWithStoredResults();
  const options = getOptions(runtime, 0);

  await runtime.queryClient.query(options);

  expect(runtime.queryClient.getQueryData(options.queryKey)).toBe('fetched');
});

test('an older result does not replace one that arrives while it is being read', async () => {
  const runtime = await startWithStoredResults();
  const { queryKey } = getOptions(runtime, 0);
  const key = { serviceId: getServiceAt(runtime).id, name: QUERY_NAME, parameters: { index: 0 } };

  const restoration = restoreOlderQuery(runtime, key);
  runtime.queryClient.setQueryData(queryKey, 'pushed');
  await restoration;

  expect(runtime.queryClient.getQueryData(queryKey)).toBe('pushed');
});

test('an unused result that is not persisted leaves memory, although its query has restored results', async () => {
  const runtime = await startWithStoredResults();
  const { queryKey } = getOptions(runtime, 12);
  runtime.queryClient.setDefaultOptions({ queries: { gcTime: 0 } });

  runtime.queryClient.setQueryData(queryKey, 'search result');
  await delay(0);

  expect(runtime.queryClient.getQueryData(queryKey)).toBeUndefined();
});
