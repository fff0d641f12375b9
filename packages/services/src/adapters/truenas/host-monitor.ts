import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { HostMonitor, HostSample } from '../../model/host-monitor';
import { isPhysicalInterface } from '../server/network-interfaces';
import type { TruenasApi } from './api';
import { type Realtime, realtimeSchema, systemInfoSchema } from './schemas';

/** Linux counts the ZFS cache as used memory, although ZFS releases it on demand. */
function getMemoryFraction(memory: NonNullable<Realtime['memory']>): number {
  return clamp(1 - (memory.physical_memory_available + memory.arc_size) / memory.physical_memory_total, 0, 1);
}

function mapRealtime({ cpu, memory, interfaces = {} }: Realtime): HostSample {
  const rates = Object.entries(interfaces).flatMap(([name, rate]) => (isPhysicalInterface(name) ? [rate] : []));
  return {
    sampledAtMs: Date.now(),
    cpuFraction: cpu && cpu.cpu.usage / 100,
    temperatureCelsius: cpu?.cpu.temp,
    memoryFraction: memory && getMemoryFraction(memory),
    ...(rates.length > 0 && {
      receiveRateBps: sumBy(rates, (rate) => rate.received_bytes_rate),
      sendRateBps: sumBy(rates, (rate) => rate.sent_bytes_rate),
    }),
  };
}

export function createHostMonitor(api: TruenasApi): HostMonitor {
  return {
    async listHosts() {
      const [info, eventFields] = await Promise.all([
        api.callMethod(systemInfoSchema, 'system.info'),
        api.readEvent('reporting.realtime'),
      ]);
      return [
        {
          id: info.hostname,
          name: info.hostname,
          uptimeSec: info.uptime_seconds,
          loadAverage: info.loadavg[0],
          cpuCount: info.cores,
          memoryTotalBytes: info.physmem,
          sample: mapRealtime(realtimeSchema.catch({}).parse(eventFields)),
        },
      ];
    },
  };
}
