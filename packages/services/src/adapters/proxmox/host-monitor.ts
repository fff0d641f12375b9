import type { Host, HostMonitor, HostSample } from '../../model/host-monitor';
import { cacheResults } from '../server/cache-results';
import { readIfAvailable } from '../server/read-if-available';
import type { ProxmoxApi } from './api';
import { type ClusterNode, type MetricRow, metricRowSchema } from './schemas';

/** The interval between two rows of a node's metrics. */
const METRIC_INTERVAL_MS = 60_000;

function mapMetricRow({ time, cpu, memused, memtotal, netin, netout }: MetricRow): HostSample {
  return {
    sampledAtMs: time * 1000,
    cpuFraction: cpu,
    memoryFraction: memused && memtotal && memused / memtotal,
    receiveRateBps: netin,
    sendRateBps: netout,
  };
}

/** The node list has no load and no network rates, so those are the last minute's averages. */
function mapNode({ node, uptime, cpu, maxcpu, mem, maxmem }: ClusterNode, latestRow: MetricRow | undefined): Host {
  return {
    id: node,
    name: node,
    uptimeSec: uptime,
    loadAverage: latestRow?.loadavg,
    cpuCount: maxcpu,
    memoryTotalBytes: maxmem,
    sample: {
      sampledAtMs: Date.now(),
      cpuFraction: cpu,
      memoryFraction: mem && maxmem && mem / maxmem,
      receiveRateBps: latestRow?.netin,
      sendRateBps: latestRow?.netout,
    },
  };
}

export function createHostMonitor(api: ProxmoxApi): HostMonitor {
  const listMetricRows = cacheResults(async (node: string) => {
    const request = { path: `/nodes/${node}/rrddata`, query: { timeframe: 'hour', cf: 'AVERAGE' } };
    return (await readIfAvailable(api.listRows(metricRowSchema, request))) ?? [];
  }, METRIC_INTERVAL_MS);

  return {
    async listHosts() {
      const nodes = await api.listOnlineNodes();
      return Promise.all(nodes.map(async (node) => mapNode(node, (await listMetricRows(node.node)).at(-1))));
    },
    async listHistory({ hostId, durationSec }) {
      const samples = (await listMetricRows(hostId)).map(mapMetricRow);
      return samples.filter(({ sampledAtMs }) => sampledAtMs >= Date.now() - durationSec * 1000);
    },
  };
}
