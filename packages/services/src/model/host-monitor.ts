/** A host's usage at one instant. A metric that the service does not measure is absent. */
export interface HostSample {
  sampledAtMs: number;
  /** From 0 to 1, over all cores. */
  cpuFraction?: number;
  /** From 0 to 1, without caches where the service tells them apart. */
  memoryFraction?: number;
  /** Bytes per second, over the physical interfaces. */
  receiveRateBps?: number;
  sendRateBps?: number;
  /** Of the CPU. */
  temperatureCelsius?: number;
}

export type HostMetric = Exclude<keyof HostSample, 'sampledAtMs'>;

export interface Host {
  /** Unique within the service. */
  id: string;
  name: string;
  uptimeSec?: number;
  /** Over the last minute. */
  loadAverage?: number;
  cpuCount?: number;
  memoryTotalBytes?: number;
  /** Dated by the device's clock. */
  sample: HostSample;
}

export interface HostMonitor {
  /** One host, or each online node of a cluster. */
  listHosts(): Promise<Host[]>;
  /** The samples of the last `durationSec`, oldest first. Absent when the service keeps none. */
  listHistory?(options: { hostId: string; durationSec: number }): Promise<HostSample[]>;
}
