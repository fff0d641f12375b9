import type { ThresholdMetric, Thresholds } from '@media-control/companion-protocol/alerts';
import { difference } from 'es-toolkit/array/difference';

import type { Host } from '../../model/host-monitor';
import type { Pool } from '../../model/storage-host';

/** A value has recovered below this fraction of its limit, so one that hovers around the limit alerts once. */
const RECOVERY_FRACTIONS: Record<ThresholdMetric, number> = { cpu: 0.9, disk: 0.98, temperature: 0.95 };

export interface Reading {
  readingKey: string;
  metric: ThresholdMetric;
  title: string;
  /** In the unit of the metric's threshold. */
  value: number;
}

function createReading(metric: ThresholdMetric, { id, name }: Host | Pool, value: number): Reading {
  return { readingKey: `${metric}:${id}`, metric, title: name, value: Math.round(value) };
}

export function listReadings(hosts: Host[], pools: Pool[]): Reading[] {
  const readings: Reading[] = [];
  for (const host of hosts) {
    const { cpuFraction, temperatureCelsius } = host.sample;
    if (cpuFraction !== undefined) {
      readings.push(createReading('cpu', host, cpuFraction * 100));
    }
    if (temperatureCelsius !== undefined) {
      readings.push(createReading('temperature', host, temperatureCelsius));
    }
  }
  for (const pool of pools) {
    if (pool.usage) {
      readings.push(createReading('disk', pool, (pool.usage.usedBytes / pool.usage.totalBytes) * 100));
    }
  }
  return readings;
}

/** `exceededKeys` are the readings that have alerted and not recovered. A missing reading is not a recovery. */
export function evaluateThresholds(
  readings: Reading[],
  thresholds: Thresholds,
  exceededKeys: string[],
): { crossedReadings: Reading[]; exceededKeys: string[] } {
  const crossedReadings = readings.filter(
    ({ readingKey, metric, value }) => value >= thresholds[metric] && !exceededKeys.includes(readingKey),
  );
  const recoveredKeys = readings
    .filter(({ metric, value }) => value < thresholds[metric] * RECOVERY_FRACTIONS[metric])
    .map(({ readingKey }) => readingKey);

  return {
    crossedReadings,
    exceededKeys: [...difference(exceededKeys, recoveredKeys), ...crossedReadings.map(({ readingKey }) => readingKey)],
  };
}
