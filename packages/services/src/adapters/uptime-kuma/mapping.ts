import { groupBy } from 'es-toolkit/array/groupBy';

import type { Monitor, MonitorStatus } from '../../model/uptime-monitor';
import type { MetricSample } from './parse-metrics';

/** By the value of `monitor_status`. */
const STATUSES: readonly MonitorStatus[] = ['down', 'up', 'pending', 'maintenance'];

/** Version 1 has no id label, and names need not be unique. */
function getMonitorId({ labels }: MetricSample): string {
  return labels.monitor_id ?? [labels.monitor_name, labels.monitor_type, getHost(labels)].join('/');
}

/** An unset hostname or port is the text "null", and an unset URL is "https://". */
function getHost({
  monitor_url: url = '',
  monitor_hostname: hostname,
  monitor_port: port,
}: MetricSample['labels']): string | undefined {
  if (URL.canParse(url)) {
    return new URL(url).host;
  }
  if (!hostname || hostname === 'null') {
    return undefined;
  }
  return !port || port === 'null' ? hostname : `${hostname}:${port}`;
}

function mapMonitor(id: string, samples: MetricSample[]): Monitor | undefined {
  function findSample(name: string, timeWindow?: string): MetricSample | undefined {
    return samples.find((sample) => sample.name === name && sample.labels.window === timeWindow);
  }

  const statusSample = findSample('monitor_status');
  if (statusSample?.labels.monitor_name === undefined) {
    return undefined;
  }
  // A check without a response reports -1.
  const responseTimeMs = findSample('monitor_response_time')?.value ?? -1;
  return {
    id,
    name: statusSample.labels.monitor_name,
    status: STATUSES[statusSample.value] ?? 'unknown',
    host: getHost(statusSample.labels),
    responseTimeMs: responseTimeMs < 0 ? undefined : responseTimeMs,
    uptimeFraction: findSample('monitor_uptime_ratio', '30d')?.value,
    certificateDaysRemaining: findSample('monitor_cert_days_remaining')?.value,
  };
}

export function mapMonitors(samples: MetricSample[]): Monitor[] {
  return Object.entries(groupBy(samples, getMonitorId)).flatMap(
    ([id, monitorSamples]) => mapMonitor(id, monitorSamples) ?? [],
  );
}
