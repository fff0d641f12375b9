import { compact } from 'es-toolkit/array/compact';
import { delay } from 'es-toolkit/promise/delay';

import type { ContainerReference, ContainerStats } from '../../model/container-host';
import type { ResourceUsage } from '../container-host/stats-text';
import { type DockerApi, getContainerPath, ignoreErrorStatus } from './api';
import { type StatsSample, statsSchema } from './schemas';

const FIRST_SAMPLE_INTERVAL_MS = 500;
const MAX_SAMPLE_AGE_MS = 30_000;

/** Undefined for a container that is not running. */
export function calculateUsage(
  previous: StatsSample,
  { cpu_stats, memory_stats }: StatsSample,
): ResourceUsage | undefined {
  const { usage, limit, stats } = memory_stats;
  if (usage === undefined) {
    return undefined;
  }
  const containerTimeNs = cpu_stats.cpu_usage.total_usage - previous.cpu_stats.cpu_usage.total_usage;
  const systemTimeNs = cpu_stats.system_cpu_usage - previous.cpu_stats.system_cpu_usage;
  const coreCount = cpu_stats.online_cpus ?? cpu_stats.cpu_usage.percpu_usage?.length ?? 1;
  // Only cgroup v1 reports "cache".
  const pageCacheBytes = stats.cache ?? stats.inactive_file ?? 0;
  return {
    // A restart resets the container's counter, which makes the difference negative.
    cpuPercent:
      systemTimeNs > 0 && containerTimeNs >= 0 ? (containerTimeNs / systemTimeNs) * coreCount * 100 : undefined,
    memoryBytes: Math.max(0, usage - pageCacheBytes),
    memoryLimitBytes: limit,
  };
}

/**
 * Compares each sample with that of the previous call. Letting the Engine take both holds a connection for over a
 * second per container, and Podman leaves `precpu_stats` empty.
 */
export function createStatsReader(api: DockerApi): (containers: ContainerReference[]) => Promise<ContainerStats[]> {
  const latestSamples = new Map<string, { sample: StatsSample; readAtMs: number }>();

  async function fetchSample(containerId: string): Promise<StatsSample> {
    const sample = await api.requestJson(statsSchema, {
      path: `${getContainerPath(containerId)}/stats`,
      query: { stream: false, 'one-shot': true },
    });
    latestSamples.set(containerId, { sample, readAtMs: Date.now() });
    return sample;
  }

  async function readStats(container: ContainerReference): Promise<ContainerStats | undefined> {
    let previousSample = latestSamples.get(container.containerId)?.sample;
    if (!previousSample) {
      previousSample = await fetchSample(container.containerId);
      await delay(FIRST_SAMPLE_INTERVAL_MS);
    }
    const usage = calculateUsage(previousSample, await fetchSample(container.containerId));
    return usage && { ...container, ...usage };
  }

  return async (containers) => {
    for (const [containerId, { readAtMs }] of latestSamples) {
      if (Date.now() - readAtMs > MAX_SAMPLE_AGE_MS) {
        latestSamples.delete(containerId);
      }
    }
    return compact(await Promise.all(containers.map((container) => readStats(container).catch(ignoreErrorStatus))));
  };
}
