import { type ContainerReference, getReferenceKey } from '@media-control/services/model/container-host';

import { createUsageMonitor } from './usage-monitor';

const WEB = { environmentId: 'atlas', containerId: 'web' };

function startMonitor() {
  const monitor = createUsageMonitor();
  const listContainerStats = jest.fn(async ({ containers }: { containers: ContainerReference[] }) =>
    containers.map((container) => ({ ...container, memoryBytes: 1 })),
  );
  void monitor.pollStats({ listContainerStats }, new AbortController().signal);
  return { ...monitor, listContainerStats };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reads a container that two components watch once', async () => {
  const { watchContainer, listContainerStats } = startMonitor();
  watchContainer({ ...WEB });
  watchContainer({ ...WEB });

  await jest.advanceTimersByTimeAsync(1_000);

  expect(listContainerStats.mock.calls).toEqual([[{ containers: [WEB] }]]);
});

test('stops reading a container that is no longer watched', async () => {
  const { watchContainer, listContainerStats } = startMonitor();
  const unwatchContainer = watchContainer(WEB);
  await jest.advanceTimersByTimeAsync(1_000);

  unwatchContainer();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listContainerStats).toHaveBeenCalledTimes(1);
});

test('keeps the last 40 samples', async () => {
  const { watchContainer, store } = startMonitor();
  watchContainer(WEB);

  await jest.advanceTimersByTimeAsync(150_000);

  expect(store.getState()[getReferenceKey(WEB)]).toHaveLength(40);
});

test('discards the samples when polling resumes after a minute without any', async () => {
  const { watchContainer, store, pollStats, listContainerStats } = startMonitor();
  const unwatchContainer = watchContainer(WEB);
  await jest.advanceTimersByTimeAsync(1_000);
  unwatchContainer();
  await jest.advanceTimersByTimeAsync(60_000);

  await pollStats({ listContainerStats }, AbortSignal.abort());

  expect(store.getState()).toEqual({});
});
