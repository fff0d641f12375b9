import type { Host, HostMetric, HostSample } from '@media-control/services/model/host-monitor';

export const CHART_DURATION_MS = 5 * 60_000;
/** After a longer pause in polling, a line between two samples would show values that nobody measured. */
const MAX_SAMPLE_GAP_MS = 30_000;

export interface SampledHost extends Host {
  /** Oldest first, ending with `sample`. */
  samples: HostSample[];
}

export interface Reading {
  timeMs: number;
  value: number;
}

function selectRecentSamples(samples: HostSample[], latest: HostSample): HostSample[] {
  return samples.filter(
    ({ sampledAtMs }) => sampledAtMs < latest.sampledAtMs && sampledAtMs >= latest.sampledAtMs - CHART_DURATION_MS,
  );
}

/** Continues each of `hosts` from the samples that earlier polls collected for it. */
export function appendSamples(previousHosts: SampledHost[], hosts: SampledHost[]): SampledHost[] {
  return hosts.map((host) => {
    const previous = previousHosts.find(({ id }) => id === host.id);
    return previous && host.sample.sampledAtMs - previous.sample.sampledAtMs <= MAX_SAMPLE_GAP_MS
      ? { ...host, samples: [...selectRecentSamples(previous.samples, host.sample), host.sample] }
      : host;
  });
}

/** Fills the time before the first polled sample from the service's own `history`. */
export function prependHistory({ sample, samples }: SampledHost, history: HostSample[]): HostSample[] {
  const [firstSample = sample] = samples;
  const earlierSamples = selectRecentSamples(history, sample).filter(
    ({ sampledAtMs }) => sampledAtMs < firstSample.sampledAtMs,
  );
  return [...earlierSamples, ...samples];
}

export function listReadings(samples: HostSample[], metric: HostMetric): Reading[] {
  return samples.flatMap((sample) => {
    const value = sample[metric];
    return value === undefined ? [] : [{ timeMs: sample.sampledAtMs, value }];
  });
}
