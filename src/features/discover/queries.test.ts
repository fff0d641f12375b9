import { listCachedQueries } from '@/database/repositories/cached-query-repository';
import { createConnectedPlatform } from '@test/connected-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { feedPageQuery } from './queries';

test.each([
  [1, 1],
  [2, 0],
])('reading page %i of a feed stores %i rows for offline use', async (pageNumber, expectedRowCount) => {
  const { platform } = await createConnectedPlatform(['seerr']);
  const runtime = await startTestRuntime(platform);
  const service = getServiceAt(runtime);

  await runtime.queryClient.query(
    feedPageQuery.getOptions(runtime, { service, parameters: { feed: 'trending', pageNumber } }),
  );

  expect(await listCachedQueries(runtime.database, [service.id])).toHaveLength(expectedRowCount);
});
