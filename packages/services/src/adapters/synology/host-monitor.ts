import type { HostMonitor } from '../../model/host-monitor';
import type { SynologyApi } from './api';
import { systemInfoSchema, utilisationSchema } from './schemas';

export function createHostMonitor(api: SynologyApi): HostMonitor {
  return {
    async listHosts() {
      const [info, { cpu, memory, network }] = await Promise.all([
        api.readData(systemInfoSchema, 'systemInfo'),
        api.readData(utilisationSchema, 'utilisation'),
      ]);
      const totalRates = network.find(({ device }) => device === 'total');
      return [
        {
          id: info.model,
          name: info.model,
          uptimeSec: info.uptime,
          loadAverage: cpu['1min_load'] && cpu['1min_load'] / 100,
          memoryTotalBytes: memory.memory_size * 1024,
          sample: {
            sampledAtMs: Date.now(),
            cpuFraction: (cpu.user_load + cpu.system_load + cpu.other_load) / 100,
            memoryFraction: memory.real_usage / 100,
            receiveRateBps: totalRates?.rx,
            sendRateBps: totalRates?.tx,
            temperatureCelsius: info.temperature,
          },
        },
      ];
    },
  };
}
