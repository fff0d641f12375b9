import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeUnraid } from '@test/fakes/fake-unraid';
import { createFakeUptimeKuma } from '@test/fakes/fake-uptime-kuma';

import { defineScenes } from '../define-scenes';
import type { StandaloneFake } from '../standalone-fake';
import { pressControl, reopenOffline, setAvailability, waitForText } from '../steps';

const unraid: StandaloneFake = { type: 'unraid', createFake: createFakeUnraid };
const uptimeKuma: StandaloneFake = {
  type: 'uptime-kuma',
  createFake: () =>
    createFakeUptimeKuma(
      ['Blog', 'Mail', 'Photos', 'Wiki'].map((name) => ({ labels: { monitor_name: name }, status: 0 })),
    ),
};

defineScenes('command-centre', {
  overview: { url: '/command' },
  oneService: { url: '/command', standaloneFake: uptimeKuma, steps: [waitForText(/^Blog/)] },
  noService: { url: '/command', seed: ['radarr'] },
  hostStats: { url: '/command', steps: [pressControl(/^atlas/)] },
  hostStatsEmpty: {
    url: '/host-stats',
    standaloneFake: {
      type: 'proxmox',
      createFake: createFakeProxmox,
      overrides: { '/api2/json/nodes': (context) => context.json({ data: [] }) },
    },
    steps: [waitForText('hostStats.empty.title')],
  },
  hostStatsNoService: { url: '/host-stats', seed: ['radarr'] },
  uptime: { url: '/uptime' },
  loading: { url: '/command', standaloneFake: unraid, setup: [setAvailability('hanging')], isLoading: true },
  error: { url: '/command', standaloneFake: unraid, setup: [setAvailability('refusing')] },
  hostStatsLoading: {
    url: '/host-stats',
    standaloneFake: unraid,
    setup: [setAvailability('hanging')],
    isLoading: true,
  },
  uptimeLoading: { url: '/uptime', standaloneFake: uptimeKuma, setup: [setAvailability('hanging')], isLoading: true },
  uptimeOffline: { url: '/uptime', standaloneFake: uptimeKuma, steps: [waitForText(/^Blog/), ...reopenOffline()] },
  uptimeEmpty: {
    url: '/uptime',
    standaloneFake: { type: 'uptime-kuma', createFake: createFakeUptimeKuma },
    steps: [waitForText('uptime.empty.title')],
  },
});
