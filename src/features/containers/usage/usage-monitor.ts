import {
  type ContainerHost,
  type ContainerReference,
  type ContainerStats,
  getReferenceKey,
} from '@media-control/services/model/container-host';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { delay } from 'es-toolkit/promise/delay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SAMPLE_INTERVAL_MS = 3_000;
/** A row that scrolls into view waits at most this long for its first request. */
const CHECK_INTERVAL_MS = 250;
const MAX_SAMPLE_COUNT = 40;
/** After a longer interruption of the polls, the samples are discarded. */
const MAX_SAMPLE_GAP_MS = 30_000;

export interface UsageMonitor {
  /** The samples of each container, oldest first, by `getReferenceKey`. */
  store: StoreApi<Record<string, ContainerStats[]>>;
  /** Includes the container in the polls until the returned function is called. */
  watchContainer: (container: ContainerReference) => () => void;
  pollStats: (host: Pick<ContainerHost, 'listContainerStats'>, signal: AbortSignal) => Promise<void>;
}

/** Docker needs one request per container, so only those that a mounted component watches are read. */
export function createUsageMonitor(): UsageMonitor {
  const store = createStore<Record<string, ContainerStats[]>>(() => ({}));
  const watchedContainers = new Set<ContainerReference>();
  let nextSampleAtMs = 0;
  let lastSampleAtMs = 0;

  function appendSamples(samples: ContainerStats[]): void {
    lastSampleAtMs = Date.now();
    store.setState((histories) =>
      Object.fromEntries(
        samples.map((sample) => {
          const key = getReferenceKey(sample);
          return [key, [...(histories[key] ?? []), sample].slice(-MAX_SAMPLE_COUNT)];
        }),
      ),
    );
  }

  return {
    store,
    watchContainer(container) {
      watchedContainers.add(container);
      if (!(getReferenceKey(container) in store.getState())) {
        nextSampleAtMs = 0;
      }
      return () => void watchedContainers.delete(container);
    },
    async pollStats(host, signal) {
      if (Date.now() - lastSampleAtMs > MAX_SAMPLE_GAP_MS) {
        store.setState({}, true);
      }
      while (!signal.aborted) {
        if (watchedContainers.size > 0 && Date.now() >= nextSampleAtMs) {
          nextSampleAtMs = Date.now() + SAMPLE_INTERVAL_MS;
          appendSamples(await host.listContainerStats({ containers: uniqBy([...watchedContainers], getReferenceKey) }));
        }
        await attemptAsync(() => delay(CHECK_INTERVAL_MS, { signal }));
      }
    },
  };
}
