import type { HostMonitor, HostSample } from '@media-control/services/model/host-monitor';
import { secondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { requireValue } from '../errors';
import { getFluctuation } from './fluctuation';

const HISTORY_INTERVAL_MS = 3_000;

/** A host, with the averages around which its metrics move. */
export interface SceneHost extends Required<Omit<HostSample, 'sampledAtMs' | 'temperatureCelsius'>> {
  name: string;
  uptimeDays: number;
  cpuCount: number;
  memoryTotalBytes: number;
  temperatureCelsius?: number;
}

export const ATLAS: SceneHost = {
  name: 'atlas',
  uptimeDays: 41,
  cpuCount: 4,
  memoryTotalBytes: 32 * 2 ** 30,
  cpuFraction: 0.23,
  memoryFraction: 0.61,
  receiveRateBps: 14_000_000,
  sendRateBps: 2_600_000,
  temperatureCelsius: 48,
};

function createSample(host: SceneHost, sampledAtMs: number): HostSample {
  function applyFluctuation(average: number, amplitude: number, seed: number): number {
    return average * (1 + amplitude * getFluctuation(sampledAtMs, host.uptimeDays + seed));
  }

  return {
    sampledAtMs,
    cpuFraction: clamp(applyFluctuation(host.cpuFraction, 0.6, 0), 0, 1),
    memoryFraction: clamp(applyFluctuation(host.memoryFraction, 0.06, 1), 0, 1),
    receiveRateBps: applyFluctuation(host.receiveRateBps, 0.7, 2),
    sendRateBps: applyFluctuation(host.sendRateBps, 0.8, 3),
    temperatureCelsius: host.temperatureCelsius && applyFluctuation(host.temperatureCelsius, 0.12, 0),
  };
}

export function createHostMonitor(getNowMs: () => number, hosts: readonly SceneHost[]): HostMonitor {
  const startedAtMs = getNowMs();

  return {
    async listHosts() {
      const nowMs = getNowMs();
      return hosts.map((host) => {
        const sample = createSample(host, nowMs);
        return {
          id: host.name,
          name: host.name,
          uptimeSec: host.uptimeDays * secondsInDay + (nowMs - startedAtMs) / 1000,
          loadAverage: (sample.cpuFraction ?? 0) * host.cpuCount,
          cpuCount: host.cpuCount,
          memoryTotalBytes: host.memoryTotalBytes,
          sample,
        };
      });
    },

    async listHistory({ hostId, durationSec }) {
      const nowMs = getNowMs();
      const host = requireValue(
        hosts.find(({ name }) => name === hostId),
        `Host ${hostId}`,
      );
      return range(nowMs - durationSec * 1000, nowMs, HISTORY_INTERVAL_MS).map((timeMs) => createSample(host, timeMs));
    },
  };
}
