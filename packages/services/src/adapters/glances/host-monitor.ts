import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { HostMonitor, HostSample } from '../../model/host-monitor';
import type { GlancesApi } from './api';
import {
  cpuSchema,
  interfaceListSchema,
  loadSchema,
  memorySchema,
  type NetworkInterface,
  type Sensor,
  sensorListSchema,
  uptimeSecSchema,
} from './schemas';

/** Their traffic is either internal or counted on a physical interface too. A name with a dot is a VLAN. */
const VIRTUAL_INTERFACE_PATTERN = /^(lo\d*$|bond|br|cni|docker|fw|podman|tailscale|tap|tun|veth|virbr|vmbr|vnet|wg)|\./;
const CPU_SENSOR_PATTERN = /^(core|cpu|k10temp|package|tctl|tdie)/i;

function getNetworkRates(interfaces: NetworkInterface[], apiVersion: number): Partial<HostSample> {
  const physicalInterfaces = interfaces.filter((row) => !VIRTUAL_INTERFACE_PATTERN.test(row.interface_name));
  if (physicalInterfaces.length === 0) {
    return {};
  }
  // Before API 5, the counts cover the time since the previous reading.
  const getIntervalSec = (row: NetworkInterface): number => (apiVersion < 5 ? (row.time_since_update ?? 1) : 1);
  return {
    receiveRateBps: sumBy(physicalInterfaces, (row) => (row.bytes_recv ?? row.rx ?? 0) / getIntervalSec(row)),
    sendRateBps: sumBy(physicalInterfaces, (row) => (row.bytes_sent ?? row.tx ?? 0) / getIntervalSec(row)),
  };
}

function getCpuTemperatureCelsius(sensors: Sensor[]): number | undefined {
  const cpuSensors = sensors.filter(({ label, unit }) => unit === 'C' && CPU_SENSOR_PATTERN.test(label));
  return maxBy(cpuSensors, ({ value }) => value)?.value;
}

function toFraction(percent: number | undefined): number | undefined {
  return percent === undefined ? undefined : percent / 100;
}

export function createHostMonitor(api: GlancesApi): HostMonitor {
  return {
    async listHosts() {
      const { hostname, apiVersion } = await api.getServerInfo();
      const [cpu, memory, load, uptimeSec, interfaces = [], sensors = []] = await Promise.all([
        api.readPlugin('cpu', cpuSchema),
        api.readPlugin('mem', memorySchema),
        api.readPlugin('load', loadSchema),
        api.readPlugin('uptime', uptimeSecSchema),
        api.readPlugin('network', interfaceListSchema),
        api.readPlugin('sensors', sensorListSchema),
      ]);
      const sample = {
        sampledAtMs: Date.now(),
        cpuFraction: toFraction(cpu?.total),
        memoryFraction: toFraction(memory?.percent),
        temperatureCelsius: getCpuTemperatureCelsius(sensors),
        ...getNetworkRates(interfaces, apiVersion),
      };
      return [
        {
          id: hostname,
          name: hostname,
          uptimeSec,
          loadAverage: load?.min1,
          cpuCount: cpu?.cpucore,
          memoryTotalBytes: memory?.total,
          sample,
        },
      ];
    },
  };
}
