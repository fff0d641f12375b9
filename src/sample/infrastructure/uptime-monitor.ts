import type { Monitor, UptimeMonitor } from '@media-control/services/model/uptime-monitor';

import { getFluctuation } from './fluctuation';

const SCENE_MONITORS: readonly Omit<Monitor, 'id'>[] = [
  { name: 'Jellyfin', status: 'up', host: 'watch.example.com', responseTimeMs: 42, uptimeFraction: 0.9998 },
  { name: 'Seerr', status: 'up', host: 'requests.example.com', responseTimeMs: 88, uptimeFraction: 0.9991 },
  { name: 'Immich', status: 'up', host: 'photos.example.com', responseTimeMs: 121, uptimeFraction: 0.9964 },
  { name: 'Home Assistant', status: 'up', host: 'home.lan:8123', responseTimeMs: 17, uptimeFraction: 1 },
  { name: 'Router', status: 'up', host: '192.168.1.1', responseTimeMs: 2, uptimeFraction: 1 },
  { name: 'Blog', status: 'up', host: 'blog.example.com', responseTimeMs: 236, uptimeFraction: 0.9987 },
  { name: 'Printer', status: 'maintenance', host: 'printer.lan', uptimeFraction: 0.9712 },
  { name: 'Off-site backup', status: 'pending', host: 'backup.example.com:22', uptimeFraction: 0.9893 },
];

export function createUptimeMonitor(getNowMs: () => number): UptimeMonitor {
  return {
    listMonitors: async () =>
      SCENE_MONITORS.map(({ responseTimeMs, ...monitor }, index) => ({
        ...monitor,
        id: String(index + 1),
        responseTimeMs: responseTimeMs && Math.round(responseTimeMs * (1 + 0.3 * getFluctuation(getNowMs(), index))),
      })),
  };
}
