import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';

import type { HostMonitor, HostSample } from '../../model/host-monitor';
import { BYTES_PER_MEBIBYTE } from '../../parsing/byte-units';
import type { NetdataApi, TimeWindow } from './api';
import type { ChartRow } from './schemas';

const BYTES_PER_KILOBIT = 125;
const HISTORY_POINT_COUNT = 100;

/** Long enough to hold a point of a chart that is collected only every few seconds. */
export const LATEST_WINDOW: TimeWindow = { durationSec: 15, pointCount: 5 };

type UsageCharts = Record<'cpu' | 'memory' | 'network' | 'temperature', ChartRow[]>;

function sumDimensions({ values }: ChartRow): number {
  return sum(Object.values(values));
}

/** Returns one sample for each row, oldest first. Charts are collected at different times, so rows are not joined. */
function mapSamples({ cpu, memory, network, temperature }: UsageCharts): HostSample[] {
  const samples = [
    ...cpu.map((row) => ({
      sampledAtMs: row.timeMs,
      cpuFraction: Math.min((sumDimensions(row) - (row.values.idle ?? 0)) / 100, 1),
    })),
    ...memory.map((row) => ({ sampledAtMs: row.timeMs, memoryFraction: (row.values.used ?? 0) / sumDimensions(row) })),
    ...network.map(({ timeMs, values: { received = 0, sent = 0 } }) => ({
      sampledAtMs: timeMs,
      receiveRateBps: received * BYTES_PER_KILOBIT,
      // Netdata draws sent traffic below the axis, as negative values.
      sendRateBps: Math.abs(sent) * BYTES_PER_KILOBIT,
    })),
    ...temperature.map(({ timeMs, values }) => ({
      sampledAtMs: timeMs,
      temperatureCelsius: Math.max(...Object.values(values)),
    })),
  ];
  return sortBy(samples, ['sampledAtMs']);
}

export function createHostMonitor(api: NetdataApi): HostMonitor {
  async function readUsageCharts(timeWindow: TimeWindow): Promise<UsageCharts> {
    const [cpu, memory, network, temperature] = await Promise.all([
      api.readChart('system.cpu', timeWindow),
      api.readChart('system.ram', timeWindow),
      api.readChart('system.net', timeWindow),
      api.readCpuTemperature(timeWindow),
    ]);
    // An agent that has just started reports a row of zeros.
    return { cpu, memory: memory.filter((row) => sumDimensions(row) > 0), network, temperature };
  }

  return {
    async listHosts() {
      const [{ machineId, hostname, cpuCount }, charts, load, uptime] = await Promise.all([
        api.getAgentInfo(),
        readUsageCharts(LATEST_WINDOW),
        api.readChart('system.load', LATEST_WINDOW),
        api.readChart('system.uptime', LATEST_WINDOW),
      ]);
      const latestMetrics = mapSamples(charts).reduce((metrics, sample) => ({ ...metrics, ...sample }), {});
      const memoryRow = charts.memory.at(-1);
      return [
        {
          id: machineId,
          name: hostname,
          cpuCount,
          uptimeSec: uptime.at(-1)?.values.uptime,
          loadAverage: load.at(-1)?.values.load1,
          memoryTotalBytes: memoryRow && Math.round(sumDimensions(memoryRow) * BYTES_PER_MEBIBYTE),
          sample: { ...latestMetrics, sampledAtMs: Date.now() },
        },
      ];
    },

    async listHistory({ durationSec }) {
      const samples = mapSamples(await readUsageCharts({ durationSec, pointCount: HISTORY_POINT_COUNT }));
      // The history ends now, whatever the agent's clock says.
      const clockOffsetMs = Date.now() - (samples.at(-1)?.sampledAtMs ?? 0);
      return samples.map((sample) => ({ ...sample, sampledAtMs: sample.sampledAtMs + clockOffsetMs }));
    },
  };
}
