import { createFakeUnraid } from '@test/fakes/fake-unraid';
import { createFakeUptimeKuma } from '@test/fakes/fake-uptime-kuma';

import { defineScenes } from '../define-scenes';
import { type StandaloneFake } from '../standalone-fake';
import { pressControl, setAvailability } from '../steps';

const unraid: StandaloneFake = { type: 'unraid', createFake: createFakeUnraid };

defineScenes('command-centre', {
  overview: { url: '/command' },
  noService: { url: '/command', seed: ['radarr'] },
  hostStats: { url: '/command', steps: [pressControl(/^atlas/)] },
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
  uptimeEmpty: { url: '/uptime', standaloneFake: { type: 'uptime-kuma', createFake: createFakeUptimeKuma } },
});
