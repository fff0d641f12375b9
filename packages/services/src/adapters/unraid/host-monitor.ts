import { sumBy } from 'es-toolkit/math/sumBy';

import type { HostMonitor } from '../../model/host-monitor';
import { cacheResults } from '../server/cache-results';
import { isPhysicalInterface } from '../server/network-interfaces';
import type { UnraidApi } from './api';
import { cpuTemperatureSchema, loadSchema, networkSchema, systemSchema } from './schemas';

// The server starts several processes for each `info` query.
const SYSTEM_MAX_AGE_MS = 5 * 60_000;
const TEMPERATURE_MAX_AGE_MS = 15_000;

export function createHostMonitor(api: UnraidApi): HostMonitor {
  const getSystem = cacheResults(() => api.runQuery(systemSchema, 'system'), SYSTEM_MAX_AGE_MS);
  const getTemperature = cacheResults(
    () => api.runOptionalQuery(cpuTemperatureSchema, 'cpuTemperature'),
    TEMPERATURE_MAX_AGE_MS,
  );

  return {
    async listHosts() {
      const [{ info }, { metrics }, interfaces, temperatureCelsius] = await Promise.all([
        getSystem(),
        api.runQuery(loadSchema, 'load'),
        api.runOptionalQuery(networkSchema, 'network'),
        getTemperature(),
      ]);
      const { cpu, memory } = metrics;
      const rates = interfaces?.filter(({ name }) => isPhysicalInterface(name));
      return [
        {
          id: info.os.hostname,
          name: info.os.hostname,
          uptimeSec: info.os.uptime && (Date.now() - info.os.uptime) / 1000,
          cpuCount: info.cpu.threads,
          memoryTotalBytes: memory?.total,
          sample: {
            sampledAtMs: Date.now(),
            cpuFraction: cpu && cpu.percentTotal / 100,
            memoryFraction: memory && 1 - memory.available / memory.total,
            receiveRateBps: rates && sumBy(rates, ({ rxSec }) => rxSec),
            sendRateBps: rates && sumBy(rates, ({ txSec }) => txSec),
            temperatureCelsius,
          },
        },
      ];
    },
  };
}
